import { Body, Controller, Delete, Get, HttpStatus, Param, Post, Put } from '@nestjs/common';
import { Access, type Caller, CurrentCaller } from '../auth/access.js';
import {
  type ProjectParams,
  projectParamsSchema,
  type ProjectRecordParams,
  projectRecordParamsSchema,
} from '../http/primitives.js';
import { Returns, ReturnsNoContent } from '../http/responses.js';
import {
  type Schedule,
  type ScheduleInput,
  scheduleInputSchema,
  scheduleListSchema,
  scheduleSchema,
} from './schedules.schemas.js';
import { SchedulesService } from './schedules.service.js';

@Controller('admin/projects/:projectId/schedules')
@Access('admin')
export class SchedulesController {
  constructor(private readonly schedules: SchedulesService) {}

  @Get()
  @Returns(scheduleListSchema)
  async listSchedules(
    @CurrentCaller() caller: Caller,
    @Param({ schema: projectParamsSchema }) { projectId }: ProjectParams,
  ): Promise<{ items: Schedule[] }> {
    return { items: await this.schedules.listSchedules(caller.orgId, projectId) };
  }

  @Post()
  @Returns(scheduleSchema, HttpStatus.CREATED)
  createSchedule(
    @CurrentCaller() caller: Caller,
    @Param({ schema: projectParamsSchema }) { projectId }: ProjectParams,
    @Body({ schema: scheduleInputSchema }) body: ScheduleInput,
  ): Promise<Schedule> {
    return this.schedules.createSchedule(caller, projectId, body);
  }

  @Put(':id')
  @Returns(scheduleSchema)
  updateSchedule(
    @CurrentCaller() caller: Caller,
    @Param({ schema: projectRecordParamsSchema }) params: ProjectRecordParams,
    @Body({ schema: scheduleInputSchema }) body: ScheduleInput,
  ): Promise<Schedule> {
    return this.schedules.updateSchedule(caller, params, body);
  }

  @Delete(':id')
  @ReturnsNoContent()
  deleteSchedule(
    @CurrentCaller() caller: Caller,
    @Param({ schema: projectRecordParamsSchema }) params: ProjectRecordParams,
  ): Promise<void> {
    return this.schedules.deleteSchedule(caller, params);
  }
}
