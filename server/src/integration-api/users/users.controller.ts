import { Body, Param, Query } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { type ApiKeyCaller, CurrentApiKey } from '../../auth/access.js';
import { compareIfSet } from '../../database/filters.js';
import { Database } from '../../database/database.js';
import { users } from '../../database/schema/organisations.js';
import { type IdParams, idParamsSchema } from '../../http/primitives.js';
import type { CursorPage } from '../common/common.schemas.js';
import {
  CurrentWriteRequest,
  type WriteRequest,
  type WriteResponse,
} from '../common/idempotency.js';
import {
  GetOperation,
  IntegrationController,
  ListOperation,
  UpdateOperation,
  UpsertOperation,
} from '../common/operations.js';
import { readResource, readResourcePage } from '../common/resource-definition.js';
import { ResourceWriter } from '../common/resource-writer.js';
import {
  redactUser,
  type UserQuery,
  userQuerySchema,
  type UserResource,
  userResourceSchema,
  USERS,
} from './user-resource.js';
import {
  USER_WRITES,
  type UserPatch,
  userPatchSchema,
  type UserUpsert,
  userUpsertSchema,
} from './user-writes.js';

@IntegrationController('v1/users', 'People')
export class UsersApiController {
  constructor(
    private readonly database: Database,
    private readonly writer: ResourceWriter,
  ) {}

  @ListOperation('List users', userResourceSchema)
  async listUsers(
    @CurrentApiKey() apiKey: ApiKeyCaller,
    @Query({ schema: userQuerySchema }) query: UserQuery,
  ): Promise<CursorPage<UserResource>> {
    const page = await readResourcePage(this.database.db, apiKey, USERS, query, [
      compareIfSet(eq, users.email, query.email),
    ]);
    return { ...page, items: page.items.map(user => redactUser(apiKey, user)) };
  }

  @GetOperation('Get a user', userResourceSchema)
  async getUser(
    @CurrentApiKey() apiKey: ApiKeyCaller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<UserResource> {
    return redactUser(apiKey, await readResource(this.database.db, apiKey, USERS, id));
  }

  @UpsertOperation('Invite or update a user', userResourceSchema)
  upsertUser(
    @CurrentWriteRequest() request: WriteRequest,
    @Body({ schema: userUpsertSchema }) body: UserUpsert,
  ): Promise<WriteResponse> {
    return this.writer.upsertInOrganisation(request, USER_WRITES, body);
  }

  @UpdateOperation('Update a user', userResourceSchema)
  updateUser(
    @CurrentWriteRequest() request: WriteRequest,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: userPatchSchema }) body: UserPatch,
  ): Promise<WriteResponse> {
    return this.writer.updateInOrganisation(request, USER_WRITES, id, body);
  }
}
