import {
  type Actor,
  type AuditKind,
  listPropertyChanges,
  type ProjectDocument,
  type ValueChange,
} from '@rondel/domain';
import { eq } from 'drizzle-orm';
import { documentRevisions } from '../database/schema/document-revisions.js';
import { documents } from '../database/schema/documents.js';
import type { Stream } from '../streams/stream.js';
import { notifyPublication } from './publication-notifications.js';

// Every function here takes the project's stream.

export type StoredFile = Pick<ProjectDocument, 'mediaId' | 'contentType' | 'byteCount'> & {
  fileName: string;
};

function publishDocument(
  stream: Stream,
  actor: Actor,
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

export async function insertRevision(
  stream: Stream,
  actor: Actor,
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

export async function renameDocument(
  stream: Stream,
  actor: Actor,
  previous: ProjectDocument,
  title: string,
): Promise<ProjectDocument> {
  const document = { ...previous, title };
  const changes = listPropertyChanges(previous, document, ['title']);
  if (changes.length > 0) {
    await stream.db.update(documents).set({ title }).where(eq(documents.id, document.id));
    publishDocument(stream, actor, document, 'updated', changes);
  }
  return document;
}

export async function deleteDocument(
  stream: Stream,
  actor: Actor,
  document: ProjectDocument,
): Promise<void> {
  await stream.db.delete(documents).where(eq(documents.id, document.id));
  publishDocument(stream, actor, document, 'deleted');
}
