import type { Locale } from '../records/people.ts';
import { type CalendarDate, type Instant, isCalendarDate } from '../time.ts';
import { LANGUAGE_TAGS } from './locale.ts';

/** Shown in place of a missing value. */
export const NO_VALUE = '–';

const DATE_OPTIONS = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const DATE_TIME_OPTIONS = { dateStyle: 'medium', timeStyle: 'short' } as const;

/** Each function prints null as `NO_VALUE`. */
export interface Formatters {
  locale: Locale;
  formatDate: (date: Instant | CalendarDate, timeZone?: string) => string;
  formatDateTime: (instant: Instant | null, timeZone?: string) => string;
  formatCount: (count: number) => string;
  formatPercentage: (percentage: number | null) => string;
}

/** Without `defaultTimeZone`, an instant that is given no zone is shown in the runtime's. */
export function createFormatters(locale: Locale, defaultTimeZone?: string): Formatters {
  const languageTag = LANGUAGE_TAGS[locale];
  // Creating a format costs far more than using it, and a report prints thousands of times.
  const dateTimeFormats = new Map<string | undefined, Intl.DateTimeFormat>();

  function getDateTimeFormat(timeZone: string | undefined): Intl.DateTimeFormat {
    const format =
      dateTimeFormats.get(timeZone) ??
      new Intl.DateTimeFormat(languageTag, { ...DATE_TIME_OPTIONS, timeZone });
    dateTimeFormats.set(timeZone, format);
    return format;
  }

  return {
    locale,
    formatDate: (date, timeZone = defaultTimeZone) =>
      new Date(date).toLocaleDateString(languageTag, {
        ...DATE_OPTIONS,
        timeZone: isCalendarDate(date) ? 'UTC' : timeZone,
      }),
    formatDateTime: (instant, timeZone = defaultTimeZone) =>
      instant ? getDateTimeFormat(timeZone).format(new Date(instant)) : NO_VALUE,
    formatCount: count => count.toLocaleString(languageTag),
    formatPercentage: percentage =>
      percentage === null
        ? NO_VALUE
        : (percentage / 100).toLocaleString(languageTag, { style: 'percent' }),
  };
}
