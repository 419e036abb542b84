import type { Instant } from '@rondel/domain';
import { and, eq, isNull, lt, not, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { textDrafts } from '../deviceTables';
import type { Executor } from '../LocalDatabase';
import {
  actions,
  auditEvents,
  documents,
  executionSteps,
  messages,
  notifications,
  organisations,
  signatures,
  submissions,
} from '../recordTables';
import { outbox, uploads } from '../syncTables';
import { inList } from './records';
import { readSyncSummary } from './syncSummary';
import { IS_UPLOAD_FINISHED } from './uploads';

/** True for a top form that is a draft or awaits a countersignature. */
export const IS_OPEN_FORM = sql`(${submissions.parentSubmissionId} is null
  and ${submissions.status} in ('draft', 'submitted')
  and (${submissions.status} = 'draft' or ${submissions.supersededById} is null))`;

function selectMediaIds(jsonColumns: SQLiteColumn[]): SQL {
  const selections = jsonColumns.map(
    column => sql`
      select node.atom from ${column.table}, json_tree(${column}) as node
      where instr(${column}, 'ediaId"') and node.key in ('mediaId', 'logoMediaId') and node.type = 'text'`,
  );
  return sql.join(selections, sql` union `);
}

function isOwnerMissing(ownerId: SQLWrapper): SQL {
  return sql`${ownerId} not in (select id from ${submissions}) and ${ownerId} not in (select id from ${actions})`;
}

async function listExpiredFormIds(db: Executor, retentionStart: Instant): Promise<string[]> {
  const isLinked = sql`${submissions.id} in (select linked_submission_id from ${executionSteps} where linked_submission_id is not null)`;
  // Archiving or superseding a form that has left the phone sends it back without its other records.
  const isIncomplete = sql`${submissions.id} not in (select submission_id from ${signatures})`;
  const rows = await db
    .select({ id: submissions.id })
    .from(submissions)
    .where(
      and(
        isNull(submissions.parentSubmissionId),
        not(IS_OPEN_FORM),
        or(
          and(lt(submissions.updatedAt, retentionStart), not(isLinked)),
          and(lt(submissions.signedAt, retentionStart), isIncomplete),
        ),
      ),
    );
  return rows.map(row => row.id);
}

/** Deletes the records that the server's feed no longer includes, unless they have unsynced work. */
export async function deleteExpiredRecords(db: Executor, retentionStart: Instant): Promise<void> {
  const { syncStates } = await readSyncSummary(db);
  const formIds = (await listExpiredFormIds(db, retentionStart)).filter(id => !syncStates[id]);
  await db.delete(submissions).where(inList(submissions.rootSubmissionId, formIds));
  await db
    .delete(actions)
    .where(
      and(
        eq(actions.status, 'verified'),
        lt(actions.updatedAt, retentionStart),
        not(inList(actions.id, Object.keys(syncStates))),
      ),
    );
  await db.delete(signatures).where(isOwnerMissing(signatures.submissionId));
  for (const table of [messages, notifications]) {
    await db
      .delete(table)
      .where(and(lt(table.createdAt, retentionStart), isOwnerMissing(table.targetId)));
  }
  await db
    .delete(auditEvents)
    .where(and(lt(auditEvents.at, retentionStart), isOwnerMissing(auditEvents.entityId)));
}

/** Deletes the changes and uploads from before `settledBefore` that need nothing more. */
export async function deleteExpiredDeliveries(db: Executor, settledBefore: Instant): Promise<void> {
  await db
    .delete(outbox)
    .where(
      and(
        lt(outbox.settledAt, settledBefore),
        or(
          eq(outbox.state, 'confirmed'),
          and(eq(outbox.state, 'rejected'), eq(outbox.isDismissed, true)),
        ),
      ),
    );
  await db
    .delete(uploads)
    .where(
      and(
        lt(uploads.updatedAt, settledBefore),
        IS_UPLOAD_FINISHED,
        sql`${uploads.mediaId} not in (${selectMediaIds([outbox.change, textDrafts.photo])})`,
      ),
    );
}

/** Returns the ids of the files that a record shows or that may still have to be uploaded. */
export async function listReferencedMediaIds(db: Executor): Promise<string[]> {
  const tables = [organisations, documents, submissions, signatures, actions, messages];
  const rows = await db.values<[string]>(
    sql`select media_id from ${uploads} union ${selectMediaIds(tables.map(table => table.data))}`,
  );
  return rows.flat();
}
