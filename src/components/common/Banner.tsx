import type { Tone } from '@rondel/domain';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Radius, Spacing, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { MaxTextScale } from '@/constants/typography';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from './AppText';
import { InlineIcon } from './InlineIcon';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  title?: string;
  /** Text, or nested `AppText` spans. */
  children: ReactNode;
  /** For a banner that does not scroll, whose text must leave room for the content. */
  isPinned?: boolean;
  onPress?: () => void;
}

export function Banner({ tone, icon, title, children, isPinned, onPress }: BannerProps): ReactNode {
  const { text, tint } = useTheme().colors.tones[tone];
  const maxTextScale = isPinned ? MaxTextScale.compact : MaxTextScale.content;
  const content = (
    <View style={[styles.banner, onPress && styles.pressable, { backgroundColor: tint }]}>
      <InlineIcon icon={icon} size={18} color={text} maxTextScale={maxTextScale} />
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="detail" weight="bold" tone={tone} maxFontSizeMultiplier={maxTextScale}>
            {title}
          </AppText>
        )}
        <AppText variant="detail" weight="medium" tone={tone} maxFontSizeMultiplier={maxTextScale}>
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
