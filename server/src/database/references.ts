import { and, eq, inArray } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { buildFieldError } from '../http/api-error.js';
import type { Executor } from './database.js';

type TenantTable = PgTable & { id: PgColumn; orgId: PgColumn };

/** Throws an error on the request field `field` unless the organisation holds all `ids` in `table`. */
export async function assertReferences(
  scope: { db: Executor; orgId: string },
  table: TenantTable,
  field: string,
  ids: string[],
): Promise<void> {
  const rowCount = await scope.db.$count(
    table,
    and(eq(table.orgId, scope.orgId), inArray(table.id, ids)),
  );
  if (rowCount !== new Set(ids).size) {
    throw buildFieldError(field, 'unknown_reference', `${field} holds an id that does not exist`);
  }
}
