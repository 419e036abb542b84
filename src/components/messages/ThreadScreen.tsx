import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../common/Screen';

/**
 * A screen that ends in a message composer. The composer stays above the home bar, and the footer
 * is hidden while the keyboard is open so that the messages stay visible.
 */
export function ThreadScreen({
  header,
  footer,
  children,
}: ComponentProps<typeof Screen>): ReactNode {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  return (
    <Screen header={header} footer={!isKeyboardVisible && footer}>
      {children}
      {!footer && !isKeyboardVisible && <View style={{ height: insets.bottom }} />}
    </Screen>
  );
}
