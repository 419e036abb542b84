import { Module } from '@nestjs/common';
import { ChangesModule } from '../changes/changes.module.js';
import { ControlPlansController } from './control-plans.controller.js';
import { ControlPlansService } from './control-plans.service.js';
import { PlanApplicationService } from './plan-application.service.js';

@Module({
  imports: [ChangesModule],
  controllers: [ControlPlansController],
  providers: [ControlPlansService, PlanApplicationService],
})
export class ControlPlansModule {}
