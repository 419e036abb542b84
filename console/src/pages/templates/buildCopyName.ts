import { MAX_NAME_LENGTH } from '@rondel/domain';
import { t } from 'i18next';

export function buildCopyName(name: string): string {
  const suffix = ` ${t('templates.copySuffix')}`;
  return name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
}
