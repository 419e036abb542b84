import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { authSessions } from '../database/schema/auth.js';
import { users } from '../database/schema/organisations.js';
import { buildOrder, containsText, getPageOffset, type Page } from '../http/pagination.js';
import { recordColumns } from '../records/record-columns.js';
import type { UserListItem, UserQuery } from './users.schemas.js';

// The subqueries spell out their table names for the reason given at `recordColumns`.
const status = sql<UserListItem['status']>`case
  when users.removed_at is not null then 'removed'
  when exists (select from auth_sessions where auth_sessions.user_id = users.id) then 'active'
  else 'invited' end`;

const lastSyncAt =
  sql`(select max(last_sync_at) from auth_sessions where auth_sessions.user_id = users.id)`.mapWith(
    authSessions.lastSyncAt,
  );

const SORT_EXPRESSIONS = {
  displayName: users.displayName,
  role: users.role,
  lastSyncAt: sql`coalesce(${lastSyncAt}, '-infinity')`,
};

export async function readUserPage(
  db: Executor,
  orgId: string,
  query: UserQuery,
): Promise<Page<UserListItem>> {
  const isListed = and(
    eq(users.orgId, orgId),
    containsText([users.displayName, users.email], query.search),
    query.role ? eq(users.role, query.role) : undefined,
    query.status ? eq(status, query.status) : undefined,
    query.groupId ? sql`${query.groupId} = any(${recordColumns.users.groupIds})` : undefined,
  );
  const items = await db
    .select({ ...recordColumns.users, status, lastSyncAt })
    .from(users)
    .where(isListed)
    .orderBy(buildOrder(SORT_EXPRESSIONS[query.sort], query), users.displayName, users.id)
    .limit(query.pageSize)
    .offset(getPageOffset(query));
  return { items, totalCount: await db.$count(users, isListed) };
}
