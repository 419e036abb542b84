import { Body, Param, Query } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { type ApiKeyCaller, CurrentApiKey } from '../../auth/access.js';
import { compareIfSet } from '../../database/filters.js';
import { Database } from '../../database/database.js';
import { equipment } from '../../database/schema/equipment.js';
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
  EQUIPMENT,
  type EquipmentQuery,
  equipmentQuerySchema,
  type EquipmentResource,
  equipmentResourceSchema,
} from './equipment-resource.js';
import {
  EQUIPMENT_WRITES,
  type EquipmentPatch,
  equipmentPatchSchema,
  type EquipmentUpsert,
  equipmentUpsertSchema,
} from './equipment-writes.js';

@IntegrationController('v1/equipment', 'Equipment')
export class EquipmentApiController {
  constructor(
    private readonly database: Database,
    private readonly writer: ResourceWriter,
  ) {}

  @ListOperation('List equipment', equipmentResourceSchema)
  listEquipment(
    @CurrentApiKey() apiKey: ApiKeyCaller,
    @Query({ schema: equipmentQuerySchema }) query: EquipmentQuery,
  ): Promise<CursorPage<EquipmentResource>> {
    return readResourcePage(this.database.db, apiKey, EQUIPMENT, query, [
      compareIfSet(eq, equipment.projectId, query.projectId),
      query.tag ? sql`lower(${equipment.tag}) = lower(${query.tag})` : undefined,
    ]);
  }

  @GetOperation('Get a piece of equipment', equipmentResourceSchema)
  getEquipment(
    @CurrentApiKey() apiKey: ApiKeyCaller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<EquipmentResource> {
    return readResource(this.database.db, apiKey, EQUIPMENT, id);
  }

  @UpsertOperation('Create or update a piece of equipment', equipmentResourceSchema)
  upsertEquipment(
    @CurrentWriteRequest() request: WriteRequest,
    @Body({ schema: equipmentUpsertSchema }) body: EquipmentUpsert,
  ): Promise<WriteResponse> {
    return this.writer.upsertInProject(request, EQUIPMENT_WRITES, body);
  }

  @UpdateOperation('Update a piece of equipment', equipmentResourceSchema)
  updateEquipment(
    @CurrentWriteRequest() request: WriteRequest,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: equipmentPatchSchema }) body: EquipmentPatch,
  ): Promise<WriteResponse> {
    return this.writer.updateInProject(request, EQUIPMENT_WRITES, id, body);
  }
}
