import type { Message, RecordSet } from '@rondel/domain';
import { count, eq } from 'drizzle-orm';
import type { Executor } from '../LocalDatabase';
import { messages } from '../recordTables';
import { readActionRecords } from './history';
import { findRecord, findSubmissionTemplate, listRecords } from './records';
import { listRejectedChanges } from './syncIssues';

export interface MessageCounts {
  /** The form's own messages and those of its fields. */
  totalCount: number;
  countsByFieldId: Record<string, number>;
}

async function readFormRecords(db: Executor, submissionId: string): Promise<RecordSet | null> {
  const submission = await findRecord(db, 'submissions', submissionId);
  const template = submission && (await findSubmissionTemplate(db, submission));
  if (!submission || !template) {
    return null;
  }
  return {
    submissions: [submission],
    templates: [template],
    messages: await listRecords(db, 'messages', eq(messages.targetId, submissionId)),
  };
}

/** Returns a form or an action with its messages, or null when it is not on the phone. */
export async function readThreadRecords(db: Executor, targetId: string): Promise<RecordSet | null> {
  const action = await findRecord(db, 'actions', targetId);
  return action ? readActionRecords(db, action) : readFormRecords(db, targetId);
}

/** A rebase removes a rejected message's record, so this reads it from the outbox. */
export async function listRejectedMessages(db: Executor, authorId: string): Promise<Message[]> {
  const rows = await listRejectedChanges(db);
  return rows.flatMap(({ change }) =>
    change.type === 'message.create'
      ? {
          ...change.payload,
          id: change.clientId,
          projectId: change.projectId,
          authorId,
          createdAt: change.updatedAt,
        }
      : [],
  );
}

export async function countMessages(db: Executor, submissionId: string): Promise<MessageCounts> {
  const rows = await db
    .select({ fieldId: messages.fieldId, messageCount: count() })
    .from(messages)
    .where(eq(messages.targetId, submissionId))
    .groupBy(messages.fieldId);
  const counts: MessageCounts = { totalCount: 0, countsByFieldId: {} };
  for (const { fieldId, messageCount } of rows) {
    counts.totalCount += messageCount;
    if (fieldId !== null) {
      counts.countsByFieldId[fieldId] = messageCount;
    }
  }
  return counts;
}
