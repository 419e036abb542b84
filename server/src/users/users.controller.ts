import {
  Body,
  Controller,
  Delete,
  Get,
  HttpStatus,
  Param,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import type { User } from '@rondel/domain';
import { Access, type Caller, CurrentCaller } from '../auth/access.js';
import type { Page } from '../http/pagination.js';
import { type IdParams, idParamsSchema } from '../http/primitives.js';
import { Returns, ReturnsNoContent } from '../http/responses.js';
import { userSchema } from '../records/people.schemas.js';
import { UserDevicesService } from './user-devices.service.js';
import {
  type DeviceParams,
  deviceParamsSchema,
  type Invitation,
  type InvitationBatch,
  invitationBatchSchema,
  type InvitationResult,
  invitationResultSchema,
  invitationSchema,
  type UserDevice,
  userDeviceListSchema,
  type UserListItem,
  userPageSchema,
  type UserQuery,
  userQuerySchema,
  type UserUpdate,
  userUpdateSchema,
} from './users.schemas.js';
import { UsersService } from './users.service.js';

@Controller('admin/users')
@Access('admin')
export class UsersController {
  constructor(
    private readonly users: UsersService,
    private readonly devices: UserDevicesService,
  ) {}

  @Get()
  @Returns(userPageSchema)
  listUsers(
    @CurrentCaller() caller: Caller,
    @Query({ schema: userQuerySchema }) query: UserQuery,
  ): Promise<Page<UserListItem>> {
    return this.users.listUsers(caller.orgId, query);
  }

  @Post()
  @Returns(userSchema, HttpStatus.CREATED)
  inviteUser(
    @CurrentCaller() caller: Caller,
    @Body({ schema: invitationSchema }) body: Invitation,
  ): Promise<User> {
    return this.users.inviteUser(caller, body);
  }

  @Post('batch')
  @Returns(invitationResultSchema)
  inviteUsers(
    @CurrentCaller() caller: Caller,
    @Body({ schema: invitationBatchSchema }) { invitations }: InvitationBatch,
  ): Promise<InvitationResult> {
    return this.users.inviteUsers(caller, invitations);
  }

  @Post(':id/resend-invitation')
  @ReturnsNoContent()
  resendInvitation(
    @CurrentCaller() caller: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.users.resendInvitation(caller.orgId, id);
  }

  @Patch(':id')
  @Returns(userSchema)
  updateUser(
    @CurrentCaller() caller: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: userUpdateSchema }) body: UserUpdate,
  ): Promise<User> {
    return this.users.updateUser(caller, id, body);
  }

  @Post(':id/remove')
  @Returns(userSchema)
  removeUser(
    @CurrentCaller() caller: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<User> {
    return this.users.setUserRemoved(caller, id, true);
  }

  @Post(':id/restore')
  @Returns(userSchema)
  restoreUser(
    @CurrentCaller() caller: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<User> {
    return this.users.setUserRemoved(caller, id, false);
  }

  @Get(':id/devices')
  @Returns(userDeviceListSchema)
  async listUserDevices(
    @CurrentCaller() caller: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<{ items: UserDevice[] }> {
    return { items: await this.devices.listDevices(caller, id) };
  }

  @Delete(':id/devices/:authSessionId')
  @ReturnsNoContent()
  revokeUserDevice(
    @CurrentCaller() caller: Caller,
    @Param({ schema: deviceParamsSchema }) params: DeviceParams,
  ): Promise<void> {
    return this.devices.revokeDevice(caller, params);
  }
}
