import { parse } from 'node:path';
import { importChecklist } from './checklist/import-checklist.js';
import { hasHeaderRow } from './checklist/split-tables.js';
import { ImportContext } from './import-context.js';
import type { ImportOptions, ImportResult } from './imports.schemas.js';
import { readSheets } from './readers/read-sheets.js';
import { joinCells, type SourceSheet } from './readers/source-sheet.js';
import { importXlsForm } from './xlsform/import-xlsform.js';
import { findXlsForm } from './xlsform/xlsform-sheets.js';

export interface ImportTask {
  fileName: string;
  content: Uint8Array;
  options: ImportOptions;
}

/** Beside sheets that have a header row, one without it holds notes or look-up lists. */
function importSheets(context: ImportContext, sheets: SourceSheet[], baseName: string): void {
  const headedSheets = sheets.filter(sheet => hasHeaderRow(sheet.rows));
  const checklistSheets = headedSheets.length > 0 ? headedSheets : sheets;
  for (const { name, rows, imageRows = [] } of checklistSheets) {
    importChecklist(context, rows, (checklistSheets.length > 1 && name?.trim()) || baseName);
    imageRows.forEach(row => context.addWarning('image_skipped', row, joinCells(row)));
  }
  for (const { name, rows } of sheets.filter(sheet => !checklistSheets.includes(sheet))) {
    context.reportNoQuestions(rows, name ?? baseName);
  }
}

/** Throws `ImportRefusal` for a file that cannot be read. Top-level templates come first in the result. */
export async function importFile({
  fileName,
  content,
  options,
}: ImportTask): Promise<ImportResult> {
  const { sheets, skippedContent } = await readSheets(fileName, Buffer.from(content));
  const context = new ImportContext(options);
  const baseName = parse(fileName).name.replaceAll('_', ' ').trim() || context.titles.section;
  const xlsForm = findXlsForm(sheets);
  if (xlsForm) {
    importXlsForm(context, xlsForm, baseName);
  } else {
    importSheets(context, sheets, baseName);
  }

  const { templates, warnings } = context.result;
  const sheetNames = sheets.map(sheet => sheet.name);
  templates.sort((first, second) => Number(first.isNestedOnly) - Number(second.isNestedOnly));
  warnings.sort(
    (first, second) =>
      sheetNames.indexOf(first.sheetName) - sheetNames.indexOf(second.sheetName) ||
      (first.row ?? 0) - (second.row ?? 0),
  );
  skippedContent.forEach(({ code, text }) => context.addWarning(code, null, text));
  return context.result;
}
