import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Duration, Radius, Spacing } from '@/constants/layout';
import { MaxTextScale } from '@/constants/typography';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from '../common/AppText';
import type { ToastOptions } from './OverlayContext';
import { SlideIn } from './SlideIn';

const ICONS = { success: CircleCheck, danger: CircleAlert, info: Info };
const VISIBLE_DURATIONS_MS = { success: 2500, danger: 6000, info: 4000 };

export function Toast({ toast, onHide }: { toast: ToastOptions; onHide: () => void }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const Icon = ICONS[toast.tone];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(onHide, VISIBLE_DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast, onHide]);

  return (
    <SlideIn
      role="status"
      distance={-12}
      durationMs={Duration.feedbackMs}
      style={[
        styles.toast,
        { top: insets.top + Spacing.sm, backgroundColor: colors.tones[toast.tone].solid },
      ]}
    >
      <Icon size={20} color={colors.onSolid} />
      <AppText
        weight="medium"
        color="onSolid"
        maxFontSizeMultiplier={MaxTextScale.control}
        style={styles.message}
      >
        {toast.message}
      </AppText>
    </SlideIn>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: Spacing.lg,
    right: Spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.md,
    borderRadius: Radius.card,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
