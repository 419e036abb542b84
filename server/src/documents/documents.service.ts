import { Injectable } from '@nestjs/common';
import {
  type AuditKind,
  DOCUMENT_CONTENT_TYPES,
  listPropertyChanges,
  MAX_NAME_LENGTH,
  type ProjectDocument,
  type ValueChange,
} from '@rondel/domain';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { TenantActor } from '../auth/access.js';
import { Database } from '../database/database.js';
import { documentRevisions } from '../database/schema/document-revisions.js';
import { documents } from '../database/schema/documents.js';
import type { Page } from '../http/pagination.js';
import { buildTextSchema, type ProjectRecordParams } from '../http/primitives.js';
import type { UploadedFile } from '../http/uploads.js';
import { MediaService } from '../media/media.service.js';
import { readProject } from '../projects/project-queries.js';
import type { Stream } from '../streams/stream.js';
import { StreamWriter } from '../streams/stream-writer.js';
import { readDocument, readDocumentDetail, readDocumentPage } from './document-queries.js';
import type { DocumentDetail, DocumentListItem, DocumentQuery } from './documents.schemas.js';
import { notifyPublication } from './publication-notifications.js';

type StoredFile = Pick<ProjectDocument, 'mediaId' | 'contentType' | 'byteCount'> & {
  fileName: string;
};

const fileNameSchema = buildTextSchema(MAX_NAME_LENGTH);

function publishDocument(
  stream: Stream,
  actor: TenantActor,
  { id, title }: ProjectDocument,
  kind: AuditKind,
  changes: ValueChange[] = [],
): void {
  stream.publishRecord('documents', { id });
  stream.appendAdministrativeEvent(actor, {
    entityType: 'document',
    entityId: id,
    entityName: title,
    kind,
    changes,
  });
}

async function insertRevision(
  stream: Stream,
  actor: TenantActor,
  { id, title, revision }: Pick<ProjectDocument, 'id' | 'title' | 'revision'>,
  { fileName, ...file }: StoredFile,
): Promise<ProjectDocument> {
  const { db, orgId, id: projectId, receivedAt: publishedAt } = stream;
  const document = { ...file, id, projectId, title, revision, publishedAt };
  await db
    .insert(documents)
    .values({ ...document, orgId })
    .onConflictDoUpdate({ target: documents.id, set: document });
  await db.insert(documentRevisions).values({
    orgId,
    projectId,
    documentId: id,
    revision,
    mediaId: file.mediaId,
    fileName,
    publisherName: actor.name,
    publishedAt,
  });
  publishDocument(stream, actor, document, 'published', [
    { field: 'revision', oldValue: null, newValue: revision },
  ]);
  await notifyPublication(stream, actor, { targetType: 'document', targetId: id, title });
  return document;
}

@Injectable()
export class DocumentsService {
  constructor(
    private readonly database: Database,
    private readonly streams: StreamWriter,
    private readonly mediaService: MediaService,
  ) {}

  listDocuments(
    orgId: string,
    projectId: string,
    query: DocumentQuery,
  ): Promise<Page<DocumentListItem>> {
    return readDocumentPage(this.database.db, orgId, projectId, query);
  }

  async getDocument(orgId: string, params: ProjectRecordParams): Promise<DocumentDetail> {
    const { db } = this.database;
    return readDocumentDetail(db, await readDocument(db, orgId, params));
  }

  async createDocument(
    actor: TenantActor,
    projectId: string,
    title: string,
    upload: UploadedFile,
  ): Promise<ProjectDocument> {
    const file = await this.storeFile(actor, projectId, upload);
    return this.streams.writeProject(actor.orgId, projectId, stream =>
      insertRevision(stream, actor, { id: randomUUID(), title, revision: 1 }, file),
    );
  }

  async reviseDocument(
    actor: TenantActor,
    params: ProjectRecordParams,
    upload: UploadedFile,
  ): Promise<ProjectDocument> {
    const file = await this.storeFile(actor, params.projectId, upload);
    return this.streams.writeProject(actor.orgId, params.projectId, async stream => {
      const previous = await readDocument(stream.db, actor.orgId, params);
      return insertRevision(stream, actor, { ...previous, revision: previous.revision + 1 }, file);
    });
  }

  renameDocument(
    actor: TenantActor,
    params: ProjectRecordParams,
    title: string,
  ): Promise<ProjectDocument> {
    return this.streams.writeProject(actor.orgId, params.projectId, async stream => {
      const previous = await readDocument(stream.db, actor.orgId, params);
      const document = { ...previous, title };
      const changes = listPropertyChanges(previous, document, ['title']);
      if (changes.length > 0) {
        await stream.db.update(documents).set({ title }).where(eq(documents.id, document.id));
        publishDocument(stream, actor, document, 'updated', changes);
      }
      return document;
    });
  }

  deleteDocument(actor: TenantActor, params: ProjectRecordParams): Promise<void> {
    return this.streams.writeProject(actor.orgId, params.projectId, async stream => {
      const document = await readDocument(stream.db, actor.orgId, params);
      await stream.db.delete(documents).where(eq(documents.id, document.id));
      publishDocument(stream, actor, document, 'deleted');
    });
  }

  /** Runs before the project is locked, so that a slow media store does not block sync. */
  private async storeFile(
    actor: TenantActor,
    projectId: string,
    { content, fileName }: UploadedFile,
  ): Promise<StoredFile> {
    const project = await readProject(this.database.db, actor.orgId, projectId);
    const { id, contentType, byteCount } = await this.mediaService.storeMedia(actor, {
      id: randomUUID(),
      projectId: project.id,
      content,
      allowedContentTypes: DOCUMENT_CONTENT_TYPES,
    });
    return {
      mediaId: id,
      contentType,
      byteCount,
      fileName: fileNameSchema.parse(fileName.slice(-MAX_NAME_LENGTH)),
    };
  }
}
