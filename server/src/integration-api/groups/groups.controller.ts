import { Query } from '@nestjs/common';
import type { Group } from '@rondel/domain';
import { type ApiKeyCaller, CurrentApiKey } from '../../auth/access.js';
import { Database } from '../../database/database.js';
import { groupSchema } from '../../records/people.schemas.js';
import { type CursorPage, type CursorQuery, cursorQuerySchema } from '../common/common.schemas.js';
import { IntegrationController, ListOperation } from '../common/operations.js';
import { readResourcePage } from '../common/resource-definition.js';
import { GROUPS } from './group-resource.js';

@IntegrationController('v1/groups', 'People')
export class GroupsApiController {
  constructor(private readonly database: Database) {}

  @ListOperation('List groups, which give users access to projects', groupSchema)
  listGroups(
    @CurrentApiKey() apiKey: ApiKeyCaller,
    @Query({ schema: cursorQuerySchema }) query: CursorQuery,
  ): Promise<CursorPage<Group>> {
    return readResourcePage(this.database.db, apiKey, GROUPS, query);
  }
}
