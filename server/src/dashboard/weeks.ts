import type { Instant } from '@rondel/domain';
import { DateTime } from 'luxon';

export interface Week {
  /** The ISO 8601 week number. */
  weekNumber: number;
  start: Instant;
  /** Exclusive. */
  end: Instant;
}

/** Returns `weekCount` Monday-to-Monday weeks in `timeZone`, ending with the one that holds `now`. */
export function buildPeriod(
  now: Date,
  weekCount: number,
  timeZone: string,
): { start: Instant; weeks: Week[] } {
  const firstMonday = DateTime.fromJSDate(now, { zone: timeZone })
    .minus({ weeks: weekCount - 1 })
    .startOf('week');
  const getWeekStart = (index: number): Instant =>
    firstMonday.plus({ weeks: index }).toJSDate().toISOString();
  return {
    start: getWeekStart(0),
    weeks: Array.from({ length: weekCount }, (_, index) => ({
      weekNumber: firstMonday.plus({ weeks: index }).weekNumber,
      start: getWeekStart(index),
      end: getWeekStart(index + 1),
    })),
  };
}
