import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.js';
import { ReportRenderer } from './report-renderer.js';
import { ReportsController } from './reports.controller.js';
import { ReportsService } from './reports.service.js';

@Module({
  imports: [MediaModule],
  controllers: [ReportsController],
  providers: [ReportsService, ReportRenderer],
  exports: [ReportsService],
})
export class ReportsModule {}
