import { Module } from '@nestjs/common';
import { InvitationSender } from './invitation-sender.js';
import { UserDevicesService } from './user-devices.service.js';
import { UsersController } from './users.controller.js';
import { UsersService } from './users.service.js';

@Module({
  controllers: [UsersController],
  providers: [UsersService, UserDevicesService, InvitationSender],
})
export class UsersModule {}
