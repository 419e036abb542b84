import { RECEIPT_TARGET_TYPES } from '@rondel/domain';
import { index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, NOW } from '../columns.js';
import { media } from './media.js';
import { referenceUser } from './organisations.js';
import { buildProjectColumns } from './projects.js';

/** Holds each document's current revision. */
export const documents = pgTable(
  'documents',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...buildProjectColumns(),
    title: text().notNull(),
    revision: integer().notNull(),
    mediaId: uuid()
      .notNull()
      .references(() => media.id),
    contentType: text().notNull(),
    byteCount: integer().notNull(),
    publishedAt: instant().notNull().default(NOW),
  },
  table => [index().on(table.projectId)],
);

export const receiptTargetTypeEnum = pgEnum('receipt_target_type', RECEIPT_TARGET_TYPES);

export const readReceipts = pgTable(
  'read_receipts',
  {
    id: uuid().primaryKey(),
    ...buildProjectColumns(),
    userId: referenceUser().notNull(),
    targetType: receiptTargetTypeEnum().notNull(),
    targetId: uuid().notNull(),
    revision: integer().notNull(),
    openedAt: instant().notNull(),
  },
  table => [index().on(table.targetId, table.revision)],
);
