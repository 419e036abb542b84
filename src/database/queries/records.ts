import {
  getFormVersionId,
  type Collection,
  type RecordTypes,
  type Submission,
  type TemplateVersion,
} from '@rondel/domain';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from '../LocalDatabase';
import { recordTables } from '../recordTables';

/** An `inArray` that binds one parameter, whatever the number of `values`. */
export function inList(column: SQLWrapper, values: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

export async function listRecords<Name extends Collection>(
  db: Executor,
  collection: Name,
  condition?: SQL,
): Promise<RecordTypes[Name][]> {
  const table = recordTables[collection];
  const rows = await db.values<[string]>(
    sql`select data from ${table} where ${condition ?? sql`true`}`,
  );
  return rows.map(([data]) => JSON.parse(data));
}

export function listRecordsById<Name extends Collection>(
  db: Executor,
  collection: Name,
  ids: string[],
): Promise<RecordTypes[Name][]> {
  return listRecords(db, collection, inList(recordTables[collection].id, ids));
}

export async function findRecord<Name extends Collection>(
  db: Executor,
  collection: Name,
  id: string,
): Promise<RecordTypes[Name] | null> {
  const [record] = await listRecords(db, collection, sql`id = ${id}`);
  return record ?? null;
}

export function findSubmissionTemplate(
  db: Executor,
  submission: Pick<Submission, 'templateId' | 'templateVersion'>,
): Promise<TemplateVersion | null> {
  return findRecord(db, 'templates', getFormVersionId(submission));
}
