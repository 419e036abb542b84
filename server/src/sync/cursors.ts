import { and, eq, isNull, lt, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { validate as isUuid } from 'uuid';
import type { Caller } from '../auth/access.js';
import type { Executor } from '../database/database.js';
import { definePreparedQuery } from '../database/queries.js';
import { projectMembers } from '../database/schema/projects.js';
import { type StreamPositions, streams, syncCursors } from '../database/schema/streams.js';

const CURSOR_LIFETIME_DAYS = 60;

const getCursorQuery = definePreparedQuery(db =>
  db
    .select({ positions: syncCursors.positions })
    .from(syncCursors)
    .where(
      and(
        eq(syncCursors.id, sql.placeholder('cursor')),
        eq(syncCursors.userId, sql.placeholder('userId')),
      ),
    )
    .prepare('read_sync_cursor'),
);

const getHeadsQuery = definePreparedQuery(db => {
  const projectIds = db
    .select({ id: projectMembers.projectId })
    .from(projectMembers)
    .where(
      and(
        eq(projectMembers.userId, sql.placeholder('userId')),
        isNull(projectMembers.accessLostAt),
      ),
    );
  return db
    .select({ id: streams.id, version: streams.version, auditSequence: streams.auditSequence })
    .from(streams)
    .where(sql`${streams.id} = any(array${projectIds} || ${sql.placeholder('orgId')}::uuid)`)
    .orderBy(sql`${streams.id} <> ${streams.orgId}`, streams.id)
    .prepare('read_stream_heads');
});

/**
 * Also deletes the auth session's replaced cursors. A phone pulls from `previousCursor` before it
 * has saved that cursor, so the one that led to it stays valid too.
 */
const getInsertQuery = definePreparedQuery(db => {
  const savedCursor = db
    .select({ id: syncCursors.previousId })
    .from(syncCursors)
    .where(eq(syncCursors.id, sql.placeholder('previousCursor')));
  const savedTime = db
    .select({ createdAt: syncCursors.createdAt })
    .from(syncCursors)
    .where(eq(syncCursors.id, savedCursor));
  const deleteReplaced = db
    .delete(syncCursors)
    .where(
      and(
        eq(syncCursors.authSessionId, sql.placeholder('authSessionId')),
        lt(syncCursors.createdAt, savedTime),
      ),
    );
  return db
    .with(db.$with('replaced').as(deleteReplaced))
    .insert(syncCursors)
    .values({
      id: sql.placeholder('id'),
      orgId: sql.placeholder('orgId'),
      userId: sql.placeholder('userId'),
      authSessionId: sql.placeholder('authSessionId'),
      previousId: sql.placeholder('previousCursor'),
      positions: sql.placeholder('positions'),
    })
    .prepare('insert_sync_cursor');
});

/** Returns no positions without a `cursor`, and null for one that the server does not know. */
export async function readCursor(
  db: Executor,
  { userId }: Caller,
  cursor: string | undefined,
): Promise<StreamPositions | null> {
  if (!cursor) {
    return {};
  }
  const [row] = isUuid(cursor) ? await getCursorQuery(db).execute({ cursor, userId }) : [];
  return row?.positions ?? null;
}

/** Returns the latest position of each of the caller's streams, the organisation's first. */
export async function readStreamHeads(
  db: Executor,
  { userId, orgId }: Caller,
): Promise<StreamPositions> {
  const rows = await getHeadsQuery(db).execute({ userId, orgId });
  return Object.fromEntries(rows.map(({ id, ...position }) => [id, position]));
}

export async function insertCursor(
  db: Executor,
  caller: Caller,
  positions: StreamPositions,
  previousCursor: string | undefined,
): Promise<string> {
  const id = randomUUID();
  await getInsertQuery(db).execute({
    ...caller,
    id,
    positions,
    previousCursor: previousCursor || null,
  });
  return id;
}

export async function deleteExpiredCursors(db: Executor): Promise<void> {
  await db
    .delete(syncCursors)
    .where(lt(syncCursors.createdAt, sql`now() - make_interval(days => ${CURSOR_LIFETIME_DAYS})`));
}
