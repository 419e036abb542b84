import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MaxTextScale, type TextVariant, TextVariants } from '@/constants/typography';
import { useTextScale } from '@/hooks/useTextScale';

interface InlineIconProps {
  icon: LucideIcon;
  size: number;
  color: string;
  /** The variant and the scale limit of the text beside the icon. */
  textVariant?: TextVariant;
  maxTextScale?: number;
}

/** An icon that grows with the text beside it, in a box as tall as one line of that text. */
export function InlineIcon({
  icon: Icon,
  size,
  color,
  textVariant = 'detail',
  maxTextScale,
}: InlineIconProps): ReactNode {
  const textScale = useTextScale(maxTextScale);
  return (
    <View style={[styles.line, { height: TextVariants[textVariant].lineHeight * textScale }]}>
      <Icon size={size * Math.min(textScale, MaxTextScale.header)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: 'center' } });
