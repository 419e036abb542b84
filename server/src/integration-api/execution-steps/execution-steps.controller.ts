import { Body, Param, Query } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { type ApiKeyCaller, CurrentApiKey } from '../../auth/access.js';
import { compareIfSet } from '../../database/filters.js';
import { Database } from '../../database/database.js';
import { executionSteps } from '../../database/schema/execution-steps.js';
import { type IdParams, idParamsSchema } from '../../http/primitives.js';
import {
  type CursorPage,
  type ProjectResourceQuery,
  projectResourceQuerySchema,
} from '../common/common.schemas.js';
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
  EXECUTION_STEPS,
  type ExecutionStepResource,
  executionStepResourceSchema,
} from './execution-step-resource.js';
import {
  EXECUTION_STEP_WRITES,
  type ExecutionStepPatch,
  executionStepPatchSchema,
  type ExecutionStepUpsert,
  executionStepUpsertSchema,
} from './execution-step-writes.js';

@IntegrationController('v1/execution-steps', 'Execution steps')
export class ExecutionStepsApiController {
  constructor(
    private readonly database: Database,
    private readonly writer: ResourceWriter,
  ) {}

  @ListOperation('List execution steps', executionStepResourceSchema)
  listExecutionSteps(
    @CurrentApiKey() apiKey: ApiKeyCaller,
    @Query({ schema: projectResourceQuerySchema }) query: ProjectResourceQuery,
  ): Promise<CursorPage<ExecutionStepResource>> {
    return readResourcePage(this.database.db, apiKey, EXECUTION_STEPS, query, [
      compareIfSet(eq, executionSteps.projectId, query.projectId),
    ]);
  }

  @GetOperation('Get an execution step', executionStepResourceSchema)
  getExecutionStep(
    @CurrentApiKey() apiKey: ApiKeyCaller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<ExecutionStepResource> {
    return readResource(this.database.db, apiKey, EXECUTION_STEPS, id);
  }

  @UpsertOperation('Create or update an execution step', executionStepResourceSchema)
  upsertExecutionStep(
    @CurrentWriteRequest() request: WriteRequest,
    @Body({ schema: executionStepUpsertSchema }) body: ExecutionStepUpsert,
  ): Promise<WriteResponse> {
    return this.writer.upsertInProject(request, EXECUTION_STEP_WRITES, body);
  }

  @UpdateOperation('Update an execution step', executionStepResourceSchema)
  updateExecutionStep(
    @CurrentWriteRequest() request: WriteRequest,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: executionStepPatchSchema }) body: ExecutionStepPatch,
  ): Promise<WriteResponse> {
    return this.writer.updateInProject(request, EXECUTION_STEP_WRITES, id, body);
  }
}
