import type { RecordSet } from '@rondel/domain';
import { buildProject, buildTemplate } from '@rondel/domain/testing';
import { type Executor, LocalDatabase } from '@/database/LocalDatabase';
import { saveServerRecords } from '@/database/queries/recordWrites';
import { MemorySqlite } from './MemorySqlite';

/** Runs `read` on a new database that holds `records`, by default with the builders' project and template. */
export async function readFromRecords<Result>(
  records: RecordSet,
  read: (db: Executor) => Promise<Result>,
) {
  const database = await LocalDatabase.open(new MemorySqlite(), 'test');
  await database.runWrite(db =>
    saveServerRecords(db, { projects: [buildProject()], templates: [buildTemplate()], ...records }),
  );
  return database.runRead(read).finally(() => database.deleteDatabase());
}
