import { usePreventRemove } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '@/constants/layout';
import type { FormDetails } from '@/database/queries/formDetails';
import { useUnreviewedConflicts } from '@/hooks/useUnreviewedConflicts';
import { useStackNavigation } from '@/navigation/Stack';
import { Banner } from '../common/Banner';
import { usePrompts } from '../overlay/usePrompts';
import { useFormContext } from './FormContext';
import { ConflictBanner } from './MergeBanners';

interface PinnedNoticesProps {
  details: FormDetails;
  /** The number of answers whose write failed. */
  unsavedCount: number;
}

function useUnsavedAnswersGuard(unsavedCount: number): void {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { askConfirmation } = usePrompts();
  usePreventRemove(unsavedCount > 0, async ({ data }) => {
    const isConfirmed = await askConfirmation({
      title: t('forms.unsaved.title', { count: unsavedCount }),
      message: t('forms.unsaved.leaveMessage'),
      confirmLabel: t('forms.unsaved.leave'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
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
          title={t('forms.unsaved.title', { count: unsavedCount })}
          onPress={editor.retryFailedEdits}
        >
          {t('forms.unsaved.message')}
        </Banner>
      )}
      {hasUnreviewedConflict && <ConflictBanner details={details} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: Spacing.sm, paddingHorizontal: Spacing.lg, paddingVertical: Spacing.sm },
});
