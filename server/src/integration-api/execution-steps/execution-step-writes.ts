import { z } from 'zod';
import {
  assertLinkableForm,
  insertExecutionStep,
  updateExecutionStep,
} from '../../execution-steps/execution-step-writes.js';
import type { ExecutionStepInput } from '../../execution-steps/execution-steps.schemas.js';
import { instantSchema, nameSchema } from '../../http/primitives.js';
import type { Stream } from '../../streams/stream.js';
import { projectUpsertShape } from '../common/common.schemas.js';
import type { ProjectWriteContext, ResourceWrites } from '../common/resource-writer.js';
import {
  EXECUTION_STEPS,
  type ExecutionStepResource,
  executionStepResourceSchema,
} from './execution-step-resource.js';

export const executionStepUpsertSchema = z
  .strictObject({
    ...projectUpsertShape,
    title: nameSchema,
    plannedAt: instantSchema,
    startedAt: instantSchema.nullish(),
    actualAt: instantSchema.nullish(),
    formId: executionStepResourceSchema.shape.formId.optional(),
  })
  .meta({ id: 'ExecutionStepUpsert' });
export type ExecutionStepUpsert = z.infer<typeof executionStepUpsertSchema>;

export const executionStepPatchSchema = executionStepUpsertSchema
  .omit({ projectId: true })
  .partial()
  .meta({ id: 'ExecutionStepPatch' });
export type ExecutionStepPatch = z.infer<typeof executionStepPatchSchema>;

async function resolveStepInput(
  stream: Stream,
  {
    title,
    plannedAt,
    startedAt = null,
    actualAt = null,
    formId = null,
  }: Omit<ExecutionStepUpsert, 'externalId'>,
): Promise<ExecutionStepInput> {
  await assertLinkableForm(stream, 'formId', formId);
  return { title, plannedAt, startedAt, actualAt, linkedSubmissionId: formId };
}

export const EXECUTION_STEP_WRITES: ResourceWrites<
  ProjectWriteContext,
  ExecutionStepResource,
  ExecutionStepUpsert
> = {
  definition: EXECUTION_STEPS,

  async createRecord({ stream, actor }, input) {
    return (await insertExecutionStep(stream, actor, await resolveStepInput(stream, input))).id;
  },

  async updateRecord({ stream, actor }, current, update) {
    const input = await resolveStepInput(stream, { ...current, ...update });
    await updateExecutionStep(stream, actor, current.id, input);
  },
};
