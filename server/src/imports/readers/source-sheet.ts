export interface SourceRow {
  /** Null outside a workbook. */
  sheetName: string | null;
  /** Counted from 1, blank rows included. */
  rowNumber: number;
  cells: string[];
  /** The indexes of the cells that a workbook stores as numbers. They have a decimal point. */
  numericIndexes?: number[];
  /** A Word paragraph outside any table. */
  isParagraph?: boolean;
  /** Styled as a heading in a Word document. */
  isHeading?: boolean;
}

export interface SourceSheet {
  name: string | null;
  rows: SourceRow[];
  /** The rows of a Word document that hold a picture. */
  imageRows?: SourceRow[];
}

/** Content that belongs to no row, and so can only be reported. */
export interface SkippedContent {
  code: 'page_text_skipped' | 'note_skipped' | 'drop_down_skipped' | 'image_skipped';
  text: string;
}

export interface SourceFile {
  sheets: SourceSheet[];
  skippedContent: SkippedContent[];
}

export function listFilledCells(row: SourceRow): string[] {
  return row.cells.filter(cell => cell !== '');
}

export function joinCells(row: SourceRow): string {
  return listFilledCells(row).join(' | ');
}

/** Joins the lines of a wrapped cell. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}
