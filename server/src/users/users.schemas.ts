import { MAX_INVITATIONS_PER_REQUEST } from '@rondel/domain';
import { z } from 'zod';
import { buildPageSchema, pageQuerySchema } from '../http/pagination.js';
import {
  emailSchema,
  idListSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from '../http/primitives.js';
import { localeSchema, roleSchema, userSchema } from '../records/people.schemas.js';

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

export const invitationBatchSchema = z
  .object({ invitations: z.array(invitationSchema).min(1).max(MAX_INVITATIONS_PER_REQUEST) })
  .meta({ id: 'InvitationBatch' });
export type InvitationBatch = z.infer<typeof invitationBatchSchema>;

export const invitationResultSchema = z
  .object({
    invitedUsers: z.array(userSchema),
    duplicateEmails: z.array(z.string()).describe('Addresses that already have an account.'),
  })
  .meta({ id: 'InvitationResult' });
export type InvitationResult = z.infer<typeof invitationResultSchema>;

const userStatusSchema = z
  .enum(['active', 'invited', 'removed'])
  .describe('A user is `invited` until the first sign-in.');

export const userQuerySchema = pageQuerySchema.extend({
  sort: z.enum(['displayName', 'role', 'lastSyncAt']).default('displayName'),
  role: roleSchema.optional(),
  groupId: idSchema.optional(),
  status: userStatusSchema.optional(),
});
export type UserQuery = z.infer<typeof userQuerySchema>;

const userListItemSchema = z
  .object({ ...userSchema.shape, status: userStatusSchema, lastSyncAt: instantSchema.nullable() })
  .meta({ id: 'UserListItem' });
export type UserListItem = z.infer<typeof userListItemSchema>;

export const userPageSchema = buildPageSchema(userListItemSchema);

const userDeviceSchema = z
  .object({
    id: idSchema.describe('The id of the auth session.'),
    client: z.enum(['phone', 'console']),
    deviceName: z.string().nullable(),
    createdAt: instantSchema,
    lastSyncAt: instantSchema.nullable(),
    isCurrent: z.boolean().describe('True for the auth session of this request.'),
  })
  .meta({ id: 'UserDevice' });
export type UserDevice = z.infer<typeof userDeviceSchema>;

export const userDeviceListSchema = z.object({ items: z.array(userDeviceSchema) });

export const deviceParamsSchema = z.object({ id: idSchema, authSessionId: idSchema });
export type DeviceParams = z.infer<typeof deviceParamsSchema>;
