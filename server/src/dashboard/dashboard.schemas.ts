import { ACTION_STATUSES, SCHEDULE_VIEWS } from '@rondel/domain';
import { z } from 'zod';
import { idSchema, instantSchema } from '../http/primitives.js';
import { timeZoneSchema } from '../projects/projects.schemas.js';

export const dashboardQuerySchema = z.object({
  projectId: idSchema.optional(),
  weekCount: z.coerce
    .number()
    .int()
    .min(1)
    .max(53)
    .default(12)
    .describe('Includes the current week.'),
  timeZone: timeZoneSchema.default('UTC').describe("With `projectId`, the project's own applies."),
});
export type DashboardQuery = z.infer<typeof dashboardQuerySchema>;

const weekSchema = z
  .object({ weekNumber: z.int(), start: instantSchema, end: instantSchema, signedCount: z.int() })
  .meta({ id: 'DashboardWeek' });

const failedCheckSchema = z
  .object({
    templateId: idSchema,
    templateName: z.string(),
    fieldId: z.string(),
    label: z.string(),
    failureCount: z.int(),
  })
  .meta({ id: 'FailedCheckCount' });
export type FailedCheckCount = z.infer<typeof failedCheckSchema>;

const projectFiguresSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    site: z.string(),
    timeZone: z.string(),
    formCount: z.int(),
    formProgressSum: z.int(),
    actionCount: z.int(),
    completedActionCount: z.int(),
    overdueActionCount: z.int(),
    overdueFormCount: z.int(),
    lateStepCount: z.int(),
  })
  .meta({ id: 'ProjectFigures' });
export type ProjectFigures = z.infer<typeof projectFiguresSchema>;

export const dashboardSchema = z
  .object({
    timeZone: z.string(),
    periodStart: instantSchema,
    completion: z.int(),
    compliance: z.int().nullable().describe('Over the forms signed in the period.'),
    overdueActionCount: z.int(),
    awaitingCountersignatureCount: z.int(),
    weeks: z.array(weekSchema),
    actionCounts: z
      .array(z.object({ status: z.enum(ACTION_STATUSES), actionCount: z.int() }))
      .describe('`verified` covers the period. The other statuses cover actions of any age.'),
    medianCloseMs: z.number().nullable().describe('From creation to verification, in the period.'),
    failedChecks: z.array(failedCheckSchema),
    scheduleCounts: z.array(z.object({ view: z.enum(SCHEDULE_VIEWS), formCount: z.int() })),
    projects: z.array(projectFiguresSchema),
  })
  .meta({ id: 'Dashboard' });
export type Dashboard = z.infer<typeof dashboardSchema>;

export const setupProgressSchema = z
  .object({
    hasTeam: z.boolean().describe('A group has a member.'),
    hasTemplate: z.boolean().describe('A template is published.'),
    hasProject: z.boolean().describe('A project has a group and a template.'),
    hasSignedForm: z.boolean(),
  })
  .meta({ id: 'SetupProgress' });
export type SetupProgress = z.infer<typeof setupProgressSchema>;
