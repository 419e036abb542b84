import type { ActionStatus } from '@rondel/domain';
import { and, ne, or, type SQL, sql } from 'drizzle-orm';
import { requireRow } from '../database/queries.js';
import { actions } from '../database/schema/actions.js';
import { buildActionCondition } from '../supervision/filter-conditions.js';
import { countByKey } from '../supervision/grouped-counts.js';
import type { Dashboard } from './dashboard.schemas.js';
import type { FigureScope } from './figure-scope.js';

const STATUS_ORDER: ActionStatus[] = ['open', 'in_progress', 'reopened', 'done', 'verified'];

function buildClosedCondition({ orgId, projectId, periodStart }: FigureScope): SQL | undefined {
  return buildActionCondition(orgId, { projectId, status: 'verified', verifiedFrom: periodStart });
}

/** The period limits verified actions only, so that an old open action is never out of sight. */
export async function countActionsByStatus(scope: FigureScope): Promise<Dashboard['actionCounts']> {
  const { db, orgId, projectId } = scope;
  const isPending = and(buildActionCondition(orgId, { projectId }), ne(actions.status, 'verified'));
  const getCount = await countByKey(db, actions.status, or(isPending, buildClosedCondition(scope)));
  return STATUS_ORDER.map(status => ({ status, actionCount: getCount(status) }));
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
