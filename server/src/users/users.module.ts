import { Module } from '@nestjs/common';
import { InvitationSender } from './invitation-sender.js';
import { UsersController } from './users.controller.js';
import { UsersService } from './users.service.js';

@Module({
  controllers: [UsersController],
  providers: [UsersService, InvitationSender],
})
export class UsersModule {}
