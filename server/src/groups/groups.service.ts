import { Injectable } from '@nestjs/common';
import { listPropertyChanges, type AuditKind, type Group, type ValueChange } from '@rondel/domain';
import { and, eq, ne, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { TenantActor } from '../auth/access.js';
import { Database } from '../database/database.js';
import { requireRow } from '../database/queries.js';
import { assertReferences } from '../database/references.js';
import { groupMembers, groups, users } from '../database/schema/organisations.js';
import { buildFieldError } from '../http/api-error.js';
import { buildOrder, containsText, getPageOffset, type Page } from '../http/pagination.js';
import { refreshProjectMembers } from '../projects/project-members.js';
import { updateProject } from '../projects/project-writes.js';
import { readRecord } from '../records/record-reader.js';
import { listNameChanges } from '../streams/name-changes.js';
import type { Stream } from '../streams/stream.js';
import { StreamWriter } from '../streams/stream-writer.js';
import type { GroupInput, GroupListItem, GroupQuery } from './groups.schemas.js';

const listItemColumns = {
  id: groups.id,
  name: groups.name,
  memberIds: sql<string[]>`array(select user_id from group_members where group_id = groups.id)`,
  projectIds: sql<
    string[]
  >`array(select project_id from project_groups where group_id = groups.id)`,
};

async function readGroup({ db, orgId }: Stream, groupId: string): Promise<GroupListItem> {
  return requireRow(
    await db
      .select(listItemColumns)
      .from(groups)
      .where(and(eq(groups.id, groupId), eq(groups.orgId, orgId))),
  );
}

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
  actor: TenantActor,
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

@Injectable()
export class GroupsService {
  constructor(
    private readonly database: Database,
    private readonly streams: StreamWriter,
  ) {}

  async listGroups(orgId: string, query: GroupQuery): Promise<Page<GroupListItem>> {
    const { db } = this.database;
    const isListed = and(eq(groups.orgId, orgId), containsText([groups.name], query.search));
    const items = await db
      .select(listItemColumns)
      .from(groups)
      .where(isListed)
      .orderBy(buildOrder(groups[query.sort], query))
      .limit(query.pageSize)
      .offset(getPageOffset(query));
    return { items, totalCount: await db.$count(groups, isListed) };
  }

  createGroup(actor: TenantActor, { name, memberIds }: GroupInput): Promise<Group> {
    const group = { id: randomUUID(), name };
    return this.streams.writeOrganisation(actor.orgId, async stream => {
      await assertUniqueName(stream, group);
      await stream.db.insert(groups).values({ ...group, orgId: actor.orgId });
      const changes = await replaceMembers(stream, group.id, memberIds);
      publishGroup(stream, actor, group, 'created', changes);
      return group;
    });
  }

  updateGroup(
    actor: TenantActor,
    groupId: string,
    { name, memberIds }: GroupInput,
  ): Promise<Group> {
    const group = { id: groupId, name };
    return this.streams.writeOrganisation(actor.orgId, async stream => {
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
    });
  }

  deleteGroup(actor: TenantActor, groupId: string): Promise<void> {
    return this.streams.writeOrganisation(actor.orgId, async (stream, lockProject) => {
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
    });
  }
}
