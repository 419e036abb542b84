import { v4 as generateRandomId } from 'uuid';
import type { Executor } from '../LocalDatabase';
import { type SyncMetadata, syncMetadata } from '../syncTables';

export async function readSyncMetadata(db: Executor): Promise<SyncMetadata> {
  const [metadata] = await db.select().from(syncMetadata);
  if (!metadata) {
    throw new Error('sync_metadata has no row: initializeSyncMetadata has not run');
  }
  return metadata;
}

/** Inserts the row unless it exists, and returns it. */
export async function initializeSyncMetadata(db: Executor): Promise<SyncMetadata> {
  if ((await db.$count(syncMetadata)) === 0) {
    await db.insert(syncMetadata).values({ databaseId: generateRandomId() });
  }
  return readSyncMetadata(db);
}

export async function updateSyncMetadata(
  db: Executor,
  update: Partial<SyncMetadata>,
): Promise<void> {
  await db.update(syncMetadata).set(update);
}
