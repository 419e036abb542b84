import { Body, Controller, HttpStatus, Param, Patch, Post } from '@nestjs/common';
import type { User } from '@rondel/domain';
import { Access, type Caller, CurrentCaller } from '../auth/access.js';
import { type IdParams, idParamsSchema } from '../http/primitives.js';
import { Returns } from '../http/responses.js';
import { userSchema } from '../records/people.schemas.js';
import {
  type Invitation,
  invitationSchema,
  type UserUpdate,
  userUpdateSchema,
} from './users.schemas.js';
import { UsersService } from './users.service.js';

@Controller('admin/users')
@Access('admin')
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Post()
  @Returns(userSchema, HttpStatus.CREATED)
  inviteUser(
    @CurrentCaller() caller: Caller,
    @Body({ schema: invitationSchema }) body: Invitation,
  ): Promise<User> {
    return this.users.inviteUser(caller, body);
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
}
