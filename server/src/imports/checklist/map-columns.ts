import { MAX_NAME_LENGTH } from '@rondel/domain';
import type { ImportContext } from '../import-context.js';
import type { ColumnRole } from '../imports.schemas.js';
import { joinCells, listFilledCells, type SourceRow } from '../readers/source-sheet.js';
import {
  parseColumnHeading,
  parseFieldType,
  parseTernaryWord,
  normalizeKeyword,
} from '../vocabulary.js';
import type { SourceTable } from './split-tables.js';

const NUMBERING_PATTERN = /^([A-Z]{0,3}[-.]?\d+([.,-]\d+)*[a-z]?|[A-Za-z]|[IVX]+)[.)]?$/;
const REPEATABLE_ROLES: ColumnRole[] = ['answer', 'reading', 'numbering', 'helpText', 'ignored'];

interface Column {
  heading: string;
  /** The cells below the heading that are not blank. */
  values: string[];
  holdsNumbering: boolean;
  role?: ColumnRole;
}

export function isNumbering(text: string): boolean {
  return NUMBERING_PATTERN.test(text);
}

/** True for a box, a tick, a blank to fill in, or a printed Yes, No or N/A. */
export function isAnswerMark(text: string): boolean {
  return (
    /^x?$/.test(normalizeKeyword(text)) ||
    parseTernaryWord(text) !== undefined ||
    parseFieldType(text) === 'ternary'
  );
}

function matchesMajority(values: string[], predicate: (value: string) => unknown): boolean {
  return values.filter(predicate).length > values.length / 2;
}

function findHighest(columns: Column[], getScore: (column: Column) => number): Column | undefined {
  return columns.toSorted((first, second) => getScore(second) - getScore(first))[0];
}

function findLabelColumn(columns: Column[]): Column | undefined {
  const textColumns = columns.filter(column => column.values.length > 0 && !column.holdsNumbering);
  const namedColumns = textColumns.filter(column => column.role === 'label');
  const unnamedColumns = textColumns.filter(column => column.role === undefined);
  return (
    findHighest(namedColumns, ({ values }) => new Set(values).size) ??
    findHighest(unnamedColumns, ({ values }) => [...new Set(values)].join('').length) ??
    columns.find(column => column.role === 'label')
  );
}

function inferRole(column: Column, isBeforeLabel: boolean): ColumnRole {
  const { role, heading, values } = column;
  // Before the label, `No` and `Item` usually head the row numbers.
  const mayBeNumbering =
    role === undefined || role === 'label' || parseTernaryWord(heading) === 'no';
  if (isBeforeLabel && mayBeNumbering && column.holdsNumbering) {
    return 'numbering';
  }
  if (role === 'label') {
    return isBeforeLabel ? 'section' : 'helpText';
  }
  if (role === undefined && matchesMajority(values, isAnswerMark)) {
    return heading === '' ? 'answer' : 'ignored';
  }
  return role ?? (matchesMajority(values, parseFieldType) ? 'type' : 'ignored');
}

function inferRoles(columns: Column[]): ColumnRole[] {
  const labelColumn = findLabelColumn(columns);
  const labelIndex = labelColumn ? columns.indexOf(labelColumn) : -1;
  return columns.map((column, index) =>
    column === labelColumn ? 'label' : inferRole(column, index < labelIndex),
  );
}

/** Gives `role` to one column, and takes it from any other when only one may have it. */
function assignRole(roles: ColumnRole[], columnIndex: number, role: ColumnRole): ColumnRole[] {
  return roles.map((currentRole, index) => {
    if (index === columnIndex) {
      return role;
    }
    return currentRole === role && !REPEATABLE_ROLES.includes(role) ? 'ignored' : currentRole;
  });
}

function readColumns({ header, rows }: SourceTable): Column[] {
  const columnCount = Math.max(header?.cells.length ?? 0, ...rows.map(row => row.cells.length));
  const fullRows = rows.filter(row => listFilledCells(row).length > 1);
  return Array.from({ length: columnCount }, (_, index) => {
    const heading = header?.cells[index] ?? '';
    const values = rows.flatMap(row => row.cells[index] || []);
    // Merged section headings also land in the number column, so rows of one cell do not count.
    const holdsNumbering = matchesMajority(
      fullRows.flatMap(row => row.cells[index] || []),
      isNumbering,
    );
    return { heading, values, holdsNumbering, role: parseColumnHeading(heading) };
  });
}

/** Returns each column's role with the caller's corrections applied, and adds the table to the result. */
export function mapColumns(
  context: ImportContext,
  table: SourceTable,
  firstRow: SourceRow,
): ColumnRole[] {
  const { tables } = context.result;
  const columns = readColumns(table);
  const corrections =
    context.options.mapping?.filter(([tableIndex]) => tableIndex === tables.length) ?? [];
  let roles = inferRoles(columns).map((role, index, allRoles) =>
    REPEATABLE_ROLES.includes(role) || allRoles.indexOf(role) === index ? role : 'ignored',
  );
  for (const [, columnIndex, role] of corrections) {
    roles = assignRole(roles, columnIndex, role);
  }

  const startRow = table.header ?? firstRow;
  if (!table.header) {
    context.addWarning('no_header', startRow, joinCells(startRow));
  }
  tables.push({
    sheetName: startRow.sheetName,
    row: startRow.rowNumber,
    columns: columns.map(({ heading, values }, index) => ({
      heading: heading.slice(0, MAX_NAME_LENGTH),
      sample: [...new Set(values)].slice(0, 3).join(', ').slice(0, MAX_NAME_LENGTH),
      role: roles[index] ?? 'ignored',
    })),
  });
  return roles;
}
