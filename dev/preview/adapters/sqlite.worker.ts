import initializeSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlValue } from '@/platform/sqlite';

/** The pool needs a slot for each database and each journal. */
const POOL_FILE_COUNT = 16;

const poolPromise = initializeSqlite().then(sqlite =>
  sqlite.installOpfsSAHPoolVfs({ initialCapacity: POOL_FILE_COUNT }),
);
const databases = new Map<string, Database>();

const sqliteWorker = {
  async openDatabase(name: string): Promise<void> {
    const pool = await poolPromise;
    databases.set(name, new pool.OpfsSAHPoolDb(`/${name}`));
  },

  executeQuery(name: string, sql: string, params: SqlValue[]): unknown[][] {
    const database = databases.get(name);
    if (!database) {
      throw new Error(`Database is not open: name=${name}`);
    }
    return database.exec({ sql, bind: params, rowMode: 'array', returnValue: 'resultRows' });
  },

  closeDatabase(name: string): void {
    databases.get(name)?.close();
    databases.delete(name);
  },

  async deleteDatabase(name: string): Promise<void> {
    sqliteWorker.closeDatabase(name);
    (await poolPromise).unlink(`/${name}`);
  },
};

export type SqliteWorker = typeof sqliteWorker;

expose(sqliteWorker);
