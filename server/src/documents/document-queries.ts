import type { ProjectDocument } from '@rondel/domain';
import { and, countDistinct, desc, eq } from 'drizzle-orm';
import { isCurrentMember } from '../database/conditions.js';
import type { Executor } from '../database/database.js';
import { requireRow } from '../database/queries.js';
import { documentRevisions } from '../database/schema/document-revisions.js';
import { documents, readReceipts } from '../database/schema/documents.js';
import { projectMembers } from '../database/schema/projects.js';
import { buildOrder, containsText, getPageOffset, type Page } from '../http/pagination.js';
import type { ProjectRecordParams } from '../http/primitives.js';
import { readMembers } from '../projects/project-queries.js';
import { recordColumns } from '../records/record-columns.js';
import type { DocumentDetail, DocumentListItem, DocumentQuery } from './documents.schemas.js';

export async function readDocument(
  db: Executor,
  orgId: string,
  { projectId, id }: ProjectRecordParams,
): Promise<ProjectDocument> {
  return requireRow(
    await db
      .select(recordColumns.documents)
      .from(documents)
      .where(
        and(eq(documents.id, id), eq(documents.projectId, projectId), eq(documents.orgId, orgId)),
      ),
  );
}

export async function readDocumentPage(
  db: Executor,
  orgId: string,
  projectId: string,
  query: DocumentQuery,
): Promise<Page<DocumentListItem>> {
  const isListed = and(
    eq(documents.orgId, orgId),
    eq(documents.projectId, projectId),
    containsText([documents.title], query.search),
  );
  const items = await db
    .select({ ...recordColumns.documents, readerCount: countDistinct(projectMembers.userId) })
    .from(documents)
    .leftJoin(
      readReceipts,
      and(eq(readReceipts.targetId, documents.id), eq(readReceipts.revision, documents.revision)),
    )
    .leftJoin(
      projectMembers,
      and(isCurrentMember(projectId), eq(projectMembers.userId, readReceipts.userId)),
    )
    .where(isListed)
    .groupBy(documents.id)
    .orderBy(buildOrder(documents[query.sort], query), documents.id)
    .limit(query.pageSize)
    .offset(getPageOffset(query));
  return { items, totalCount: await db.$count(documents, isListed) };
}

export async function readDocumentDetail(
  db: Executor,
  { id, projectId, revision }: ProjectDocument,
): Promise<DocumentDetail> {
  const revisions = await db
    .select()
    .from(documentRevisions)
    .where(eq(documentRevisions.documentId, id))
    .orderBy(desc(documentRevisions.revision));
  const receipts = await db
    .select()
    .from(readReceipts)
    .where(and(eq(readReceipts.targetId, id), eq(readReceipts.revision, revision)));
  const openTimes = new Map(receipts.map(receipt => [receipt.userId, receipt.openedAt]));
  const members = await readMembers(db, projectId);
  return {
    revisions,
    members: members.map(member => ({ ...member, openedAt: openTimes.get(member.id) ?? null })),
  };
}
