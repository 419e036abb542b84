import {
  type BatchResult,
  formatReference,
  normalizeReference,
  SIGNATURE_EVENT_KINDS,
  type Notification,
  type Project,
} from '@rondel/domain';
import { sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Executor } from '../database/database.js';
import {
  type BuildInsert,
  type BulkWrite,
  defineInsert,
  defineUpdate,
  executeWrites,
} from '../database/queries.js';
import { actions } from '../database/schema/actions.js';
import { readReceipts } from '../database/schema/documents.js';
import { messages, notifications } from '../database/schema/messages.js';
import { favourites, projects } from '../database/schema/projects.js';
import { signatures, submissions } from '../database/schema/submissions.js';
import { hashSignature, hashSignedContent } from '../records/hashes.js';
import type { Stream } from '../streams/stream.js';

/** What the domain's handlers wrote to one project. */
export interface ProjectBatch extends BatchResult {
  stream: Stream;
  /** The project before the batch. */
  project: Project;
}

/** The hash of each signed form, by its id. */
type ContentHashes = Map<string, string>;

/** Never overwrites a row of another project, whose lock the transaction does not hold. */
function defineProjectUpsert<Table extends PgTable & { id: PgColumn; projectId: PgColumn }>(
  table: Table,
): BuildInsert<Table> {
  return defineInsert(table, {
    target: [table.id],
    setWhere: sql`${table.projectId} = excluded.project_id`,
  });
}

const buildSubmissionsUpsert = defineProjectUpsert(submissions);
const buildActionsUpsert = defineProjectUpsert(actions);
const buildNotificationsUpsert = defineProjectUpsert(notifications);
const buildFavouritesUpsert = defineProjectUpsert(favourites);
const buildReadReceiptsUpsert = defineProjectUpsert(readReceipts);
const buildSignaturesInsert = defineInsert(signatures);
const buildMessagesInsert = defineInsert(messages);
const buildTotalsUpdate = defineUpdate(projects, [
  'formCount',
  'formProgressSum',
  'actionCount',
  'completedActionCount',
  'openActionCounts',
]);

/** The spread comes last because V8 is many times slower at adding a property after one. */
function addOrgId<Row>({ orgId }: Stream, rows: Row[]): (Row & { orgId: string })[] {
  return rows.map(row => ({ orgId, ...row }));
}

function publishNotifications(stream: Stream, rows: Notification[]): void {
  rows.forEach(({ id, userId, targetId }) =>
    stream.publishRecord('notifications', { id, userId, ownerId: targetId }),
  );
}

/** Overwrites a notification with the same id, including its `read` flag. */
export async function saveNotifications(stream: Stream, rows: Notification[]): Promise<void> {
  await executeWrites(stream.db, [buildNotificationsUpsert(addOrgId(stream, rows))]);
  publishNotifications(stream, rows);
}

function publishRecords({ stream, records }: ProjectBatch): void {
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
  publishNotifications(stream, records.notifications);
}

/** Ties each signed form and each signature into the chain, through the event that records it. */
function appendAuditEvents({ stream, records }: ProjectBatch, contentHashes: ContentHashes): void {
  const signatureHashes = new Map(
    records.signatures.map(signature => [
      `${signature.submissionId}:${SIGNATURE_EVENT_KINDS[signature.role]}`,
      hashSignature(signature),
    ]),
  );
  for (const event of records.auditEvents) {
    const contentHash = event.kind === 'signed' ? contentHashes.get(event.entityId) : null;
    stream.appendAuditEvent({
      contentHash: contentHash ?? null,
      signatureHash: signatureHashes.get(`${event.entityId}:${event.kind}`) ?? null,
      ...event,
    });
  }
}

function buildRecordWrites(
  { stream, project, records, openActionCounts }: ProjectBatch,
  contentHashes: ContentHashes,
): BulkWrite[] {
  const submissionRows = records.submissions.map(submission => ({
    orgId: stream.orgId,
    reference: normalizeReference(formatReference(submission.id)),
    contentHash: contentHashes.get(submission.id) ?? null,
    ...submission,
  }));
  const totalsUpdate = buildTotalsUpdate({
    ...(records.projects[0] ?? project),
    openActionCounts: Object.fromEntries(openActionCounts),
  });
  const hasNewTotals = records.projects.length > 0 || records.actions.length > 0;
  return [
    buildSubmissionsUpsert(submissionRows),
    buildSignaturesInsert(addOrgId(stream, records.signatures)),
    buildActionsUpsert(addOrgId(stream, records.actions)),
    buildMessagesInsert(addOrgId(stream, records.messages)),
    buildNotificationsUpsert(addOrgId(stream, records.notifications)),
    buildFavouritesUpsert(addOrgId(stream, records.favourites)),
    buildReadReceiptsUpsert(addOrgId(stream, records.readReceipts)),
    ...(hasNewTotals ? [totalsUpdate] : []),
  ];
}

/** Stores the records of `batches` in one statement, and publishes them on their streams. */
export async function saveBatches(db: Executor, batches: ProjectBatch[]): Promise<void> {
  const contentHashes: ContentHashes = new Map(
    batches
      .flatMap(batch => batch.records.submissions)
      .filter(submission => submission.signatureId !== null)
      .map(submission => [submission.id, hashSignedContent(submission)]),
  );
  const writes = batches.flatMap(batch => buildRecordWrites(batch, contentHashes));
  const pendingWrites = executeWrites(db, writes);
  // PostgreSQL runs the statement while the audit events are hashed.
  for (const batch of batches) {
    publishRecords(batch);
    appendAuditEvents(batch, contentHashes);
  }
  await pendingWrites;
}
