import { Body, Param, Query } from '@nestjs/common';
import { type ApiKeyCaller, CurrentApiKey } from '../../auth/access.js';
import { Database } from '../../database/database.js';
import { type IdParams, idParamsSchema } from '../../http/primitives.js';
import {
  type CursorPage,
  type ResourceQuery,
  resourceQuerySchema,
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
import { type ProjectResource, projectResourceSchema, PROJECTS } from './project-resource.js';
import {
  PROJECT_WRITES,
  type ProjectPatch,
  projectPatchSchema,
  type ProjectUpsert,
  projectUpsertSchema,
} from './project-writes.js';

@IntegrationController('v1/projects', 'Projects')
export class ProjectsApiController {
  constructor(
    private readonly database: Database,
    private readonly writer: ResourceWriter,
  ) {}

  @ListOperation('List projects', projectResourceSchema)
  listProjects(
    @CurrentApiKey() apiKey: ApiKeyCaller,
    @Query({ schema: resourceQuerySchema }) query: ResourceQuery,
  ): Promise<CursorPage<ProjectResource>> {
    return readResourcePage(this.database.db, apiKey, PROJECTS, query);
  }

  @GetOperation('Get a project', projectResourceSchema)
  getProject(
    @CurrentApiKey() apiKey: ApiKeyCaller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<ProjectResource> {
    return readResource(this.database.db, apiKey, PROJECTS, id);
  }

  @UpsertOperation('Create or update a project', projectResourceSchema)
  upsertProject(
    @CurrentWriteRequest() request: WriteRequest,
    @Body({ schema: projectUpsertSchema }) body: ProjectUpsert,
  ): Promise<WriteResponse> {
    return this.writer.upsertInOrganisation(request, PROJECT_WRITES, body);
  }

  @UpdateOperation('Update a project', projectResourceSchema)
  updateProject(
    @CurrentWriteRequest() request: WriteRequest,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: projectPatchSchema }) body: ProjectPatch,
  ): Promise<WriteResponse> {
    return this.writer.updateInOrganisation(request, PROJECT_WRITES, id, body);
  }
}
