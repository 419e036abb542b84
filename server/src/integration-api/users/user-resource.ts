import { inArray, sql } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../../database/schema/organisations.js';
import { emailSchema } from '../../http/primitives.js';
import { userSchema } from '../../records/people.schemas.js';
import { recordColumns } from '../../records/record-columns.js';
import { resourceQuerySchema, resourceShape } from '../common/common.schemas.js';
import { selectExternalId } from '../common/external-ids.js';
import type { ResourceDefinition } from '../common/resource-definition.js';
import type { ApiKeyCaller } from '../../auth/access.js';

export const userResourceSchema = z
  .object({
    ...resourceShape,
    ...userSchema.omit({ orgId: true, pushEnabled: true }).shape,
    groupIds: userSchema.shape.groupIds
      .optional()
      .describe('Omitted for a key that is limited to projects.'),
  })
  .meta({ id: 'UserResource' });
export type UserResource = z.infer<typeof userResourceSchema>;

export const userQuerySchema = resourceQuerySchema.extend({ email: emailSchema.optional() });
export type UserQuery = z.infer<typeof userQuerySchema>;

/** A user's groups reveal their access to other projects. */
export function redactUser({ projectIds }: ApiKeyCaller, user: UserResource): UserResource {
  return projectIds === null ? user : { ...user, groupIds: undefined };
}

export const USERS = {
  collection: 'users',
  table: users,
  sortColumns: [users.createdAt],
  // Former members are included, because the projects' records still name them.
  matchProjects: projectIds =>
    sql`${users.id} in (select user_id from project_members where project_id in ${projectIds})`,
  readByIds: (db, ids): Promise<UserResource[]> =>
    db
      .select({ ...recordColumns.users, externalId: selectExternalId(users, 'users') })
      .from(users)
      .where(inArray(users.id, ids)),
} satisfies ResourceDefinition<UserResource>;
