import { addDays, type CalendarDate, type Instant, type Project } from '@rondel/domain';
import { DateTime } from 'luxon';
import type { Recurrence } from './schedules.schemas.js';

const DATE_FORMAT = 'yyyy-MM-dd';

function getLocalDate(instant: Instant, timeZone: string): CalendarDate {
  return DateTime.fromISO(instant, { zone: timeZone }).toFormat(DATE_FORMAT);
}

export function isWithinProjectDates(
  dueAt: Instant,
  { startDate, endDate, timeZone }: Project,
): boolean {
  const date = getLocalDate(dueAt, timeZone);
  return date >= startDate && (endDate === null || date <= endDate);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return DateTime.fromISO(date, { zone: 'utc' }).plus({ days: dayCount }).toFormat(DATE_FORMAT);
}

/**
 * Returns the instant at which clocks in `timeZone` show `time` (`HH:mm`) on `date`. A time that a
 * daylight-saving change skips moves forward by the gap. A repeated time resolves to the first.
 */
export function resolveLocalTime(date: CalendarDate, time: string, timeZone: string): Instant {
  const candidates = DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).getPossibleOffsets();
  return new Date(Math.min(...candidates.map(candidate => candidate.toMillis()))).toISOString();
}

function occursOn(recurrence: Recurrence, date: CalendarDate): boolean {
  const dateTime = DateTime.fromISO(date, { zone: 'utc' });
  switch (recurrence.frequency) {
    case 'daily':
      return recurrence.weekdays.includes(dateTime.weekday);
    case 'weekly':
      return recurrence.weekday === dateTime.weekday;
    case 'monthly':
      return dateTime.day === Math.min(recurrence.dayOfMonth, dateTime.endOf('month').day);
  }
}

/** Returns the due times later than `after` and no later than `until`, in order. */
export function listDueTimes(
  recurrence: Recurrence,
  timeZone: string,
  after: Instant,
  until: Instant,
): Instant[] {
  const dueTimes = new Set<Instant>();
  const lastDate = getLocalDate(until, timeZone);
  for (
    let date = getLocalDate(after, timeZone);
    date <= lastDate;
    date = addCalendarDays(date, 1)
  ) {
    if (occursOn(recurrence, date)) {
      recurrence.times.forEach(time => dueTimes.add(resolveLocalTime(date, time, timeZone)));
    }
  }
  return [...dueTimes].filter(dueAt => dueAt > after && dueAt <= until).toSorted();
}

/** Returns the first due time later than `after`. */
export function findNextDueTime(recurrence: Recurrence, timeZone: string, after: Instant): Instant {
  const until = addDays(after, 1);
  return (
    listDueTimes(recurrence, timeZone, after, until)[0] ??
    findNextDueTime(recurrence, timeZone, until)
  );
}
