import { Controller, Get, Param, Query } from '@nestjs/common';
import { Access, type Caller, CurrentCaller } from '../auth/access.js';
import { Database, READ_ONLY_SNAPSHOT } from '../database/database.js';
import type { Page } from '../http/pagination.js';
import { type IdParams, idParamsSchema } from '../http/primitives.js';
import { Returns } from '../http/responses.js';
import { readActionDetail, readFormDetail } from './detail-queries.js';
import {
  type ActionDetail,
  actionDetailSchema,
  type FormDetail,
  formDetailSchema,
  type ProjectActivity,
  projectActivitySchema,
} from './detail.schemas.js';
import { readActionPage, readFormPage } from './list-queries.js';
import {
  type ActionListQuery,
  actionListQuerySchema,
  actionPageSchema,
  type ActionRow,
  type FormListQuery,
  formListQuerySchema,
  formPageSchema,
  type FormRow,
} from './list.schemas.js';
import { readProjectActivity } from './project-activity.js';

@Controller('admin')
@Access('admin')
export class SupervisionController {
  constructor(private readonly database: Database) {}

  @Get('forms')
  @Returns(formPageSchema)
  listFormRows(
    @CurrentCaller() { orgId }: Caller,
    @Query({ schema: formListQuerySchema }) query: FormListQuery,
  ): Promise<Page<FormRow>> {
    return readFormPage(this.database.db, orgId, query);
  }

  @Get('forms/:id')
  @Returns(formDetailSchema)
  getFormDetail(
    @CurrentCaller() { orgId }: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<FormDetail> {
    return this.database.runTransaction(db => readFormDetail(db, orgId, id), READ_ONLY_SNAPSHOT);
  }

  @Get('actions')
  @Returns(actionPageSchema)
  listActionRows(
    @CurrentCaller() { orgId }: Caller,
    @Query({ schema: actionListQuerySchema }) query: ActionListQuery,
  ): Promise<Page<ActionRow>> {
    return readActionPage(this.database.db, orgId, query);
  }

  @Get('actions/:id')
  @Returns(actionDetailSchema)
  getActionDetail(
    @CurrentCaller() { orgId }: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<ActionDetail> {
    return this.database.runTransaction(db => readActionDetail(db, orgId, id), READ_ONLY_SNAPSHOT);
  }

  @Get('projects/:id/activity')
  @Returns(projectActivitySchema)
  getProjectActivity(
    @CurrentCaller() { orgId }: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<ProjectActivity> {
    return readProjectActivity(this.database.db, orgId, id);
  }
}
