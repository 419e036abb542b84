import type { Collection, RecordTypes } from '@rondel/domain';
import { getTableName } from 'drizzle-orm';
import type { PgColumn, PgTable, SelectedFields } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { Executor } from '../database/database.js';
import { definePreparedQuery, inPlaceholder, requireRow } from '../database/queries.js';
import { actions } from '../database/schema/actions.js';
import { documents, readReceipts } from '../database/schema/documents.js';
import { equipment } from '../database/schema/equipment.js';
import { executionSteps } from '../database/schema/execution-steps.js';
import { messages, notifications } from '../database/schema/messages.js';
import { groups, organisations, users } from '../database/schema/organisations.js';
import { favourites, projects } from '../database/schema/projects.js';
import { auditEvents } from '../database/schema/streams.js';
import { signatures, submissions } from '../database/schema/submissions.js';
import { templateVersions } from '../database/schema/templates.js';
import { recordColumns } from './record-columns.js';

type Reader<Row> = (db: Executor, ids: string[]) => Promise<Row[]>;

function defineReader<Selection extends SelectedFields>(
  table: PgTable & { id: PgColumn },
  selection: Selection,
): Reader<SelectResultFields<Selection>> {
  const getQuery = definePreparedQuery(db =>
    db
      .select<SelectedFields>(selection)
      .from(table)
      .where(inPlaceholder(table.id, 'ids'))
      .prepare(`read_${getTableName(table)}`),
  );
  return (db, ids) => getQuery(db).execute({ ids }) as Promise<SelectResultFields<Selection>[]>;
}

const readers: { [Name in Collection]: Reader<RecordTypes[Name]> } = {
  organisations: defineReader(organisations, recordColumns.organisations),
  users: defineReader(users, recordColumns.users),
  groups: defineReader(groups, recordColumns.groups),
  templates: defineReader(templateVersions, recordColumns.templates),
  projects: defineReader(projects, recordColumns.projects),
  equipment: defineReader(equipment, recordColumns.equipment),
  documents: defineReader(documents, recordColumns.documents),
  submissions: defineReader(submissions, recordColumns.submissions),
  signatures: defineReader(signatures, recordColumns.signatures),
  actions: defineReader(actions, recordColumns.actions),
  executionSteps: defineReader(executionSteps, recordColumns.executionSteps),
  messages: defineReader(messages, recordColumns.messages),
  notifications: defineReader(notifications, recordColumns.notifications),
  favourites: defineReader(favourites, recordColumns.favourites),
  readReceipts: defineReader(readReceipts, recordColumns.readReceipts),
  auditEvents: defineReader(auditEvents, recordColumns.auditEvents),
};

/** Reads by id in any organisation. The caller is responsible for the access check. */
export function readRecords<Name extends Collection>(
  db: Executor,
  collection: Name,
  ids: string[],
): Promise<RecordTypes[Name][]> {
  return readers[collection](db, ids);
}

/** Like `readRecords` for one id. Throws `not_found` when the record does not exist. */
export async function readRecord<Name extends Collection>(
  db: Executor,
  collection: Name,
  id: string,
): Promise<RecordTypes[Name]> {
  return requireRow(await readRecords(db, collection, [id]));
}
