import { type Column, getTableColumns, type Placeholder, type SQL, sql } from 'drizzle-orm';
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

type BuildStatement = (db: Executor, rows: Placeholder) => SQL;

/** A statement that takes any number of rows as one JSON parameter. `executeWrites` runs it. */
export interface BulkWrite {
  statementId: string;
  buildStatement: BuildStatement;
  rows: object[];
}

export type BuildInsert<Table extends PgTable> = (rows: Table['$inferSelect'][]) => BulkWrite;

interface UpsertOptions {
  target: PgColumn[];
  /** Limits which existing rows are overwritten. */
  setWhere?: SQL;
}

type PreparedWrites = { execute: (rowsByStatementId: Record<string, string>) => Promise<unknown> };

/** Keyed by the ids of the statements that each query combines. */
const getPreparedWrites = definePreparedQuery(() => new Map<string, PreparedWrites>());
let statementCount = 0;

function defineWrite(buildStatement: BuildStatement): (rows: object[]) => BulkWrite {
  statementCount += 1;
  // Short, because PostgreSQL truncates the name of a prepared statement to 63 characters.
  const statementId = `w${statementCount}`;
  return rows => ({ statementId, buildStatement, rows });
}

function buildColumnDefinitions(columns: [key: string, column: Column][]): SQL {
  return sql.raw(columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`).join(', '));
}

/** With `upsert`, the write overwrites the rows that conflict on `upsert.target`. */
export function defineInsert<Table extends PgTable>(
  table: Table,
  upsert?: UpsertOptions,
): BuildInsert<Table> {
  const columns = Object.entries<Column>(getTableColumns(table));
  const set = Object.fromEntries(
    columns.map(([key]) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`]),
  );
  return defineWrite((db, rows) => {
    const source = sql`json_to_recordset(${rows}) as source(${buildColumnDefinitions(columns)})`;
    const insert = db.insert<PgTable>(table).select(sql`select * from ${source}`);
    return (upsert ? insert.onConflictDoUpdate({ ...upsert, set }) : insert).getSQL();
  });
}

/** The write sets the columns in `keys` on the one row with the given `id`. */
export function defineUpdate<
  Table extends PgTable & { id: PgColumn },
  Key extends keyof Table['$inferSelect'] & string,
>(
  table: Table,
  keys: Key[],
): (row: Pick<Table['$inferSelect'], Key> & { id: string }) => BulkWrite {
  const columns = Object.entries<Column>(getTableColumns(table)).filter(([key]) =>
    ['id', ...keys].includes(key),
  );
  const buildWrite = defineWrite((db, rows) =>
    db
      .update<PgTable>(table)
      .set(Object.fromEntries(keys.map(key => [key, sql`source.${sql.identifier(key)}`])))
      .from(sql`json_to_recordset(${rows}) as source(${buildColumnDefinitions(columns)})`)
      .where(sql`${table.id} = source.id`)
      .getSQL(),
  );
  return row => buildWrite([row]);
}

function prepareWrites(db: Executor, name: string, writes: BulkWrite[]): PreparedWrites {
  const statements = writes.map(({ statementId, buildStatement }) =>
    db.$with(statementId, {}).as(buildStatement(db, sql.placeholder(statementId))),
  );
  return db
    .with(...statements)
    .select({})
    .from(sql`(select) as result`)
    .prepare(name);
}

/** Returns one write for each statement that has rows, in a fixed order. */
function mergeWrites(writes: BulkWrite[]): BulkWrite[] {
  const writesById = new Map<string, BulkWrite>();
  for (const write of writes.filter(({ rows }) => rows.length > 0)) {
    const previousRows = writesById.get(write.statementId)?.rows ?? [];
    writesById.set(write.statementId, { ...write, rows: previousRows.concat(write.rows) });
  }
  return [...writesById.values()].sort((first, second) =>
    first.statementId < second.statementId ? -1 : 1,
  );
}

/**
 * Runs `writes` as one prepared statement, which costs one round trip. No two may affect the same
 * row. Foreign keys are checked after all of them, so their order does not matter.
 */
export async function executeWrites(db: Executor, writes: BulkWrite[]): Promise<void> {
  const effectiveWrites = mergeWrites(writes);
  if (effectiveWrites.length === 0) {
    return;
  }
  const name = effectiveWrites.map(write => write.statementId).join('');
  const queries = getPreparedWrites(db);
  const query = queries.get(name) ?? prepareWrites(db, name, effectiveWrites);
  queries.set(name, query);
  await query.execute(
    Object.fromEntries(
      effectiveWrites.map(write => [write.statementId, JSON.stringify(write.rows)]),
    ),
  );
}

/** Like `defineInsert`, for a write that runs alone. */
export function defineBulkInsert<Table extends PgTable>(
  table: Table,
  upsert?: UpsertOptions,
): (db: Executor, rows: Table['$inferSelect'][]) => Promise<void> {
  const buildInsert = defineInsert(table, upsert);
  return (db, rows) => executeWrites(db, [buildInsert(rows)]);
}

/** Returns the first row, or throws `not_found`. */
export function requireRow<Row>([row]: Row[]): Row {
  if (row === undefined) {
    throw new ApiError('not_found');
  }
  return row;
}
