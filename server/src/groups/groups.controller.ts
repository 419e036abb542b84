import { Body, Controller, HttpStatus, Param, Post, Put } from '@nestjs/common';
import type { Group } from '@rondel/domain';
import { Access, type Caller, CurrentCaller } from '../auth/access.js';
import { type IdParams, idParamsSchema } from '../http/primitives.js';
import { Returns } from '../http/responses.js';
import { groupSchema } from '../records/people.schemas.js';
import { type GroupInput, groupInputSchema } from './groups.schemas.js';
import { GroupsService } from './groups.service.js';

@Controller('admin/groups')
@Access('admin')
export class GroupsController {
  constructor(private readonly groups: GroupsService) {}

  @Post()
  @Returns(groupSchema, HttpStatus.CREATED)
  createGroup(
    @CurrentCaller() caller: Caller,
    @Body({ schema: groupInputSchema }) body: GroupInput,
  ): Promise<Group> {
    return this.groups.createGroup(caller, body);
  }

  @Put(':id')
  @Returns(groupSchema)
  updateGroup(
    @CurrentCaller() caller: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: groupInputSchema }) body: GroupInput,
  ): Promise<Group> {
    return this.groups.updateGroup(caller, id, body);
  }
}
