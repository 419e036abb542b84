import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.js';
import { notificationKindEnum } from './messages.js';
import { referenceOrganisation, referenceUser } from './organisations.js';

/** The values from which each sent reminder's id was derived, so that SQL can find the unsent ones. */
export const sentReminders = pgTable(
  'sent_reminders',
  {
    orgId: referenceOrganisation(),
    targetId: uuid().notNull(),
    assigneeId: referenceUser().notNull(),
    dueAt: instant().notNull(),
    kind: notificationKindEnum().notNull(),
  },
  table => [primaryKey({ columns: [table.targetId, table.assigneeId, table.dueAt, table.kind] })],
);
