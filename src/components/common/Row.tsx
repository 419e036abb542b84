import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Spacing } from '@/constants/layout';

interface RowProps extends ViewProps {
  gap?: keyof typeof Spacing;
  /** Pushes the first and last children to the edges. */
  isSpread?: boolean;
  canWrap?: boolean;
}

export function Row({ gap = 'sm', isSpread, canWrap, style, ...viewProps }: RowProps): ReactNode {
  return (
    <View
      style={[
        styles.row,
        { gap: Spacing[gap] },
        isSpread && styles.spread,
        canWrap && styles.wrap,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
