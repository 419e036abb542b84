import {
  formatReference,
  normalizeReference,
  SIGNATURE_EVENT_KINDS,
  type Notification,
  type WrittenRecords,
} from '@rondel/domain';
import { eq, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { type BulkInsert, defineBulkInsert, definePreparedQuery } from '../database/queries.js';
import { actions } from '../database/schema/actions.js';
import { readReceipts } from '../database/schema/documents.js';
import { messages, notifications } from '../database/schema/messages.js';
import { favourites, projects } from '../database/schema/projects.js';
import { signatures, submissions } from '../database/schema/submissions.js';
import { hashSignature, hashSignedContent } from '../records/hashes.js';
import type { Stream } from '../streams/stream.js';

/** Never overwrites a row of another project, whose lock the transaction does not hold. */
function defineProjectUpsert<Table extends PgTable & { id: PgColumn; projectId: PgColumn }>(
  table: Table,
): BulkInsert<Table> {
  return defineBulkInsert(table, {
    target: [table.id],
    setWhere: sql`${table.projectId} = excluded.project_id`,
  });
}

const upsertSubmissions = defineProjectUpsert(submissions);
const upsertActions = defineProjectUpsert(actions);
const upsertNotifications = defineProjectUpsert(notifications);
const upsertFavourites = defineProjectUpsert(favourites);
const upsertReadReceipts = defineProjectUpsert(readReceipts);
const insertSignatures = defineBulkInsert(signatures);
const insertMessages = defineBulkInsert(messages);

const getTotalsQuery = definePreparedQuery(db =>
  db
    .update(projects)
    .set({
      formCount: sql`${sql.placeholder('formCount')}`,
      formProgressSum: sql`${sql.placeholder('formProgressSum')}`,
      actionCount: sql`${sql.placeholder('actionCount')}`,
      completedActionCount: sql`${sql.placeholder('completedActionCount')}`,
    })
    .where(eq(projects.id, sql.placeholder('id')))
    .prepare('update_project_totals'),
);

function addOrgId<Row>({ orgId }: Stream, rows: Row[]): (Row & { orgId: string })[] {
  return rows.map(row => ({ ...row, orgId }));
}

/** Overwrites a notification with the same id, including its `read` flag. */
export async function saveNotifications(stream: Stream, rows: Notification[]): Promise<void> {
  await upsertNotifications(stream.db, addOrgId(stream, rows));
  rows.forEach(({ id, userId, targetId }) =>
    stream.publishRecord('notifications', { id, userId, ownerId: targetId }),
  );
}

function publishRecords(stream: Stream, records: WrittenRecords): void {
  records.projects.forEach(({ id }) => stream.publishRecord('projects', { id }));
  records.submissions.forEach(({ id }) => stream.publishRecord('submissions', { id, ownerId: id }));
  records.signatures.forEach(({ id, submissionId }) =>
    stream.publishRecord('signatures', { id, ownerId: submissionId }),
  );
  records.actions.forEach(({ id }) => stream.publishRecord('actions', { id, ownerId: id }));
  records.messages.forEach(({ id, targetId }) =>
    stream.publishRecord('messages', { id, ownerId: targetId }),
  );
  records.favourites.forEach(({ id, userId }) =>
    stream.publishRecord('favourites', { id, userId }),
  );
  records.readReceipts.forEach(({ id, userId }) =>
    stream.publishRecord('readReceipts', { id, userId }),
  );
}

/** Ties each signed form and each signature into the chain, through the event that records it. */
function appendAuditEvents(
  stream: Stream,
  records: WrittenRecords,
  contentHashes: Map<string, string | null>,
): void {
  for (const event of records.auditEvents) {
    const signature = records.signatures.find(
      ({ submissionId, role }) =>
        submissionId === event.entityId && SIGNATURE_EVENT_KINDS[role] === event.kind,
    );
    const contentHash = event.kind === 'signed' ? contentHashes.get(event.entityId) : null;
    stream.appendAuditEvent({
      ...event,
      contentHash: contentHash ?? null,
      signatureHash: signature ? hashSignature(signature) : null,
    });
  }
}

/** Stores what the domain's handlers wrote, and publishes it on `stream`. */
export async function saveWrittenRecords(stream: Stream, records: WrittenRecords): Promise<void> {
  const { db, orgId } = stream;
  const submissionRows = records.submissions.map(submission => ({
    ...submission,
    orgId,
    reference: normalizeReference(formatReference(submission.id)),
    contentHash: submission.signatureId ? hashSignedContent(submission) : null,
  }));

  await upsertSubmissions(db, submissionRows);
  await insertSignatures(db, addOrgId(stream, records.signatures));
  await upsertActions(db, addOrgId(stream, records.actions));
  await insertMessages(db, addOrgId(stream, records.messages));
  await upsertFavourites(db, addOrgId(stream, records.favourites));
  await upsertReadReceipts(db, addOrgId(stream, records.readReceipts));
  for (const project of records.projects) {
    await getTotalsQuery(db).execute({ ...project });
  }
  publishRecords(stream, records);
  await saveNotifications(stream, records.notifications);
  appendAuditEvents(stream, records, new Map(submissionRows.map(row => [row.id, row.contentHash])));
}
