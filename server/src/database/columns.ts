import type { Instant } from '@rondel/domain';
import { sql } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

/** PostgreSQL writes UTC as `2027-01-08 09:00:00.12+00`. Slicing that is far cheaper than `Date`. */
function parseTimestamp(text: string): Instant {
  if (text[10] !== ' ' || !text.endsWith('+00')) {
    return new Date(text).toISOString();
  }
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

/** A `timestamptz` that reads and writes the domain's `Instant` strings. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: parseTimestamp,
});

export const NOW = sql`now()`;
