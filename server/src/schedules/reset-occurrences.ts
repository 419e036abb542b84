import { and, eq, exists, gt, inArray, isNull, type SQL } from 'drizzle-orm';
import { scheduleOccurrences, schedules } from '../database/schema/schedules.js';
import { submissions } from '../database/schema/submissions.js';
import type { Stream } from '../streams/stream.js';

/**
 * Makes the project's schedules that match `condition` generate their future due times again.
 * Unsigned forms that are not due yet stop counting, so a due time that no longer applies is never
 * missed. Their drafts stay, because an offline phone may hold answers for them.
 */
export async function resetOccurrences(
  { db, id: projectId, receivedAt }: Stream,
  condition?: SQL,
): Promise<void> {
  const resetSchedules = await db
    .update(schedules)
    .set({ generatedUntil: receivedAt })
    .where(and(eq(schedules.projectId, projectId), condition))
    .returning({ id: schedules.id });
  const scheduleIds = resetSchedules.map(schedule => schedule.id);
  const unsignedForm = db
    .select({ id: submissions.id })
    .from(submissions)
    .where(and(eq(submissions.id, scheduleOccurrences.submissionId), isNull(submissions.signedAt)));
  await db
    .delete(scheduleOccurrences)
    .where(
      and(
        inArray(scheduleOccurrences.scheduleId, scheduleIds),
        gt(scheduleOccurrences.dueAt, receivedAt),
        exists(unsignedForm),
      ),
    );
}
