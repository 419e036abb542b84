import type { ActionStatus } from '@rondel/domain';
import { and, count, ne, or, type SQL, sql } from 'drizzle-orm';
import { requireRow } from '../database/queries.js';
import { actions } from '../database/schema/actions.js';
import { ACTION_VIEW_CONDITIONS, buildActionCondition } from '../supervision/filter-conditions.js';
import type { Dashboard } from './dashboard.schemas.js';
import type { FigureScope } from './figure-scope.js';
import { sumProperty } from './sum-property.js';

const STATUS_ORDER: ActionStatus[] = ['open', 'in_progress', 'reopened', 'done', 'verified'];

export interface ActionFigures {
  actionCounts: Dashboard['actionCounts'];
  getOverdueCount: (projectId: string) => number;
}

function buildClosedCondition({ orgId, projectId, periodStart }: FigureScope): SQL | undefined {
  return buildActionCondition(orgId, { projectId, status: 'verified', verifiedFrom: periodStart });
}

/** The period limits verified actions only, so that an old open action is never out of sight. */
export async function readActionFigures(scope: FigureScope): Promise<ActionFigures> {
  const { db, orgId, projectId } = scope;
  const isPending = and(buildActionCondition(orgId, { projectId }), ne(actions.status, 'verified'));
  const rows = await db
    .select({
      projectId: actions.projectId,
      status: actions.status,
      actionCount: count(),
      overdueCount: sql`count(*) filter (where ${ACTION_VIEW_CONDITIONS.overdue})`.mapWith(Number),
    })
    .from(actions)
    .where(or(isPending, buildClosedCondition(scope)))
    .groupBy(actions.projectId, actions.status);
  return {
    actionCounts: STATUS_ORDER.map(status => {
      const statusRows = rows.filter(row => row.status === status);
      return { status, actionCount: sumProperty(statusRows, 'actionCount') };
    }),
    getOverdueCount: id => {
      const projectRows = rows.filter(row => row.projectId === id);
      return sumProperty(projectRows, 'overdueCount');
    },
  };
}

export async function countActionsByStatus(scope: FigureScope): Promise<Dashboard['actionCounts']> {
  return (await readActionFigures(scope)).actionCounts;
}

export async function readMedianCloseMs(scope: FigureScope): Promise<number | null> {
  // The two instants come from different phones, so a skewed clock could make the span negative.
  const closeMs = sql`greatest(0, 1000 * date_part('epoch', ${actions.verifiedAt} - ${actions.createdAt}))`;
  const rows = await scope.db
    .select({ median: sql<number | null>`percentile_cont(0.5) within group (order by ${closeMs})` })
    .from(actions)
    .where(buildClosedCondition(scope));
  return requireRow(rows).median;
}
