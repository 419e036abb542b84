import { and, eq, ne } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { requireRow } from '../database/queries.js';
import { actions } from '../database/schema/actions.js';
import { messages } from '../database/schema/messages.js';
import { auditEvents } from '../database/schema/streams.js';
import { submissions } from '../database/schema/submissions.js';
import { readNamedEquipment } from '../equipment/named-equipment.js';
import { hashSignedContent } from '../records/hashes.js';
import { recordColumns } from '../records/record-columns.js';
import { readRecord } from '../records/record-reader.js';
import { readSubmissionRecords } from '../search/submission-records.js';
import type { ActionDetail, FormDetail } from './detail.schemas.js';

export async function readFormDetail(db: Executor, orgId: string, id: string): Promise<FormDetail> {
  const records = await readSubmissionRecords(db, orgId, id);
  const submission = requireRow(records.submissions.filter(form => form.id === id));
  const owners = [...records.submissions, ...records.actions];
  const { status, correctionReason } = submissions;
  return {
    ...records,
    submission,
    project: await readRecord(db, 'projects', submission.projectId),
    equipment: await readNamedEquipment(db, owners, records.auditEvents),
    corrections: await db
      .select({ id: submissions.id, status, correctionReason })
      .from(submissions)
      .where(and(eq(submissions.correctsSubmissionId, id), ne(status, 'archived')))
      .orderBy(submissions.createdAt),
    // Recomputed, so that the hash always describes the answers shown beside it.
    contentHash: submission.signatureId ? hashSignedContent(submission) : null,
  };
}

export async function readActionDetail(
  db: Executor,
  orgId: string,
  id: string,
): Promise<ActionDetail> {
  const action = requireRow(
    await db
      .select(recordColumns.actions)
      .from(actions)
      .where(and(eq(actions.id, id), eq(actions.orgId, orgId))),
  );
  const events = await db
    .select(recordColumns.auditEvents)
    .from(auditEvents)
    .where(and(eq(auditEvents.entityId, id), eq(auditEvents.projectId, action.projectId)))
    .orderBy(auditEvents.sequence);
  return {
    action,
    auditEvents: events,
    project: await readRecord(db, 'projects', action.projectId),
    equipment: await readNamedEquipment(db, [action], events),
    messages: await db
      .select(recordColumns.messages)
      .from(messages)
      .where(and(eq(messages.targetId, id), eq(messages.projectId, action.projectId)))
      .orderBy(messages.createdAt),
  };
}
