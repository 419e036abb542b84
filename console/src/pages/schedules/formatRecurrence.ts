import type { Recurrence } from '@rondel/api-client';
import type { Locale } from '@rondel/domain';
import { t } from 'i18next';
import { Info } from 'luxon';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const LAST_DAY_OF_MONTH = 31;

/** `weekday` is 1 for Monday to 7 for Sunday. */
export function formatWeekday(weekday: number, length: 'short' | 'long', locale: Locale): string {
  return Info.weekdays(length, { locale })[weekday - 1] ?? '';
}

export function formatRecurrence(recurrence: Recurrence, locale: Locale): string {
  const times = recurrence.times.join(', ');
  switch (recurrence.frequency) {
    case 'daily': {
      const days = recurrence.weekdays.map(weekday => formatWeekday(weekday, 'short', locale));
      return days.length === WEEKDAYS.length
        ? t('schedules.summaries.everyDay', { times })
        : t('schedules.summaries.weekdays', { days: days.join(', '), times });
    }
    case 'weekly':
      return t('schedules.summaries.weekly', {
        day: formatWeekday(recurrence.weekday, 'long', locale),
        times,
      });
    case 'monthly':
      return recurrence.dayOfMonth === LAST_DAY_OF_MONTH
        ? t('schedules.summaries.monthEnd', { times })
        : t('schedules.summaries.monthly', { day: recurrence.dayOfMonth, times });
  }
}
