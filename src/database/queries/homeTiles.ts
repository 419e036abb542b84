import { hasLeadRights, type HomeTile, type Instant, type Member } from '@rondel/domain';
import { and, eq, gt, isNull, lte, ne, or, type SQL, sql } from 'drizzle-orm';
import { actions, submissions } from '../recordTables';
import { IS_NOT_ARCHIVED, IS_OPEN_ACTION, IS_TOP_LEVEL_DRAFT } from './conditions';
import { EARLIEST_DUE_FIRST } from './submissionSummaries';
import type { WorkFilter } from './workSections';

export interface TileContext {
  user: Member;
  now: Instant;
  /** The last instant of today in the phone's time zone. */
  endOfDay: Instant;
}

/** Leads follow the whole team's deadlines. Operators see their own, and work that anyone may take. */
function buildDeadlineFilters(
  user: Member,
  buildDueCondition: (table: WorkFilter['table']) => SQL | undefined,
): WorkFilter[] {
  const buildCondition = (table: WorkFilter['table']): SQL | undefined =>
    and(
      buildDueCondition(table),
      hasLeadRights(user.role)
        ? undefined
        : or(eq(table.assigneeId, user.id), isNull(table.assigneeId)),
    );
  return [
    {
      key: 'forms',
      table: submissions,
      condition: and(IS_TOP_LEVEL_DRAFT, buildCondition(submissions)),
      order: EARLIEST_DUE_FIRST,
    },
    { key: 'actions', table: actions, condition: and(IS_OPEN_ACTION, buildCondition(actions)) },
  ];
}

/** Longest waiting first. Includes nested forms, whose parents cannot be submitted without them. */
function buildCountersignFilter(user: Member): WorkFilter {
  const condition = and(
    eq(submissions.status, 'submitted'),
    isNull(submissions.supersededById),
    ne(submissions.signedBy, user.id),
    IS_NOT_ARCHIVED,
  );
  return { key: 'forms', table: submissions, condition, order: [sql`${submissions.signedAt}`] };
}

/** A tile's count and its list share these filters, so they always agree. */
export function buildTileFilters(
  tile: HomeTile,
  { user, now, endOfDay }: TileContext,
): WorkFilter[] {
  switch (tile) {
    case 'due_today':
      return buildDeadlineFilters(user, ({ dueAt }) => and(gt(dueAt, now), lte(dueAt, endOfDay)));
    case 'overdue':
      return buildDeadlineFilters(user, ({ dueAt }) => lte(dueAt, now));
    case 'my_drafts': {
      const condition = and(IS_TOP_LEVEL_DRAFT, eq(submissions.assigneeId, user.id));
      return [{ key: 'forms', table: submissions, condition, order: EARLIEST_DUE_FIRST }];
    }
    case 'to_countersign':
      return [buildCountersignFilter(user)];
    case 'my_actions': {
      const condition = and(IS_OPEN_ACTION, eq(actions.assigneeId, user.id));
      return [{ key: 'actions', table: actions, condition }];
    }
    case 'to_verify':
      return [{ key: 'actions', table: actions, condition: eq(actions.status, 'done') }];
  }
}
