import { createFormatters, type Formatters, parseLocale } from '@rondel/domain';
import { useTranslation } from 'react-i18next';

const FORMATTERS = { en: createFormatters('en'), fr: createFormatters('fr') };

/** Instants are shown in the browser's time zone unless a call names another. */
export function useFormatters(): Formatters {
  return FORMATTERS[parseLocale(useTranslation().i18n.language)];
}
