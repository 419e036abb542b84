import { Body, Param, Post, Query } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { type ApiKeyCaller, CurrentApiKey } from '../../auth/access.js';
import { compareIfSet } from '../../database/filters.js';
import { Database } from '../../database/database.js';
import { actions } from '../../database/schema/actions.js';
import { type IdParams, idParamsSchema } from '../../http/primitives.js';
import { buildActionCondition } from '../../supervision/filter-conditions.js';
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
  WriteOperation,
} from '../common/operations.js';
import { readResource, readResourcePage } from '../common/resource-definition.js';
import { ResourceWriter } from '../common/resource-writer.js';
import {
  type ActionQuery,
  actionQuerySchema,
  type ActionResource,
  actionResourceSchema,
  ACTIONS,
} from './action-resource.js';
import {
  ACTION_COMPLETION,
  ACTION_WRITES,
  type ActionCompletion,
  actionCompletionSchema,
  type ActionPatch,
  actionPatchSchema,
  type ActionUpsert,
  actionUpsertSchema,
} from './action-writes.js';

@IntegrationController('v1/actions', 'Actions')
export class ActionsApiController {
  constructor(
    private readonly database: Database,
    private readonly writer: ResourceWriter,
  ) {}

  @ListOperation('List actions, oldest first', actionResourceSchema)
  listActions(
    @CurrentApiKey() apiKey: ApiKeyCaller,
    @Query({ schema: actionQuerySchema }) query: ActionQuery,
  ): Promise<CursorPage<ActionResource>> {
    return readResourcePage(this.database.db, apiKey, ACTIONS, query, [
      buildActionCondition(apiKey.orgId, query),
      compareIfSet(eq, actions.sourceSubmissionId, query.formId),
    ]);
  }

  @GetOperation('Get an action', actionResourceSchema)
  getAction(
    @CurrentApiKey() apiKey: ApiKeyCaller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<ActionResource> {
    return readResource(this.database.db, apiKey, ACTIONS, id);
  }

  @UpsertOperation('Create or update an action', actionResourceSchema)
  upsertAction(
    @CurrentWriteRequest() request: WriteRequest,
    @Body({ schema: actionUpsertSchema }) body: ActionUpsert,
  ): Promise<WriteResponse> {
    return this.writer.upsertInProject(request, ACTION_WRITES, body);
  }

  @UpdateOperation('Update an action', actionResourceSchema)
  updateAction(
    @CurrentWriteRequest() request: WriteRequest,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: actionPatchSchema }) body: ActionPatch,
  ): Promise<WriteResponse> {
    return this.writer.updateInProject(request, ACTION_WRITES, id, body);
  }

  @Post(':id/done')
  @WriteOperation(
    'Mark an action done',
    actionResourceSchema,
    'Asks the leads to verify it. An action that is already done or verified stays as it is.',
  )
  markActionDone(
    @CurrentWriteRequest() request: WriteRequest,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: actionCompletionSchema }) body: ActionCompletion,
  ): Promise<WriteResponse> {
    return this.writer.updateInProject(request, ACTION_COMPLETION, id, body);
  }
}
