import { MAX_CHANGES_PER_PUSH } from '@rondel/domain';
import { z } from 'zod';
import { buildPageSchema, pageQuerySchema } from '../http/pagination.js';
import { idSchema, instantSchema } from '../http/primitives.js';

const workTypeSchema = z.enum(['submission', 'action']);

export const openWorkQuerySchema = pageQuerySchema.extend({
  sort: z.enum(['dueAt', 'title']).default('dueAt'),
  type: workTypeSchema.optional(),
  assignee: z
    .union([z.enum(['none', 'former_member']), idSchema])
    .optional()
    .describe('A user id, `none` or `former_member`.'),
});
export type OpenWorkQuery = z.infer<typeof openWorkQuerySchema>;

const openWorkItemSchema = z
  .object({
    id: idSchema,
    type: workTypeSchema,
    title: z.string(),
    assigneeId: idSchema.nullable(),
    dueAt: instantSchema.nullable(),
  })
  .meta({ id: 'OpenWorkItem' });
export type OpenWorkItem = z.infer<typeof openWorkItemSchema>;

export const openWorkPageSchema = buildPageSchema(openWorkItemSchema);

export const reassignmentSchema = z
  .object({
    ids: z.array(idSchema).min(1).max(MAX_CHANGES_PER_PUSH).describe('Form and action ids.'),
    assigneeId: idSchema,
  })
  .meta({ id: 'Reassignment' });
export type Reassignment = z.infer<typeof reassignmentSchema>;

export const reassignmentResultSchema = z
  .object({ reassignedCount: z.int().describe('Leaves out work that is no longer open.') })
  .meta({ id: 'ReassignmentResult' });
export type ReassignmentResult = z.infer<typeof reassignmentResultSchema>;
