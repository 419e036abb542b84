import { Body, Controller, Get, Param, Post, Query } from '@nestjs/common';
import { Access, type Caller, CurrentCaller } from '../auth/access.js';
import type { Page } from '../http/pagination.js';
import { type ProjectParams, projectParamsSchema } from '../http/primitives.js';
import { Returns } from '../http/responses.js';
import {
  type OpenWorkItem,
  openWorkPageSchema,
  type OpenWorkQuery,
  openWorkQuerySchema,
  type Reassignment,
  type ReassignmentResult,
  reassignmentResultSchema,
  reassignmentSchema,
} from './open-work.schemas.js';
import { OpenWorkService } from './open-work.service.js';

@Controller('admin/projects/:projectId/open-work')
@Access('admin')
export class OpenWorkController {
  constructor(private readonly openWork: OpenWorkService) {}

  @Get()
  @Returns(openWorkPageSchema)
  listOpenWork(
    @CurrentCaller() caller: Caller,
    @Param({ schema: projectParamsSchema }) { projectId }: ProjectParams,
    @Query({ schema: openWorkQuerySchema }) query: OpenWorkQuery,
  ): Promise<Page<OpenWorkItem>> {
    return this.openWork.listOpenWork(caller.orgId, projectId, query);
  }

  @Post('reassign')
  @Returns(reassignmentResultSchema)
  reassignWork(
    @CurrentCaller() caller: Caller,
    @Param({ schema: projectParamsSchema }) { projectId }: ProjectParams,
    @Body({ schema: reassignmentSchema }) body: Reassignment,
  ): Promise<ReassignmentResult> {
    return this.openWork.reassignWork(caller, projectId, body);
  }
}
