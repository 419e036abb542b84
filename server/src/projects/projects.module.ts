import { Module } from '@nestjs/common';
import { ChangesModule } from '../changes/changes.module.js';
import { OpenWorkController } from './open-work.controller.js';
import { OpenWorkService } from './open-work.service.js';
import { ProjectsController } from './projects.controller.js';
import { ProjectsService } from './projects.service.js';

@Module({
  imports: [ChangesModule],
  controllers: [ProjectsController, OpenWorkController],
  providers: [ProjectsService, OpenWorkService],
})
export class ProjectsModule {}
