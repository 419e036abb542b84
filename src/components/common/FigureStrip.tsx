import type { Tone } from '@rondel/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Spacing } from '@/constants/layout';
import { MaxTextScale } from '@/constants/typography';
import { createStyles } from '@/theme/createStyles';
import { AppText } from './AppText';

export interface Figure {
  label: string;
  value: string | number;
  tone?: Tone;
}

export function FigureStrip({ figures }: { figures: Figure[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {figures.map(({ label, value, tone }, index) => (
        <View key={label} accessible style={[styles.figure, index > 0 && styles.divided]}>
          <AppText variant="heading" tone={tone} maxFontSizeMultiplier={MaxTextScale.compact}>
            {value}
          </AppText>
          <AppText
            variant="detail"
            color="mutedText"
            align="center"
            maxFontSizeMultiplier={MaxTextScale.fixed}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: { flexDirection: 'row' },
  figure: { flex: 1, alignItems: 'center', paddingHorizontal: Spacing.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
