import { Injectable } from '@nestjs/common';
import { DOCUMENT_CONTENT_TYPES, MAX_NAME_LENGTH, type ProjectDocument } from '@rondel/domain';
import { randomUUID } from 'node:crypto';
import type { TenantActor } from '../auth/access.js';
import { Database } from '../database/database.js';
import type { Page } from '../http/pagination.js';
import { buildTextSchema, type ProjectRecordParams } from '../http/primitives.js';
import type { UploadedFile } from '../http/uploads.js';
import { MediaService } from '../media/media.service.js';
import { readProject } from '../projects/project-queries.js';
import { StreamWriter } from '../streams/stream-writer.js';
import { readDocument, readDocumentDetail, readDocumentPage } from './document-queries.js';
import {
  deleteDocument,
  insertRevision,
  renameDocument,
  type StoredFile,
} from './document-writes.js';
import type { DocumentDetail, DocumentListItem, DocumentQuery } from './documents.schemas.js';

const fileNameSchema = buildTextSchema(MAX_NAME_LENGTH);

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
    return this.streams.writeProject(actor.orgId, params.projectId, async stream =>
      renameDocument(stream, actor, await readDocument(stream.db, actor.orgId, params), title),
    );
  }

  deleteDocument(actor: TenantActor, params: ProjectRecordParams): Promise<void> {
    return this.streams.writeProject(actor.orgId, params.projectId, async stream =>
      deleteDocument(stream, actor, await readDocument(stream.db, actor.orgId, params)),
    );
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
