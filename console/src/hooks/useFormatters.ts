import {
  type CalendarDate,
  type Instant,
  isCalendarDate,
  LANGUAGE_TAGS,
  type Locale,
  parseLocale,
} from '@rondel/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** Instants are shown in `timeZone`, by default the browser's. */
interface Formatters {
  locale: Locale;
  formatDate: (date: Instant | CalendarDate, timeZone?: string) => string;
  formatDateTime: (instant: Instant, timeZone?: string) => string;
  formatCount: (count: number) => string;
  formatPercentage: (percentage: number) => string;
}

function createFormatters(locale: Locale): Formatters {
  const languageTag = LANGUAGE_TAGS[locale];
  return {
    locale,
    formatDate: (date, timeZone) =>
      new Date(date).toLocaleDateString(languageTag, {
        dateStyle: 'medium',
        timeZone: isCalendarDate(date) ? 'UTC' : timeZone,
      }),
    formatDateTime: (instant, timeZone) =>
      new Date(instant).toLocaleString(languageTag, {
        dateStyle: 'medium',
        timeStyle: 'short',
        timeZone,
      }),
    formatCount: count => count.toLocaleString(languageTag),
    formatPercentage: percentage =>
      (percentage / 100).toLocaleString(languageTag, { style: 'percent' }),
  };
}

export function useFormatters(): Formatters {
  const { language } = useTranslation().i18n;
  return useMemo(() => createFormatters(parseLocale(language)), [language]);
}
