import { Body, Controller, Delete, Get, HttpStatus, Param, Post, Put } from '@nestjs/common';
import type { ExecutionStep } from '@rondel/domain';
import { Access, type Caller, CurrentCaller } from '../auth/access.js';
import {
  type ProjectParams,
  projectParamsSchema,
  type ProjectRecordParams,
  projectRecordParamsSchema,
} from '../http/primitives.js';
import { Returns, ReturnsNoContent } from '../http/responses.js';
import { executionStepSchema } from '../records/project.schemas.js';
import {
  type ExecutionStepInput,
  executionStepInputSchema,
  type TrackedStep,
  trackedStepListSchema,
} from './execution-steps.schemas.js';
import { ExecutionStepsService } from './execution-steps.service.js';

@Controller('admin/projects/:projectId/steps')
@Access('admin')
export class ExecutionStepsController {
  constructor(private readonly steps: ExecutionStepsService) {}

  @Get()
  @Returns(trackedStepListSchema)
  async listExecutionSteps(
    @CurrentCaller() caller: Caller,
    @Param({ schema: projectParamsSchema }) { projectId }: ProjectParams,
  ): Promise<{ items: TrackedStep[] }> {
    return { items: await this.steps.listSteps(caller.orgId, projectId) };
  }

  @Post()
  @Returns(executionStepSchema, HttpStatus.CREATED)
  createExecutionStep(
    @CurrentCaller() caller: Caller,
    @Param({ schema: projectParamsSchema }) { projectId }: ProjectParams,
    @Body({ schema: executionStepInputSchema }) body: ExecutionStepInput,
  ): Promise<ExecutionStep> {
    return this.steps.createStep(caller, projectId, body);
  }

  @Put(':id')
  @Returns(executionStepSchema)
  updateExecutionStep(
    @CurrentCaller() caller: Caller,
    @Param({ schema: projectRecordParamsSchema }) params: ProjectRecordParams,
    @Body({ schema: executionStepInputSchema }) body: ExecutionStepInput,
  ): Promise<ExecutionStep> {
    return this.steps.updateStep(caller, params, body);
  }

  @Delete(':id')
  @ReturnsNoContent()
  deleteExecutionStep(
    @CurrentCaller() caller: Caller,
    @Param({ schema: projectRecordParamsSchema }) params: ProjectRecordParams,
  ): Promise<void> {
    return this.steps.deleteStep(caller, params);
  }
}
