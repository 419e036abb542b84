import { DEFAULT_PRIMARY_COLOR } from '@rondel/domain';
import type { ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/theme/ThemeProvider';

export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={DEFAULT_PRIMARY_COLOR} />
      <G
        fill="none"
        stroke={colors.onSolid}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M49 31v10.8L32 51.6 15 41.8V22.2L32 12.4l8 4.6" />
        <Path d="M24.5 31.5l6.5 6.5L49.5 19" />
      </G>
    </Svg>
  );
}
