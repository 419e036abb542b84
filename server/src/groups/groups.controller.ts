import { Body, Controller, Delete, Get, HttpStatus, Param, Post, Put, Query } from '@nestjs/common';
import type { Group } from '@rondel/domain';
import { Access, type Caller, CurrentCaller } from '../auth/access.js';
import type { Page } from '../http/pagination.js';
import { type IdParams, idParamsSchema } from '../http/primitives.js';
import { Returns, ReturnsNoContent } from '../http/responses.js';
import { groupSchema } from '../records/people.schemas.js';
import {
  type GroupInput,
  groupInputSchema,
  type GroupListItem,
  groupPageSchema,
  type GroupQuery,
  groupQuerySchema,
} from './groups.schemas.js';
import { GroupsService } from './groups.service.js';

@Controller('admin/groups')
@Access('admin')
export class GroupsController {
  constructor(private readonly groups: GroupsService) {}

  @Get()
  @Returns(groupPageSchema)
  listGroups(
    @CurrentCaller() caller: Caller,
    @Query({ schema: groupQuerySchema }) query: GroupQuery,
  ): Promise<Page<GroupListItem>> {
    return this.groups.listGroups(caller.orgId, query);
  }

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

  @Delete(':id')
  @ReturnsNoContent()
  deleteGroup(
    @CurrentCaller() caller: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.groups.deleteGroup(caller, id);
  }
}
