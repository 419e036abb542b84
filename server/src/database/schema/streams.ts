import {
  AUDIT_ENTITY_TYPES,
  AUDIT_KINDS,
  COLLECTIONS,
  type RejectionCode,
  type ValueChange,
} from '@rondel/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  foreignKey,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, NOW } from '../columns.js';
import { referenceOrganisation, referenceUser } from './organisations.js';

export const collectionEnum = pgEnum('collection', COLLECTIONS);
export const auditEntityTypeEnum = pgEnum('audit_entity_type', AUDIT_ENTITY_TYPES);
export const auditKindEnum = pgEnum('audit_kind', AUDIT_KINDS);

/** One row for each project and organisation, with the same id. Its row lock orders their writes. */
export const streams = pgTable(
  'streams',
  {
    id: uuid().primaryKey(),
    orgId: referenceOrganisation(),
    version: bigint({ mode: 'number' }).notNull().default(0),
    auditSequence: bigint({ mode: 'number' }).notNull().default(0),
    /** The hash of the newest audit event, or empty. */
    auditHash: text().notNull().default(''),
  },
  table => [index().on(table.orgId)],
);

/** Both ids come from the locked `streams` row, so only the audit trail pays for a foreign key. */
const buildStreamColumns = () => ({ orgId: uuid().notNull(), streamId: uuid().notNull() });

/** The latest version of each record. An entry whose record no longer exists is a tombstone. */
export const syncEntries = pgTable(
  'sync_entries',
  {
    ...buildStreamColumns(),
    collection: collectionEnum().notNull(),
    recordId: text().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
    /** When set, the only user who receives the record. */
    userId: uuid(),
    /** The submission or action with which the record leaves the retention window, if any. */
    ownerId: uuid(),
    writtenAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.streamId, table.collection, table.recordId] }),
    index().on(table.streamId, table.version),
  ],
);

export const auditEvents = pgTable(
  'audit_events',
  {
    id: uuid().primaryKey(),
    ...buildStreamColumns(),
    /** Consecutive within a stream, from 1. */
    sequence: bigint({ mode: 'number' }).notNull(),
    /** Equals `streamId`, or is null on an organisation's stream. */
    projectId: uuid(),
    entityType: auditEntityTypeEnum().notNull(),
    entityId: uuid().notNull(),
    /** Administrative events: the entity's name at the time. */
    entityName: text(),
    kind: auditKindEnum().notNull(),
    changes: jsonb().$type<ValueChange[]>().notNull(),
    note: text(),
    userId: referenceUser(),
    apiKeyId: uuid(),
    actorName: text().notNull(),
    isAfterAccessLoss: boolean().notNull(),
    at: instant().notNull(),
    receivedAt: instant().notNull(),
    /** `signed` events: the form's content hash, which ties the signed content into the chain. */
    contentHash: text(),
    /** `signed` and `countersigned` events: the hash of the signature's row. */
    signatureHash: text(),
    hash: text().notNull(),
  },
  table => [
    foreignKey({ columns: [table.streamId], foreignColumns: [streams.id] }),
    uniqueIndex().on(table.streamId, table.sequence),
    index().on(table.entityId),
    index().on(table.orgId, table.receivedAt),
    index('audit_events_administrative_index')
      .on(table.orgId, table.receivedAt)
      .where(sql`${table.entityName} is not null`),
  ],
);

export const processedChanges = pgTable('processed_changes', {
  clientId: uuid().primaryKey(),
  ...buildStreamColumns(),
  /** Null when the change was applied. */
  rejectionCode: text().$type<RejectionCode>(),
});

export interface StreamPosition {
  version: number;
  auditSequence: number;
}

/** Keyed by stream id. */
export type StreamPositions = Record<string, StreamPosition>;

export const syncCursors = pgTable(
  'sync_cursors',
  {
    id: uuid().primaryKey(),
    orgId: referenceOrganisation(),
    userId: referenceUser().notNull(),
    authSessionId: uuid().notNull(),
    /** The cursor of the pull that returned this one. */
    previousId: uuid(),
    positions: jsonb().$type<StreamPositions>().notNull(),
    createdAt: instant().notNull().default(NOW),
  },
  table => [index().on(table.authSessionId)],
);
