import { and, eq, gt, inArray, ne, sql } from 'drizzle-orm';
import type { ApiKeyCaller } from '../../auth/access.js';
import { compareIfSet } from '../../database/filters.js';
import type { Executor } from '../../database/database.js';
import {
  auditEvents,
  type StreamPosition,
  type StreamPositions,
  streams,
  syncEntries,
} from '../../database/schema/streams.js';
import { matchKeyProjects } from '../common/resource-definition.js';
import type { ChangeFeedQuery } from './change-feed.schemas.js';
import { FEED_COLLECTIONS, type FeedEntry } from './feed-items.js';

type Counter = keyof StreamPosition;
type EntryReader = (
  db: Executor,
  streamId: string,
  after: number,
  limit: number,
) => Promise<FeedEntry[]>;

interface EntryPage {
  entries: FeedEntry[];
  nextPositions: StreamPositions;
  hasMore: boolean;
}

const START_POSITION: StreamPosition = { version: 0, auditSequence: 0 };

const ENTRY_READERS: Record<Counter, EntryReader> = {
  version: (db, streamId, after, limit) =>
    db
      .select({
        collection: syncEntries.collection,
        recordId: syncEntries.recordId,
        changedAt: syncEntries.writtenAt,
        position: syncEntries.version,
      })
      .from(syncEntries)
      .where(
        and(
          eq(syncEntries.streamId, streamId),
          gt(syncEntries.version, after),
          inArray(syncEntries.collection, FEED_COLLECTIONS),
        ),
      )
      .orderBy(syncEntries.version)
      .limit(limit),
  auditSequence: (db, streamId, after, limit) =>
    db
      .select({
        collection: sql<'auditEvents'>`'auditEvents'`,
        recordId: auditEvents.id,
        changedAt: auditEvents.receivedAt,
        position: auditEvents.sequence,
      })
      .from(auditEvents)
      .where(and(eq(auditEvents.streamId, streamId), gt(auditEvents.sequence, after)))
      .orderBy(auditEvents.sequence)
      .limit(limit),
};

/**
 * Reads the entries after `positions`. A stream's counters advance under its lock, so they commit in
 * order and no entry can appear behind a position. A stream or counter that `query` or the key
 * leaves out keeps its position. `db` must be a snapshot.
 */
export async function readEntryPage(
  db: Executor,
  apiKey: ApiKeyCaller,
  positions: StreamPositions,
  query: ChangeFeedQuery,
): Promise<EntryPage> {
  const heads = await db
    .select()
    .from(streams)
    .where(
      and(
        eq(streams.orgId, apiKey.orgId),
        matchKeyProjects(apiKey, streams.id),
        compareIfSet(eq, streams.id, query.projectId),
      ),
    )
    // The organisation's stream comes first, because the others refer to its users and templates.
    .orderBy(ne(streams.id, streams.orgId), streams.id);
  const counters: Counter[] = query.includeAuditEvents ? ['version', 'auditSequence'] : ['version'];
  const entries: FeedEntry[] = [];
  const nextPositions = { ...positions };

  for (const head of heads) {
    const position = { ...(positions[head.id] ?? START_POSITION) };
    nextPositions[head.id] = position;
    for (const counter of counters.filter(name => position[name] < head[name])) {
      const capacity = query.limit - entries.length;
      const rows = await ENTRY_READERS[counter](db, head.id, position[counter], capacity + 1);
      entries.push(...rows.slice(0, capacity));
      const firstUnreadRow = rows[capacity];
      if (firstUnreadRow) {
        position[counter] = firstUnreadRow.position - 1;
        return { entries, nextPositions, hasMore: true };
      }
      position[counter] = head[counter];
    }
  }
  return { entries, nextPositions, hasMore: false };
}
