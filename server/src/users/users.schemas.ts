import { z } from 'zod';
import { emailSchema, idListSchema, nameSchema } from '../http/primitives.js';
import { localeSchema, roleSchema } from '../records/people.schemas.js';

export const invitationSchema = z
  .object({
    email: emailSchema,
    displayName: nameSchema,
    role: roleSchema,
    locale: localeSchema.default('en'),
    groupIds: idListSchema.default([]),
  })
  .meta({ id: 'Invitation' });
export type Invitation = z.infer<typeof invitationSchema>;

export const userUpdateSchema = z
  .object({ displayName: nameSchema, role: roleSchema, groupIds: idListSchema })
  .partial()
  .meta({ id: 'UserUpdate' });
export type UserUpdate = z.infer<typeof userUpdateSchema>;
