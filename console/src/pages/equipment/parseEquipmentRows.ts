import type { EquipmentRow } from '@rondel/api-client';
import { MAX_EQUIPMENT_PER_IMPORT, MAX_NAME_LENGTH, normalizeSearchText } from '@rondel/domain';
import Papa from 'papaparse';

type ColumnIndexes = Record<keyof EquipmentRow, number>;

export interface RowProblem {
  /** Counts from 1, with the header and blank rows. */
  rowNumber: number;
  code: 'missing_cell' | 'duplicate_tag' | 'too_long' | 'too_many_rows' | 'unclosed_quote';
}

const DEFAULT_COLUMNS: ColumnIndexes = { tag: 0, name: 1, location: 2 };

/** Headings of each column, most specific first. */
const HEADINGS: Record<keyof EquipmentRow, RegExp[]> = {
  tag: [
    /^(asset |equipment )?(tag|repere)( no\.?| number)?$/,
    /^(asset |equipment )?(code|id|ref\.?|reference)$/,
  ],
  name: [
    /^(asset |equipment )?(name|nom|designation|libelle)$/,
    /^(description|equipe?ment|asset)$/,
  ],
  location: [/^(location|emplacement|localisation|lieu)$/, /^(area|zone)$/],
};

/** Returns null when `cells` is not a header row. */
function parseHeader(cells: string[]): ColumnIndexes | null {
  const headings = cells.map(normalizeSearchText);
  const findColumn = (patterns: RegExp[]): number =>
    patterns
      .map(pattern => headings.findIndex(heading => pattern.test(heading)))
      .find(index => index >= 0) ?? -1;
  const tag = findColumn(HEADINGS.tag);
  return tag < 0
    ? null
    : { tag, name: findColumn(HEADINGS.name), location: findColumn(HEADINGS.location) };
}

function findProblemCode(row: EquipmentRow, seenTags: Set<string>): RowProblem['code'] | null {
  if (!row.tag || !row.name) {
    return 'missing_cell';
  }
  if (Object.values(row).some(cell => cell.length > MAX_NAME_LENGTH)) {
    return 'too_long';
  }
  if (seenTags.size >= MAX_EQUIPMENT_PER_IMPORT) {
    return 'too_many_rows';
  }
  return seenTags.has(row.tag.toLowerCase()) ? 'duplicate_tag' : null;
}

/** Reads pasted spreadsheet cells or CSV. Without a header, the columns are tag, name and location. */
export function parseEquipmentRows(text: string): { rows: EquipmentRow[]; problems: RowProblem[] } {
  const [firstLine = ''] = text.trim().split('\n');
  const delimiter = ['\t', ';'].find(candidate => firstLine.includes(candidate)) ?? ',';
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  const records = data
    .map((cells, index) => ({
      rowNumber: index + 1,
      cells: cells.map(cell => cell.replace(/\s+/g, ' ').trim()),
    }))
    .filter(({ cells }) => cells.some(Boolean));
  const header = parseHeader(records[0]?.cells ?? []);
  const columns = header ?? DEFAULT_COLUMNS;

  const rows: EquipmentRow[] = [];
  const problems: RowProblem[] = errors.map(({ row = 0 }) => ({
    rowNumber: row + 1,
    code: 'unclosed_quote',
  }));
  const seenTags = new Set<string>();
  for (const { rowNumber, cells } of records.slice(header ? 1 : 0)) {
    const row = {
      tag: cells[columns.tag] ?? '',
      name: cells[columns.name] ?? '',
      location: cells[columns.location] ?? '',
    };
    const code = findProblemCode(row, seenTags);
    if (code) {
      problems.push({ rowNumber, code });
    }
    seenTags.add(row.tag.toLowerCase());
    rows.push(row);
  }
  return { rows, problems };
}
