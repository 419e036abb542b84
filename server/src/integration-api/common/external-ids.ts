import type { Collection } from '@rondel/domain';
import { and, type Column, eq, type SQL, sql, type Table } from 'drizzle-orm';
import { externalIds } from '../../database/schema/integration-api.js';
import { buildFieldError } from '../../http/api-error.js';
import type { Stream } from '../../streams/stream.js';

export function selectExternalId(table: Table, collection: Collection): SQL<string | null> {
  return sql`(select external_id from external_ids where record_id = ${table}.id and collection = ${collection})`;
}

export function matchExternalId(idColumn: Column, collection: Collection, externalId: string): SQL {
  return sql`${idColumn} in (
    select record_id from external_ids where external_id = ${externalId} and collection = ${collection})`;
}

export async function findRecordId(
  stream: Stream,
  collection: Collection,
  externalId: string,
): Promise<string | undefined> {
  const [row] = await stream.db
    .select({ recordId: externalIds.recordId })
    .from(externalIds)
    .where(
      and(
        eq(externalIds.externalId, externalId),
        eq(externalIds.collection, collection),
        eq(externalIds.streamId, stream.id),
      ),
    );
  return row?.recordId;
}

/** Replaces the record's external id. Returns whether it changed. */
export async function saveExternalId(
  stream: Stream,
  collection: Collection,
  recordId: string,
  externalId: string,
): Promise<boolean> {
  const holderId = await findRecordId(stream, collection, externalId);
  if (holderId === recordId) {
    return false;
  }
  if (holderId !== undefined) {
    throw buildFieldError(
      'externalId',
      'duplicate',
      `externalId=${externalId} belongs to id=${holderId}`,
    );
  }
  await stream.db
    .insert(externalIds)
    .values({ orgId: stream.orgId, streamId: stream.id, collection, recordId, externalId })
    .onConflictDoUpdate({
      target: [externalIds.recordId, externalIds.collection],
      set: { externalId },
    });
  return true;
}
