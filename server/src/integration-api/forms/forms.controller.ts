import { Body, Get, Param, Query, type StreamableFile } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { type ApiKeyCaller, CurrentApiKey } from '../../auth/access.js';
import { Database } from '../../database/database.js';
import { type IdParams, idParamsSchema } from '../../http/primitives.js';
import { ReturnsFile } from '../../http/responses.js';
import { type ReportQuery, reportQuerySchema } from '../../reports/reports.schemas.js';
import { ReportsService } from '../../reports/reports.service.js';
import { buildFormCondition } from '../../supervision/filter-conditions.js';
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
import { FORMS } from './form-resource.js';
import { FORM_WRITES } from './form-writes.js';
import {
  type FormPatch,
  formPatchSchema,
  type FormQuery,
  formQuerySchema,
  type FormResource,
  formResourceSchema,
  type FormUpsert,
  formUpsertSchema,
} from './form.schemas.js';

@IntegrationController('v1/forms', 'Forms')
export class FormsApiController {
  constructor(
    private readonly database: Database,
    private readonly writer: ResourceWriter,
    private readonly reports: ReportsService,
  ) {}

  @ListOperation('List forms, oldest first', formResourceSchema)
  listForms(
    @CurrentApiKey() apiKey: ApiKeyCaller,
    @Query({ schema: formQuerySchema }) query: FormQuery,
  ): Promise<CursorPage<FormResource>> {
    return readResourcePage(this.database.db, apiKey, FORMS, query, [
      buildFormCondition(apiKey.orgId, query),
    ]);
  }

  @GetOperation('Get a form with its answers and nested forms', formResourceSchema)
  getForm(
    @CurrentApiKey() apiKey: ApiKeyCaller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<FormResource> {
    return readResource(this.database.db, apiKey, FORMS, id);
  }

  @Get(':id/pdf')
  @ApiOperation({ summary: 'Download a form as a PDF report' })
  @ReturnsFile('application/pdf')
  async downloadFormPdf(
    @CurrentApiKey() apiKey: ApiKeyCaller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Query({ schema: reportQuerySchema }) { locale = 'en' }: ReportQuery,
  ): Promise<StreamableFile> {
    const form = await readResource(this.database.db, apiKey, FORMS, id);
    return this.reports.createFormReport(apiKey.orgId, form.id, locale);
  }

  @UpsertOperation('Create or update a prefilled, assigned form', formResourceSchema)
  upsertForm(
    @CurrentWriteRequest() request: WriteRequest,
    @Body({ schema: formUpsertSchema }) body: FormUpsert,
  ): Promise<WriteResponse> {
    return this.writer.upsertInProject(request, FORM_WRITES, body);
  }

  @UpdateOperation('Update a draft', formResourceSchema)
  updateForm(
    @CurrentWriteRequest() request: WriteRequest,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: formPatchSchema }) body: FormPatch,
  ): Promise<WriteResponse> {
    return this.writer.updateInProject(request, FORM_WRITES, id, body);
  }
}
