/** A UTC time in the format of `Date.prototype.toISOString`, so string order is time order. */
export type Instant = string;

/** `YYYY-MM-DD`, with no time zone. */
export type CalendarDate = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function addMilliseconds(instant: Instant, milliseconds: number): Instant {
  return new Date(Date.parse(instant) + milliseconds).toISOString();
}

/** Adds `dayCount` × 24 h, regardless of daylight-saving changes. */
export function addDays(instant: Instant, dayCount: number): Instant {
  return addMilliseconds(instant, dayCount * DAY_MS);
}

export function getLaterInstant(first: Instant, second: Instant): Instant {
  return first > second ? first : second;
}

export function isCalendarDate(text: string): boolean {
  const timestamp = Date.parse(`${text}T00:00:00.000Z`);
  return !Number.isNaN(timestamp) && new Date(timestamp).toISOString().slice(0, 10) === text;
}
