import { type Font, openSync } from 'fontkit';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

interface FontFiles {
  normal: string;
  bold: string;
}

function resolveNotoFiles(packageName: string, filePrefix: string): FontFiles {
  const resolveWeight = (weight: string): string =>
    require.resolve(`@expo-google-fonts/${packageName}/${weight}/${filePrefix}_${weight}.ttf`);
  return { normal: resolveWeight('400Regular'), bold: resolveWeight('600SemiBold') };
}

const SYMBOL_FONT_PATH = require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf');

/** In order of preference. A file is read only when the fonts before it lack a glyph. */
export const FONTS: Record<string, FontFiles> = {
  text: resolveNotoFiles('noto-sans', 'NotoSans'),
  symbols: { normal: SYMBOL_FONT_PATH, bold: SYMBOL_FONT_PATH },
  emoji: resolveNotoFiles('noto-emoji', 'NotoEmoji'),
  chineseAndJapanese: resolveNotoFiles('noto-sans-sc', 'NotoSansSC'),
  korean: resolveNotoFiles('noto-sans-kr', 'NotoSansKR'),
};

export const DEFAULT_FONT_NAME = 'text';
export const FONT_PATHS = Object.values(FONTS).flatMap(({ normal, bold }) => [normal, bold]);

const openFontsByPath = new Map<string, Font>();

function openFont(path: string): Font {
  const font = openFontsByPath.get(path) ?? openSync(path);
  if ('fonts' in font) {
    throw new Error(`Expected one font, not a collection: path=${path}`);
  }
  openFontsByPath.set(path, font);
  return font;
}

/** Returns the name of the first font that has a glyph for each of `codePoints`. */
export function findFontName(codePoints: number[]): string | undefined {
  return Object.entries(FONTS).find(([, { normal }]) =>
    codePoints.every(codePoint => openFont(normal).hasGlyphForCodePoint(codePoint)),
  )?.[0];
}
