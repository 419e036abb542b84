import {
  DARK_PALETTE,
  DEFAULT_PRIMARY_COLOR,
  ensureContrast,
  LIGHT_PALETTE,
  type Palette,
} from '@rondel/domain';
import { createContext, type ReactNode, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';

export interface Theme {
  isDark: boolean;
  /** `brand` is the organisation's colour, adjusted to be readable. `onPrimary` is readable on it. */
  colors: Palette & { brand: string };
}

function buildTheme(isDark: boolean, primaryColor: string): Theme {
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  return { isDark, colors: { ...palette, brand: ensureContrast(primaryColor, palette.fill) } };
}

const ThemeContext = createContext(buildTheme(false, DEFAULT_PRIMARY_COLOR));

interface ThemeProviderProps {
  primaryColor?: string;
  /** Overrides the system's scheme. */
  isAlwaysDark?: boolean;
  children: ReactNode;
}

export function ThemeProvider({
  primaryColor = DEFAULT_PRIMARY_COLOR,
  isAlwaysDark = false,
  children,
}: ThemeProviderProps): ReactNode {
  const isDark = useColorScheme() === 'dark' || isAlwaysDark;
  const theme = useMemo(() => buildTheme(isDark, primaryColor), [isDark, primaryColor]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
