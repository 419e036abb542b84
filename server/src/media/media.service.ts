import { Injectable, StreamableFile } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { Disk } from 'flydrive';
import { hash, randomUUID } from 'node:crypto';
import type { Caller, TenantActor } from '../auth/access.js';
import { Database } from '../database/database.js';
import { requireRow } from '../database/queries.js';
import { media } from '../database/schema/media.js';
import { ApiError } from '../http/api-error.js';
import { getProjectAccess } from '../projects/project-members.js';
import { detectContentType } from './content-type.js';

export const IMAGE_CONTENT_TYPES = ['image/jpeg', 'image/png'];

export type MediaRow = typeof media.$inferSelect;

interface MediaInput extends Pick<MediaRow, 'id' | 'projectId'> {
  content: Buffer;
  allowedContentTypes: string[];
}

@Injectable()
export class MediaService {
  constructor(
    private readonly database: Database,
    private readonly disk: Disk,
  ) {}

  /** Stores a file once. Repeating the call is harmless; other content under the same id is a conflict. */
  async storeMedia({ orgId, userId }: TenantActor, input: MediaInput): Promise<MediaRow> {
    const { db } = this.database;
    const { id, projectId, content } = input;
    const contentType = await detectContentType(content, input.allowedContentTypes);
    const sha256 = hash('sha256', content);
    // A key of its own for each attempt keeps a concurrent retry from overwriting a stored file.
    const storageKey = `${orgId}/${randomUUID()}`;
    await this.disk.put(storageKey, content, { contentType, flush: true });
    const [inserted] = await db
      .insert(media)
      .values({
        id,
        orgId,
        projectId,
        storageKey,
        contentType,
        sha256,
        byteCount: content.length,
        uploadedBy: userId,
      })
      .onConflictDoNothing()
      .returning();
    if (inserted) {
      return inserted;
    }
    await this.disk.delete(storageKey);
    const stored = requireRow(await db.select().from(media).where(eq(media.id, id)));
    if (stored.orgId !== orgId || stored.projectId !== projectId || stored.sha256 !== sha256) {
      throw new ApiError('conflict', { detail: `Other media is already stored under id=${id}` });
    }
    return stored;
  }

  async assertUploadAccess(caller: Caller, projectId: string): Promise<void> {
    const access = await getProjectAccess(this.database.db, caller, projectId);
    if (access === 'denied' || access === 'not_found') {
      throw new ApiError(access === 'denied' ? 'forbidden' : 'not_found');
    }
  }

  async getMedia(orgId: string, mediaId: string): Promise<MediaRow> {
    return requireRow(
      await this.database.db
        .select()
        .from(media)
        .where(and(eq(media.id, mediaId), eq(media.orgId, orgId))),
    );
  }

  async getAccessibleMedia(caller: Caller, mediaId: string): Promise<MediaRow> {
    const row = await this.getMedia(caller.orgId, mediaId);
    if (
      row.projectId &&
      caller.role !== 'admin' &&
      (await getProjectAccess(this.database.db, caller, row.projectId)) !== 'member'
    ) {
      throw new ApiError('not_found');
    }
    return row;
  }

  readContent({ storageKey }: MediaRow): Promise<Uint8Array> {
    return this.disk.getBytes(storageKey);
  }

  async streamContent({ storageKey, contentType, byteCount }: MediaRow): Promise<StreamableFile> {
    return new StreamableFile(await this.disk.getStream(storageKey), {
      type: contentType,
      length: byteCount,
    });
  }
}
