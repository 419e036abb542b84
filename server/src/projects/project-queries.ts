import type { Project, User } from '@rondel/domain';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { isCurrentMember } from '../database/conditions.js';
import type { Executor } from '../database/database.js';
import { requireRow } from '../database/queries.js';
import { users } from '../database/schema/organisations.js';
import { projectMembers, projects } from '../database/schema/projects.js';
import { buildOrder, containsText, getPageOffset, type Page } from '../http/pagination.js';
import { recordColumns } from '../records/record-columns.js';
import type { ProjectListItem, ProjectQuery } from './projects.schemas.js';

export async function readProject(
  db: Executor,
  orgId: string,
  projectId: string,
): Promise<Project> {
  return requireRow(
    await db
      .select(recordColumns.projects)
      .from(projects)
      .where(and(eq(projects.id, projectId), eq(projects.orgId, orgId))),
  );
}

/** Returns the current members by name. The caller is responsible for the access check. */
export function readMembers(db: Executor, projectId: string): Promise<User[]> {
  const memberIds = db
    .select({ id: projectMembers.userId })
    .from(projectMembers)
    .where(isCurrentMember(projectId));
  return db
    .select(recordColumns.users)
    .from(users)
    .where(inArray(users.id, memberIds))
    .orderBy(users.displayName);
}

export async function readProjectPage(
  db: Executor,
  orgId: string,
  query: ProjectQuery,
): Promise<Page<ProjectListItem>> {
  const isListed = and(
    eq(projects.orgId, orgId),
    containsText([projects.name, projects.site], query.search),
    query.groupId ? sql`${query.groupId} = any(${recordColumns.projects.groupIds})` : undefined,
  );
  const memberCount = db.$count(projectMembers, isCurrentMember(projects.id));
  const items = await db
    .select({ ...recordColumns.projects, memberCount })
    .from(projects)
    .where(isListed)
    .orderBy(buildOrder(projects[query.sort], query), projects.id)
    .limit(query.pageSize)
    .offset(getPageOffset(query));
  return { items, totalCount: await db.$count(projects, isListed) };
}
