import { listFilledCells, toSingleLine } from '../readers/source-sheet.js';
import { toKeyword } from '../vocabulary.js';
import { type ChecklistLine, getCell } from './checklist-line.js';
import { readLabelHints } from './label-hints.js';

const MAX_INFERRED_HEADING_LENGTH = 80;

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

/** Returns the row's text when it has only one, apart from its number. */
export function getLoneText(line: ChecklistLine): string | undefined {
  const texts = line.table
    ? listFilledCells(line.row).filter(cell => cell !== line.numbering)
    : [line.label];
  const [text = ''] = texts;
  return texts.length === 1 && toKeyword(text) !== '' ? toSingleLine(text) : undefined;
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

function findHeadingKind(
  line: ChecklistLine,
  next: ChecklistLine | undefined,
  style: SheetStyle,
): LineKind | undefined {
  const text = getLoneText(line);
  if (!text || text.endsWith('?')) {
    return undefined;
  }
  if (line.table && line.label === '') {
    // A heading that is merged across the table has its text before the label column.
    const isBeforeLabel = line.row.cells.length <= line.roles.indexOf('label');
    return isBeforeLabel || getCell(line, 'section') ? 'heading' : undefined;
  }
  if ((line.isHeading && !style.usesHeadingStyle) || isParentNumber(line, next)) {
    return 'heading';
  }
  const hints = readLabelHints(text);
  if (
    line.roles.includes('section') ||
    text.length > MAX_INFERRED_HEADING_LENGTH ||
    (hints.type && !hints.mayBeHeading)
  ) {
    return undefined;
  }
  if (line.hasMarker) {
    return isUpperCase(text) && !style.usesUpperCase && next?.numbering === '' && line.numbering
      ? 'heading'
      : undefined;
  }
  const isHeading =
    (isUpperCase(text) && !style.usesUpperCase) ||
    (hints.mayBeHeading && next !== undefined && !next.label.endsWith(':')) ||
    (!text.endsWith('.') && (next?.hasMarker || (line.precedesHeader && !line.table)));
  if (isHeading) {
    return 'heading';
  }
  return line.table && next && getCell(next, 'type') ? 'assumed_heading' : undefined;
}

function isQuestion(line: ChecklistLine, style: SheetStyle): boolean {
  if (toKeyword(line.label) === '') {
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
  const holdsForMost = (predicate: (line: ChecklistLine) => boolean): boolean =>
    lines.filter(predicate).length > lines.length * 0.75;
  const style: SheetStyle = {
    hasTable: lines.some(line => line.table ?? line.precedesHeader),
    usesMarkers: lines.filter(line => line.hasMarker).length > 1,
    usesUpperCase: holdsForMost(line => !/\p{Ll}/u.test(line.label)),
    usesHeadingStyle: holdsForMost(line => line.isHeading),
  };
  return lines.map((line, index) => ({
    ...line,
    kind:
      findHeadingKind(line, lines[index + 1], style) ??
      (isQuestion(line, style) ? 'question' : 'skipped'),
  }));
}
