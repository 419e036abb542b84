import { count, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Executor } from '../database/database.js';

/** Counts the rows that match `condition` for each value of `keyColumn`, and returns a lookup. */
export async function countByKey(
  db: Executor,
  keyColumn: PgColumn,
  condition: SQL | undefined,
): Promise<(key: string) => number> {
  const rows = await db
    .select({ key: keyColumn, rowCount: count() })
    .from(keyColumn.table)
    .where(condition)
    .groupBy(keyColumn);
  const counts = new Map(rows.map(({ key, rowCount }) => [key, rowCount]));
  return key => counts.get(key) ?? 0;
}
