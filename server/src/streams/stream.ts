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

const buildHeadUpdate = defineUpdate(streams, ['version', 'auditSequence', 'auditHash']);
const buildEntriesUpsert = defineInsert(syncEntries, {
  target: [syncEntries.streamId, syncEntries.collection, syncEntries.recordId],
});
const buildAuditEventsInsert = defineInsert(auditEvents);

/** A locked project or organisation. It buffers sync entries and audit events until `flushWrites`. */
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

  /** The id of the project, or of the organisation for its own stream. */
  get id(): string {
    return this.head.id;
  }

  get orgId(): string {
    return this.head.orgId;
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
      ...event,
      orgId: this.orgId,
      streamId: this.id,
      sequence: this.head.auditSequence,
      receivedAt: this.receivedAt,
    };
    this.head.auditHash = hashAuditRow(row, this.head.auditHash);
    this.auditRows.push({ ...row, hash: this.head.auditHash });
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

  /** Runs `write` with `flushWrites`, which saves a round trip. Until then, no query sees its rows. */
  deferWrite(write: BulkWrite): void {
    this.deferredWrites.push(write);
  }

  /** Returns whether the stream has advanced. */
  async flushWrites(): Promise<boolean> {
    const hasAdvanced = this.entries.size > 0 || this.auditRows.length > 0;
    await executeWrites(this.db, [
      ...this.deferredWrites,
      buildEntriesUpsert([...this.entries.values()]),
      buildAuditEventsInsert(this.auditRows),
      ...(hasAdvanced ? [buildHeadUpdate(this.head)] : []),
    ]);
    return hasAdvanced;
  }
}
