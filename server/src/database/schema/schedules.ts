import { boolean, index, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import type { Recurrence } from '../../schedules/schedules.schemas.js';
import { instant, NOW } from '../columns.js';
import { equipment } from './equipment.js';
import { referenceUser } from './organisations.js';
import { buildProjectColumns } from './projects.js';
import { referenceSubmission } from './submissions.js';
import { templates } from './templates.js';

export const schedules = pgTable(
  'schedules',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...buildProjectColumns(),
    templateId: uuid()
      .notNull()
      .references(() => templates.id),
    assigneeId: referenceUser(),
    equipmentId: uuid().references(() => equipment.id),
    recurrence: jsonb().$type<Recurrence>().notNull(),
    isPaused: boolean().notNull(),
    /** Every occurrence due at or before this instant has been handled. */
    generatedUntil: instant().notNull(),
    createdAt: instant().notNull().default(NOW),
    /** A deleted schedule keeps its row, so that its occurrences stay in the dashboard. */
    deletedAt: instant(),
  },
  table => [index().on(table.projectId)],
);

/** One row for each form that a schedule created. `dueAt` stays fixed when the form's due date moves. */
export const scheduleOccurrences = pgTable(
  'schedule_occurrences',
  {
    ...buildProjectColumns(),
    scheduleId: uuid()
      .notNull()
      .references(() => schedules.id),
    dueAt: instant().notNull(),
    submissionId: referenceSubmission().notNull(),
  },
  table => [
    primaryKey({ columns: [table.scheduleId, table.dueAt] }),
    index().on(table.orgId, table.dueAt),
    index().on(table.submissionId),
  ],
);
