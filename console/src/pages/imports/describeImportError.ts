import {
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROW_COUNT,
  MAX_IMPORT_TEMPLATE_COUNT,
  MAX_IMPORT_UNPACKED_MEGABYTES,
  MAX_SECTION_COUNT,
} from '@rondel/domain';
import { t } from 'i18next';
import { describeError, getProblem } from '@console/api/apiErrors';

export const IMPORT_LIMITS = {
  megabytes: MAX_IMPORT_MEGABYTES,
  unpackedMegabytes: MAX_IMPORT_UNPACKED_MEGABYTES,
  rowCount: MAX_IMPORT_ROW_COUNT,
  columnCount: MAX_IMPORT_COLUMN_COUNT,
  sectionCount: MAX_SECTION_COUNT,
  templateCount: MAX_IMPORT_TEMPLATE_COUNT,
};

export function describeImportError(error: unknown): string {
  const { code = '', values = [] } = getProblem(error)?.errors?.[0] ?? {};
  const messages: Record<string, string> = t('imports.errors', {
    ...IMPORT_LIMITS,
    row: values[0],
    returnObjects: true,
  });
  return messages[code] ?? describeError(error);
}
