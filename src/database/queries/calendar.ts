import { ACTION_STATUSES, type Instant } from '@rondel/domain';
import { and, between, inArray, ne } from 'drizzle-orm';
import type { Executor } from '../LocalDatabase';
import { actions, submissions } from '../recordTables';
import { IS_OPEN_ACTION, IS_TOP_LEVEL_DRAFT } from './conditions';
import { listWorkItems, type WorkItem } from './workSections';

/** Both ends are included. */
export type TimeRange = [start: Instant, end: Instant];

export type CalendarItem = WorkItem & { dueAt: Instant };

/** SQLite's value for an unlimited row count. */
const NO_LIMIT = -1;

/** Returns the distinct deadlines of open forms and actions. */
export async function listOpenDeadlines(db: Executor, range: TimeRange): Promise<Instant[]> {
  const rows = await db
    .select({ dueAt: submissions.dueAt })
    .from(submissions)
    .where(and(IS_TOP_LEVEL_DRAFT, between(submissions.dueAt, ...range)))
    .union(
      db
        .select({ dueAt: actions.dueAt })
        .from(actions)
        .where(and(IS_OPEN_ACTION, between(actions.dueAt, ...range))),
    );
  return rows.flatMap(row => row.dueAt ?? []);
}

/** Sorted by deadline. Includes finished work, but not archived forms. */
export async function listCalendarItems(db: Executor, range: TimeRange): Promise<CalendarItem[]> {
  const formCondition = and(
    between(submissions.dueAt, ...range),
    ne(submissions.status, 'archived'),
  );
  // The index on the deadline starts with the status.
  const actionCondition = and(
    inArray(actions.status, ACTION_STATUSES),
    between(actions.dueAt, ...range),
  );
  const items = [
    ...(await listWorkItems(
      db,
      { key: 'forms', table: submissions, condition: formCondition },
      NO_LIMIT,
    )),
    ...(await listWorkItems(
      db,
      { key: 'actions', table: actions, condition: actionCondition },
      NO_LIMIT,
    )),
  ];
  return items
    .flatMap(item => {
      const { dueAt } = item.type === 'form' ? item.summary : item.action;
      return dueAt === null ? [] : { ...item, dueAt };
    })
    .sort((first, second) => first.dueAt.localeCompare(second.dueAt));
}
