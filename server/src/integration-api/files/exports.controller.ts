import { Get, Query, type StreamableFile } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { type ApiKeyCaller, CurrentApiKey } from '../../auth/access.js';
import { actions } from '../../database/schema/actions.js';
import { submissions } from '../../database/schema/submissions.js';
import {
  type ActionExportQuery,
  actionExportQuerySchema,
  type FormExportQuery,
  formExportQuerySchema,
} from '../../exports/exports.schemas.js';
import { ExportsService } from '../../exports/exports.service.js';
import { ReturnsFile } from '../../http/responses.js';
import { IntegrationController } from '../common/operations.js';
import { matchKeyProjects } from '../common/resource-definition.js';

@IntegrationController('v1/exports', 'Files')
export class ExportsApiController {
  constructor(private readonly exportsService: ExportsService) {}

  @Get('forms')
  @ApiOperation({ summary: 'Export forms as a spreadsheet' })
  @ReturnsFile()
  exportForms(
    @CurrentApiKey() apiKey: ApiKeyCaller,
    @Query({ schema: formExportQuerySchema }) query: FormExportQuery,
  ): Promise<StreamableFile> {
    return this.exportsService.exportForms(
      apiKey.orgId,
      query,
      matchKeyProjects(apiKey, submissions.projectId),
    );
  }

  @Get('actions')
  @ApiOperation({ summary: 'Export actions as a spreadsheet' })
  @ReturnsFile()
  exportActions(
    @CurrentApiKey() apiKey: ApiKeyCaller,
    @Query({ schema: actionExportQuerySchema }) query: ActionExportQuery,
  ): Promise<StreamableFile> {
    return this.exportsService.exportActions(
      apiKey.orgId,
      query,
      matchKeyProjects(apiKey, actions.projectId),
    );
  }
}
