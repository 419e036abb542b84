import type { Tone } from '@rondel/domain';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Radius, Spacing, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  title?: string;
  /** Text, or nested `AppText` spans. */
  children: ReactNode;
  onPress?: () => void;
}

export function Banner({ tone, icon: Icon, title, children, onPress }: BannerProps): ReactNode {
  const { text, tint } = useTheme().colors.tones[tone];
  const content = (
    <View style={[styles.banner, onPress && styles.pressable, { backgroundColor: tint }]}>
      <Icon size={18} color={text} />
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="detail" weight="bold" tone={tone}>
            {title}
          </AppText>
        )}
        <AppText variant="detail" weight="medium" tone={tone}>
          {children}
        </AppText>
      </View>
      {onPress && <ChevronRight size={18} color={text} />}
    </View>
  );
  return onPress ? (
    <Touchable onPress={onPress}>{content}</Touchable>
  ) : (
    <View accessible aria-live="polite">
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.md,
    paddingVertical: 10,
    borderRadius: Radius.input,
  },
  pressable: { minHeight: TOUCH_TARGET_SIZE, alignItems: 'center' },
  text: { flex: 1 },
});
