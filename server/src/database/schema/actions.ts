import { ACTION_STATUSES, type SourceAnswer } from '@rondel/domain';
import { sql } from 'drizzle-orm';
import { check, index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.js';
import { equipment } from './equipment.js';
import { referenceUser } from './organisations.js';
import { buildProjectColumns } from './projects.js';
import { referenceSubmission } from './submissions.js';

export const actionStatusEnum = pgEnum('action_status', ACTION_STATUSES);

export const actions = pgTable(
  'actions',
  {
    id: uuid().primaryKey(),
    ...buildProjectColumns(),
    title: text().notNull(),
    status: actionStatusEnum().notNull(),
    assigneeId: referenceUser(),
    dueAt: instant().notNull(),
    sourceSubmissionId: referenceSubmission(),
    sourceFieldId: text(),
    sourceAnswer: jsonb().$type<SourceAnswer>(),
    equipmentId: uuid().references(() => equipment.id),
    createdBy: referenceUser(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    doneChangeId: uuid(),
    /** Null exactly while the action is open, in progress or reopened. */
    doneAt: instant(),
    verifiedAt: instant(),
  },
  table => [
    index().on(table.sourceSubmissionId),
    index().on(table.projectId, table.dueAt),
    index().on(table.orgId, table.dueAt),
    index().on(table.orgId, table.createdAt),
    index().on(table.projectId, table.createdAt, table.id),
    index('actions_open_assignee_index')
      .on(table.projectId, table.assigneeId)
      .where(sql`${table.doneAt} is null`),
    index('actions_open_due_at_index')
      .on(table.dueAt)
      .where(sql`${table.doneAt} is null`),
    index('actions_verified_at_index')
      .on(table.orgId, table.verifiedAt)
      .where(sql`${table.verifiedAt} is not null`),
    check(
      'actions_done_at_check',
      sql`(${table.status} in ('done', 'verified')) = (${table.doneAt} is not null)`,
    ),
  ],
);
