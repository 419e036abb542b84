import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '@/constants/layout';
import type { FormDetails } from '@/database/queries/formDetails';
import { useUnreviewedConflicts } from '@/hooks/useUnreviewedConflicts';
import { Banner } from '../common/Banner';
import { useFormContext } from './FormContext';
import { ConflictBanner } from './MergeBanners';
import { useUnsavedAnswersGuard } from './useUnsavedAnswersGuard';

interface PinnedNoticesProps {
  details: FormDetails;
  /** The number of answers whose write failed. */
  unsavedCount: number;
}

/** The notices that stay in view wherever the user has scrolled. */
export function PinnedNotices({ details, unsavedCount }: PinnedNoticesProps): ReactNode {
  const { t } = useTranslation();
  const { editor } = useFormContext();
  const { hasUnreviewedConflict } = useUnreviewedConflicts(details);
  useUnsavedAnswersGuard(unsavedCount);

  if (unsavedCount === 0 && !hasUnreviewedConflict) {
    return null;
  }
  return (
    <View style={styles.notices}>
      {unsavedCount > 0 && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          isPinned
          title={t('forms.unsaved.title', { count: unsavedCount })}
          onPress={editor.retryFailedEdits}
        >
          {t('forms.unsaved.message')}
        </Banner>
      )}
      {hasUnreviewedConflict && <ConflictBanner details={details} isPinned />}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: Spacing.sm, paddingHorizontal: Spacing.lg, paddingVertical: Spacing.sm },
});
