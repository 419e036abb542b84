import type { Collection } from '@rondel/domain';
import { and, type Column, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { ApiKeyCaller } from '../../auth/access.js';
import type { Executor } from '../../database/database.js';
import { requireRow } from '../../database/queries.js';
import { ApiError, buildFieldError } from '../../http/api-error.js';
import type { CursorPage, ResourceQuery } from './common.schemas.js';
import { matchExternalId } from './external-ids.js';

export interface Resource {
  id: string;
}

/** How the API reads one kind of record. */
export interface ResourceDefinition<Item extends Resource> {
  collection: Collection;
  table: PgTable & { id: PgColumn; orgId: PgColumn };
  /** Columns that sort a list ahead of `id`. They must be immutable, in a table with no deletes. */
  sortColumns: PgColumn[];
  /** Matches the rows that a key limited to `projectIds` may read. */
  matchProjects: (projectIds: string[]) => SQL;
  /** Returns the items in any order. The caller is responsible for the access check. */
  readByIds: (db: Executor, ids: string[]) => Promise<Item[]>;
}

export function canAccessProject({ projectIds }: ApiKeyCaller, projectId: string): boolean {
  return projectIds === null || projectIds.includes(projectId);
}

export function matchKeyProjects({ projectIds }: ApiKeyCaller, column: Column): SQL | undefined {
  return projectIds === null ? undefined : inArray(column, projectIds);
}

function matchAccessibleRows(
  { orgId, projectIds }: ApiKeyCaller,
  { table, matchProjects }: ResourceDefinition<Resource>,
): SQL | undefined {
  return and(eq(table.orgId, orgId), projectIds === null ? undefined : matchProjects(projectIds));
}

export async function canAccessResource(
  db: Executor,
  apiKey: ApiKeyCaller,
  definition: ResourceDefinition<Resource>,
  id: string,
): Promise<boolean> {
  const { table } = definition;
  return (
    (await db.$count(table, and(eq(table.id, id), matchAccessibleRows(apiKey, definition)))) > 0
  );
}

/** Throws `not_found` for a record outside the key's organisation or projects. */
export async function readResource<Item extends Resource>(
  db: Executor,
  apiKey: ApiKeyCaller,
  definition: ResourceDefinition<Item>,
  id: string,
): Promise<Item> {
  if (!(await canAccessResource(db, apiKey, definition, id))) {
    throw new ApiError('not_found');
  }
  return requireRow(await definition.readByIds(db, [id]));
}

/** `cursor` is the id of the previous page's last row. */
async function matchRowsAfter(
  db: Executor,
  apiKey: ApiKeyCaller,
  definition: ResourceDefinition<Resource>,
  cursor: string,
): Promise<SQL> {
  const { table, sortColumns } = definition;
  if (sortColumns.length === 0) {
    return sql`${table.id} > ${cursor}`;
  }
  if (!(await canAccessResource(db, apiKey, definition, cursor))) {
    throw buildFieldError('cursor', 'unknown_cursor', `cursor=${cursor} is not from this list`);
  }
  const sortKey = sql.join([...sortColumns, table.id], sql`, `);
  return sql`(${sortKey}) > (select ${sortKey} from ${table} where ${table.id} = ${cursor})`;
}

export async function readResourcePage<Item extends Resource>(
  db: Executor,
  apiKey: ApiKeyCaller,
  definition: ResourceDefinition<Item>,
  { cursor, limit, externalId }: ResourceQuery,
  filters: (SQL | undefined)[] = [],
): Promise<CursorPage<Item>> {
  const { table, collection, sortColumns } = definition;
  const rows = await db
    .select({ id: sql<string>`${table.id}` })
    .from(table)
    .where(
      and(
        matchAccessibleRows(apiKey, definition),
        externalId ? matchExternalId(table.id, collection, externalId) : undefined,
        cursor ? await matchRowsAfter(db, apiKey, definition, cursor) : undefined,
        ...filters,
      ),
    )
    .orderBy(...sortColumns, table.id)
    .limit(limit + 1);
  const ids = rows.slice(0, limit).map(row => row.id);
  const itemsById = indexById(await definition.readByIds(db, ids));
  return {
    items: ids.flatMap(id => itemsById.get(id) ?? []),
    nextCursor: rows.length > limit ? (ids.at(-1) ?? null) : null,
  };
}

export function indexById<Item extends Resource>(items: Item[]): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}
