import {
  type Actor,
  type AuditKind,
  listPropertyChanges,
  type User,
  type ValueChange,
} from '@rondel/domain';
import { and, eq, isNull } from 'drizzle-orm';
import { requireRow } from '../database/queries.js';
import { assertReferences } from '../database/references.js';
import { groupMembers, groups, users } from '../database/schema/organisations.js';
import { ApiError, buildFieldError } from '../http/api-error.js';
import { enqueueJob } from '../jobs/job-queue.js';
import { refreshProjectMembers } from '../projects/project-members.js';
import { recordColumns } from '../records/record-columns.js';
import { listNameChanges } from '../streams/name-changes.js';
import type { Stream } from '../streams/stream.js';
import { SEND_INVITATION_JOB } from './invitation-sender.js';
import type { Invitation, InvitationResult, UserUpdate } from './users.schemas.js';

// Every function here takes the organisation's stream.

async function readUser({ db, orgId }: Stream, userId: string): Promise<User> {
  return requireRow(
    await db
      .select(recordColumns.users)
      .from(users)
      .where(and(eq(users.id, userId), eq(users.orgId, orgId))),
  );
}

async function replaceGroups(stream: Stream, userId: string, groupIds: string[]): Promise<void> {
  await assertReferences(stream, groups, 'groupIds', groupIds);
  await stream.db.delete(groupMembers).where(eq(groupMembers.userId, userId));
  if (groupIds.length > 0) {
    await stream.db
      .insert(groupMembers)
      .values(groupIds.map(groupId => ({ orgId: stream.orgId, groupId, userId })));
  }
}

async function assertAdministratorRemains({ db, orgId }: Stream): Promise<void> {
  const administratorCount = await db.$count(
    users,
    and(eq(users.orgId, orgId), eq(users.role, 'admin'), isNull(users.removedAt)),
  );
  if (administratorCount === 0) {
    throw new ApiError('last_administrator');
  }
}

async function publishUser(
  stream: Stream,
  actor: Actor,
  userId: string,
  kind: AuditKind,
  changes: ValueChange[] = [],
): Promise<User> {
  const user = await readUser(stream, userId);
  stream.publishRecord('users', { id: userId });
  stream.appendAdministrativeEvent(actor, {
    entityType: 'user',
    entityId: userId,
    entityName: user.displayName,
    kind,
    changes,
  });
  return user;
}

/** Skips each invitation whose address already has an account. */
export async function insertUsers(
  stream: Stream,
  actor: Actor,
  invitations: Invitation[],
): Promise<InvitationResult> {
  const result: InvitationResult = { invitedUsers: [], duplicateEmails: [] };
  for (const { groupIds, ...profile } of invitations) {
    const [inserted] = await stream.db
      .insert(users)
      .values({ ...profile, orgId: stream.orgId })
      .onConflictDoNothing()
      .returning({ id: users.id });
    if (!inserted) {
      result.duplicateEmails.push(profile.email);
      continue;
    }
    await replaceGroups(stream, inserted.id, groupIds);
    await enqueueJob(stream.db, SEND_INVITATION_JOB, { userId: inserted.id });
    const changes = [{ field: 'role', oldValue: null, newValue: profile.role }];
    result.invitedUsers.push(await publishUser(stream, actor, inserted.id, 'created', changes));
  }
  await refreshProjectMembers(stream);
  return result;
}

export async function insertUser(
  stream: Stream,
  actor: Actor,
  invitation: Invitation,
): Promise<User> {
  const [user] = (await insertUsers(stream, actor, [invitation])).invitedUsers;
  if (!user) {
    throw buildFieldError(
      'email',
      'duplicate',
      `A user with email=${invitation.email} already exists`,
    );
  }
  return user;
}

export async function resendInvitation(stream: Stream, userId: string): Promise<void> {
  const user = await readUser(stream, userId);
  if (user.removedAt) {
    throw new ApiError('conflict', { detail: `User is removed: userId=${userId}` });
  }
  await enqueueJob(stream.db, SEND_INVITATION_JOB, { userId });
}

export async function updateUser(
  stream: Stream,
  actor: Actor,
  userId: string,
  update: UserUpdate,
): Promise<User> {
  const previous = await readUser(stream, userId);
  const {
    displayName = previous.displayName,
    role = previous.role,
    groupIds = previous.groupIds,
  } = update;
  await stream.db.update(users).set({ displayName, role }).where(eq(users.id, userId));
  await assertAdministratorRemains(stream);
  await replaceGroups(stream, userId, groupIds);
  await refreshProjectMembers(stream);
  const changes = [
    ...listPropertyChanges(previous, { displayName, role }, ['displayName', 'role']),
    ...(await listNameChanges(stream.db, 'groups', groups, previous.groupIds, groupIds)),
  ];
  return changes.length === 0 ? previous : publishUser(stream, actor, userId, 'updated', changes);
}

export async function setUserRemoved(
  stream: Stream,
  actor: Actor,
  userId: string,
  isRemoved: boolean,
): Promise<User> {
  const previous = await readUser(stream, userId);
  if (isRemoved === (previous.removedAt !== null)) {
    return previous;
  }
  await stream.db
    .update(users)
    .set({ removedAt: isRemoved ? stream.receivedAt : null })
    .where(eq(users.id, userId));
  await assertAdministratorRemains(stream);
  await refreshProjectMembers(stream);
  return publishUser(stream, actor, userId, isRemoved ? 'removed' : 'restored');
}
