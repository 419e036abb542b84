import type { ImportWarning } from '@rondel/api-client';
import { t } from 'i18next';

export function describeLocation({
  sheetName,
  row,
}: Pick<ImportWarning, 'sheetName' | 'row'>): string {
  return row === null
    ? t('imports.outsideRows')
    : [t('imports.row', { row }), sheetName].filter(Boolean).join(' · ');
}
