import { type Column, getTableColumns, getTableName, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { ApiError } from '../http/api-error.js';
import type { Executor } from './database.js';

/** Builds a prepared query once for each executor, because building costs more than running it. */
export function definePreparedQuery<Query>(
  buildQuery: (db: Executor) => Query,
): (db: Executor) => Query {
  const queries = new WeakMap<Executor, Query>();
  return db => {
    const query = queries.get(db) ?? buildQuery(db);
    queries.set(db, query);
    return query;
  };
}

/** `column = any($placeholderName)`: an `inArray` whose SQL does not depend on the list's length. */
export function inPlaceholder(column: Column, placeholderName: string): SQL {
  return sql`${column} = any(${sql.placeholder(placeholderName)})`;
}

export type BulkInsert<Table extends PgTable> = (
  db: Executor,
  rows: Table['$inferSelect'][],
) => Promise<void>;

interface UpsertOptions {
  target: PgColumn[];
  /** Limits which existing rows are overwritten. */
  setWhere?: SQL;
}

/**
 * Returns a function that inserts any number of rows through one prepared statement and one JSON
 * parameter. With `upsert`, it overwrites the rows that conflict on `upsert.target`.
 */
export function defineBulkInsert<Table extends PgTable>(
  table: Table,
  upsert?: UpsertOptions,
): BulkInsert<Table> {
  const columns = Object.entries<Column>(getTableColumns(table));
  const definitions = sql.raw(
    columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`).join(', '),
  );
  const source = sql`select * from json_to_recordset(${sql.placeholder('rows')}) as source(${definitions})`;
  const set = Object.fromEntries(
    columns.map(([key]) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`]),
  );
  const getQuery = definePreparedQuery(db => {
    const insert = db.insert<PgTable>(table).select(source);
    return upsert
      ? insert.onConflictDoUpdate({ ...upsert, set }).prepare(`upsert_${getTableName(table)}`)
      : insert.prepare(`insert_${getTableName(table)}`);
  });
  return async (db, rows) => {
    if (rows.length > 0) {
      await getQuery(db).execute({ rows: JSON.stringify(rows) });
    }
  };
}

/** Returns the first row, or throws `not_found`. */
export function requireRow<Row>([row]: Row[]): Row {
  if (row === undefined) {
    throw new ApiError('not_found');
  }
  return row;
}
