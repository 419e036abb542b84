import { collapseWhitespace } from '../readers/source-sheet.js';
import { normalizeKeyword } from '../vocabulary.js';
import { type ChecklistLine, getCell } from './checklist-line.js';
import { readLabelHints } from './label-hints.js';

const MAX_INFERRED_HEADING_LENGTH = 80;
const FOOTER_PATTERN = /^(total|page \d+( ?(of|sur|\/) ?\d+)?) ?:?$/i;

/** `assumed_heading` is a heading on weak evidence, which the result mentions. */
type LineKind = 'question' | 'heading' | 'assumed_heading' | 'skipped';

export interface ClassifiedLine extends ChecklistLine {
  kind: LineKind;
}

/** The conventions of the whole sheet, against which a heading stands out. */
interface SheetStyle {
  hasTable: boolean;
  usesMarkers: boolean;
  usesUpperCase: boolean;
  usesHeadingStyle: boolean;
}

export function isHeadingLine({ kind }: ClassifiedLine): boolean {
  return kind === 'heading' || kind === 'assumed_heading';
}

/** True for an unused column that has text in every row, headings included. */
function isFilledDown({ table, roles }: ChecklistLine, columnIndex: number): boolean {
  const isUnused = roles[columnIndex] === 'ignored' || roles[columnIndex] === 'answer';
  return isUnused && table !== undefined && table.rows.every(row => row.cells[columnIndex]);
}

/** Returns the row's text when it has only one, apart from its number. */
export function getSingleText(line: ChecklistLine): string | undefined {
  const texts = line.table
    ? line.row.cells.filter(
        (cell, index) => cell !== '' && cell !== line.numbering && !isFilledDown(line, index),
      )
    : [line.label];
  const [text = ''] = texts;
  return texts.length === 1 && normalizeKeyword(text) !== '' ? collapseWhitespace(text) : undefined;
}

function isUpperCase(text: string): boolean {
  return /\p{Lu}{3}/u.test(text) && !/\p{Ll}/u.test(text);
}

/** True for `2` before `2.1`, and for `B` before `1`. */
function isParentNumber(line: ChecklistLine, next: ChecklistLine | undefined): boolean {
  const number = line.numbering.replace(/[.)]$/, '');
  const nextNumber = next?.numbering.replace(/[.)]$/, '').replace(',', '.') ?? '';
  return (
    number !== '' &&
    (nextNumber.startsWith(`${number}.`) || (/^[A-Z]+$/.test(number) && /\d/.test(nextNumber)))
  );
}

/** Judges a row that has only a label by its wording and by the row after it. */
function inferHeadingKind(
  line: ChecklistLine,
  next: ChecklistLine,
  style: SheetStyle,
): LineKind | undefined {
  const { label } = line;
  const { type, mayBeHeading } = readLabelHints(label);
  if (label.length > MAX_INFERRED_HEADING_LENGTH || (type && !mayBeHeading)) {
    return undefined;
  }
  const isEmphasized = isUpperCase(label) && !style.usesUpperCase;
  if (line.hasMarker) {
    return isEmphasized && line.numbering && !next.numbering ? 'heading' : undefined;
  }
  const opensList = next.hasMarker || (line.precedesHeader && !line.table);
  if ((opensList && !label.endsWith('.')) || (mayBeHeading && !next.label.endsWith(':'))) {
    return 'heading';
  }
  return isEmphasized || (line.table && getCell(next, 'type')) ? 'assumed_heading' : undefined;
}

function findHeadingKind(
  line: ChecklistLine,
  next: ChecklistLine | undefined,
  style: SheetStyle,
): LineKind | undefined {
  const text = getSingleText(line);
  if (!text || text.endsWith('?') || FOOTER_PATTERN.test(text)) {
    return undefined;
  }
  if (line.table && line.label === '') {
    // A heading that is merged across the table has its text before the label column.
    const isBeforeLabel =
      line.row.cells.findIndex(cell => collapseWhitespace(cell) === text) <
      line.roles.indexOf('label');
    return isBeforeLabel || getCell(line, 'section') ? 'heading' : undefined;
  }
  if ((line.isHeading && !style.usesHeadingStyle) || isParentNumber(line, next)) {
    return 'heading';
  }
  return next && !line.roles.includes('section') ? inferHeadingKind(line, next, style) : undefined;
}

function isQuestion(line: ChecklistLine, style: SheetStyle): boolean {
  if (normalizeKeyword(line.label) === '' || FOOTER_PATTERN.test(line.label)) {
    return false;
  }
  if (line.table || line.hasMarker || line.label.endsWith('?')) {
    return true;
  }
  // Beside a table or a marked list, other text is an instruction unless it asks for an answer.
  const asksForAnswer = readLabelHints(line.label).type !== undefined;
  return style.hasTable
    ? asksForAnswer && line.row.isParagraph === true
    : asksForAnswer || !style.usesMarkers;
}

export function classifyLines(lines: ChecklistLine[]): ClassifiedLine[] {
  const matchesMostLines = (predicate: (line: ChecklistLine) => boolean): boolean =>
    lines.filter(predicate).length > lines.length * 0.75;
  const style: SheetStyle = {
    hasTable: lines.some(line => line.table ?? line.precedesHeader),
    usesMarkers: lines.filter(line => line.hasMarker).length > 1,
    usesUpperCase: matchesMostLines(line => !/\p{Ll}/u.test(line.label)),
    usesHeadingStyle: matchesMostLines(line => line.isHeading),
  };
  return lines.map((line, index) => ({
    ...line,
    kind:
      findHeadingKind(line, lines[index + 1], style) ??
      (isQuestion(line, style) ? 'question' : 'skipped'),
  }));
}
