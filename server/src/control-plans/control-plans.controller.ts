import { Body, Controller, Delete, Get, HttpStatus, Param, Post, Put, Query } from '@nestjs/common';
import { Access, type Caller, CurrentCaller } from '../auth/access.js';
import type { Page } from '../http/pagination.js';
import { type IdParams, idParamsSchema } from '../http/primitives.js';
import { Returns, ReturnsNoContent } from '../http/responses.js';
import {
  type AppliedPlan,
  appliedPlanSchema,
  type ControlPlan,
  type ControlPlanInput,
  controlPlanInputSchema,
  controlPlanPageSchema,
  type ControlPlanQuery,
  controlPlanQuerySchema,
  controlPlanSchema,
  type ControlPlanUpdate,
  controlPlanUpdateSchema,
  type PlanApplication,
  planApplicationSchema,
} from './control-plans.schemas.js';
import { ControlPlansService } from './control-plans.service.js';
import { PlanApplicationService } from './plan-application.service.js';

@Controller('admin/control-plans')
@Access('admin')
export class ControlPlansController {
  constructor(
    private readonly plans: ControlPlansService,
    private readonly planApplication: PlanApplicationService,
  ) {}

  @Get()
  @Returns(controlPlanPageSchema)
  listControlPlans(
    @CurrentCaller() caller: Caller,
    @Query({ schema: controlPlanQuerySchema }) query: ControlPlanQuery,
  ): Promise<Page<ControlPlan>> {
    return this.plans.listPlans(caller.orgId, query);
  }

  @Get(':id')
  @Returns(controlPlanSchema)
  getControlPlan(
    @CurrentCaller() caller: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<ControlPlan> {
    return this.plans.getPlan(caller.orgId, id);
  }

  @Post()
  @Returns(controlPlanSchema, HttpStatus.CREATED)
  createControlPlan(
    @CurrentCaller() caller: Caller,
    @Body({ schema: controlPlanInputSchema }) body: ControlPlanInput,
  ): Promise<ControlPlan> {
    return this.plans.createPlan(caller, body);
  }

  @Put(':id')
  @Returns(controlPlanSchema)
  updateControlPlan(
    @CurrentCaller() caller: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: controlPlanUpdateSchema }) body: ControlPlanUpdate,
  ): Promise<ControlPlan> {
    return this.plans.updatePlan(caller, id, body);
  }

  @Delete(':id')
  @ReturnsNoContent()
  deleteControlPlan(
    @CurrentCaller() caller: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.plans.deletePlan(caller, id);
  }

  @Post(':id/apply')
  @Returns(appliedPlanSchema, HttpStatus.CREATED)
  applyControlPlan(
    @CurrentCaller() caller: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: planApplicationSchema }) body: PlanApplication,
  ): Promise<AppliedPlan> {
    return this.planApplication.applyPlan(caller, id, body);
  }
}
