import { v4 as generateId } from 'uuid';
import type { Executor } from '../LocalDatabase';
import { type SyncMetadata, syncMetadata } from '../syncTables';

/** Inserts the row on first use. */
export async function loadSyncMetadata(db: Executor): Promise<SyncMetadata> {
  const [metadata] = await db.select().from(syncMetadata);
  if (metadata) {
    return metadata;
  }
  await db.insert(syncMetadata).values({ databaseId: generateId() });
  return loadSyncMetadata(db);
}

export async function updateSyncMetadata(
  db: Executor,
  update: Partial<SyncMetadata>,
): Promise<void> {
  await db.update(syncMetadata).set(update);
}
