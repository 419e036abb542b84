import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Logo } from '@/components/common/Logo';
import { createStyles } from '@/theme/createStyles';

/** Continues the native launch screen while the database opens. */
export function LaunchScreen(): ReactNode {
  const styles = useStyles();
  return (
    <View testID="launch-screen" style={styles.screen}>
      <Logo size={96} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
}));
