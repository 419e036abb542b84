import type { Tone } from '@rondel/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Radius } from '@/constants/layout';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from './AppText';

const AVATAR_TONES: Tone[] = ['info', 'success', 'accent', 'warning'];

function getInitials(name: string): string {
  return name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

function selectTone(name: string): Tone {
  const codeSum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[codeSum % AVATAR_TONES.length] ?? 'info';
}

export function Avatar({ name, size = 24 }: { name: string; size?: number }): ReactNode {
  const tone = selectTone(name);
  const { tint } = useTheme().colors.tones[tone];
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: tint }]}>
      <AppText
        weight="bold"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: Radius.pill },
});
