import { formatDecimal } from '@rondel/domain';
import readXlsxFile, { type CellValue, type Row } from 'read-excel-file/node';
import type { SourceRow, SourceSheet } from './source-sheet.js';

function formatCell(value: CellValue | null): string {
  if (value instanceof Date) {
    return value.toISOString().slice(0, 10);
  }
  return typeof value === 'number' ? formatDecimal(value, 'en') : String(value ?? '');
}

function readRow(sheetName: string, rowNumber: number, values: Row): SourceRow {
  const numericIndexes = values.flatMap((value, index) =>
    typeof value === 'number' ? [index] : [],
  );
  return { sheetName, rowNumber, cells: values.map(formatCell), numericIndexes };
}

export async function readWorkbook(archive: Buffer): Promise<SourceSheet[]> {
  return (await readXlsxFile(archive)).map(({ sheet: name, data }) => ({
    name,
    // One stray cell can put a million blank rows above it.
    rows: data.flatMap((values, index) =>
      values.some(value => value !== null) ? readRow(name, index + 1, values) : [],
    ),
  }));
}
