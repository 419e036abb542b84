import { MAX_NAME_LENGTH } from '@rondel/domain';
import { listFilledCells, collapseWhitespace } from '../readers/source-sheet.js';
import { type ClassifiedLine, isHeadingLine } from './classify-lines.js';
import { readLabelHints } from './label-hints.js';

export function getTitleText(line: ClassifiedLine): string {
  return line.label || collapseWhitespace(listFilledCells(line.row)[0] ?? '');
}

function precedesBlankRow(line: ClassifiedLine, next: ClassifiedLine | undefined): boolean {
  return next?.row.rowNumber !== line.row.rowNumber + 1;
}

/** In a plain list, the title looks like a question. A blank row or a heading sets it apart. */
function isListTitle(lines: ClassifiedLine[], line: ClassifiedLine, next: ClassifiedLine): boolean {
  if (line.hasMarker || line.label.endsWith('?') || readLabelHints(line.label).type) {
    return false;
  }
  const isDoubleSpaced = lines.every((other, index) => precedesBlankRow(other, lines[index + 1]));
  return isHeadingLine(next) || (precedesBlankRow(line, next) && !isDoubleSpaced);
}

function isFirstOfSeveralSections(
  lines: ClassifiedLine[],
  line: ClassifiedLine,
  next: ClassifiedLine,
): boolean {
  const precedesCheck = next.kind === 'question' && !readLabelHints(next.label).type;
  return (
    isHeadingLine(line) &&
    precedesCheck &&
    lines.some(other => other !== line && !other.table && isHeadingLine(other))
  );
}

/** Returns the first text above the questions that is not a prompt such as `Date:` or a section. */
export function findTitleLine(lines: ClassifiedLine[]): ClassifiedLine | undefined {
  const index = lines.findIndex(
    line => line.kind !== 'skipped' || !getTitleText(line).endsWith(':'),
  );
  const [line, next] = [lines[index], lines[index + 1]];
  if (
    !line ||
    !next ||
    line.table ||
    line.label.endsWith(':') ||
    getTitleText(line).length > MAX_NAME_LENGTH
  ) {
    return undefined;
  }
  const isTitle =
    line.kind === 'question'
      ? isListTitle(lines, line, next)
      : !isFirstOfSeveralSections(lines, line, next);
  return isTitle ? line : undefined;
}
