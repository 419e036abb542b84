import { Body, Controller, Get, HttpStatus, Param, Post, Put, Query } from '@nestjs/common';
import type { Equipment } from '@rondel/domain';
import { Access, type Caller, CurrentCaller } from '../auth/access.js';
import type { Page } from '../http/pagination.js';
import {
  type ProjectParams,
  projectParamsSchema,
  type ProjectRecordParams,
  projectRecordParamsSchema,
} from '../http/primitives.js';
import { Returns } from '../http/responses.js';
import { equipmentSchema } from '../records/project.schemas.js';
import {
  type EquipmentImport,
  type EquipmentImportResult,
  equipmentImportResultSchema,
  equipmentImportSchema,
  type EquipmentInput,
  equipmentInputSchema,
  equipmentPageSchema,
  type EquipmentQuery,
  equipmentQuerySchema,
} from './equipment.schemas.js';
import { EquipmentService } from './equipment.service.js';

@Controller('admin/projects/:projectId/equipment')
@Access('admin')
export class EquipmentController {
  constructor(private readonly equipment: EquipmentService) {}

  @Get()
  @Returns(equipmentPageSchema)
  listEquipment(
    @CurrentCaller() caller: Caller,
    @Param({ schema: projectParamsSchema }) { projectId }: ProjectParams,
    @Query({ schema: equipmentQuerySchema }) query: EquipmentQuery,
  ): Promise<Page<Equipment>> {
    return this.equipment.listEquipment(caller.orgId, projectId, query);
  }

  @Post()
  @Returns(equipmentSchema, HttpStatus.CREATED)
  createEquipment(
    @CurrentCaller() caller: Caller,
    @Param({ schema: projectParamsSchema }) { projectId }: ProjectParams,
    @Body({ schema: equipmentInputSchema }) body: EquipmentInput,
  ): Promise<Equipment> {
    return this.equipment.createEquipment(caller, projectId, body);
  }

  @Post('import')
  @Returns(equipmentImportResultSchema)
  importEquipment(
    @CurrentCaller() caller: Caller,
    @Param({ schema: projectParamsSchema }) { projectId }: ProjectParams,
    @Body({ schema: equipmentImportSchema }) { rows }: EquipmentImport,
  ): Promise<EquipmentImportResult> {
    return this.equipment.importEquipment(caller, projectId, rows);
  }

  @Put(':id')
  @Returns(equipmentSchema)
  updateEquipment(
    @CurrentCaller() caller: Caller,
    @Param({ schema: projectRecordParamsSchema }) params: ProjectRecordParams,
    @Body({ schema: equipmentInputSchema }) body: EquipmentInput,
  ): Promise<Equipment> {
    return this.equipment.updateEquipment(caller, params, body);
  }
}
