import { z } from 'zod';
import { idSchema, instantSchema, nameSchema } from '../http/primitives.js';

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
