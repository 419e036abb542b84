import { type ActionStatus, formatActionStatus } from '@rondel/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Radius, Spacing } from '@/constants/layout';
import { MaxTextScale } from '@/constants/typography';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyles } from '@/theme/createStyles';
import { AppText } from '../common/AppText';

/** Hidden from screen readers, which get the same fact from the status tag. */
export function ActionStepper({ status }: { status: ActionStatus }): ReactNode {
  const styles = useStyles();
  const { locale } = useFormatters();
  const steps: ActionStatus[] = [
    status === 'reopened' ? 'reopened' : 'open',
    'in_progress',
    'done',
    'verified',
  ];
  return (
    <View aria-hidden style={styles.stepper}>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <View
            style={[
              styles.bar,
              index <= steps.indexOf(status) && styles.reached,
              status === 'verified' && styles.complete,
            ]}
          />
          <AppText
            variant="tag"
            weight={step === status ? 'bold' : 'regular'}
            color={step === status ? 'text' : 'mutedText'}
            maxFontSizeMultiplier={MaxTextScale.fixed}
          >
            {formatActionStatus(step, locale)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stepper: { flexDirection: 'row', gap: Spacing.xs },
  step: { flex: 1, gap: Spacing.xs },
  bar: { height: 6, borderRadius: Radius.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primary },
  complete: { backgroundColor: colors.tones.success.text },
}));
