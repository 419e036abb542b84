import { createRequire } from 'node:module';
import type { ContentText, TFontDictionary } from 'pdfmake/interfaces.js';

const require = createRequire(import.meta.url);

const TEXT_FONT = {
  normal: require.resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
  bold: require.resolve('@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf'),
};
const SYMBOL_FONT_PATH = require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf');

/** Arrows, mathematical and technical signs, shapes and dingbats, which Noto Sans lacks. */
const SYMBOL_PATTERN = /([\u2190-\u2BFF]+)/;

export const FONTS: TFontDictionary = {
  text: TEXT_FONT,
  symbols: { normal: SYMBOL_FONT_PATH, bold: SYMBOL_FONT_PATH },
};

export const FONT_PATHS = [...Object.values(TEXT_FONT), SYMBOL_FONT_PATH];

export type TextStyle = Omit<ContentText, 'text'>;

/** Use for every text that a user wrote: pdfmake has no font fallback, so `≥` would print as a box. */
export function buildText(text: string, style: TextStyle = {}): ContentText {
  if (!SYMBOL_PATTERN.test(text)) {
    return { ...style, text };
  }
  const runs = text
    .split(SYMBOL_PATTERN)
    .map(run => (SYMBOL_PATTERN.test(run) ? { text: run, font: 'symbols' } : run));
  return { ...style, text: runs };
}
