import { MAX_DUE_DAYS } from '@rondel/domain';
import { z } from 'zod';
import { buildPageSchema, pageQuerySchema } from '../http/pagination.js';
import {
  calendarDateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  versionSchema,
} from '../http/primitives.js';
import { roleSchema } from '../records/people.schemas.js';
import { executionStepSchema } from '../records/project.schemas.js';

const MAX_STEPS_PER_PLAN = 200;

const controlPlanStepSchema = z
  .object({
    title: nameSchema,
    templateId: idSchema,
    role: roleSchema,
    dayOffset: z.int().min(0).max(MAX_DUE_DAYS).describe('Calendar days after the start date.'),
  })
  .meta({ id: 'ControlPlanStep' });
export type ControlPlanStep = z.infer<typeof controlPlanStepSchema>;

export const controlPlanInputSchema = z
  .object({
    name: nameSchema,
    steps: z.array(controlPlanStepSchema).min(1).max(MAX_STEPS_PER_PLAN),
  })
  .meta({ id: 'ControlPlanInput' });
export type ControlPlanInput = z.infer<typeof controlPlanInputSchema>;

export const controlPlanUpdateSchema = z
  .object({ ...controlPlanInputSchema.shape, revision: versionSchema })
  .meta({ id: 'ControlPlanUpdate' });
export type ControlPlanUpdate = z.infer<typeof controlPlanUpdateSchema>;

export const controlPlanSchema = z
  .object({ id: idSchema, ...controlPlanUpdateSchema.shape, updatedAt: instantSchema })
  .meta({ id: 'ControlPlan' });
export type ControlPlan = z.infer<typeof controlPlanSchema>;

export const controlPlanPageSchema = buildPageSchema(controlPlanSchema);

export const controlPlanQuerySchema = pageQuerySchema.extend({
  sort: z.enum(['name', 'updatedAt']).default('name'),
});
export type ControlPlanQuery = z.infer<typeof controlPlanQuerySchema>;

export const planApplicationSchema = z
  .object({
    projectId: idSchema,
    startDate: calendarDateSchema,
    dueTime: z.iso.time({ precision: -1 }).describe("`HH:mm` in the project's time zone."),
  })
  .meta({ id: 'PlanApplication' });
export type PlanApplication = z.infer<typeof planApplicationSchema>;

export const appliedPlanSchema = z
  .object({
    steps: z.array(executionStepSchema),
    unassignedCount: z.int().describe("Forms whose step's role no project member holds."),
  })
  .meta({ id: 'AppliedPlan' });
export type AppliedPlan = z.infer<typeof appliedPlanSchema>;
