import { Module } from '@nestjs/common';
import { ChangesModule } from '../changes/changes.module.js';
import { DevicesModule } from '../devices/devices.module.js';
import { ProjectPushService } from './project-push.service.js';
import { PullService } from './pull.service.js';
import { PushService } from './push.service.js';
import { SyncController } from './sync.controller.js';

@Module({
  imports: [ChangesModule, DevicesModule],
  controllers: [SyncController],
  providers: [ProjectPushService, PullService, PushService],
})
export class SyncModule {}
