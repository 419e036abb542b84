import { Controller, Get, Param, Query, type StreamableFile } from '@nestjs/common';
import { Access, type Caller, CurrentCaller } from '../auth/access.js';
import { type IdParams, idParamsSchema } from '../http/primitives.js';
import { ReturnsFile } from '../http/responses.js';
import {
  type DashboardReportQuery,
  dashboardReportQuerySchema,
  type ReportQuery,
  reportQuerySchema,
} from './reports.schemas.js';
import { ReportsService } from './reports.service.js';

@Controller('admin')
@Access('admin')
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  @Get('forms/:id/report')
  @ReturnsFile('application/pdf')
  downloadFormReport(
    @CurrentCaller() caller: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Query({ schema: reportQuerySchema }) { locale }: ReportQuery,
  ): Promise<StreamableFile> {
    return this.reports.createFormReport(caller.orgId, id, locale ?? caller.locale);
  }

  @Get('projects/:id/report')
  @ReturnsFile('application/pdf')
  downloadProjectReport(
    @CurrentCaller() caller: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Query({ schema: reportQuerySchema }) { locale }: ReportQuery,
  ): Promise<StreamableFile> {
    return this.reports.createProjectReport(caller.orgId, id, locale ?? caller.locale);
  }

  @Get('dashboard/report')
  @ReturnsFile('application/pdf')
  downloadDashboardReport(
    @CurrentCaller() caller: Caller,
    @Query({ schema: dashboardReportQuerySchema }) { locale, ...query }: DashboardReportQuery,
  ): Promise<StreamableFile> {
    return this.reports.createDashboardReport(caller.orgId, query, locale ?? caller.locale);
  }
}
