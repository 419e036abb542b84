import { Module } from '@nestjs/common';
import { ChangesModule } from '../changes/changes.module.js';
import { OccurrenceGenerator } from './occurrence-generator.js';
import { SchedulesController } from './schedules.controller.js';
import { SchedulesService } from './schedules.service.js';

@Module({
  imports: [ChangesModule],
  controllers: [SchedulesController],
  providers: [SchedulesService, OccurrenceGenerator],
})
export class SchedulesModule {}
