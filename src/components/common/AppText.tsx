import type { Tone } from '@rondel/domain';
import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { FontFamily, MaxTextScale, type TextVariant, TextVariants } from '@/constants/typography';
import { useTheme } from '@/theme/ThemeProvider';

export type TextColor =
  'text' | 'secondaryText' | 'mutedText' | 'brand' | 'onPrimary' | 'onSolid' | 'ink';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: keyof typeof FontFamily;
  color?: TextColor;
  /** Overrides `color`. */
  tone?: Tone;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  tone,
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const isLargeType = variant === 'title' || variant === 'heading';
  return (
    <Text
      maxFontSizeMultiplier={isLargeType ? MaxTextScale.control : MaxTextScale.content}
      style={[
        TextVariants[variant],
        weight && { fontFamily: FontFamily[weight] },
        { color: tone ? colors.tones[tone].text : colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
