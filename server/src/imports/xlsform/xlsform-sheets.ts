import type { SourceRow, SourceSheet } from '../readers/source-sheet.js';
import { normalizeKeyword } from '../vocabulary.js';

/** Spellings that pyxform accepts for the same column, as `normalizeKeyword` returns them. */
const COLUMN_ALIASES = new Map([
  ['caption', 'label'],
  ['relevance', 'relevant'],
  ['bindrelevant', 'relevant'],
  ['bindrequired', 'required'],
  ['bindconstraint', 'constraint'],
  ['title', 'formtitle'],
]);
const TRANSLATED_COLUMN_PATTERN = /^(label|hint) ?::? ?(.+)$/i;

export interface SheetRecord {
  row: SourceRow;
  /** The cells that are not blank, by column key. */
  values: Map<string, string>;
}

interface RecordSheet {
  header: SourceRow;
  /** One key for each column: `listname` for `list_name`, and `label` for the chosen translation. */
  keys: string[];
  records: SheetRecord[];
}

export interface XlsForm {
  title: string | undefined;
  survey: RecordSheet;
  choices: SheetRecord[];
  otherSheets: SourceSheet[];
}

function listColumnKeys(headings: string[], defaultLanguage: string): string[] {
  const keys = headings.map(
    heading => COLUMN_ALIASES.get(normalizeKeyword(heading)) ?? normalizeKeyword(heading),
  );
  for (const name of ['label', 'hint']) {
    const translationIndexes = headings.flatMap((heading, index) =>
      TRANSLATED_COLUMN_PATTERN.exec(heading)?.[1]?.toLowerCase() === name ? [index] : [],
    );
    const index =
      translationIndexes.find(
        candidate => keys[candidate] === name + normalizeKeyword(defaultLanguage),
      ) ?? translationIndexes[0];
    if (index !== undefined && !keys.includes(name)) {
      keys[index] = name;
    }
  }
  return keys;
}

/** The header is the first row that has all of `requiredKeys`. */
function readRecordSheet(
  sheet: SourceSheet | undefined,
  requiredKeys: string[],
  defaultLanguage = '',
): RecordSheet | undefined {
  const rows = sheet?.rows ?? [];
  const header = rows.find(row => {
    const keys = listColumnKeys(row.cells, defaultLanguage);
    return requiredKeys.every(key => keys.includes(key));
  });
  if (!header) {
    return undefined;
  }
  const keys = listColumnKeys(header.cells, defaultLanguage);
  const records = rows
    .filter(row => row !== header)
    .map(row => ({
      row,
      values: new Map(
        row.cells.flatMap((cell, index) => (cell ? [[keys[index] ?? '', cell] as const] : [])),
      ),
    }));
  return { header, keys, records };
}

/** Returns undefined unless `sheets` have a survey sheet, or are one sheet with XLSForm's columns. */
export function findXlsForm(sheets: SourceSheet[]): XlsForm | undefined {
  const [surveySheet, choicesSheet, settingsSheet] = ['survey', 'choices', 'settings'].map(name =>
    sheets.find(sheet => normalizeKeyword(sheet.name ?? '') === name),
  );
  const readSetting = (key: string): string | undefined =>
    readRecordSheet(settingsSheet, [key])?.records.at(-1)?.values.get(key);
  const language = readSetting('defaultlanguage');
  const onlySheet = sheets.length === 1 ? sheets[0] : undefined;
  const survey =
    readRecordSheet(surveySheet, ['type', 'name'], language) ??
    readRecordSheet(onlySheet, ['type', 'name', 'label']);
  return (
    survey && {
      title: readSetting('formtitle'),
      survey,
      choices: readRecordSheet(choicesSheet, ['listname'], language)?.records ?? [],
      otherSheets: sheets.filter(
        sheet => ![surveySheet, choicesSheet, settingsSheet, onlySheet].includes(sheet),
      ),
    }
  );
}
