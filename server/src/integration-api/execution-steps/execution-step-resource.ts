import { getStepFinishTime, getStepState, STEP_STATES } from '@rondel/domain';
import { eq, inArray } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../database/database.js';
import { executionSteps } from '../../database/schema/execution-steps.js';
import { submissions } from '../../database/schema/submissions.js';
import { idSchema, instantSchema } from '../../http/primitives.js';
import { executionStepSchema } from '../../records/project.schemas.js';
import { recordColumns } from '../../records/record-columns.js';
import { resourceShape } from '../common/common.schemas.js';
import { selectExternalId } from '../common/external-ids.js';
import type { ResourceDefinition } from '../common/resource-definition.js';

export const executionStepResourceSchema = z
  .object({
    ...resourceShape,
    ...executionStepSchema.omit({ linkedSubmissionId: true }).shape,
    formId: idSchema.nullable().describe('The form whose signing finishes the step.'),
    state: z.enum(STEP_STATES).describe('Derived when read, from the time and the linked form.'),
    finishedAt: instantSchema
      .nullable()
      .describe('`actualAt`, or when the linked form was signed.'),
  })
  .meta({ id: 'ExecutionStepResource' });
export type ExecutionStepResource = z.infer<typeof executionStepResourceSchema>;

async function readExecutionSteps(db: Executor, ids: string[]): Promise<ExecutionStepResource[]> {
  const now = new Date().toISOString();
  const { status, progress, signedAt } = submissions;
  const rows = await db
    .select({
      step: recordColumns.executionSteps,
      form: { status, progress, signedAt },
      externalId: selectExternalId(executionSteps, 'executionSteps'),
    })
    .from(executionSteps)
    .leftJoin(submissions, eq(submissions.id, executionSteps.linkedSubmissionId))
    .where(inArray(executionSteps.id, ids));
  return rows.map(({ step, form, externalId }) => ({
    ...step,
    externalId,
    formId: step.linkedSubmissionId,
    state: getStepState(step, form, now),
    finishedAt: getStepFinishTime(step, form),
  }));
}

export const EXECUTION_STEPS = {
  collection: 'executionSteps',
  table: executionSteps,
  sortColumns: [],
  matchProjects: projectIds => inArray(executionSteps.projectId, projectIds),
  readByIds: readExecutionSteps,
} satisfies ResourceDefinition<ExecutionStepResource>;
