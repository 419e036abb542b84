import {
  type Actor,
  type AuditKind,
  type Group,
  listPropertyChanges,
  type ValueChange,
} from '@rondel/domain';
import { and, eq, ne, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { assertReferences } from '../database/references.js';
import { groupMembers, groups, users } from '../database/schema/organisations.js';
import { buildFieldError } from '../http/api-error.js';
import { refreshProjectMembers } from '../projects/project-members.js';
import { updateProject } from '../projects/project-writes.js';
import { readRecord } from '../records/record-reader.js';
import { listNameChanges } from '../streams/name-changes.js';
import type { Stream } from '../streams/stream.js';
import type { LockProject } from '../streams/stream-writer.js';
import { readGroup } from './group-queries.js';
import type { GroupInput } from './groups.schemas.js';

// Every function here takes the organisation's stream.

async function assertUniqueName({ db, orgId }: Stream, { id, name }: Group): Promise<void> {
  const duplicateCount = await db.$count(
    groups,
    and(eq(groups.orgId, orgId), ne(groups.id, id), sql`lower(${groups.name}) = lower(${name})`),
  );
  if (duplicateCount > 0) {
    throw buildFieldError('name', 'duplicate', `A group with name=${name} already exists`);
  }
}

async function replaceMembers(
  stream: Stream,
  groupId: string,
  memberIds: string[],
): Promise<ValueChange[]> {
  const { db, orgId } = stream;
  await assertReferences(stream, users, 'memberIds', memberIds);
  const previousRows = await db
    .delete(groupMembers)
    .where(eq(groupMembers.groupId, groupId))
    .returning();
  const previousIds = previousRows.map(row => row.userId);
  if (memberIds.length > 0) {
    await db.insert(groupMembers).values(memberIds.map(userId => ({ orgId, groupId, userId })));
  }
  await refreshProjectMembers(stream);
  new Set([...previousIds, ...memberIds]).forEach(id => stream.publishRecord('users', { id }));
  return listNameChanges(
    db,
    'members',
    { id: users.id, name: users.displayName },
    previousIds,
    memberIds,
  );
}

function publishGroup(
  stream: Stream,
  actor: Actor,
  { id, name }: Group,
  kind: AuditKind,
  changes: ValueChange[],
): void {
  stream.publishRecord('groups', { id });
  stream.appendAdministrativeEvent(actor, {
    entityType: 'group',
    entityId: id,
    entityName: name,
    kind,
    changes,
  });
}

export async function insertGroup(
  stream: Stream,
  actor: Actor,
  { name, memberIds }: GroupInput,
): Promise<Group> {
  const group = { id: randomUUID(), name };
  await assertUniqueName(stream, group);
  await stream.db.insert(groups).values({ ...group, orgId: stream.orgId });
  const changes = await replaceMembers(stream, group.id, memberIds);
  publishGroup(stream, actor, group, 'created', changes);
  return group;
}

export async function updateGroup(
  stream: Stream,
  actor: Actor,
  groupId: string,
  { name, memberIds }: GroupInput,
): Promise<Group> {
  const group = { id: groupId, name };
  const previous = await readGroup(stream, groupId);
  await assertUniqueName(stream, group);
  await stream.db.update(groups).set({ name }).where(eq(groups.id, groupId));
  const changes = [
    ...listPropertyChanges(previous, group, ['name']),
    ...(await replaceMembers(stream, groupId, memberIds)),
  ];
  if (changes.length > 0) {
    publishGroup(stream, actor, group, 'updated', changes);
  }
  return group;
}

export async function deleteGroup(
  stream: Stream,
  lockProject: LockProject,
  actor: Actor,
  groupId: string,
): Promise<void> {
  const group = await readGroup(stream, groupId);
  for (const projectId of group.projectIds) {
    const projectStream = await lockProject(projectId);
    const project = await readRecord(stream.db, 'projects', projectId);
    const groupIds = project.groupIds.filter(id => id !== groupId);
    await updateProject(projectStream, actor, { ...project, groupIds });
  }
  const changes = await replaceMembers(stream, groupId, []);
  await stream.db.delete(groups).where(eq(groups.id, groupId));
  publishGroup(stream, actor, group, 'deleted', changes);
}
