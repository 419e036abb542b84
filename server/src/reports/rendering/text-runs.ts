import type { ContentText } from 'pdfmake/interfaces.js';
import { DEFAULT_FONT_NAME, findFontName } from './fonts.js';

/** Most text matches this, and needs no glyph look-up. */
const LATIN_TEXT_PATTERN = /^[\n -~\u00A0-\u017F–’…\u202F]*$/;
const CONTROL_SPACE_PATTERN = /^[\t\r\n]+$/;
/** Joiners and variation selectors shape their neighbours and need no glyph. */
const INVISIBLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;
/** pdfmake places words from left to right, which would reverse a sentence in these scripts. */
const RIGHT_TO_LEFT_PATTERN = /[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Nko}]/u;

const graphemeSegmenter = new Intl.Segmenter();

export type TextStyle = Omit<ContentText, 'text'>;

interface TextRun {
  text: string;
  font: string;
}

function formatCodePoint(codePoint: number): string {
  return `[U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}]`;
}

function buildGraphemeRun(grapheme: string): TextRun {
  if (CONTROL_SPACE_PATTERN.test(grapheme)) {
    return { text: grapheme.replace('\t', ' '), font: DEFAULT_FONT_NAME };
  }
  const codePoints = Array.from(
    grapheme.replace(INVISIBLE_PATTERN, ''),
    character => character.codePointAt(0) ?? 0,
  );
  const font = RIGHT_TO_LEFT_PATTERN.test(grapheme) ? undefined : findFontName(codePoints);
  return font
    ? { text: grapheme, font }
    : { text: codePoints.map(formatCodePoint).join(''), font: DEFAULT_FONT_NAME };
}

/** Splits `text` where its font changes. A character that no font can draw becomes `[U+0E01]`. */
export function splitTextRuns(text: string): TextRun[] {
  if (LATIN_TEXT_PATTERN.test(text)) {
    return [{ text, font: DEFAULT_FONT_NAME }];
  }
  const runs: TextRun[] = [];
  for (const { segment } of graphemeSegmenter.segment(text.normalize())) {
    const run = buildGraphemeRun(segment);
    const previousRun = runs.at(-1);
    if (previousRun?.font === run.font) {
      previousRun.text += run.text;
    } else {
      runs.push(run);
    }
  }
  return runs;
}

/** Use for every text that a user wrote, because pdfmake has no font fallback. */
export function buildText(text: string, style: TextStyle = {}): ContentText {
  return { ...style, text: splitTextRuns(text) };
}
