import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Radius, Spacing } from '@/constants/layout';
import { createStyles } from '@/theme/createStyles';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the card one button, so it must not contain another. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ children, onPress, style, testID }: CardProps): ReactNode {
  const styles = useStyles();
  return onPress ? (
    <Touchable testID={testID} onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  ) : (
    <View testID={testID} style={[styles.card, style]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: Spacing.sm,
    padding: Spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: Radius.card,
    backgroundColor: colors.surface,
  },
}));
