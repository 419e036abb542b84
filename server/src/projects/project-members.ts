import { OFFLINE_GRACE_DAYS } from '@rondel/domain';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Caller } from '../auth/access.js';
import { NOW } from '../database/columns.js';
import type { Executor } from '../database/database.js';
import { definePreparedQuery } from '../database/queries.js';
import { groupMembers, users } from '../database/schema/organisations.js';
import { projectGroups, projectMembers, projects } from '../database/schema/projects.js';
import type { Stream } from '../streams/stream.js';

/** `upload_only`: the user lost access within the grace period and may still deliver queued work. */
export type ProjectAccess = 'member' | 'upload_only' | 'denied' | 'not_found';

const getAccessQuery = definePreparedQuery(db =>
  db
    .select({
      access: sql<ProjectAccess>`case
        when ${projectMembers.userId} is null then 'denied'
        when ${projectMembers.accessLostAt} is null then 'member'
        when ${projectMembers.accessLostAt} > now() - make_interval(days => ${OFFLINE_GRACE_DAYS}) then 'upload_only'
        else 'denied' end`,
    })
    .from(projects)
    .leftJoin(
      projectMembers,
      and(
        eq(projectMembers.projectId, projects.id),
        eq(projectMembers.userId, sql.placeholder('userId')),
      ),
    )
    .where(
      and(
        eq(projects.id, sql.placeholder('projectId')),
        eq(projects.orgId, sql.placeholder('orgId')),
      ),
    )
    .prepare('read_project_access'),
);

export async function getProjectAccess(
  db: Executor,
  { userId, orgId }: Caller,
  projectId: string,
): Promise<ProjectAccess> {
  const [row] = await getAccessQuery(db).execute({ userId, orgId, projectId });
  return row?.access ?? 'not_found';
}

/** Call on the organisation's stream after changing a group's members, a project's groups or `removedAt`. */
export async function refreshProjectMembers({ db, orgId }: Stream): Promise<void> {
  const currentMembers = sql`
    select distinct ${projectGroups.orgId}, ${projectGroups.projectId}, ${groupMembers.userId}
    from ${projectGroups}
    join ${groupMembers} on ${groupMembers.groupId} = ${projectGroups.groupId}
    join ${users} on ${users.id} = ${groupMembers.userId}
    where ${users.orgId} = ${orgId} and ${users.removedAt} is null`;

  await db
    .insert(projectMembers)
    .select(sql`select *, null::timestamptz from (${currentMembers}) as member`)
    .onConflictDoUpdate({
      target: [projectMembers.projectId, projectMembers.userId],
      set: { accessLostAt: null },
      setWhere: isNotNull(projectMembers.accessLostAt),
    });
  // `not exists` would take quadratic time in an organisation that has no statistics yet.
  await db.update(projectMembers).set({ accessLostAt: NOW }).where(sql`(project_id, user_id) in (
    select project_id, user_id from ${projectMembers} where org_id = ${orgId} and access_lost_at is null
    except
    select project_id, user_id from (${currentMembers}) as member)`);
}
