import type { Message, MessageTarget } from '@rondel/domain';
import { and, count, eq } from 'drizzle-orm';
import type { Executor } from '../LocalDatabase';
import { messages } from '../recordTables';

export interface MessageCounts {
  /** The form's own messages and those of its fields. */
  totalCount: number;
  countsByFieldId: Record<string, number>;
}

/** Returns a thread, oldest first. A form's thread includes the messages on its fields. */
export async function listMessages(
  db: Executor,
  { targetId, fieldId }: MessageTarget,
): Promise<Message[]> {
  const rows = await db
    .select({ data: messages.data })
    .from(messages)
    .where(
      and(
        eq(messages.targetId, targetId),
        fieldId === null ? undefined : eq(messages.fieldId, fieldId),
      ),
    )
    .orderBy(messages.createdAt, messages.id);
  return rows.map(row => row.data);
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
