import { listFilledCells, type SourceRow } from '../readers/source-sheet.js';
import {
  parseColumnHeading,
  parseFieldType,
  parseTernaryWord,
  normalizeKeyword,
} from '../vocabulary.js';

export interface SourceTable {
  header?: SourceRow;
  rows: SourceRow[];
}

/** A row that is not a header. Titles, paragraphs and the lines of a list have no `table`. */
export interface BodyRow {
  row: SourceRow;
  table?: SourceTable;
  /** The next row is a header, so this one may be the caption of its table. */
  precedesHeader?: boolean;
}

export function hasYesAndNo(row: SourceRow): boolean {
  const words = row.cells.map(parseTernaryWord);
  return words.includes('yes') && words.includes('no');
}

/** True for a row of column headings, but not for a question or a line such as `Task: … Area: …`. */
function isHeaderRow(row: SourceRow, previousHeader: SourceRow | undefined): boolean {
  const cells = listFilledCells(row);
  const headings = cells.filter(cell => parseColumnHeading(cell));
  if (headings.length < (cells.some(cell => cell.endsWith(':')) ? 3 : 2)) {
    return false;
  }
  const namesLabel = headings.some(cell => parseColumnHeading(cell) === 'label');
  const isMostlyHeadings = headings.length > cells.length / 2;
  if (previousHeader) {
    const typeIndex = previousHeader.cells.findIndex(cell => parseColumnHeading(cell) === 'type');
    return namesLabel && isMostlyHeadings && !parseFieldType(row.cells[typeIndex] ?? '');
  }
  // `Yes` and `Number` head columns, but they also fill them.
  const certainHeadings = headings.filter(cell => !parseTernaryWord(cell) && !parseFieldType(cell));
  return namesLabel || (isMostlyHeadings && certainHeadings.length >= 2);
}

/** Returns the section that a header such as `Brakes | Yes | No` names, as a row of its own. */
function extractHeading(header: SourceRow): BodyRow[] {
  const title = listFilledCells(header)
    .filter(cell => !parseColumnHeading(cell))
    .join(' ');
  return title ? [{ row: { ...header, cells: [title], isHeading: true } }] : [];
}

/** A lone text between a blank row and a header belongs to the next table, not to the previous one. */
function markRowBeforeHeader(bodyRow: BodyRow, rows: SourceRow[]): void {
  const { row } = bodyRow;
  const followsBlankRow = rows[rows.indexOf(row) - 1]?.rowNumber !== row.rowNumber - 1;
  bodyRow.precedesHeader = true;
  if (followsBlankRow && listFilledCells(row).length === 1) {
    bodyRow.table = undefined;
  }
}

function splitAtHeaders(rows: SourceRow[]): BodyRow[] {
  // Some checklists print Yes and No on every line, to be circled. Such lines are not headers.
  const yesNoFlags = rows.map(hasYesAndNo);
  const printsAnswers = yesNoFlags.some((flag, index) => flag && yesNoFlags[index + 1]);
  const repeatsHeader = yesNoFlags.filter(Boolean).length > 1;
  const tablesByHeader = new Map<string, SourceTable>();
  const bodyRows: BodyRow[] = [];
  let table: SourceTable | undefined;

  function startTable(header: SourceRow): SourceTable {
    const key = header.cells.map(normalizeKeyword).join();
    const startedTable = tablesByHeader.get(key) ?? { header, rows: [] };
    tablesByHeader.set(key, startedTable);
    const previousRow = bodyRows.at(-1);
    if (previousRow) {
      markRowBeforeHeader(previousRow, rows);
    }
    return startedTable;
  }

  for (const [index, row] of rows.entries()) {
    const hasAnswerColumn = table?.header?.cells.some(
      cell => parseColumnHeading(cell) === 'answer',
    );
    const isAnswerHeader = yesNoFlags[index] && !printsAnswers && hasAnswerColumn !== false;
    if (isHeaderRow(row, table?.header)) {
      table = startTable(row);
    } else if (isAnswerHeader) {
      bodyRows.push(...(table || repeatsHeader ? extractHeading(row) : []));
      table ??= startTable(row);
    } else {
      bodyRows.push({ row, table: row.isParagraph ? undefined : table });
    }
  }
  return bodyRows;
}

/** Without a full header, rows are one table when they have several columns or a lone `Question` heading. */
function splitWithoutHeaders(rows: SourceRow[]): BodyRow[] {
  const startIndex = rows.findIndex(row => listFilledCells(row).length > 1);
  const headerIndex = rows
    .slice(0, Math.max(startIndex, 0) + 1)
    .findIndex(
      row => !row.isParagraph && row.cells.some(cell => parseColumnHeading(cell) === 'label'),
    );
  if (startIndex === -1 && headerIndex === -1) {
    return rows.map(row => ({ row }));
  }
  const table: SourceTable = { header: rows[headerIndex], rows: [] };
  const firstIndex = headerIndex === -1 ? startIndex : headerIndex;
  return rows
    .map((row, index) => ({
      row,
      table: index < firstIndex || row.isParagraph ? undefined : table,
    }))
    .filter(({ row }) => row !== table.header);
}

export function hasHeaderRow(rows: SourceRow[]): boolean {
  const bodyRows = splitAtHeaders(rows);
  return bodyRows.length < rows.length || bodyRows.some(({ table }) => table);
}

/** Finds the tables of a sheet. Parts that repeat the same header are one table. */
export function splitTables(rows: SourceRow[]): BodyRow[] {
  const bodyRows = hasHeaderRow(rows) ? splitAtHeaders(rows) : splitWithoutHeaders(rows);
  bodyRows.forEach(({ row, table }) => table?.rows.push(row));
  return bodyRows;
}
