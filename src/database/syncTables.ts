import type { Change, Collection, RejectionCode } from '@rondel/domain';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * - `unsent`: never sent, so later edits may still join it.
 * - `sent`: the server may or may not have it.
 * - `acknowledged`: applied on the server, not pulled yet.
 * - `confirmed`: pulled. Kept for a while in case the server is restored from a backup.
 * - `rejected`: kept until the user has seen it.
 */
export type OutboxState = 'unsent' | 'sent' | 'acknowledged' | 'confirmed' | 'rejected';

export const outbox = sqliteTable(
  'outbox',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    state: text().$type<OutboxState>().notNull(),
    rejectionCode: text().$type<RejectionCode>(),
    /** The user has seen the rejection. */
    isDismissed: integer({ mode: 'boolean' }).notNull().default(false),
    clientId: text().notNull().unique('outbox_client_id_unique'),
    projectId: text(),
    /** The top form or the action whose sync state the change affects, if any. */
    ownerId: text(),
    /** With `actionTitle`, describes a rejected change after its record has left the phone. */
    templateVersionId: text(),
    actionTitle: text(),
    /** When the server answered. */
    settledAt: text(),
    change: text({ mode: 'json' }).$type<Change>().notNull(),
  },
  table => [index('outbox_state_index').on(table.state)],
);

export type OutboxRow = typeof outbox.$inferSelect;

/** The last server version of each locally changed record. */
export const serverCopies = sqliteTable(
  'server_copies',
  {
    collection: text().$type<Collection>().notNull(),
    id: text().notNull(),
    /** JSON, or null when the server does not have the record. */
    data: text(),
  },
  table => [primaryKey({ columns: [table.collection, table.id] })],
);

/** A file is `unattached` until a change refers to it. */
export type UploadState = 'unattached' | 'pending' | 'stored' | 'rejected';

export const uploads = sqliteTable(
  'uploads',
  {
    mediaId: text().primaryKey(),
    state: text().$type<UploadState>().notNull(),
    /** A server error code, or `file_missing`. */
    rejectionCode: text(),
    isDismissed: integer({ mode: 'boolean' }).notNull().default(false),
    contentType: text().notNull(),
    projectId: text(),
    ownerId: text(),
    updatedAt: text().notNull(),
  },
  table => [index('uploads_state_index').on(table.state)],
);

export type UploadRow = typeof uploads.$inferSelect;

/** Holds exactly one row. */
export const syncMetadata = sqliteTable('sync_metadata', {
  /** Part of the cursor's storage key, so that a cursor cannot outlive its data. */
  databaseId: text().primaryKey(),
  /** Server time minus device time at the last pull. */
  clockOffsetMs: integer().notNull().default(0),
  isFullSyncRunning: integer({ mode: 'boolean' }).notNull().default(false),
  /** When a pull last delivered every record. */
  lastSyncAt: text(),
  syncFailingSince: text(),
  uploadFailingSince: text(),
  /** The projects that may have records here. An interrupted pull can lack the project's own record. */
  storedProjectIds: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
  prunedAt: text(),
});

export type SyncMetadata = typeof syncMetadata.$inferSelect;
