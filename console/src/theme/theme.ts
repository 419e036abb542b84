import {
  createTheme,
  type CSSVariablesResolver,
  defaultVariantColorsResolver,
  type MantineColorsTuple,
  type MantineThemeOverride,
  type VariantColorsResolver,
} from '@mantine/core';
import { LIGHT_PALETTE, type ToneColors } from '@rondel/domain';
import { ChevronDown } from 'lucide-react';
import { createElement } from 'react';

const FONT_FAMILY = '"Noto Sans", sans-serif';
const OVERLAY_PROPS = { color: LIGHT_PALETTE.text, backgroundOpacity: 0.45 };
const SELECT_PROPS = { rightSection: createElement(ChevronDown, { size: 16 }) };

/** Use these names for Mantine's `color` props. Shade 1 is the tint, 6 the solid and 8 the text. */
const TONES: Record<string, ToneColors> = {
  ...LIGHT_PALETTE.tones,
  primary: {
    tint: LIGHT_PALETTE.fill,
    solid: LIGHT_PALETTE.primary,
    text: LIGHT_PALETTE.secondaryText,
  },
};

function buildShades({ tint, solid, text }: ToneColors): MantineColorsTuple {
  return [tint, tint, tint, tint, solid, solid, solid, text, text, text];
}

const resolveVariantColors: VariantColorsResolver = input => {
  const colors = defaultVariantColorsResolver(input);
  const tone = input.variant === 'light' ? TONES[input.color ?? ''] : undefined;
  return tone ? { ...colors, background: tone.tint, hover: tone.tint, color: tone.text } : colors;
};

export function buildTheme(closeLabel: string): MantineThemeOverride {
  return createTheme({
    fontFamily: FONT_FAMILY,
    black: LIGHT_PALETTE.text,
    colors: Object.fromEntries(
      Object.entries(TONES).map(([name, tone]) => [name, buildShades(tone)]),
    ),
    primaryColor: 'primary',
    variantColorResolver: resolveVariantColors,
    defaultRadius: 'md',
    radius: { sm: '4px', md: '8px', lg: '12px', xl: '999px' },
    respectReducedMotion: true,
    cursorType: 'pointer',
    headings: {
      fontFamily: FONT_FAMILY,
      sizes: {
        h1: { fontSize: '24px', fontWeight: '700' },
        h2: { fontSize: '16px', fontWeight: '600' },
        h3: { fontSize: '14px', fontWeight: '600' },
      },
    },
    components: {
      ActionIcon: { defaultProps: { variant: 'subtle', color: 'neutral' } },
      Button: { defaultProps: { radius: 'xl' } },
      CloseButton: { defaultProps: { 'aria-label': closeLabel } },
      Drawer: { defaultProps: { overlayProps: OVERLAY_PROPS } },
      Modal: {
        defaultProps: { centered: true, radius: 16, padding: 'lg', overlayProps: OVERLAY_PROPS },
      },
      MultiSelect: { defaultProps: SELECT_PROPS },
      Notification: { defaultProps: { withBorder: true } },
      Progress: { defaultProps: { size: 6, radius: 'xl' } },
      Select: { defaultProps: SELECT_PROPS },
      Switch: { defaultProps: { withThumbIndicator: false } },
    },
  });
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {
    '--rondel-background': LIGHT_PALETTE.background,
    '--rondel-surface': LIGHT_PALETTE.surface,
    '--rondel-fill': LIGHT_PALETTE.fill,
    '--rondel-input-fill': LIGHT_PALETTE.inputFill,
    '--rondel-border': LIGHT_PALETTE.border,
    '--rondel-strong-border': LIGHT_PALETTE.strongBorder,
    '--rondel-secondary-text': LIGHT_PALETTE.secondaryText,
    '--rondel-primary': LIGHT_PALETTE.primary,
  },
  light: {
    '--mantine-color-dimmed': LIGHT_PALETTE.mutedText,
    '--mantine-color-placeholder': LIGHT_PALETTE.mutedText,
    '--mantine-color-default-border': LIGHT_PALETTE.strongBorder,
    '--mantine-color-error': LIGHT_PALETTE.tones.danger.text,
    '--mantine-color-gray-3': LIGHT_PALETTE.border,
    '--mantine-color-gray-6': LIGHT_PALETTE.mutedText,
  },
  dark: {},
});
