import { ApiError } from '../../http/api-error.js';
import { listSheetNames, type Sheet } from './sheet.js';
import {
  escapeXml,
  SPREADSHEET_NAMESPACE,
  STYLES_XML,
  writeWorksheet,
  XML_DECLARATION,
} from './xlsx-worksheet.js';
import { writeZip, type ZipEntry } from './zip.js';

// write-excel-file builds a workbook in memory and in one synchronous pass, so exports stream their own.

const MAX_SHEET_NAME_LENGTH = 31;
const MAX_DATA_ROWS_PER_SHEET = 1_048_575;

const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

export const XLSX_CONTENT_TYPE = `${CONTENT_TYPE_PREFIX}.sheet`;

interface PartReference {
  type: string;
  path: string;
}

function buildXmlEntry(path: string, xml: string): ZipEntry {
  return { path, chunks: [XML_DECLARATION + xml] };
}

function formatRelationships(parts: PartReference[]): string {
  const relationships = parts.map(
    ({ type, path }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">${relationships.join('')}</Relationships>`;
}

function formatContentTypes(parts: PartReference[]): string {
  const overrides = parts.map(
    ({ type, path }) =>
      `<Override PartName="/xl/${path}" ContentType="${CONTENT_TYPE_PREFIX}.${type}+xml"/>`,
  );
  return `<Types xmlns="${PACKAGE_NAMESPACE}/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
${overrides.join('')}</Types>`;
}

function formatWorkbook(sheets: Sheet[]): string {
  const elements = listSheetNames(sheets, MAX_SHEET_NAME_LENGTH).map(
    (name, index) =>
      `<sheet name="${escapeXml(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
<bookViews><workbookView/></bookViews><sheets>${elements.join('')}</sheets></workbook>`;
}

/** `sheets` must not be empty. */
export function writeXlsx(sheets: Sheet[]): AsyncGenerator<Uint8Array> {
  if (sheets.some(sheet => sheet.rowCount > MAX_DATA_ROWS_PER_SHEET)) {
    throw new ApiError('payload_too_large', {
      detail: `A worksheet holds at most ${MAX_DATA_ROWS_PER_SHEET} rows; add a filter or use format=csv`,
    });
  }
  const worksheets = sheets.map((sheet, index) => ({
    type: 'worksheet',
    path: `worksheets/sheet${index + 1}.xml`,
    sheet,
  }));
  const parts = [...worksheets, { type: 'styles', path: 'styles.xml' }];
  return writeZip([
    buildXmlEntry(
      '[Content_Types].xml',
      formatContentTypes([{ type: 'sheet.main', path: 'workbook.xml' }, ...parts]),
    ),
    buildXmlEntry(
      '_rels/.rels',
      formatRelationships([{ type: 'officeDocument', path: 'xl/workbook.xml' }]),
    ),
    buildXmlEntry('xl/workbook.xml', formatWorkbook(sheets)),
    buildXmlEntry('xl/_rels/workbook.xml.rels', formatRelationships(parts)),
    buildXmlEntry('xl/styles.xml', STYLES_XML),
    ...worksheets.map(({ path, sheet }) => ({ path: `xl/${path}`, chunks: writeWorksheet(sheet) })),
  ]);
}
