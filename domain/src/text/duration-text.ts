import type { Locale } from '../records/people.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time.ts';
import { LANGUAGE_TAGS } from './locale.ts';

/** Returns `45 minutes`, `3 hours` or `2.5 days`. */
export function formatDuration(milliseconds: number, locale: Locale): string {
  const formatUnit = (unit: string, unitMs: number, maximumFractionDigits: number): string =>
    (milliseconds / unitMs).toLocaleString(LANGUAGE_TAGS[locale], {
      style: 'unit',
      unit,
      unitDisplay: 'long',
      maximumFractionDigits,
    });
  if (milliseconds >= DAY_MS) {
    return formatUnit('day', DAY_MS, 1);
  }
  return milliseconds >= HOUR_MS
    ? formatUnit('hour', HOUR_MS, 0)
    : formatUnit('minute', MINUTE_MS, 0);
}
