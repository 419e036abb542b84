import { formatDecimal } from '@rondel/domain';
import readXlsxFile, { type CellValue, type Row } from 'read-excel-file/node';
import type { SourceRow, SourceSheet } from './source-sheet.js';

interface NumberCell {
  text: string;
}

/** `storedValue` ends in `%` when `prepareWorksheets` found a percentage format on its cell. */
function parseNumber(storedValue: string): NumberCell {
  const value = Number.parseFloat(storedValue);
  // Rounding removes the binary error of a product such as 0.07 * 100.
  const text = storedValue.endsWith('%')
    ? `${formatDecimal(Number((value * 100).toPrecision(15)), 'en')}%`
    : formatDecimal(value, 'en');
  return { text };
}

function isNumberCell(value: CellValue<NumberCell> | null): value is NumberCell {
  return typeof value === 'object' && value !== null && 'text' in value;
}

function formatCell(value: CellValue<NumberCell> | null): string {
  if (value instanceof Date) {
    return value.toISOString().slice(0, 10);
  }
  return isNumberCell(value) ? value.text : String(value ?? '');
}

function readRow(sheetName: string, rowNumber: number, values: Row<NumberCell>): SourceRow {
  const numericIndexes = values.flatMap((value, index) => (isNumberCell(value) ? [index] : []));
  return { sheetName, rowNumber, cells: values.map(formatCell), numericIndexes };
}

export async function readWorkbook(archive: Buffer): Promise<SourceSheet[]> {
  return (await readXlsxFile(archive, { parseNumber })).map(({ sheet: name, data }) => ({
    name,
    // One stray cell can put a million blank rows above it.
    rows: data.flatMap((values, index) =>
      values.some(value => value !== null) ? readRow(name, index + 1, values) : [],
    ),
  }));
}
