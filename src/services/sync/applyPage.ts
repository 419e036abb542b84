import type { SyncPage } from '@rondel/api-client';
import type { Notification, User } from '@rondel/domain';
import type { Executor } from '@/database/LocalDatabase';
import { listChanges, PENDING_STATES, updateOutboxStates } from '@/database/queries/outbox';
import { listRecordsById } from '@/database/queries/records';
import {
  deleteServerRecord,
  deleteStaleRecords,
  restoreServerCopies,
  saveLocalRecords,
  saveServerRecords,
} from '@/database/queries/recordWrites';
import { addStoredProjectIds } from '@/database/queries/storedProjects';
import { readSyncMetadata, updateSyncMetadata } from '@/database/queries/syncMetadata';
import { evaluateChanges, groupChangesByProject } from '../changes/evaluateChanges';

/** Rebuilds the local records as the server's records plus the changes that it has not answered. */
async function rebaseChanges(db: Executor, user: User): Promise<void> {
  await restoreServerCopies(db);
  await updateOutboxStates(db, ['acknowledged'], 'confirmed');
  for (const batch of groupChangesByProject(await listChanges(db, PENDING_STATES))) {
    // A change that is rejected here stays queued, because only the server's outcome is final.
    const { records } = await evaluateChanges(db, user, batch);
    await saveLocalRecords(db, records);
  }
}

async function finishRecordPull(db: Executor, user: User, page: SyncPage): Promise<void> {
  if ((await readSyncMetadata(db)).isFullSyncRunning) {
    await deleteStaleRecords(db);
  }
  await rebaseChanges(db, user);
  await updateSyncMetadata(db, { isFullSyncRunning: false, lastSyncAt: page.serverTime });
}

async function listNewNotifications(db: Executor, page: SyncPage): Promise<Notification[]> {
  const unread = page.records.notifications?.filter(notification => !notification.read) ?? [];
  const stored = await listRecordsById(
    db,
    'notifications',
    unread.map(({ id }) => id),
  );
  const storedIds = new Set(stored.map(({ id }) => id));
  return unread.filter(({ id }) => !storedIds.has(id));
}

/** Applies one page and returns its unread notifications that the phone did not have. Idempotent. */
export async function applyPage(db: Executor, user: User, page: SyncPage): Promise<Notification[]> {
  const newNotifications = await listNewNotifications(db, page);
  await addStoredProjectIds(db, page.projectIds);
  await saveServerRecords(db, page.records);
  for (const { collection, id } of page.deletions) {
    await deleteServerRecord(db, collection, id);
  }
  if (!page.hasMoreRecords) {
    await finishRecordPull(db, user, page);
  }
  return newNotifications;
}
