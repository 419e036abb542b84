import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.js';
import { VerificationController } from './verification.controller.js';
import { VerificationService } from './verification.service.js';

@Module({
  imports: [MediaModule],
  controllers: [VerificationController],
  providers: [VerificationService],
})
export class VerificationModule {}
