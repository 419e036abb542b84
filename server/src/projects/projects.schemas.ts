import { MAX_NAME_LENGTH } from '@rondel/domain';
import { IANAZone } from 'luxon';
import { z } from 'zod';
import { buildPageSchema, pageQuerySchema } from '../http/pagination.js';
import {
  buildTextSchema,
  calendarDateSchema,
  idListSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from '../http/primitives.js';
import { userSchema } from '../records/people.schemas.js';
import { projectSchema } from '../records/project.schemas.js';

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(name => IANAZone.isValidZone(name), 'Expected an IANA time zone such as Europe/Paris');

export const projectInputSchema = z
  .object({
    name: nameSchema,
    site: buildTextSchema(MAX_NAME_LENGTH).trim(),
    startDate: calendarDateSchema,
    endDate: calendarDateSchema.nullable(),
    timeZone: timeZoneSchema,
    groupIds: idListSchema,
    templateIds: idListSchema,
  })
  .meta({ id: 'ProjectInput' });
export type ProjectInput = z.infer<typeof projectInputSchema>;

export const formAssignmentSchema = z
  .object({
    templateId: idSchema,
    assigneeId: idSchema.nullable(),
    dueAt: instantSchema.nullable(),
    equipmentId: idSchema.nullable().default(null),
  })
  .meta({ id: 'FormAssignment' });
export type FormAssignment = z.infer<typeof formAssignmentSchema>;

export const projectDetailSchema = z
  .object({
    project: projectSchema,
    members: z.array(userSchema),
    orphanedWorkCount: z
      .int()
      .describe('Open forms and actions whose assignee is no longer a member.'),
  })
  .meta({ id: 'ProjectDetail' });
export type ProjectDetail = z.infer<typeof projectDetailSchema>;

export const projectQuerySchema = pageQuerySchema.extend({
  sort: z.enum(['name', 'site', 'startDate']).default('name'),
  groupId: idSchema.optional(),
});
export type ProjectQuery = z.infer<typeof projectQuerySchema>;

const projectListItemSchema = z
  .object({ ...projectSchema.shape, memberCount: z.int() })
  .meta({ id: 'ProjectListItem' });
export type ProjectListItem = z.infer<typeof projectListItemSchema>;

export const projectPageSchema = buildPageSchema(projectListItemSchema);
