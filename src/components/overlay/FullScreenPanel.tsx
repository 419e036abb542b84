import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { Duration } from '@/constants/layout';
import { createStyles } from '@/theme/createStyles';
import { ThemeProvider } from '@/theme/ThemeProvider';
import type { OverlayPanelProps } from './OverlayPanel';
import { SlideIn } from './SlideIn';

export function FullScreenPanel({ title, isTopmost, children }: OverlayPanelProps): ReactNode {
  const styles = useStyles();
  return (
    <SlideIn
      role="dialog"
      aria-modal={isTopmost}
      aria-hidden={!isTopmost}
      aria-label={title}
      distance={0}
      durationMs={Duration.feedbackMs}
      style={styles.panel}
    >
      <StatusBar barStyle="light-content" />
      <ThemeProvider isAlwaysDark>{children}</ThemeProvider>
    </SlideIn>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { position: 'absolute', inset: 0, backgroundColor: colors.mediaBackground },
}));
