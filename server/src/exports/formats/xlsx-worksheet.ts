import { DAY_MS, isCalendarDate } from '@rondel/domain';
import type { Cell, DateCell, Sheet } from './sheet.js';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
export const SPREADSHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';

/** The serial number of 1970-01-01 in Excel's 1900 date system. */
const UNIX_EPOCH_SERIAL = 25_569;
/** Excel counts a 29 February 1900, so it has no correct serial number before this date. */
const MIN_DATE = '1900-03-01';
const SERIAL_PRECISION = 1e10;
const MIN_COLUMN_WIDTH = 18;
const MAX_COLUMN_WIDTH = 40;

/** Indexes into `cellXfs` below. */
const STYLE_INDEXES = { header: 1, text: 2, date: 3, dateTime: 4, wrappedText: 5 };

/** Built-in formats: 49 is text, 14 and 22 are the reader's regional date and date-time. */
export const STYLES_XML = `<styleSheet xmlns="${SPREADSHEET_NAMESPACE}">
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="6">
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
<xf numFmtId="49" fontId="1" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1"/>
<xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="14" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="22" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyAlignment="1"><alignment wrapText="1"/></xf>
</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

/** Characters that XML cannot hold use the `_xHHHH_` escape, so a literal `_xHHHH_` needs it too. */
export function escapeXml(text: string): string {
  return text
    .replaceAll(/[&<>"\r]/g, character => `&#${character.charCodeAt(0)};`)
    .replaceAll(
      /[^\t\n -\uFFFD]|_(?=x[\dA-Fa-f]{4}_)/g,
      character => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
    );
}

/** Returns `A` for 0 and `AA` for 26. */
function getColumnName(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : getColumnName(Math.floor(index / 26) - 1) + letter;
}

/** Rounds up, because a reader that truncates would otherwise turn 00:30:00 into 00:29:59. */
function getDateSerial(timestamp: number): number {
  return Math.ceil((timestamp / DAY_MS + UNIX_EPOCH_SERIAL) * SERIAL_PRECISION) / SERIAL_PRECISION;
}

function formatTextCell(address: string, text: string, styleIndex: number): string {
  return `<c r="${address}" s="${styleIndex}" t="inlineStr"><is><t xml:space="preserve">${escapeXml(text)}</t></is></c>`;
}

function formatDateCell(address: string, { date, time }: DateCell): string {
  if (date < MIN_DATE || !isCalendarDate(date)) {
    return formatTextCell(address, date, STYLE_INDEXES.text);
  }
  const serial = getDateSerial(Date.parse(time ? `${date}T${time}Z` : date));
  return `<c r="${address}" s="${time ? STYLE_INDEXES.dateTime : STYLE_INDEXES.date}"><v>${serial}</v></c>`;
}

function formatCell(address: string, cell: Cell): string {
  if (cell === null) {
    return '';
  }
  if (typeof cell === 'string') {
    // Excel shows a line break only in a cell that wraps.
    return formatTextCell(
      address,
      cell,
      cell.includes('\n') ? STYLE_INDEXES.wrappedText : STYLE_INDEXES.text,
    );
  }
  if (typeof cell === 'number') {
    return `<c r="${address}"><v>${cell}</v></c>`;
  }
  return formatDateCell(address, cell);
}

function formatColumn(header: string, index: number): string {
  const width = Math.min(Math.max(header.length + 4, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH);
  return `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`;
}

/** Writes a worksheet whose header row is frozen and has filters. */
export async function* writeWorksheet({ headers, rowBatches }: Sheet): AsyncGenerator<string> {
  const columnNames = headers.map((_header, index) => getColumnName(index));
  const headerCells = headers.map((header, index) =>
    formatTextCell(`${columnNames[index]}1`, header, STYLE_INDEXES.header),
  );
  yield `${XML_DECLARATION}<worksheet xmlns="${SPREADSHEET_NAMESPACE}">
<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols>${headers.map(formatColumn).join('')}</cols>
<sheetData><row r="1">${headerCells.join('')}</row>`;

  let rowNumber = 1;
  for await (const rows of rowBatches) {
    let xml = '';
    for (const row of rows) {
      rowNumber += 1;
      const cells = row.map((cell, index) => formatCell(`${columnNames[index]}${rowNumber}`, cell));
      xml += `<row r="${rowNumber}">${cells.join('')}</row>`;
    }
    yield xml;
  }
  yield `</sheetData><autoFilter ref="A1:${columnNames.at(-1)}${rowNumber}"/></worksheet>`;
}
