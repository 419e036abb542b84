import { Controller, Get, Query } from '@nestjs/common';
import { Access, type Caller, CurrentCaller } from '../auth/access.js';
import { Database, READ_ONLY_SNAPSHOT } from '../database/database.js';
import { Returns } from '../http/responses.js';
import { readDashboard, readSetupProgress } from './dashboard-queries.js';
import {
  type Dashboard,
  type DashboardQuery,
  dashboardQuerySchema,
  dashboardSchema,
  type SetupProgress,
  setupProgressSchema,
} from './dashboard.schemas.js';

@Controller('admin')
@Access('admin')
export class DashboardController {
  constructor(private readonly database: Database) {}

  @Get('dashboard')
  @Returns(dashboardSchema)
  getDashboard(
    @CurrentCaller() { orgId }: Caller,
    @Query({ schema: dashboardQuerySchema }) query: DashboardQuery,
  ): Promise<Dashboard> {
    return this.database.runTransaction(db => readDashboard(db, orgId, query), READ_ONLY_SNAPSHOT);
  }

  @Get('setup-progress')
  @Returns(setupProgressSchema)
  getSetupProgress(@CurrentCaller() { orgId }: Caller): Promise<SetupProgress> {
    return readSetupProgress(this.database.db, orgId);
  }
}
