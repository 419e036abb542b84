import { and, eq, inArray, or } from 'drizzle-orm';
import type { Executor } from '../LocalDatabase';
import { outbox, uploads } from '../syncTables';
import { PENDING_STATES } from './outbox';

export type SyncState = 'local' | 'synced' | 'conflict';

export interface SyncSummary {
  pendingChangeCount: number;
  pendingUploadCount: number;
  /** Rejected changes and uploads that the user has not dismissed. */
  rejectedCount: number;
  /** Projects with a pending change or upload. */
  unsyncedProjectIds: string[];
  /** Keyed by the id of a top form, an action, a change (and so a message) or a media file. Others are synced. */
  syncStates: Record<string, SyncState>;
}

export async function readSyncSummary(db: Executor): Promise<SyncSummary> {
  const changeRows = await db
    .select({
      id: outbox.clientId,
      state: outbox.state,
      projectId: outbox.projectId,
      ownerId: outbox.ownerId,
    })
    .from(outbox)
    .where(
      or(
        inArray(outbox.state, PENDING_STATES),
        and(eq(outbox.state, 'rejected'), eq(outbox.isDismissed, false)),
      ),
    );
  const uploadRows = await db
    .select({
      id: uploads.mediaId,
      state: uploads.state,
      projectId: uploads.projectId,
      ownerId: uploads.ownerId,
    })
    .from(uploads)
    .where(
      or(
        eq(uploads.state, 'pending'),
        and(eq(uploads.state, 'rejected'), eq(uploads.isDismissed, false)),
      ),
    );

  const isPending = (row: { state: string }): boolean => row.state !== 'rejected';
  const rows = [...changeRows, ...uploadRows];
  const pendingRows = rows.filter(isPending);
  const rejectedRows = rows.filter(row => !isPending(row));
  const syncStates: Record<string, SyncState> = {};
  for (const row of [...pendingRows, ...rejectedRows]) {
    for (const id of [row.id, row.ownerId ?? row.id]) {
      syncStates[id] = isPending(row) ? 'local' : 'conflict';
    }
  }
  return {
    pendingChangeCount: changeRows.filter(isPending).length,
    pendingUploadCount: uploadRows.filter(isPending).length,
    rejectedCount: rejectedRows.length,
    unsyncedProjectIds: [...new Set(pendingRows.flatMap(row => row.projectId ?? []))],
    syncStates,
  };
}
