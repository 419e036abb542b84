import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { requireRow } from '../database/queries.js';
import { groups } from '../database/schema/organisations.js';
import { buildOrder, containsText, getPageOffset, type Page } from '../http/pagination.js';
import type { Stream } from '../streams/stream.js';
import type { GroupListItem, GroupQuery } from './groups.schemas.js';

const listItemColumns = {
  id: groups.id,
  name: groups.name,
  memberIds: sql<string[]>`array(select user_id from group_members where group_id = groups.id)`,
  projectIds: sql<
    string[]
  >`array(select project_id from project_groups where group_id = groups.id)`,
};

export async function readGroup({ db, orgId }: Stream, groupId: string): Promise<GroupListItem> {
  return requireRow(
    await db
      .select(listItemColumns)
      .from(groups)
      .where(and(eq(groups.id, groupId), eq(groups.orgId, orgId))),
  );
}

export async function readGroupPage(
  db: Executor,
  orgId: string,
  query: GroupQuery,
): Promise<Page<GroupListItem>> {
  const isListed = and(eq(groups.orgId, orgId), containsText([groups.name], query.search));
  const items = await db
    .select(listItemColumns)
    .from(groups)
    .where(isListed)
    .orderBy(buildOrder(groups[query.sort], query))
    .limit(query.pageSize)
    .offset(getPageOffset(query));
  return { items, totalCount: await db.$count(groups, isListed) };
}
