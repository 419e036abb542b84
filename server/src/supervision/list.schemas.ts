import { z } from 'zod';
import { buildPageSchema, pageQuerySchema } from '../http/pagination.js';
import { actionItemSchema } from '../records/action.schemas.js';
import { equipmentSchema } from '../records/project.schemas.js';
import { submissionSchema } from '../records/submission.schemas.js';
import { actionFilterSchema, formFilterSchema } from './filter.schemas.js';

export const formListQuerySchema = pageQuerySchema.extend({
  ...formFilterSchema.shape,
  sort: z.enum(['updatedAt', 'name', 'status', 'dueAt', 'signedAt', 'score']).default('updatedAt'),
});
export type FormListQuery = z.infer<typeof formListQuerySchema>;

export const actionListQuerySchema = pageQuerySchema.extend({
  ...actionFilterSchema.shape,
  sort: z.enum(['createdAt', 'title', 'status', 'dueAt']).default('createdAt'),
});
export type ActionListQuery = z.infer<typeof actionListQuerySchema>;

const commonRowShape = {
  projectName: z.string(),
  timeZone: z.string().describe("The project's time zone."),
  isOverdue: z.boolean(),
  assigneeName: z.string().nullable(),
  equipment: equipmentSchema.pick({ id: true, tag: true, name: true }).nullable(),
};

const formRowSchema = submissionSchema
  .pick({
    id: true,
    status: true,
    progress: true,
    checkCount: true,
    passedCheckCount: true,
    supersededById: true,
    dueAt: true,
    signedAt: true,
    updatedAt: true,
  })
  .extend({
    ...commonRowShape,
    name: z.string(),
    parentName: z.string().nullable().describe('The name of the form that contains a nested form.'),
    signerName: z.string().nullable(),
  })
  .meta({ id: 'FormRow' });
export type FormRow = z.infer<typeof formRowSchema>;

const actionRowSchema = actionItemSchema
  .pick({ id: true, title: true, status: true, dueAt: true, createdAt: true, verifiedAt: true })
  .extend(commonRowShape)
  .meta({ id: 'ActionRow' });
export type ActionRow = z.infer<typeof actionRowSchema>;

export const formPageSchema = buildPageSchema(formRowSchema).meta({ id: 'FormRowPage' });
export const actionPageSchema = buildPageSchema(actionRowSchema).meta({ id: 'ActionRowPage' });
