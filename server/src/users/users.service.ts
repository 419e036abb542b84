import { Injectable } from '@nestjs/common';
import type { User } from '@rondel/domain';
import type { TenantActor } from '../auth/access.js';
import { Database } from '../database/database.js';
import type { Page } from '../http/pagination.js';
import { StreamWriter } from '../streams/stream-writer.js';
import { readUserPage } from './user-queries.js';
import {
  insertUser,
  insertUsers,
  resendInvitation,
  setUserRemoved,
  updateUser,
} from './user-writes.js';
import type {
  Invitation,
  InvitationResult,
  UserListItem,
  UserQuery,
  UserUpdate,
} from './users.schemas.js';

@Injectable()
export class UsersService {
  constructor(
    private readonly database: Database,
    private readonly streams: StreamWriter,
  ) {}

  listUsers(orgId: string, query: UserQuery): Promise<Page<UserListItem>> {
    return readUserPage(this.database.db, orgId, query);
  }

  inviteUser(actor: TenantActor, invitation: Invitation): Promise<User> {
    return this.streams.writeOrganisation(actor.orgId, stream =>
      insertUser(stream, actor, invitation),
    );
  }

  inviteUsers(actor: TenantActor, invitations: Invitation[]): Promise<InvitationResult> {
    return this.streams.writeOrganisation(actor.orgId, stream =>
      insertUsers(stream, actor, invitations),
    );
  }

  resendInvitation(orgId: string, userId: string): Promise<void> {
    return this.streams.writeOrganisation(orgId, stream => resendInvitation(stream, userId));
  }

  updateUser(actor: TenantActor, userId: string, update: UserUpdate): Promise<User> {
    return this.streams.writeOrganisation(actor.orgId, stream =>
      updateUser(stream, actor, userId, update),
    );
  }

  setUserRemoved(actor: TenantActor, userId: string, isRemoved: boolean): Promise<User> {
    return this.streams.writeOrganisation(actor.orgId, stream =>
      setUserRemoved(stream, actor, userId, isRemoved),
    );
  }
}
