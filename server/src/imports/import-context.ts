import { MAX_IMPORT_TEMPLATE_COUNT, MAX_NAME_LENGTH } from '@rondel/domain';
import { ImportRefusal } from './import-refusal.js';
import type {
  ImportedTemplate,
  ImportOptions,
  ImportResult,
  ImportWarning,
} from './imports.schemas.js';
import type { SourceRow } from './readers/source-sheet.js';

export type WarningCode = ImportWarning['code'];

const WARNING_MESSAGES: Record<WarningCode, string> = {
  row_skipped: 'Row is neither a question nor a section',
  cell_ignored: 'Cell was not imported',
  column_ignored: 'Column was not imported',
  image_skipped: 'Image was not imported',
  page_text_skipped: 'Page header or footer was not imported',
  note_skipped: 'Comment, footnote or text box was not imported',
  drop_down_skipped: 'Drop-down list was not imported',
  no_header: 'No header row was recognised, so the label column was inferred',
  no_questions: 'Sheet has no questions',
  section_assumed: 'Row looks like a heading and was read as a section',
  unknown_type: 'Type is not recognised, so it was inferred',
  missing_options: 'Choice field has no options',
  invalid_tolerance: 'Tolerance is unreadable, so no rule was created',
  ambiguous_number: 'Number needs the decimalSeparator option, so no rule was created',
  content_truncated: 'Content exceeds its limit and was truncated',
  unsupported_type: 'Question type is unsupported',
  approximated_type: 'Question was imported as the nearest supported type',
  unsupported_expression: 'Expression is unsupported',
  unbalanced_group: 'Group or repeat has no matching begin or end',
  repeat_too_deep: 'Repeat exceeds the nesting limit and was imported as a section',
};

const GENERATED_TITLES = {
  en: { section: 'Checks', outOfTolerance: 'Out of tolerance:' },
  fr: { section: 'Contrôles', outOfTolerance: 'Hors tolérance :' },
};

/** The options and the growing result of one import. */
export class ImportContext {
  readonly result: ImportResult = { templates: [], warnings: [], tables: [] };
  readonly titles: typeof GENERATED_TITLES.en;

  constructor(readonly options: ImportOptions) {
    this.titles = GENERATED_TITLES[options.locale];
  }

  /** `row` is null for content outside the rows, such as a page header. */
  addWarning(code: WarningCode, row: SourceRow | null, text: string): void {
    const { sheetName = null, rowNumber = null } = row ?? {};
    const value = text.slice(0, MAX_NAME_LENGTH);
    const message = `${WARNING_MESSAGES[code]}: row=${rowNumber}, value=${value}`;
    this.result.warnings.push({ code, sheetName, row: rowNumber, value, message });
  }

  reportNoQuestions([firstRow]: SourceRow[], name: string): void {
    if (firstRow) {
      this.addWarning('no_questions', firstRow, name);
    }
  }

  /** Returns `text` within `maxLength`, with a warning when it had to be cut. */
  limitText(row: SourceRow, text: string, maxLength: number): string {
    if (text.length > maxLength) {
      this.addWarning('content_truncated', row, text);
    }
    return text.slice(0, maxLength);
  }

  /** Ids are sequential, so that the same file always gives the same result. */
  addTemplate(name: string, isNestedOnly: boolean): ImportedTemplate {
    const { templates } = this.result;
    if (templates.length === MAX_IMPORT_TEMPLATE_COUNT) {
      throw new ImportRefusal('too_many_templates');
    }
    const id = `00000000-0000-4000-8000-${String(templates.length + 1).padStart(12, '0')}`;
    const template = {
      id,
      name,
      sections: [],
      rules: [],
      requiresCountersign: false,
      isNestedOnly,
    };
    templates.push(template);
    return template;
  }
}
