import { and, desc, eq, inArray, max, sql } from 'drizzle-orm';
import { isCurrentMember, isFormTemplate } from '../database/conditions.js';
import type { Executor } from '../database/database.js';
import { actions } from '../database/schema/actions.js';
import { authSessions } from '../database/schema/auth.js';
import { users } from '../database/schema/organisations.js';
import { projectMembers } from '../database/schema/projects.js';
import { auditEvents } from '../database/schema/streams.js';
import { submissions } from '../database/schema/submissions.js';
import { templateVersions } from '../database/schema/templates.js';
import { recordColumns } from '../records/record-columns.js';
import type { ProjectActivity } from './detail.schemas.js';
import { buildActionCondition, buildFormCondition } from './filter-conditions.js';
import { countByKey } from './grouped-counts.js';

const RECENT_EVENT_COUNT = 8;

async function readMemberWorkloads(
  db: Executor,
  orgId: string,
  projectId: string,
): Promise<ProjectActivity['members']> {
  const members = await db
    .select({
      id: users.id,
      displayName: users.displayName,
      role: users.role,
      lastSyncAt: max(authSessions.lastSyncAt),
    })
    .from(projectMembers)
    .innerJoin(users, eq(users.id, projectMembers.userId))
    .leftJoin(authSessions, eq(authSessions.userId, users.id))
    .where(and(eq(projectMembers.orgId, orgId), isCurrentMember(projectId)))
    .groupBy(users.id)
    .orderBy(users.displayName);
  const getDraftCount = await countByKey(
    db,
    submissions.assigneeId,
    buildFormCondition(orgId, { projectId, status: 'draft' }),
  );
  const getActionCount = await countByKey(
    db,
    actions.assigneeId,
    buildActionCondition(orgId, { projectId, view: 'unfinished' }),
  );
  return members.map(member => ({
    ...member,
    draftCount: getDraftCount(member.id),
    openActionCount: getActionCount(member.id),
  }));
}

export async function readProjectActivity(
  db: Executor,
  orgId: string,
  projectId: string,
): Promise<ProjectActivity> {
  const recentEvents = await db
    .select({
      event: recordColumns.auditEvents,
      subject: sql<string>`coalesce(${templateVersions.name}, ${actions.title}, '')`,
    })
    .from(auditEvents)
    .leftJoin(
      submissions,
      and(eq(auditEvents.entityType, 'submission'), eq(submissions.id, auditEvents.entityId)),
    )
    .leftJoin(templateVersions, isFormTemplate)
    .leftJoin(
      actions,
      and(eq(auditEvents.entityType, 'action'), eq(actions.id, auditEvents.entityId)),
    )
    .where(
      and(
        eq(auditEvents.orgId, orgId),
        eq(auditEvents.streamId, projectId),
        inArray(auditEvents.entityType, ['submission', 'action']),
      ),
    )
    .orderBy(desc(auditEvents.sequence))
    .limit(RECENT_EVENT_COUNT);
  return { recentEvents, members: await readMemberWorkloads(db, orgId, projectId) };
}
