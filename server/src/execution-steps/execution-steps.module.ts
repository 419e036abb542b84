import { Module } from '@nestjs/common';
import { ExecutionStepsController } from './execution-steps.controller.js';
import { ExecutionStepsService } from './execution-steps.service.js';

@Module({
  controllers: [ExecutionStepsController],
  providers: [ExecutionStepsService],
})
export class ExecutionStepsModule {}
