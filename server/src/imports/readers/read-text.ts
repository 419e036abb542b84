import Papa from 'papaparse';
import { ImportRefusal } from '../import-refusal.js';
import { parseColumnHeading } from '../vocabulary.js';
import type { SourceSheet } from './source-sheet.js';

const DELIMITERS = ['\t', ';', ',', '|'];
const PREVIEW_ROW_COUNT = 50;
const MIN_HEADING_COUNT = 2;
/** Excel's optional first line, such as `sep=;`. */
const DELIMITER_HINT_PATTERN = /^"?sep=."?(?=[\r\n])/i;
const CODE_FENCE_PATTERN = /^```\w*$/gm;

function decodeText(content: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch (error) {
    throw new ImportRefusal('not_utf8', { cause: error });
  }
}

function countHeadings(text: string, delimiter: string): number {
  const { data } = Papa.parse<string[]>(text, { delimiter, preview: PREVIEW_ROW_COUNT });
  return Math.max(
    0,
    ...data.map(cells => cells.filter(cell => parseColumnHeading(cell.trim())).length),
  );
}

/**
 * Prefers the delimiter that reveals a header row, because titles and decimal commas mislead Papa
 * Parse's count of cells. Returns undefined for a plain list, whose commas are punctuation.
 */
function findDelimiter(text: string, isCsv: boolean): string | undefined {
  const headingCounts = DELIMITERS.map(delimiter => countHeadings(text, delimiter));
  const highestCount = Math.max(...headingCounts);
  if (highestCount >= MIN_HEADING_COUNT) {
    return DELIMITERS[headingCounts.indexOf(highestCount)];
  }
  if (!isCsv) {
    return /\S *\t/.test(text) ? '\t' : undefined;
  }
  const { meta, errors } = Papa.parse(text, {
    delimitersToGuess: DELIMITERS,
    skipEmptyLines: true,
    preview: PREVIEW_ROW_COUNT,
  });
  const isSingleColumn = errors.some(error => error.code === 'UndetectableDelimiter');
  return isSingleColumn ? '\t' : meta.delimiter;
}

function splitCells(text: string, delimiter: string | undefined): string[][] {
  if (!delimiter) {
    return text.split('\n').map(line => [line]);
  }
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const quoteError = errors.find(error => error.type === 'Quotes');
  if (quoteError) {
    throw new ImportRefusal('unclosed_quote', { rowNumber: (quoteError.row ?? 0) + 1 });
  }
  return data;
}

export function readText(content: Buffer, isCsv: boolean): SourceSheet {
  const text = decodeText(content)
    .replace(DELIMITER_HINT_PATTERN, '')
    .replace(CODE_FENCE_PATTERN, '')
    .replace(/\r*\n|\r/g, '\n');
  if (text.includes('\0')) {
    throw new ImportRefusal('not_utf8');
  }
  const rows = splitCells(text, findDelimiter(text, isCsv));
  return {
    name: null,
    rows: rows.map((cells, index) => ({ sheetName: null, rowNumber: index + 1, cells })),
  };
}
