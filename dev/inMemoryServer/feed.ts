import type { SyncPage } from '@rondel/api-client';
import type { RecordSet, User } from '@rondel/domain';
import { v4 as generateId } from 'uuid';
import type { FeedEntry, ServerStore } from './ServerStore';

const ORGANISATION_STREAM = 'organisation';

/** The last delivered version of each stream. */
type Positions = Record<string, number>;

function getStreamKey({ collection, record }: FeedEntry): string {
  if (collection === 'projects') {
    return record.id;
  }
  const stream = ('projectId' in record && record.projectId) || ORGANISATION_STREAM;
  return collection === 'auditEvents' ? `audit:${stream}` : stream;
}

/** Records come first and audit events last. */
function listStreamKeys(store: ServerStore, user: User): string[] {
  const projectIds = store.listProjectIds(user);
  return [ORGANISATION_STREAM, ...projectIds, ...projectIds.map(id => `audit:${id}`)];
}

function isVisible({ collection, record }: FeedEntry, user: User): boolean {
  const isPersonal = ['notifications', 'favourites', 'readReceipts'].includes(collection);
  return !isPersonal || ('userId' in record && record.userId === user.id);
}

function listUndeliveredEntries(store: ServerStore, user: User, positions: Positions): FeedEntry[] {
  const entries = [...store.tables.entries.values()].filter(entry => isVisible(entry, user));
  const streams = store.isPlanLapsed() ? [ORGANISATION_STREAM] : listStreamKeys(store, user);
  return streams.flatMap(stream =>
    entries.filter(
      entry => entry.version > (positions[stream] ?? 0) && getStreamKey(entry) === stream,
    ),
  );
}

function groupRecords(entries: FeedEntry[]): RecordSet {
  const liveEntries = entries.filter(entry => !entry.isDeleted);
  return Object.fromEntries(
    [...new Set(liveEntries.map(entry => entry.collection))].map(collection => [
      collection,
      liveEntries.filter(entry => entry.collection === collection).map(entry => entry.record),
    ]),
  );
}

function readCursor(store: ServerStore, user: User, cursor: string | null): Positions | undefined {
  return cursor ? store.tables.cursors.get(`${user.id}:${cursor}`) : {};
}

/** A stream that the user has left is dropped, so joining again starts at zero. */
function saveCursor(store: ServerStore, user: User, start: Positions, page: FeedEntry[]): string {
  const positions = Object.fromEntries([
    ...listStreamKeys(store, user).map(stream => [stream, start[stream] ?? 0]),
    ...page.map(entry => [getStreamKey(entry), entry.version]),
  ]);
  const cursor = generateId();
  store.tables.cursors.set(`${user.id}:${cursor}`, positions);
  return cursor;
}

export function pullPage(
  store: ServerStore,
  user: User,
  since: string | null,
  pageRecordCount: number,
): SyncPage {
  const positions = readCursor(store, user, since);
  const entries = positions ? listUndeliveredEntries(store, user, positions) : [];
  const page = entries.slice(0, pageRecordCount);
  const remainingVersionCount = entries
    .slice(pageRecordCount)
    .filter(entry => entry.collection !== 'auditEvents').length;
  return {
    cursor: positions ? saveCursor(store, user, positions, page) : null,
    requiresFullSync: !positions,
    hasMore: entries.length > pageRecordCount,
    hasMoreRecords: remainingVersionCount > 0,
    remainingVersionCount,
    projectIds: store.listProjectIds(user),
    records: groupRecords(page),
    deletions: page
      .filter(entry => entry.isDeleted)
      .map(({ collection, record }) => ({ collection, id: record.id })),
    serverTime: store.getNow(),
  };
}

export function hasChanges(store: ServerStore, userId: string, since: string | null): boolean {
  const user = store.getRecord('users', userId);
  const positions = readCursor(store, user, since) ?? {};
  return (
    Object.keys(positions).length !== listStreamKeys(store, user).length ||
    listUndeliveredEntries(store, user, positions).length > 0
  );
}
