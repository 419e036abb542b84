import type { AuditEvent, Collection, RecordSet } from '@rondel/domain';
import type { Executor } from '../database/database.js';
import type { StreamPosition } from '../database/schema/streams.js';
import { readRecords } from '../records/record-reader.js';
import { type FeedEntry, readFeedAuditEvents, readFeedEntries } from './feed-queries.js';
import type { SyncPage } from './sync.schemas.js';

const PAGE_RECORD_COUNT = 1000;

/** Reading a page advances `position` towards `head`. */
export interface StreamProgress {
  streamId: string;
  position: StreamPosition;
  head: StreamPosition;
}

export type FeedPage = Pick<SyncPage, 'records' | 'deletions'>;

async function readNextEntries(
  db: Executor,
  streams: StreamProgress[],
  userId: string,
): Promise<FeedEntry[]> {
  const entries: FeedEntry[] = [];
  for (const { streamId, position, head } of streams) {
    const limit = PAGE_RECORD_COUNT - entries.length;
    if (limit > 0 && position.version < head.version) {
      const rows = await readFeedEntries(db, { streamId, after: position.version, limit }, userId);
      position.version = rows[limit - 1]?.version ?? head.version;
      entries.push(...rows);
    }
  }
  return entries;
}

async function readNextAuditEvents(
  db: Executor,
  streams: StreamProgress[],
  maxCount: number,
): Promise<AuditEvent[]> {
  const events: AuditEvent[] = [];
  for (const { streamId, position, head } of streams) {
    const limit = maxCount - events.length;
    if (limit > 0 && position.auditSequence < head.auditSequence) {
      const rows = await readFeedAuditEvents(db, {
        streamId,
        after: position.auditSequence,
        limit,
      });
      position.auditSequence = rows[limit - 1]?.sequence ?? head.auditSequence;
      events.push(...rows.map(row => row.event));
    }
  }
  return events;
}

async function addCollection<Name extends Collection>(
  db: Executor,
  page: FeedPage,
  collection: Name,
  ids: string[],
): Promise<void> {
  const records = await readRecords(db, collection, ids);
  const recordsById = new Map(records.map(record => [record.id, record]));
  // In the feed's order, neighbouring records share more bytes and the page compresses better.
  const orderedRecords = ids.flatMap(id => recordsById.get(id) ?? []);
  Object.assign<RecordSet, RecordSet>(page.records, { [collection]: orderedRecords });
  page.deletions.push(...ids.filter(id => !recordsById.has(id)).map(id => ({ collection, id })));
}

/** Reads records first, and fills the rest of the page with audit events. */
export async function readFeedPage(
  db: Executor,
  streams: StreamProgress[],
  userId: string,
): Promise<FeedPage> {
  const entries = await readNextEntries(db, streams, userId);
  const auditEvents = await readNextAuditEvents(db, streams, PAGE_RECORD_COUNT - entries.length);
  const page: FeedPage = { records: auditEvents.length > 0 ? { auditEvents } : {}, deletions: [] };
  for (const collection of new Set(entries.map(entry => entry.collection))) {
    const ids = entries
      .filter(entry => entry.collection === collection)
      .map(entry => entry.recordId);
    await addCollection(db, page, collection, ids);
  }
  return page;
}
