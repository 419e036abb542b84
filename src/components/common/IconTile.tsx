import type { Tone } from '@rondel/domain';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  isSolid?: boolean;
  size?: number;
}

export function IconTile({
  icon: Icon,
  tone = 'neutral',
  isSolid = false,
  size = 40,
}: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { text, tint, solid } = colors.tones[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: isSolid ? solid : tint,
        },
      ]}
    >
      <Icon size={size / 2} color={isSolid ? colors.onSolid : text} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
