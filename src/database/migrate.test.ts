import { buildSubmission } from '@rondel/domain/testing';
import { MemorySqlite } from '../../test/support/MemorySqlite';
import { localReminders, textDrafts } from './deviceTables';
import { LocalDatabase } from './LocalDatabase';
import { migrateDatabase } from './migrate';
import migrations from './migrations/statements.json';
import { listRecords } from './queries/records';
import { recordTables } from './recordTables';
import { outbox, serverCopies, syncMetadata, uploads } from './syncTables';

const FIRST_MIGRATION = ['create table notes (text text)', "insert into notes values ('leak')"];
const SECOND_MIGRATION = ["alter table notes add column author text default 'unknown'"];

describe('migrateDatabase', () => {
  it('applies only the new migrations, and keeps the data', async () => {
    const connection = await new MemorySqlite().openDatabase('test');
    await migrateDatabase(connection, [FIRST_MIGRATION]);

    await migrateDatabase(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);

    expect(await connection.executeQuery('select * from notes', [])).toEqual([['leak', 'unknown']]);
  });

  it('applies an interrupted migration from its start at the next launch', async () => {
    const sqlite = new MemorySqlite();
    const interrupted = await sqlite.openDatabase('test');
    const failingMigrations = [FIRST_MIGRATION, [...SECOND_MIGRATION, 'invalid statement']];
    await expect(migrateDatabase(interrupted, failingMigrations)).rejects.toBeDefined();
    await interrupted.closeDatabase();

    const connection = await sqlite.openDatabase('test');
    await migrateDatabase(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);

    expect(await connection.executeQuery('pragma user_version', [])).toEqual([[2]]);
  });
});

describe("the app's migrations", () => {
  it('keep the records and the outbox of the first schema', async () => {
    const sqlite = new MemorySqlite();
    const connection = await sqlite.openDatabase('test');
    const form = buildSubmission({ answers: { seal: 'no' } });
    await migrateDatabase(connection, migrations.slice(0, 1));
    await connection.executeQuery("insert into submissions (id, data) values ('form', ?)", [
      JSON.stringify(form),
    ]);
    await connection.executeQuery(
      "insert into outbox (state, client_id, change) values ('unsent', 'change', '{}')",
      [],
    );

    const database = await LocalDatabase.open(sqlite, 'test');

    expect(await database.runRead(db => listRecords(db, 'submissions'))).toEqual([form]);
    expect(await database.runRead(db => db.select().from(outbox))).toMatchObject([
      { state: 'unsent', clientId: 'change' },
    ]);
  });

  it('create every table and column of the schema', async () => {
    const database = await LocalDatabase.open(new MemorySqlite(), 'test');
    const localTables = [outbox, serverCopies, syncMetadata, uploads, textDrafts, localReminders];

    for (const table of [...Object.values(recordTables), ...localTables]) {
      expect(await database.runRead(db => db.select().from(table))).toEqual([]);
    }
  });
});
