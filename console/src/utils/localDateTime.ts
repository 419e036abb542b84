import type { CalendarDate, Instant } from '@rondel/domain';
import { DateTime } from 'luxon';

/** Returns the value of a `datetime-local` input that shows `instant` in `timeZone`. */
export function formatLocalDateTime(instant: Instant | null | undefined, timeZone: string): string {
  return instant
    ? DateTime.fromISO(instant, { zone: timeZone }).toFormat("yyyy-MM-dd'T'HH:mm")
    : '';
}

/** Reads the value of a `datetime-local` input as a time in `timeZone`. Empty text gives null. */
export function parseLocalDateTime(text: string, timeZone: string): Instant | null {
  return DateTime.fromISO(text, { zone: timeZone }).toUTC().toISO();
}

/** `timeZone` defaults to the browser's. */
export function getCurrentDate(timeZone?: string): CalendarDate {
  return DateTime.local({ zone: timeZone }).toFormat('yyyy-MM-dd');
}
