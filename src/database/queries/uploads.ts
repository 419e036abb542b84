import { and, eq, inArray, ne, or, sql } from 'drizzle-orm';
import type { Executor } from '../LocalDatabase';
import { type UploadRow, uploads } from '../syncTables';
import { inList } from './records';

/** True for a file that neither the uploader nor the user has to act on. */
export const IS_UPLOAD_FINISHED = or(
  inArray(uploads.state, ['stored', 'unattached']),
  and(eq(uploads.state, 'rejected'), eq(uploads.isDismissed, true)),
);

/** Queues the files among `mediaIds` that this phone made and no earlier change referred to. */
export async function attachUploads(
  db: Executor,
  mediaIds: string[],
  owner: Pick<UploadRow, 'projectId' | 'ownerId'>,
): Promise<void> {
  if (mediaIds.length > 0) {
    await db
      .update(uploads)
      .set({ ...owner, state: 'pending' })
      .where(and(inList(uploads.mediaId, mediaIds), eq(uploads.state, 'unattached')));
  }
}

export function listPendingUploads(db: Executor): Promise<UploadRow[]> {
  return db
    .select()
    .from(uploads)
    .where(eq(uploads.state, 'pending'))
    .orderBy(sql`rowid`);
}

export async function updateUpload(
  db: Executor,
  mediaId: string,
  update: Partial<UploadRow>,
): Promise<void> {
  await db.update(uploads).set(update).where(eq(uploads.mediaId, mediaId));
}

export async function requeueAllUploads(db: Executor): Promise<void> {
  await db.update(uploads).set({ state: 'pending' }).where(ne(uploads.state, 'unattached'));
}

/** Keeps the attached files that exist only on this phone. */
export async function deleteDeliveredUploads(db: Executor): Promise<void> {
  await db.delete(uploads).where(IS_UPLOAD_FINISHED);
}
