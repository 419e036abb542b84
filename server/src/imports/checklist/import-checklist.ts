import { MAX_NAME_LENGTH, normalizeSearchText } from '@rondel/domain';
import type { ImportContext } from '../import-context.js';
import {
  joinCells,
  listFilledCells,
  type SourceRow,
  toSingleLine,
} from '../readers/source-sheet.js';
import { type SectionHeading, TemplateAssembler } from '../template-assembler.js';
import { addQuestion } from './add-question.js';
import { getSetting, readLines } from './checklist-line.js';
import { type ClassifiedLine, classifyLines, getLoneText } from './classify-lines.js';
import { readLabelHints } from './label-hints.js';
import { isAnswerMark, isNumbering } from './map-columns.js';

function isHeadingLine({ kind }: ClassifiedLine): boolean {
  return kind === 'heading' || kind === 'assumed_heading';
}

function getTitleText(line: ClassifiedLine): string {
  return line.label || toSingleLine(listFilledCells(line.row)[0] ?? '');
}

/** The title is the first text above the questions, unless that text heads the first of several sections. */
function findTitleLine(lines: ClassifiedLine[]): ClassifiedLine | undefined {
  const index = lines.findIndex(
    line => line.kind !== 'skipped' || !getTitleText(line).endsWith(':'),
  );
  const [line, next] = [lines[index], lines[index + 1]];
  if (!line || !next || line.table || getTitleText(line).length > MAX_NAME_LENGTH) {
    return undefined;
  }
  if (line.kind === 'question') {
    const precedesBlankRow = next.row.rowNumber > line.row.rowNumber + 1;
    const isDoubleSpaced =
      lines.length > 2 &&
      lines.every(({ row }, position) => row.rowNumber - 1 !== lines[position - 1]?.row.rowNumber);
    const asksForAnswer =
      line.hasMarker || line.label.endsWith('?') || readLabelHints(line.label).type;
    return !asksForAnswer && ((precedesBlankRow && !isDoubleSpaced) || isHeadingLine(next))
      ? line
      : undefined;
  }
  const hasPeerHeading = lines.some(
    other => other !== line && !other.table && isHeadingLine(other),
  );
  return isHeadingLine(line) &&
    next.kind === 'question' &&
    hasPeerHeading &&
    !readLabelHints(next.label).type
    ? undefined
    : line;
}

/** Reports the text that no field took: once for a column with a heading, otherwise cell by cell. */
function reportUnusedCells(context: ImportContext, questions: ClassifiedLine[]): void {
  const reportedColumns = new Set<string>();
  for (const { row, roles, table } of questions.filter(line => line.table)) {
    for (const [index, cell] of row.cells.entries()) {
      const role = roles[index];
      const heading = table?.header?.cells[index];
      const columnKey = `${table?.header?.rowNumber}:${index}`;
      const isUnused =
        role === 'ignored' ||
        (role === 'numbering' && !isNumbering(cell)) ||
        ((role === 'answer' || role === 'reading') && !isAnswerMark(cell));
      if (cell === '' || !isUnused || reportedColumns.has(columnKey)) {
        continue;
      }
      if (table?.header && heading && (role === 'ignored' || role === 'numbering')) {
        reportedColumns.add(columnKey);
        context.addWarning('column_ignored', table.header, heading);
      } else {
        context.addWarning('cell_ignored', row, cell);
      }
    }
  }
}

function addLines(
  context: ImportContext,
  assembler: TemplateAssembler,
  lines: ClassifiedLine[],
): void {
  const headingsByLine = new Map<ClassifiedLine, SectionHeading>();
  const headingsByTitle = new Map<string, SectionHeading>();
  let heading: SectionHeading | undefined;

  for (const line of lines) {
    const { row } = line;
    const sectionTitle = toSingleLine(getSetting(line, 'section'));
    if (sectionTitle) {
      const key = normalizeSearchText(sectionTitle);
      heading = headingsByTitle.get(key) ?? { row, title: sectionTitle };
      headingsByTitle.set(key, heading);
    } else if (isHeadingLine(line)) {
      heading = { row, title: getLoneText(line)?.replace(/ ?:$/, '') ?? '' };
    }
    heading ??= { row, title: '' };
    headingsByLine.set(line, heading);
    if (line.kind === 'question') {
      addQuestion(context, assembler, heading, line);
    }
  }

  for (const [line, lineHeading] of headingsByLine) {
    if (line.kind === 'skipped' || !assembler.hasSection(lineHeading)) {
      context.addWarning('row_skipped', line.row, joinCells(line.row));
    } else if (line.kind === 'assumed_heading') {
      context.addWarning('section_assumed', line.row, line.label);
    }
  }
}

/** Adds the template that `rows` describe to the result. `defaultName` is used when they have no title. */
export function importChecklist(
  context: ImportContext,
  rows: SourceRow[],
  defaultName: string,
): void {
  const lines = classifyLines(readLines(context, rows));
  const titleLine = findTitleLine(lines);
  const assembler = new TemplateAssembler(
    context,
    titleLine ? getTitleText(titleLine) : defaultName,
  );
  if (titleLine) {
    listFilledCells(titleLine.row)
      .slice(1)
      .forEach(cell => context.addWarning('cell_ignored', titleLine.row, cell));
  }
  addLines(
    context,
    assembler,
    lines.filter(line => line !== titleLine),
  );
  reportUnusedCells(
    context,
    lines.filter(line => line.kind === 'question'),
  );
  const [firstRow] = rows;
  if (firstRow && !assembler.templateId) {
    context.addWarning('no_questions', firstRow, defaultName);
  }
}
