import { type AuditEvent, type Collection, RETENTION_DAYS } from '@rondel/domain';
import { and, type Column, eq, gt, inArray, isNull, or, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { definePreparedQuery } from '../database/queries.js';
import { auditEvents, syncEntries } from '../database/schema/streams.js';
import { recordColumns } from '../records/record-columns.js';

export interface FeedEntry {
  collection: Collection;
  recordId: string;
  version: number;
}

/** Selects at most `limit` rows of `streamId` whose version or sequence is above `after`. */
type FeedRange = { streamId: string; after: number; limit: number };

const RETENTION_START = sql.raw(`(now() - interval '${RETENTION_DAYS} days')`);

/**
 * True for a row written inside the retention window, and for one whose owning form or action is
 * open, was closed inside the window, or is linked from an execution step.
 */
function isRetained(writtenAt: Column, ownerId: Column): SQL {
  return sql`(
    ${writtenAt} >= ${RETENTION_START}
    or ${ownerId} is null
    or coalesce((
      select root.status = 'draft'
        or (root.status = 'submitted' and root.superseded_by_id is null)
        or root.updated_at >= ${RETENTION_START}
        or exists (select from execution_steps where linked_submission_id = root.id)
      from submissions owner join submissions root on root.id = owner.root_submission_id
      where owner.id = ${ownerId}), false)
    or coalesce((
      select status <> 'verified' or updated_at >= ${RETENTION_START}
      from actions where actions.id = ${ownerId}), false))`;
}

const getEntriesQuery = definePreparedQuery(db =>
  db
    .select({
      collection: syncEntries.collection,
      recordId: syncEntries.recordId,
      version: syncEntries.version,
    })
    .from(syncEntries)
    .where(
      and(
        eq(syncEntries.streamId, sql.placeholder('streamId')),
        gt(syncEntries.version, sql.placeholder('after')),
        or(isNull(syncEntries.userId), eq(syncEntries.userId, sql.placeholder('userId'))),
        isRetained(syncEntries.writtenAt, syncEntries.ownerId),
      ),
    )
    .orderBy(syncEntries.version)
    .limit(sql.placeholder('limit'))
    .prepare('read_feed_entries'),
);

const getAuditEventsQuery = definePreparedQuery(db =>
  db
    .select({ event: recordColumns.auditEvents, sequence: auditEvents.sequence })
    .from(auditEvents)
    .where(
      and(
        eq(auditEvents.streamId, sql.placeholder('streamId')),
        gt(auditEvents.sequence, sql.placeholder('after')),
        inArray(auditEvents.entityType, ['submission', 'action']),
        isRetained(auditEvents.receivedAt, auditEvents.entityId),
      ),
    )
    .orderBy(auditEvents.sequence)
    .limit(sql.placeholder('limit'))
    .prepare('read_feed_audit_events'),
);

export function readFeedEntries(
  db: Executor,
  range: FeedRange,
  userId: string,
): Promise<FeedEntry[]> {
  return getEntriesQuery(db).execute({ ...range, userId });
}

/** Leaves out administrative events, which only the console shows. */
export function readFeedAuditEvents(
  db: Executor,
  range: FeedRange,
): Promise<{ event: AuditEvent; sequence: number }[]> {
  return getAuditEventsQuery(db).execute(range);
}
