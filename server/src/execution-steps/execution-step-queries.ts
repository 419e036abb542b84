import { getStepFinishTime, getStepState, type Instant } from '@rondel/domain';
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { executionSteps } from '../database/schema/execution-steps.js';
import { submissions } from '../database/schema/submissions.js';
import { recordColumns } from '../records/record-columns.js';
import type { TrackedStep } from './execution-steps.schemas.js';

/** Returns the project's steps in planned order, with their state at `now`. */
export async function readTrackedSteps(
  db: Executor,
  orgId: string,
  projectId: string,
  now: Instant,
): Promise<TrackedStep[]> {
  const { id, templateId, assigneeId, status, progress, signedAt } = submissions;
  const rows = await db
    .select({
      step: recordColumns.executionSteps,
      linkedForm: { id, templateId, assigneeId, status, progress, signedAt },
    })
    .from(executionSteps)
    .leftJoin(submissions, eq(submissions.id, executionSteps.linkedSubmissionId))
    .where(and(eq(executionSteps.orgId, orgId), eq(executionSteps.projectId, projectId)))
    .orderBy(executionSteps.plannedAt, executionSteps.id);
  return rows.map(({ step, linkedForm }) => ({
    ...step,
    linkedForm,
    state: getStepState(step, linkedForm, now),
    finishedAt: getStepFinishTime(step, linkedForm),
  }));
}
