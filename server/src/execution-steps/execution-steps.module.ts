import { Module } from '@nestjs/common';
import { ChangesModule } from '../changes/changes.module.js';
import { CorrectionLinker } from './correction-linker.js';
import { ExecutionStepsController } from './execution-steps.controller.js';
import { ExecutionStepsService } from './execution-steps.service.js';

@Module({
  imports: [ChangesModule],
  controllers: [ExecutionStepsController],
  providers: [ExecutionStepsService, CorrectionLinker],
})
export class ExecutionStepsModule {}
