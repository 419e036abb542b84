import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Spacing } from '@/constants/layout';
import { createStyles } from '@/theme/createStyles';

interface ScreenProps {
  /** A `ScreenHeader`, which also pads the status bar. */
  header: ReactNode;
  /** The main actions, kept above the home bar. */
  footer?: ReactNode;
  /** Shrinks the screen to the space above the keyboard. False for a body that insets itself. */
  avoidsKeyboard?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  avoidsKeyboard = true,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      enabled={avoidsKeyboard}
      behavior="padding"
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {header ?? <View style={{ height: insets.top }} />}
      <View style={styles.body}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: insets.bottom + Spacing.md }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

/** The body of a screen whose content is short enough to need no virtualisation. */
export function ScrollBody({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrollContent, { paddingBottom: insets.bottom + Spacing.lg }]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: Spacing.md, padding: Spacing.lg },
  footer: {
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    paddingTop: Spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
