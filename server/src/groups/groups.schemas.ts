import { z } from 'zod';
import { buildPageSchema, pageQuerySchema } from '../http/pagination.js';
import { idListSchema, idSchema, nameSchema } from '../http/primitives.js';
import { groupSchema } from '../records/people.schemas.js';

export const groupInputSchema = z
  .object({ name: nameSchema, memberIds: idListSchema })
  .meta({ id: 'GroupInput' });
export type GroupInput = z.infer<typeof groupInputSchema>;

export const groupQuerySchema = pageQuerySchema.extend({ sort: z.enum(['name']).default('name') });
export type GroupQuery = z.infer<typeof groupQuerySchema>;

const groupListItemSchema = z
  .object({
    ...groupSchema.shape,
    memberIds: z.array(idSchema).describe('Includes removed users, who rejoin when restored.'),
    projectIds: z.array(idSchema),
  })
  .meta({ id: 'GroupListItem' });
export type GroupListItem = z.infer<typeof groupListItemSchema>;

export const groupPageSchema = buildPageSchema(groupListItemSchema);
