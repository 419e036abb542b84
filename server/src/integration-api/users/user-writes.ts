import { z } from 'zod';
import { ApiError, buildFieldError } from '../../http/api-error.js';
import { emailSchema, idListSchema, nameSchema } from '../../http/primitives.js';
import { localeSchema } from '../../records/people.schemas.js';
import { insertUser, setUserRemoved, updateUser } from '../../users/user-writes.js';
import { externalIdSchema } from '../common/common.schemas.js';
import type { OrganisationWriteContext, ResourceWrites } from '../common/resource-writer.js';
import { assertUnchanged } from '../common/write-checks.js';
import { type UserResource, USERS } from './user-resource.js';

export const userUpsertSchema = z
  .strictObject({
    externalId: externalIdSchema.optional(),
    email: emailSchema,
    displayName: nameSchema,
    role: z.enum(['operator', 'lead']).describe('Administrators are managed in the console.'),
    locale: localeSchema.optional().describe('Applies to a new user, who then chooses their own.'),
    groupIds: idListSchema.optional(),
    isRemoved: z.boolean().optional().describe('True ends access, and false restores it.'),
  })
  .meta({ id: 'UserUpsert' });
export type UserUpsert = z.infer<typeof userUpsertSchema>;

export const userPatchSchema = userUpsertSchema
  .omit({ email: true, locale: true })
  .partial()
  .meta({ id: 'UserPatch' });
export type UserPatch = z.infer<typeof userPatchSchema>;

export const USER_WRITES: ResourceWrites<OrganisationWriteContext, UserResource, UserUpsert> = {
  definition: USERS,

  async createRecord({ stream, actor }, input) {
    const { email, displayName, role, locale = 'en', groupIds = [] } = input;
    if (input.isRemoved) {
      throw buildFieldError('isRemoved', 'invalid_value', 'A new user cannot have isRemoved=true');
    }
    return (await insertUser(stream, actor, { email, displayName, role, locale, groupIds })).id;
  },

  async updateRecord({ stream, actor }, current, update) {
    if (current.role === 'admin') {
      throw new ApiError('forbidden', { detail: 'An API key cannot change an administrator' });
    }
    assertUnchanged('email', current.email, update.email);
    await updateUser(stream, actor, current.id, update);
    if (update.isRemoved !== undefined) {
      await setUserRemoved(stream, actor, current.id, update.isRemoved);
    }
  },
};
