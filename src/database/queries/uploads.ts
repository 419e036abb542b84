import { and, eq, ne, sql } from 'drizzle-orm';
import type { Executor } from '../LocalDatabase';
import { type UploadRow, uploads } from '../syncTables';
import { inList } from './records';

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

export async function deleteSettledUploads(db: Executor): Promise<void> {
  await db.delete(uploads).where(ne(uploads.state, 'pending'));
}
