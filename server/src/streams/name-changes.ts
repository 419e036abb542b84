import { MAX_TEXT_LENGTH, type ValueChange } from '@rondel/domain';
import { inArray } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Executor } from '../database/database.js';

interface NameColumns {
  id: PgColumn;
  name: PgColumn;
}

/**
 * Describes the edit of a list of references for the audit log: `oldValue` names the removed rows
 * and `newValue` the added ones. Returns an empty list when the ids are the same.
 */
export async function listNameChanges(
  db: Executor,
  field: string,
  columns: NameColumns,
  oldIds: string[],
  newIds: string[],
): Promise<ValueChange[]> {
  async function joinNames(ids: string[], excludedIds: string[]): Promise<string | null> {
    const changedIds = ids.filter(id => !excludedIds.includes(id));
    const rows = await db
      .select({ name: columns.name })
      .from(columns.id.table)
      .where(inArray(columns.id, changedIds))
      .orderBy(columns.name);
    return (
      rows
        .map(row => row.name)
        .join(', ')
        .slice(0, MAX_TEXT_LENGTH)
        .toWellFormed() || null
    );
  }

  const oldValue = await joinNames(oldIds, newIds);
  const newValue = await joinNames(newIds, oldIds);
  return oldValue === null && newValue === null ? [] : [{ field, oldValue, newValue }];
}
