import { getFormVersionId, type ActionItem, type RecordSet, type Submission } from '@rondel/domain';
import { and, eq, isNull } from 'drizzle-orm';
import type { Executor } from '../LocalDatabase';
import { auditEvents, equipment, messages, signatures, submissions } from '../recordTables';
import { serverCopies } from '../syncTables';
import { findRecord, inList, listRecords, listRecordsById } from './records';

export async function readActionRecords(db: Executor, action: ActionItem): Promise<RecordSet> {
  return {
    actions: [action],
    messages: await listRecords(db, 'messages', eq(messages.targetId, action.id)),
    auditEvents: await listRecords(db, 'auditEvents', eq(auditEvents.entityId, action.id)),
  };
}

async function readFormTreeRecords(db: Executor, submission: Submission): Promise<RecordSet> {
  const tree = await listRecords(
    db,
    'submissions',
    eq(submissions.rootSubmissionId, submission.rootSubmissionId),
  );
  const ids = tree.map(({ id }) => id);

  return {
    submissions: tree,
    templates: await listRecordsById(db, 'templates', tree.map(getFormVersionId)),
    signatures: await listRecords(db, 'signatures', inList(signatures.submissionId, ids)),
    equipment: await listRecords(db, 'equipment', eq(equipment.projectId, submission.projectId)),
    auditEvents: await listRecords(db, 'auditEvents', inList(auditEvents.entityId, ids)),
  };
}

/** Returns the audit events of a form or an action with the records that they name, or null when it is not on the phone. */
export async function readHistoryRecords(
  db: Executor,
  entityId: string,
): Promise<RecordSet | null> {
  const action = await findRecord(db, 'actions', entityId);
  if (action) {
    return readActionRecords(db, action);
  }
  const submission = await findRecord(db, 'submissions', entityId);
  return submission && readFormTreeRecords(db, submission);
}

/** Returns the ids of the audit events that only this phone has. */
export async function listUnsyncedEventIds(db: Executor): Promise<string[]> {
  const rows = await db
    .select({ id: serverCopies.id })
    .from(serverCopies)
    .where(and(eq(serverCopies.collection, 'auditEvents'), isNull(serverCopies.data)));
  return rows.map(row => row.id);
}
