import {
  addDays,
  buildActionTarget,
  buildSubmissionTarget,
  type Deadline,
  type Instant,
  RETENTION_DAYS,
} from '@rondel/domain';
import { and, eq, gt, lt, or, sql } from 'drizzle-orm';
import { type LocalReminder, localReminders } from '../deviceTables';
import type { Executor } from '../LocalDatabase';
import { actions, submissions, templates } from '../recordTables';
import { IS_FORM_TEMPLATE, IS_OPEN_ACTION, IS_TOP_LEVEL_DRAFT } from './conditions';
import { inList, listRecords } from './records';

/** Returns the open actions and top-level drafts of `assigneeId` that are due after `dueAfter`. */
export async function listAssigneeDeadlines(
  db: Executor,
  assigneeId: string,
  dueAfter: Instant,
): Promise<Deadline[]> {
  const openActions = await listRecords(
    db,
    'actions',
    and(IS_OPEN_ACTION, eq(actions.assigneeId, assigneeId), gt(actions.dueAt, dueAfter)),
  );
  const drafts = await db
    .select({
      id: submissions.id,
      projectId: submissions.projectId,
      dueAt: sql<Instant>`${submissions.dueAt}`,
      templateName: templates.name,
    })
    .from(submissions)
    .innerJoin(templates, IS_FORM_TEMPLATE)
    .where(
      and(
        IS_TOP_LEVEL_DRAFT,
        eq(submissions.assigneeId, assigneeId),
        gt(submissions.dueAt, dueAfter),
      ),
    );
  return [
    ...openActions.map(action => ({
      target: buildActionTarget(action),
      assigneeId,
      dueAt: action.dueAt,
    })),
    ...drafts.map(draft => ({
      target: buildSubmissionTarget(draft, draft.templateName),
      assigneeId,
      dueAt: draft.dueAt,
    })),
  ];
}

export function listLocalReminders(db: Executor, ids: string[]): Promise<LocalReminder[]> {
  return db.select().from(localReminders).where(inList(localReminders.id, ids));
}

/** Saves `reminders`, and deletes those with `cancelledIds` or past the retention period. */
export async function updateLocalReminders(
  db: Executor,
  reminders: LocalReminder[],
  cancelledIds: string[],
  now: Instant,
): Promise<void> {
  const deletedIds = [...cancelledIds, ...reminders.map(({ id }) => id)];
  await db
    .delete(localReminders)
    .where(
      or(
        inList(localReminders.id, deletedIds),
        lt(localReminders.firesAt, addDays(now, -RETENTION_DAYS)),
      ),
    );
  if (reminders.length > 0) {
    await db.insert(localReminders).values(reminders);
  }
}
