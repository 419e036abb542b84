import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.js';
import { buildProjectColumns } from './projects.js';
import { referenceSubmission } from './submissions.js';

export const executionSteps = pgTable(
  'execution_steps',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...buildProjectColumns(),
    title: text().notNull(),
    plannedAt: instant().notNull(),
    startedAt: instant(),
    actualAt: instant(),
    linkedSubmissionId: referenceSubmission(),
  },
  table => [index().on(table.projectId, table.plannedAt), index().on(table.linkedSubmissionId)],
);
