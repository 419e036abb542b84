import { Controller, Get, Query, type StreamableFile } from '@nestjs/common';
import { Access, type Caller, CurrentCaller } from '../auth/access.js';
import { ReturnsFile } from '../http/responses.js';
import {
  type ActionExportQuery,
  actionExportQuerySchema,
  type FormExportQuery,
  formExportQuerySchema,
} from './exports.schemas.js';
import { ExportsService } from './exports.service.js';

@Controller('admin/exports')
@Access('admin')
export class ExportsController {
  constructor(private readonly exportsService: ExportsService) {}

  @Get('forms')
  @ReturnsFile()
  exportForms(
    @CurrentCaller() caller: Caller,
    @Query({ schema: formExportQuerySchema }) query: FormExportQuery,
  ): Promise<StreamableFile> {
    return this.exportsService.exportForms(caller.orgId, query);
  }

  @Get('actions')
  @ReturnsFile()
  exportActions(
    @CurrentCaller() caller: Caller,
    @Query({ schema: actionExportQuerySchema }) query: ActionExportQuery,
  ): Promise<StreamableFile> {
    return this.exportsService.exportActions(caller.orgId, query);
  }
}
