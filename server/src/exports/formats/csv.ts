import type { Locale } from '@rondel/domain';
import { type Cell, type DateCell, listSheetNames, type Sheet } from './sheet.js';
import { writeZip } from './zip.js';

/** Without it, Excel reads the file in a legacy code page and garbles accents. */
const BYTE_ORDER_MARK = '\uFEFF';
const MAX_FILE_NAME_LENGTH = 60;

const DIALECTS = {
  en: { delimiter: ',', decimalSeparator: '.' },
  fr: { delimiter: ';', decimalSeparator: ',' },
};

/** Most cells match this, and skip the three patterns below. */
const PLAIN_TEXT_PATTERN = /^[A-Za-z][\w /]*$/;
const FORMULA_PATTERN = /^\s*[=+\-@]/;
/** Text such as `007`, `1/2` or `1E5`, which a spreadsheet would convert to a number or a date. */
const NUMERIC_TEXT_PATTERN = /^\d[\d .,:/%-]*(e[+-]?\d+)?$/i;
const NEEDS_QUOTES_PATTERN = /[",;\t\r\n]/;

/** CSV has no cell types. A leading tab marks text and, unlike an apostrophe, is not displayed. */
function formatText(text: string): string {
  if (PLAIN_TEXT_PATTERN.test(text)) {
    return text;
  }
  const markedText =
    FORMULA_PATTERN.test(text) || NUMERIC_TEXT_PATTERN.test(text) ? `\t${text}` : text;
  return NEEDS_QUOTES_PATTERN.test(markedText)
    ? `"${markedText.replaceAll('"', '""')}"`
    : markedText;
}

function formatDate({ date, time }: DateCell): string {
  return time ? `${date} ${time}` : date;
}

function formatCell(cell: Cell, decimalSeparator: string): string {
  if (cell === null) {
    return '';
  }
  if (typeof cell === 'number') {
    return String(cell).replace('.', decimalSeparator);
  }
  return typeof cell === 'string' ? formatText(cell) : formatDate(cell);
}

function formatRow(cells: Cell[], locale: Locale): string {
  const { delimiter, decimalSeparator } = DIALECTS[locale];
  return `${cells.map(cell => formatCell(cell, decimalSeparator)).join(delimiter)}\r\n`;
}

export async function* writeCsv(sheet: Sheet, locale: Locale): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + formatRow(sheet.headers, locale);
  for await (const rows of sheet.rowBatches) {
    yield rows.map(cells => formatRow(cells, locale)).join('');
  }
}

export function writeCsvArchive(sheets: Sheet[], locale: Locale): AsyncGenerator<Uint8Array> {
  const names = listSheetNames(sheets, MAX_FILE_NAME_LENGTH);
  return writeZip(
    sheets.map((sheet, index) => ({
      path: `${names[index]}.csv`,
      chunks: writeCsv(sheet, locale),
    })),
  );
}
