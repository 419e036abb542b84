import { listFields } from '@rondel/domain';
import { strToU8, zipSync } from 'fflate';
import writeXlsxFile, { type Row } from 'write-excel-file/node';
import { importFile } from '../../src/imports/import-file.js';
import type { ImportOptions } from '../../src/imports/imports.schemas.js';

export const WORD_NAMESPACE = 'http://schemas.openxmlformats.org/wordprocessingml/2006/main';

export function buildWorkbook(sheets: Record<string, Row[]>) {
  return writeXlsxFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
}

/** `blocks` are WordprocessingML paragraphs and tables. List items use numbering 1. */
export function buildWordDocument(...blocks: string[]) {
  const numbering =
    '<w:abstractNum w:abstractNumId="0"><w:lvl w:ilvl="0"><w:numFmt w:val="bullet"/></w:lvl></w:abstractNum>' +
    '<w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num>';
  return zipSync({
    'word/document.xml': strToU8(
      `<w:document xmlns:w="${WORD_NAMESPACE}"><w:body>${blocks.join('')}</w:body></w:document>`,
    ),
    'word/numbering.xml': strToU8(
      `<w:numbering xmlns:w="${WORD_NAMESPACE}">${numbering}</w:numbering>`,
    ),
  });
}

/** Returns the result with shorthands for its first template. */
export async function importContent(
  fileName: string,
  content: Uint8Array | string,
  options: Partial<ImportOptions> = {},
) {
  const result = await importFile({
    fileName,
    content: Buffer.from(content),
    options: { locale: 'en', ...options },
  });
  const { name, sections = [], rules = [] } = result.templates[0] ?? {};
  return {
    ...result,
    name,
    sections,
    rules,
    fields: listFields({ sections }),
    /** Each section's title, followed by its labels. */
    outline: sections.map(({ title, fields }) => [title, ...fields.map(field => field.label)]),
  };
}

export function importCsv(...lines: string[]) {
  return importContent('checklist.csv', lines.join('\n'));
}

export function importText(...lines: string[]) {
  return importContent('checklist.txt', lines.join('\n'));
}

export async function importWorkbook(sheets: Record<string, Row[]>) {
  return importContent('checklist.xlsx', await buildWorkbook(sheets));
}
