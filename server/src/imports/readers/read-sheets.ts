import { MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT } from '@rondel/domain';
import { extname } from 'node:path';
import { ImportRefusal } from '../import-refusal.js';
import { readOfficeFile } from './read-office-file.js';
import { readText } from './read-text.js';
import type { SourceFile, SourceRow } from './source-sheet.js';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const OFFICE_EXTENSIONS = ['.xlsx', '.xlsm', '.docx'];
const TEXT_EXTENSIONS = ['.csv', '.tsv', '.txt', '.md', ''];
const INVISIBLE_CHARACTER_PATTERN = /[\u00AD\u200B\u200E\u200F\u2060\uFEFF]/g;

async function readRawSheets(fileName: string, content: Buffer): Promise<SourceFile> {
  const extension = extname(fileName).toLowerCase();
  if (content.length === 0) {
    throw new ImportRefusal('empty_file');
  }
  if (content.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)) {
    return readOfficeFile(content);
  }
  if (TEXT_EXTENSIONS.includes(extension)) {
    return { sheets: [readText(content, extension === '.csv')], skippedContent: [] };
  }
  throw new ImportRefusal(
    OFFICE_EXTENSIONS.includes(extension) ? 'damaged_file' : 'unsupported_format',
  );
}

function cleanCell(cell: string): string {
  return cell
    .normalize()
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
}

function cleanRow(row: SourceRow): SourceRow {
  const cells = row.cells.map(cell => cell && cleanCell(cell));
  return { ...row, cells: cells.slice(0, cells.findLastIndex(cell => cell !== '') + 1) };
}

/** Returns the file's text, without blank sheets, blank rows or trailing blank cells. */
export async function readSheets(fileName: string, content: Buffer): Promise<SourceFile> {
  const file = await readRawSheets(fileName, content);
  const sheets = file.sheets
    .map(sheet => ({
      ...sheet,
      rows: sheet.rows.map(cleanRow).filter(row => row.cells.length > 0),
    }))
    .filter(sheet => sheet.rows.length > 0);
  const rows = sheets.flatMap(sheet => sheet.rows);
  if (rows.length === 0) {
    throw new ImportRefusal('empty_file');
  }
  if (rows.length > MAX_IMPORT_ROW_COUNT) {
    throw new ImportRefusal('too_many_rows');
  }
  if (rows.some(row => row.cells.length > MAX_IMPORT_COLUMN_COUNT)) {
    throw new ImportRefusal('too_many_columns');
  }
  return { ...file, sheets };
}
