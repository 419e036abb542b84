import {
  calculatePercentage,
  countProgress,
  type FormContent,
  listFields,
  listIncompleteFields,
  type Section,
} from '@rondel/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { MaxTextScale } from '@/constants/typography';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { useFormContext } from './FormContext';

/** A form with no more fields than this fits on the screen. */
const MAX_FIELD_COUNT_WITHOUT_JUMP = 3;

interface FormProgressProps {
  form: FormContent;
  /** The visible sections. */
  sections: Section[];
  onJumpToNext: (fieldIds: string[]) => void;
}

/** Draws nothing when no field is required. */
export function FormProgress({ form, sections, onJumpToNext }: FormProgressProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { canEdit } = useFormContext();
  const isCompact = useIsCompactLayout();
  const fields = listFields({ sections });
  const { answeredCount, requiredCount } = countProgress(fields, form);
  if (requiredCount === 0) {
    return null;
  }
  const canJump =
    canEdit && answeredCount < requiredCount && fields.length > MAX_FIELD_COUNT_WITHOUT_JUMP;

  return (
    <Row gap="md" style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar
          percentage={calculatePercentage(answeredCount, requiredCount)}
          accessibilityLabel={t('forms.progressLabel')}
          valueLabel={t('forms.progress', { answeredCount, requiredCount })}
        />
      </View>
      {canJump && (
        <Touchable
          aria-label={t('forms.nextUnanswered')}
          onPress={() => onJumpToNext(listIncompleteFields(form).map(({ field }) => field.id))}
          style={styles.jump}
        >
          <AppText
            variant="detail"
            weight="semibold"
            color="secondaryText"
            maxFontSizeMultiplier={MaxTextScale.fixed}
          >
            {t(isCompact ? 'forms.nextUnansweredShort' : 'forms.nextUnanswered')}
          </AppText>
          <ArrowDown size={16} color={colors.secondaryText} />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The row is as tall as a touch target and overlaps its neighbours, so it lets their taps through.
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    marginTop: -Spacing.md,
    marginBottom: -Spacing.sm,
    pointerEvents: 'box-none',
  },
  bar: { flex: 1 },
  jump: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.xs,
  },
});
