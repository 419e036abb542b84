import {
  type ActionItem,
  type ActionStatus,
  type Instant,
  isActionOpen,
  isProjectMember,
  type ProjectTotals,
} from '@rondel/domain';
import { and, count, desc, eq, lte, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../LocalDatabase';
import { actions } from '../recordTables';
import { IS_OPEN_ACTION } from './conditions';
import { inList, listRecords, listRecordsById } from './records';

/** The most urgent group comes first. */
const GROUP_ORDER: ActionStatus[] = ['reopened', 'open', 'in_progress', 'done', 'verified'];

export interface ActionFilter {
  projectId: string | null;
  assigneeId: string | null;
  /** Keeps the actions that are overdue at this time. */
  overdueAt: Instant | null;
  /** Keeps the open actions whose assignee is not a member of their project. */
  needsAssignee: boolean;
}

export interface ActionGroup {
  status: ActionStatus;
  totalCount: number;
  actions: ActionItem[];
}

export type ActionTotals = Pick<ProjectTotals, 'actionCount' | 'completedActionCount'>;

type ActionScope = Pick<ActionFilter, 'projectId' | 'assigneeId'>;

function buildScopeCondition({ projectId, assigneeId }: ActionScope): SQL | undefined {
  return and(
    projectId === null ? undefined : eq(actions.projectId, projectId),
    assigneeId === null ? undefined : eq(actions.assigneeId, assigneeId),
  );
}

async function buildNeedsAssigneeCondition(db: Executor): Promise<SQL | undefined> {
  const assignments = await db
    .selectDistinct({ projectId: actions.projectId, assigneeId: actions.assigneeId })
    .from(actions)
    .where(IS_OPEN_ACTION);
  const projects = await listRecords(db, 'projects');
  const users = await listRecordsById(
    db,
    'users',
    assignments.flatMap(({ assigneeId }) => assigneeId ?? []),
  );
  const invalidKeys = assignments
    .filter(({ projectId, assigneeId }) => {
      const project = projects.find(({ id }) => id === projectId);
      const user = users.find(({ id }) => id === assigneeId);
      return !user || !project || !isProjectMember(user, project);
    })
    .map(({ projectId, assigneeId }) => `${projectId}:${assigneeId ?? ''}`);
  const assignmentKey = sql`${actions.projectId} || ':' || coalesce(${actions.assigneeId}, '')`;
  return and(IS_OPEN_ACTION, inList(assignmentKey, invalidKeys));
}

function countByStatus(
  db: Executor,
  condition: SQL | undefined,
): Promise<Omit<ActionGroup, 'actions'>[]> {
  return db
    .select({ status: actions.status, totalCount: count() })
    .from(actions)
    .where(condition)
    .groupBy(actions.status);
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the first `limit` matches: open ones by due time, and the others newest first. */
export async function listActionGroups(
  db: Executor,
  filter: ActionFilter,
  limit: number,
): Promise<ActionGroup[]> {
  const condition = and(
    buildScopeCondition(filter),
    filter.overdueAt === null
      ? undefined
      : and(IS_OPEN_ACTION, lte(actions.dueAt, filter.overdueAt)),
    filter.needsAssignee ? await buildNeedsAssigneeCondition(db) : undefined,
  );
  const statusCounts = await countByStatus(db, condition);
  const groups: ActionGroup[] = [];
  let remainingCount = limit;
  for (const status of GROUP_ORDER) {
    const statusCount = statusCounts.find(row => row.status === status);
    if (statusCount && remainingCount > 0) {
      const rows = await db
        .select({ data: actions.data })
        .from(actions)
        .where(and(eq(actions.status, status), condition))
        .orderBy(isActionOpen({ status }) ? actions.dueAt : desc(actions.updatedAt), actions.id)
        .limit(remainingCount);
      groups.push({ ...statusCount, actions: rows.map(row => row.data) });
      remainingCount -= rows.length;
    }
  }
  return groups;
}

export async function countActionsNeedingAssignee(
  db: Executor,
  projectId: string | null,
): Promise<number> {
  const condition = and(
    buildScopeCondition({ projectId, assigneeId: null }),
    await buildNeedsAssigneeCondition(db),
  );
  return sumValues((await countByStatus(db, condition)).map(row => row.totalCount));
}

/** A project's totals cover its whole history. One person's cover the actions on the phone. */
export async function readActionTotals(db: Executor, scope: ActionScope): Promise<ActionTotals> {
  if (scope.assigneeId !== null) {
    const rows = await countByStatus(db, buildScopeCondition(scope));
    return {
      actionCount: sumValues(rows.map(row => row.totalCount)),
      completedActionCount: sumValues(rows.map(row => (isActionOpen(row) ? 0 : row.totalCount))),
    };
  }
  const projects = await (scope.projectId === null
    ? listRecords(db, 'projects')
    : listRecordsById(db, 'projects', [scope.projectId]));
  return {
    actionCount: sumValues(projects.map(project => project.actionCount)),
    completedActionCount: sumValues(projects.map(project => project.completedActionCount)),
  };
}
