import { type Collection, COLLECTIONS, type RecordSet } from '@rondel/domain';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { localReminders, textDrafts } from '../deviceTables';
import type { Executor } from '../LocalDatabase';
import { recordTables } from '../recordTables';
import { serverCopies } from '../syncTables';

/** Returns, for each collection that has records, a query that yields their `id` and `data`. */
function listRecordSources(records: RecordSet): [Collection, SQL][] {
  return COLLECTIONS.filter(collection => records[collection]?.length).map(collection => {
    // With the ids as keys, SQLite does not parse each record again to find its id.
    const entries = (records[collection] ?? []).map(record => [record.id, record]);
    const json = JSON.stringify(Object.fromEntries(entries));
    return [collection, sql`select key as id, value as data from json_each(${json})`];
  });
}

function selectChangedIds(collection: Collection): SQL {
  return sql`select id from ${serverCopies} where collection = ${collection}`;
}

/** Saves the result of a local change, keeping each record's last server copy beside it. */
export async function saveLocalRecords(db: Executor, records: RecordSet): Promise<void> {
  for (const [collection, source] of listRecordSources(records)) {
    const table = recordTables[collection];
    const ids = JSON.stringify(records[collection]?.map(record => record.id));
    await db.run(sql`
      insert or ignore into ${serverCopies} (collection, id, data)
      select ${collection}, value, (select data from ${table} where ${table.id} = value and not is_stale)
      from json_each(${ids})`);
    await db.run(sql`replace into ${table} (id, data) ${source}`);
  }
}

/** Saves pulled records. A locally changed record only gets a new server copy, until the rebase. */
export async function saveServerRecords(db: Executor, records: RecordSet): Promise<void> {
  const changedCollections = await listChangedCollections(db);
  for (const [collection, source] of listRecordSources(records)) {
    await db.run(sql`
      replace into ${recordTables[collection]} (id, data)
      select id, data from (${source}) where id not in (${selectChangedIds(collection)})`);
    if (changedCollections.includes(collection)) {
      await db.run(sql`
        replace into ${serverCopies} (collection, id, data)
        select ${collection}, id, data from (${source}) where id in (${selectChangedIds(collection)})`);
    }
  }
}

export async function deleteServerRecord(
  db: Executor,
  collection: Collection,
  id: string,
): Promise<void> {
  await db.delete(recordTables[collection]).where(eq(recordTables[collection].id, id));
  await db
    .delete(serverCopies)
    .where(and(eq(serverCopies.collection, collection), eq(serverCopies.id, id)));
}

async function listChangedCollections(db: Executor): Promise<Collection[]> {
  const rows = await db.selectDistinct({ collection: serverCopies.collection }).from(serverCopies);
  return rows.map(row => row.collection);
}

/** Undoes every local change, removing the records that the server never made. */
export async function restoreServerCopies(db: Executor): Promise<void> {
  for (const collection of await listChangedCollections(db)) {
    const table = recordTables[collection];
    await db.run(sql`delete from ${table} where id in (${selectChangedIds(collection)})`);
    await db.run(sql`
      insert into ${table} (id, data)
      select id, data from ${serverCopies} where collection = ${collection} and data is not null`);
  }
  await db.delete(serverCopies);
}

/** Starts a full sync. Records stay usable until `deleteStaleRecords` removes those not sent again. */
export async function markRecordsStale(db: Executor): Promise<void> {
  for (const table of Object.values(recordTables)) {
    await db.update(table).set({ isStale: true });
  }
  await db.update(serverCopies).set({ data: null });
}

export async function deleteStaleRecords(db: Executor): Promise<void> {
  for (const table of Object.values(recordTables)) {
    await db.delete(table).where(eq(table.isStale, true));
  }
}

export async function deleteAllRecords(db: Executor): Promise<void> {
  for (const table of [...Object.values(recordTables), serverCopies, textDrafts, localReminders]) {
    await db.delete(table);
  }
}
