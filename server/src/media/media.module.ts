import { Module } from '@nestjs/common';
import { mediaStoreProvider } from './media-store.js';
import { MediaController } from './media.controller.js';
import { MediaService } from './media.service.js';

@Module({
  controllers: [MediaController],
  providers: [MediaService, mediaStoreProvider],
  exports: [MediaService],
})
export class MediaModule {}
