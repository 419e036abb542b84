import type { CalendarDate } from '@rondel/domain';
import moment, { type Moment, type MomentInput } from 'moment';

const DAYS_PER_WEEK = 7;

/** Returns the date in the phone's time zone. */
export function formatCalendarDate(input: MomentInput): CalendarDate {
  return moment(input).format('YYYY-MM-DD');
}

/** Starts on the first weekday of the locale of `day`. */
export function listWeekDates(day: Moment): CalendarDate[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    formatCalendarDate(day.clone().weekday(index)),
  );
}

/** Returns whole weeks, so the first and last may hold days of the adjacent months. */
export function listMonthWeeks(day: Moment): CalendarDate[][] {
  const weeks: CalendarDate[][] = [];
  const weekStart = day.clone().startOf('month').startOf('week');
  while (weekStart.isSameOrBefore(day, 'month')) {
    weeks.push(listWeekDates(weekStart));
    weekStart.add(1, 'week');
  }
  return weeks;
}
