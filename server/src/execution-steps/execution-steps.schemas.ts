import { STEP_STATES, SUBMISSION_STATUSES } from '@rondel/domain';
import { z } from 'zod';
import { idSchema, instantSchema, nameSchema } from '../http/primitives.js';
import { executionStepSchema } from '../records/project.schemas.js';

export const executionStepInputSchema = z
  .object({
    title: nameSchema,
    plannedAt: instantSchema,
    startedAt: instantSchema.nullable().default(null),
    actualAt: instantSchema.nullable().default(null),
    linkedSubmissionId: idSchema.nullable().default(null),
  })
  .meta({ id: 'ExecutionStepInput' });
export type ExecutionStepInput = z.infer<typeof executionStepInputSchema>;

const trackedStepSchema = z
  .object({
    ...executionStepSchema.shape,
    state: z.enum(STEP_STATES),
    finishedAt: instantSchema.nullable(),
    linkedForm: z
      .object({
        id: idSchema,
        templateId: idSchema,
        assigneeId: idSchema.nullable(),
        status: z.enum(SUBMISSION_STATUSES),
        progress: z.int(),
      })
      .nullable(),
  })
  .meta({ id: 'TrackedStep' });
export type TrackedStep = z.infer<typeof trackedStepSchema>;

export const trackedStepListSchema = z.object({ items: z.array(trackedStepSchema) });
