import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Radius } from '@/constants/layout';
import { MaxTextScale } from '@/constants/typography';
import { createStyles } from '@/theme/createStyles';
import { AppText } from './AppText';
import { Row } from './Row';

interface ProgressBarProps {
  percentage: number;
  accessibilityLabel: string;
  /** The text after the bar, such as `72%` or `10 of 16`. */
  valueLabel: string;
}

export function ProgressBar({
  percentage,
  accessibilityLabel,
  valueLabel,
}: ProgressBarProps): ReactNode {
  const styles = useStyles();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      aria-valuetext={valueLabel}
    >
      <View style={styles.track}>
        <View
          style={[styles.fill, percentage === 100 && styles.complete, { width: `${percentage}%` }]}
        />
      </View>
      <AppText variant="detail" weight="semibold" maxFontSizeMultiplier={MaxTextScale.header}>
        {valueLabel}
      </AppText>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { flex: 1, height: 6, borderRadius: Radius.pill, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: Radius.pill, backgroundColor: colors.primary },
  complete: { backgroundColor: colors.tones.success.text },
}));
