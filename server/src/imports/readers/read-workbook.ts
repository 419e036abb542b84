import { formatDecimal } from '@rondel/domain';
import readXlsxFile, { type CellValue } from 'read-excel-file/node';
import type { SourceSheet } from './source-sheet.js';

function formatCell(value: CellValue | null): string {
  if (value instanceof Date) {
    return value.toISOString().slice(0, 10);
  }
  return typeof value === 'number' ? formatDecimal(value, 'en') : String(value ?? '');
}

export async function readWorkbook(archive: Buffer): Promise<SourceSheet[]> {
  return (await readXlsxFile(archive)).map(({ sheet: name, data }) => ({
    name,
    rows: data.map((values, rowIndex) => ({
      sheetName: name,
      rowNumber: rowIndex + 1,
      cells: values.map(formatCell),
      numericIndexes: values.flatMap((value, index) => (typeof value === 'number' ? [index] : [])),
    })),
  }));
}
