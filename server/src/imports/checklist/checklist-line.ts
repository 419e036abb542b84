import type { ImportContext } from '../import-context.js';
import type { ColumnRole } from '../imports.schemas.js';
import { listFilledCells, type SourceRow, collapseWhitespace } from '../readers/source-sheet.js';
import { isNumbering, mapColumns } from './map-columns.js';
import { type BodyRow, hasYesAndNo, type SourceTable, splitTables } from './split-tables.js';

const BULLET_PATTERN = /^(?:[-–*+] |[•·▪◦☐□❑☑☒✓✔\uF0A7\uF0B7] ?|\[[ xX]?\] ?)+/;
const PUNCTUATED_NUMBER_PATTERN = /^(\d+(?:\.\d+)*[.)]|[a-z]\)) /;
/** Also matches a quantity, as in `2.5 bar reached`, so it applies only when most lines have it. */
const OUTLINE_NUMBER_PATTERN = /^(\d+(?:\.\d+)*[.)]?|[a-z]\)) /;
const MARKDOWN_HEADING_PATTERN = /^#+ /;
const PLACEHOLDER_PATTERN = /^([-–—/]+|N\/?A|n\/a|[Nn]one|NULL|null|[Aa]ucune?)$/;

/** A row of a checklist, whether it came from a table or from a line of text. */
export interface ChecklistLine extends BodyRow {
  /** Empty outside a table. */
  roles: ColumnRole[];
  label: string;
  numbering: string;
  /** Has a bullet, a number or answer boxes. */
  hasMarker: boolean;
  isHeading: boolean;
}

export function getCell(
  { row, roles }: Pick<ChecklistLine, 'row' | 'roles'>,
  role: ColumnRole,
): string {
  return row.cells.filter((cell, index) => cell !== '' && roles[index] === role).join('\n');
}

/** Like `getCell`, and reads a dash or N/A as blank. */
export function getSetting(line: ChecklistLine, role: ColumnRole): string {
  return getCell(line, role).replace(PLACEHOLDER_PATTERN, '');
}

function readTableLine(bodyRow: BodyRow, roles: ColumnRole[]): ChecklistLine {
  const { row } = bodyRow;
  const numberingCell = row.cells[roles.lastIndexOf('numbering')] ?? '';
  const numbering = isNumbering(numberingCell) ? numberingCell : '';
  const label = collapseWhitespace(getCell({ row, roles }, 'label'));
  const hasBoxes = hasYesAndNo(row) || /[☐□❑]/.test(getCell({ row, roles }, 'answer'));
  return {
    ...bodyRow,
    roles,
    label,
    numbering,
    hasMarker: numbering !== '' || hasBoxes,
    isHeading: row.isHeading ?? false,
  };
}

function readTextLine(bodyRow: BodyRow, numberPattern: RegExp): ChecklistLine {
  const cells = listFilledCells(bodyRow.row);
  const text = cells.length === 1 ? collapseWhitespace(cells.join('')) : '';
  const unbulletedText = text.replace(MARKDOWN_HEADING_PATTERN, '').replace(BULLET_PATTERN, '');
  const numbering = numberPattern.exec(unbulletedText)?.[1] ?? '';
  return {
    ...bodyRow,
    roles: [],
    label: unbulletedText.slice(numbering.length).trim(),
    numbering,
    hasMarker: numbering !== '' || BULLET_PATTERN.test(text),
    isHeading: bodyRow.row.isHeading || MARKDOWN_HEADING_PATTERN.test(text),
  };
}

export function readLines(context: ImportContext, rows: SourceRow[]): ChecklistLine[] {
  const outlineCount = rows.filter(row => /^\d+\.\d+ /.test(row.cells[0] ?? '')).length;
  const isOutline = outlineCount > 1 && outlineCount >= rows.length / 2;
  const rolesByTable = new Map<SourceTable, ColumnRole[]>();
  return splitTables(rows).map(bodyRow => {
    const { row, table } = bodyRow;
    if (!table) {
      return readTextLine(bodyRow, isOutline ? OUTLINE_NUMBER_PATTERN : PUNCTUATED_NUMBER_PATTERN);
    }
    const roles = rolesByTable.get(table) ?? mapColumns(context, table, row);
    rolesByTable.set(table, roles);
    return readTableLine(bodyRow, roles);
  });
}
