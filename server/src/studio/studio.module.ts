import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.js';
import { StudioController } from './studio.controller.js';
import { StudioService } from './studio.service.js';

@Module({
  imports: [MediaModule],
  controllers: [StudioController],
  providers: [StudioService],
})
export class StudioModule {}
