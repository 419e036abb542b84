import {
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_ROW_COUNT,
  MAX_IMPORT_TEMPLATE_COUNT,
  MAX_IMPORT_UNPACKED_MEGABYTES,
  MAX_SECTION_COUNT,
} from '@rondel/domain';

const REFUSAL_MESSAGES = {
  empty_file: 'file holds no text',
  unsupported_format: 'file is not XLSX, DOCX, CSV or plain text',
  damaged_file: 'file is damaged or protected by a password',
  not_utf8: 'file is not valid UTF-8; save it as CSV UTF-8 or XLSX',
  unclosed_quote: 'file has a quoted cell that is not closed',
  unpacked_too_large: `file exceeds ${MAX_IMPORT_UNPACKED_MEGABYTES} MB when unpacked`,
  too_many_rows: `file exceeds ${MAX_IMPORT_ROW_COUNT} rows`,
  too_many_columns: `file exceeds ${MAX_IMPORT_COLUMN_COUNT} columns`,
  too_many_sections: `file has a checklist that exceeds ${MAX_SECTION_COUNT} sections`,
  too_many_templates: `file exceeds ${MAX_IMPORT_TEMPLATE_COUNT} checklists`,
  too_complex: 'file exceeds the time or memory limit for parsing; remove unused rows and columns',
};

export type RefusalCode = keyof typeof REFUSAL_MESSAGES;

/** A reason to refuse the whole file. */
export class ImportRefusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly details: { rowNumber?: number; cause?: unknown } = {},
  ) {
    super(
      REFUSAL_MESSAGES[code] + (details.rowNumber ? `: row=${details.rowNumber}` : ''),
      details,
    );
  }
}
