import type { Photo } from '@rondel/domain';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

// These tables hold state of this phone that never syncs.

/** Text that the user typed and has not sent, such as a message. */
export const textDrafts = sqliteTable('text_drafts', {
  key: text().primaryKey(),
  text: text().notNull(),
  photo: text({ mode: 'json' }).$type<Photo>(),
});

/** The resolved conflicts whose answers the user has compared. */
export const reviewedConflicts = sqliteTable('reviewed_conflicts', {
  auditEventId: text().primaryKey(),
});

/** Reminders given to the operating system. One that it no longer lists as scheduled has fired. */
export const localReminders = sqliteTable('local_reminders', {
  id: text().primaryKey(),
  title: text().notNull(),
  body: text().notNull(),
  firesAt: text().notNull(),
});

export type LocalReminder = typeof localReminders.$inferSelect;
