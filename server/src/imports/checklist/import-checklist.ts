import { normalizeSearchText } from '@rondel/domain';
import type { ImportContext } from '../import-context.js';
import {
  joinCells,
  listFilledCells,
  type SourceRow,
  collapseWhitespace,
} from '../readers/source-sheet.js';
import { type SectionHeading, TemplateAssembler } from '../template-assembler.js';
import { addQuestion } from './add-question.js';
import { getSetting, readLines } from './checklist-line.js';
import {
  type ClassifiedLine,
  classifyLines,
  getSingleText,
  isHeadingLine,
} from './classify-lines.js';
import { findTitleLine, getTitleText } from './find-title.js';
import { isAnswerMark, isNumbering } from './map-columns.js';

/** Reports the text that no field took: once for a column with a heading, otherwise cell by cell. */
function reportUnusedCells(context: ImportContext, lines: ClassifiedLine[]): void {
  const reportedColumns = new Set<string>();
  for (const line of lines.filter(({ table, kind }) => table && kind !== 'skipped')) {
    const { row, roles, table } = line;
    const sectionTitle = isHeadingLine(line) ? getSingleText(line) : undefined;
    for (const [index, cell] of row.cells.entries()) {
      const role = roles[index];
      const heading = table?.header?.cells[index];
      const columnKey = `${table?.header?.rowNumber}:${index}`;
      const isUnused =
        role === 'ignored' ||
        (role === 'numbering' && !isNumbering(cell)) ||
        ((role === 'answer' || role === 'reading') && !isAnswerMark(cell));
      if (
        cell === '' ||
        collapseWhitespace(cell) === sectionTitle ||
        !isUnused ||
        reportedColumns.has(columnKey)
      ) {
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

/** Reports a header with no row under it, whose text would otherwise appear nowhere in the result. */
function reportTrailingHeaders(
  context: ImportContext,
  rows: SourceRow[],
  lines: ClassifiedLine[],
): void {
  const lastRowNumber = lines.at(-1)?.row.rowNumber ?? Infinity;
  for (const row of rows.filter(({ rowNumber }) => rowNumber > lastRowNumber)) {
    context.addWarning('row_skipped', row, joinCells(row));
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
    const sectionTitle = collapseWhitespace(getSetting(line, 'section'));
    if (sectionTitle) {
      const key = normalizeSearchText(sectionTitle.normalize('NFKC')).replace(/ ?[.:]$/, '');
      heading = headingsByTitle.get(key) ?? { row, title: sectionTitle };
      headingsByTitle.set(key, heading);
    } else if (isHeadingLine(line)) {
      heading = { row, title: getSingleText(line)?.replace(/ ?:$/, '') ?? '' };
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
  reportUnusedCells(context, lines);
  reportTrailingHeaders(context, rows, lines);
  if (!assembler.templateId) {
    context.reportNoQuestions(rows, defaultName);
  }
}
