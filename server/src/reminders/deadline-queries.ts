import {
  addDays,
  buildActionTarget,
  buildSubmissionTarget,
  type Deadline,
  DUE_SOON_DAYS,
  type Instant,
} from '@rondel/domain';
import { and, eq, isNull, lte, type SQL, sql } from 'drizzle-orm';
import { isCurrentMember, isFormTemplate } from '../database/conditions.js';
import type { Executor } from '../database/database.js';
import { actions } from '../database/schema/actions.js';
import { projectMembers } from '../database/schema/projects.js';
import { sentReminders } from '../database/schema/reminders.js';
import { submissions } from '../database/schema/submissions.js';
import { templateVersions } from '../database/schema/templates.js';
import { isTopLevelDraft } from '../projects/open-work-queries.js';

type WorkTable = typeof actions | typeof submissions;

export type OrganisationDeadline = Deadline & { orgId: string };

function isAssigneeMembership(table: WorkTable): SQL | undefined {
  return and(isCurrentMember(table.projectId), eq(projectMembers.userId, table.assigneeId));
}

function needsReminder(table: WorkTable, now: Instant, projectId: string | null): SQL | undefined {
  return and(
    projectId === null ? undefined : eq(table.projectId, projectId),
    lte(table.dueAt, addDays(now, DUE_SOON_DAYS)),
    sql`not exists (
      select from ${sentReminders}
      where ${sentReminders.targetId} = ${table.id}
        and ${sentReminders.assigneeId} = ${table.assigneeId}
        and ${sentReminders.dueAt} = ${table.dueAt}
        and (${sentReminders.kind} = 'overdue' or ${table.dueAt} > ${now}))`,
  );
}

/**
 * Returns the deadlines whose reminder at `now` has not been sent, in `projectId` or, when it is
 * null, in every project. Work whose assignee left the project has no deadline.
 */
export async function listUnremindedDeadlines(
  db: Executor,
  now: Instant,
  projectId: string | null,
): Promise<OrganisationDeadline[]> {
  const memberColumns = {
    orgId: projectMembers.orgId,
    projectId: projectMembers.projectId,
    assigneeId: projectMembers.userId,
  };
  const openActions = await db
    .select({ ...memberColumns, id: actions.id, title: actions.title, dueAt: actions.dueAt })
    .from(actions)
    .innerJoin(projectMembers, isAssigneeMembership(actions))
    .where(and(isNull(actions.doneAt), needsReminder(actions, now, projectId)));
  const drafts = await db
    .select({
      ...memberColumns,
      id: submissions.id,
      title: templateVersions.name,
      dueAt: sql`${submissions.dueAt}`.mapWith(submissions.dueAt),
    })
    .from(submissions)
    .innerJoin(projectMembers, isAssigneeMembership(submissions))
    .innerJoin(templateVersions, isFormTemplate)
    .where(and(isTopLevelDraft, needsReminder(submissions, now, projectId)));

  return [
    ...openActions.map(action => ({ ...action, target: buildActionTarget(action) })),
    ...drafts.map(draft => ({ ...draft, target: buildSubmissionTarget(draft, draft.title) })),
  ];
}
