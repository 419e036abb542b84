import { Injectable } from '@nestjs/common';
import type { User } from '@rondel/domain';
import type { TenantActor } from '../auth/access.js';
import { StreamWriter } from '../streams/stream-writer.js';
import { insertUser, setUserRemoved, updateUser } from './user-writes.js';
import type { Invitation, UserUpdate } from './users.schemas.js';

@Injectable()
export class UsersService {
  constructor(private readonly streams: StreamWriter) {}

  inviteUser(actor: TenantActor, invitation: Invitation): Promise<User> {
    return this.streams.writeOrganisation(actor.orgId, stream =>
      insertUser(stream, actor, invitation),
    );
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
