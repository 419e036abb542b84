import { integer, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, NOW } from '../columns.js';
import { apiKeys } from './api-keys.js';
import { referenceOrganisation } from './organisations.js';
import { collectionEnum, type StreamPositions, streams } from './streams.js';

/** The id that another system gives a record. It is unique within a stream and a collection. */
export const externalIds = pgTable(
  'external_ids',
  {
    orgId: referenceOrganisation(),
    streamId: uuid()
      .notNull()
      .references(() => streams.id),
    collection: collectionEnum().notNull(),
    recordId: uuid().notNull(),
    externalId: text().notNull(),
  },
  table => [
    primaryKey({ columns: [table.recordId, table.collection] }),
    uniqueIndex().on(table.externalId, table.collection, table.streamId),
  ],
);

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    orgId: referenceOrganisation(),
    apiKeyId: uuid()
      .notNull()
      .references(() => apiKeys.id),
    key: text().notNull(),
    requestHash: text().notNull(),
    responseStatus: integer().notNull(),
    responseBody: jsonb().$type<object>().notNull(),
    createdAt: instant().notNull().default(NOW),
  },
  table => [primaryKey({ columns: [table.apiKeyId, table.key] })],
);

export const changeFeedCursors = pgTable('change_feed_cursors', {
  id: uuid().primaryKey().defaultRandom(),
  orgId: referenceOrganisation(),
  positions: jsonb().$type<StreamPositions>().notNull(),
  lastUsedAt: instant().notNull().default(NOW),
});
