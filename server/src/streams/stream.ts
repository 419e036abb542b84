import type { Actor, AuditEvent, Collection, Instant } from '@rondel/domain';
import { and, eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Executor } from '../database/database.js';
import {
  type BulkWrite,
  defineInsert,
  definePreparedQuery,
  defineUpdate,
  executeWrites,
  inPlaceholder,
  requireRow,
} from '../database/queries.js';
import { auditEvents, streams, syncEntries } from '../database/schema/streams.js';
import { hashAuditRow, type UnhashedAuditRow } from '../records/hashes.js';

export interface PublishedRecord {
  id: string;
  /** See `syncEntries`. */
  userId?: string;
  ownerId?: string;
}

/** What the streams of one transaction have in common. */
export interface TransactionScope {
  db: Executor;
  orgId: string;
}

export type AdministrativeEvent = Pick<AuditEvent, 'entityType' | 'entityId' | 'kind'> &
  Partial<Pick<AuditEvent, 'changes' | 'note'>> & { entityName: string };

const getLockQuery = definePreparedQuery(db =>
  db
    .select()
    .from(streams)
    .where(and(eq(streams.id, sql.placeholder('id')), eq(streams.orgId, sql.placeholder('orgId'))))
    .for('no key update')
    .prepare('lock_stream'),
);

const getTryLockQuery = definePreparedQuery(db =>
  db
    .select()
    .from(streams)
    .where(and(inPlaceholder(streams.id, 'ids'), eq(streams.orgId, sql.placeholder('orgId'))))
    .for('no key update', { skipLocked: true })
    .prepare('try_lock_streams'),
);

const buildHeadUpdate = defineUpdate(streams, ['version', 'auditSequence', 'auditHash']);
const buildEntriesUpsert = defineInsert(syncEntries, {
  target: [syncEntries.streamId, syncEntries.collection, syncEntries.recordId],
});
const buildAuditEventsInsert = defineInsert(auditEvents);

/** A locked project or organisation. It buffers sync entries and audit events until `flushStreams`. */
export class Stream {
  readonly receivedAt: Instant = new Date().toISOString();
  private readonly entries = new Map<string, typeof syncEntries.$inferSelect>();
  private readonly auditRows: (typeof auditEvents.$inferSelect)[] = [];
  private readonly deferredWrites: BulkWrite[] = [];

  private constructor(
    /** The transaction that holds the lock. */
    readonly db: Executor,
    private readonly head: typeof streams.$inferSelect,
  ) {}

  static async acquireLock(db: Executor, orgId: string, id: string): Promise<Stream> {
    return new Stream(db, requireRow(await getLockQuery(db).execute({ id, orgId })));
  }

  /** Locks the streams among `ids` that no other transaction holds, without waiting for the rest. */
  static async tryAcquireLocks(db: Executor, orgId: string, ids: string[]): Promise<Stream[]> {
    const heads = await getTryLockQuery(db).execute({ ids, orgId });
    return heads.map(head => new Stream(db, head));
  }

  /** The id of the project, or of the organisation for its own stream. */
  get id(): string {
    return this.head.id;
  }

  get orgId(): string {
    return this.head.orgId;
  }

  get hasAdvanced(): boolean {
    return this.entries.size > 0 || this.auditRows.length > 0;
  }

  /** Makes phones pull `record`. Call it for an inserted, updated or deleted record alike. */
  publishRecord(collection: Exclude<Collection, 'auditEvents'>, record: PublishedRecord): void {
    this.head.version += 1;
    this.entries.set(`${collection}:${record.id}`, {
      orgId: this.orgId,
      streamId: this.id,
      collection,
      recordId: record.id,
      version: this.head.version,
      userId: record.userId ?? null,
      ownerId: record.ownerId ?? null,
      writtenAt: this.receivedAt,
    });
  }

  /** Adds `event` to the stream's hash chain. */
  appendAuditEvent(
    event: AuditEvent &
      Partial<Pick<UnhashedAuditRow, 'entityName' | 'contentHash' | 'signatureHash'>>,
  ): void {
    this.head.auditSequence += 1;
    const row: UnhashedAuditRow = {
      entityName: null,
      contentHash: null,
      signatureHash: null,
      orgId: this.orgId,
      streamId: this.id,
      sequence: this.head.auditSequence,
      receivedAt: this.receivedAt,
      ...event,
    };
    this.head.auditHash = hashAuditRow(row, this.head.auditHash);
    this.auditRows.push({ hash: this.head.auditHash, ...row });
  }

  appendAdministrativeEvent(actor: Actor, event: AdministrativeEvent): void {
    this.appendAuditEvent({
      ...event,
      id: randomUUID(),
      projectId: this.id === this.orgId ? null : this.id,
      changes: event.changes ?? [],
      note: event.note ?? null,
      userId: actor.userId,
      apiKeyId: actor.apiKeyId,
      actorName: actor.name,
      isAfterAccessLoss: false,
      at: this.receivedAt,
    });
  }

  /** Runs `write` with `flushStreams`, which saves a round trip. Until then, no query sees its rows. */
  deferWrite(write: BulkWrite): void {
    this.deferredWrites.push(write);
  }

  listBufferedWrites(): BulkWrite[] {
    return [
      ...this.deferredWrites,
      buildEntriesUpsert([...this.entries.values()]),
      buildAuditEventsInsert(this.auditRows),
      ...(this.hasAdvanced ? [buildHeadUpdate(this.head)] : []),
    ];
  }
}

/** Call once, as the last step of the transaction that locked `lockedStreams`. */
export function flushStreams(db: Executor, lockedStreams: Stream[]): Promise<void> {
  const writes = lockedStreams.flatMap(stream => stream.listBufferedWrites());
  return executeWrites(db, writes);
}
