import { and, eq, inArray, isNotNull, isNull, notInArray, type SQL, sql } from 'drizzle-orm';
import type { SubqueryWithSelection } from 'drizzle-orm/pg-core';
import { isCurrentMember, isFormTemplate } from '../database/conditions.js';
import type { Executor } from '../database/database.js';
import { actions } from '../database/schema/actions.js';
import { projectMembers } from '../database/schema/projects.js';
import { submissions } from '../database/schema/submissions.js';
import { templateVersions } from '../database/schema/templates.js';
import { buildOrder, containsText, getPageOffset, type Page } from '../http/pagination.js';
import type { OpenWorkItem, OpenWorkQuery } from './open-work.schemas.js';

export const isTopLevelDraft = and(
  eq(submissions.status, 'draft'),
  isNull(submissions.parentSubmissionId),
);

const draftColumns = {
  id: submissions.id,
  type: sql<OpenWorkItem['type']>`'submission'`.as('type'),
  title: sql<string>`${templateVersions.name}`.as('title'),
  assigneeId: submissions.assigneeId,
  dueAt: submissions.dueAt,
};

const actionColumns = {
  id: actions.id,
  type: sql<OpenWorkItem['type']>`'action'`.as('type'),
  title: sql<string>`${actions.title}`.as('title'),
  assigneeId: actions.assigneeId,
  dueAt: actions.dueAt,
};

type OpenWork = SubqueryWithSelection<typeof draftColumns, 'work'>;

/** Returns a subquery of the project's top-level drafts and open actions. */
function selectOpenWork(db: Executor, orgId: string, projectId: string): OpenWork {
  const openActions = db
    .select(actionColumns)
    .from(actions)
    .where(and(eq(actions.orgId, orgId), eq(actions.projectId, projectId), isNull(actions.doneAt)));
  return db
    .select(draftColumns)
    .from(submissions)
    .innerJoin(templateVersions, isFormTemplate)
    .where(and(eq(submissions.orgId, orgId), eq(submissions.projectId, projectId), isTopLevelDraft))
    .unionAll(openActions)
    .as('work');
}

function matchesAssignee(
  db: Executor,
  work: OpenWork,
  projectId: string,
  assignee: OpenWorkQuery['assignee'],
): SQL | undefined {
  if (assignee === 'none') {
    return isNull(work.assigneeId);
  }
  if (assignee === 'former_member') {
    const memberIds = db
      .select({ id: projectMembers.userId })
      .from(projectMembers)
      .where(isCurrentMember(projectId));
    return and(isNotNull(work.assigneeId), notInArray(work.assigneeId, memberIds));
  }
  return assignee ? eq(work.assigneeId, assignee) : undefined;
}

/** Counts the open work whose assignee is no longer a member. */
export function countOrphanedWork(db: Executor, orgId: string, projectId: string): Promise<number> {
  const work = selectOpenWork(db, orgId, projectId);
  return db.$count(work, matchesAssignee(db, work, projectId, 'former_member'));
}

export function readOpenWork(
  db: Executor,
  orgId: string,
  projectId: string,
  ids: string[],
): Promise<OpenWorkItem[]> {
  const work = selectOpenWork(db, orgId, projectId);
  return db.select().from(work).where(inArray(work.id, ids));
}

export async function readOpenWorkPage(
  db: Executor,
  orgId: string,
  projectId: string,
  query: OpenWorkQuery,
): Promise<Page<OpenWorkItem>> {
  const work = selectOpenWork(db, orgId, projectId);
  const isListed = and(
    containsText([work.title], query.search),
    query.type ? eq(work.type, query.type) : undefined,
    matchesAssignee(db, work, projectId, query.assignee),
  );
  const items = await db
    .select()
    .from(work)
    .where(isListed)
    .orderBy(buildOrder(work[query.sort], query), work.id)
    .limit(query.pageSize)
    .offset(getPageOffset(query));
  return { items, totalCount: await db.$count(work, isListed) };
}
