import { Module } from '@nestjs/common';
import { TemplatesModule } from '../templates/templates.module.js';
import { ImportsController } from './imports.controller.js';
import { ImportsService } from './imports.service.js';

@Module({
  imports: [TemplatesModule],
  controllers: [ImportsController],
  providers: [ImportsService],
})
export class ImportsModule {}
