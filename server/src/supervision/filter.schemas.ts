import { ACTION_STATUSES, ACTION_VIEWS, FORM_VIEWS, SUBMISSION_STATUSES } from '@rondel/domain';
import { z } from 'zod';
import { pageQuerySchema } from '../http/pagination.js';
import { idSchema, instantSchema } from '../http/primitives.js';
import { shortIdSchema } from '../records/template.schemas.js';

const recordFilterSchema = z.object({
  search: pageQuerySchema.shape.search,
  projectId: idSchema.optional(),
  assigneeId: idSchema.optional(),
  equipmentId: idSchema.optional(),
});

export const formFilterSchema = recordFilterSchema.extend({
  view: z.enum(FORM_VIEWS).optional(),
  status: z.enum(SUBMISSION_STATUSES).optional(),
  templateId: idSchema.optional(),
  failedFieldId: shortIdSchema.optional(),
  signedFrom: instantSchema.optional(),
  signedBefore: instantSchema.optional(),
  scheduledFrom: instantSchema.optional(),
});
export type FormFilter = z.infer<typeof formFilterSchema>;

export const actionFilterSchema = recordFilterSchema.extend({
  view: z.enum(ACTION_VIEWS).optional(),
  status: z.enum(ACTION_STATUSES).optional(),
  verifiedFrom: instantSchema.optional(),
});
export type ActionFilter = z.infer<typeof actionFilterSchema>;
