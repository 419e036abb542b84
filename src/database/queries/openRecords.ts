import type { RecordSet } from '@rondel/domain';
import { sql } from 'drizzle-orm';
import type { Executor } from '../LocalDatabase';
import { actions, submissions } from '../recordTables';
import { listRecords } from './records';
import { IS_OPEN_FORM } from './retention';

const OPEN_SUBMISSION_IDS = sql`
  select id from ${submissions} where status <> 'archived'
  and root_submission_id in (select id from ${submissions} where ${IS_OPEN_FORM})`;
const OPEN_ACTION_IDS = sql`select id from ${actions} where status <> 'verified'`;
const SOURCE_SUBMISSION_IDS = sql`select source_submission_id from ${actions} where status <> 'verified'`;
const HAS_MEDIA = sql`instr(data, '"mediaId"')`;

/** Returns the records whose files must be available offline, including the forms behind open actions. */
export async function readOpenMediaRecords(db: Executor): Promise<RecordSet> {
  return {
    organisations: await listRecords(db, 'organisations'),
    documents: await listRecords(db, 'documents'),
    submissions: await listRecords(
      db,
      'submissions',
      sql`id in (${OPEN_SUBMISSION_IDS} union ${SOURCE_SUBMISSION_IDS}) and ${HAS_MEDIA}`,
    ),
    signatures: await listRecords(db, 'signatures', sql`submission_id in (${OPEN_SUBMISSION_IDS})`),
    actions: await listRecords(db, 'actions', sql`id in (${OPEN_ACTION_IDS}) and ${HAS_MEDIA}`),
    messages: await listRecords(
      db,
      'messages',
      sql`target_id in (${OPEN_SUBMISSION_IDS} union ${OPEN_ACTION_IDS}) and ${HAS_MEDIA}`,
    ),
  };
}
