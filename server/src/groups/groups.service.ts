import { Injectable } from '@nestjs/common';
import type { Group } from '@rondel/domain';
import type { TenantActor } from '../auth/access.js';
import { Database } from '../database/database.js';
import type { Page } from '../http/pagination.js';
import { StreamWriter } from '../streams/stream-writer.js';
import { readGroupPage } from './group-queries.js';
import { deleteGroup, insertGroup, updateGroup } from './group-writes.js';
import type { GroupInput, GroupListItem, GroupQuery } from './groups.schemas.js';

@Injectable()
export class GroupsService {
  constructor(
    private readonly database: Database,
    private readonly streams: StreamWriter,
  ) {}

  listGroups(orgId: string, query: GroupQuery): Promise<Page<GroupListItem>> {
    return readGroupPage(this.database.db, orgId, query);
  }

  createGroup(actor: TenantActor, input: GroupInput): Promise<Group> {
    return this.streams.writeOrganisation(actor.orgId, stream => insertGroup(stream, actor, input));
  }

  updateGroup(actor: TenantActor, groupId: string, input: GroupInput): Promise<Group> {
    return this.streams.writeOrganisation(actor.orgId, stream =>
      updateGroup(stream, actor, groupId, input),
    );
  }

  deleteGroup(actor: TenantActor, groupId: string): Promise<void> {
    return this.streams.writeOrganisation(actor.orgId, (stream, lockProject) =>
      deleteGroup(stream, lockProject, actor, groupId),
    );
  }
}
