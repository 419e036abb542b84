import { wrap } from 'comlink';
import type { SqliteDriver } from '@/platform/sqlite';
import { applyDatabaseReadMode, assertDiskSpace } from '../previewSettings';
import type { SqliteWorker } from './sqlite.worker';

/** SQLite in WebAssembly on the origin private file system, which allows one tab at a time. */
export function createBrowserSqlite(): SqliteDriver {
  const worker = wrap<SqliteWorker>(
    new Worker(new URL('./sqlite.worker.ts', import.meta.url), { type: 'module' }),
  );
  return {
    async openDatabase(name) {
      await worker.openDatabase(name);
      return {
        executeQuery: async (sql, params) => {
          if (sql === 'commit') {
            assertDiskSpace();
          } else if (sql.startsWith('select')) {
            await applyDatabaseReadMode();
          }
          return worker.executeQuery(name, sql, params);
        },
        closeDatabase: () => worker.closeDatabase(name),
        deleteDatabase: () => worker.deleteDatabase(name),
      };
    },
  };
}
