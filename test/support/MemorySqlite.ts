import Database from 'libsql';
import type { SqliteConnection, SqliteDriver, SqlValue } from '@/platform/sqlite';

class MemoryDatabase {
  readonly handle = new Database(':memory:');
  private readonly statements = new Map<string, (params: SqlValue[]) => unknown[][]>();

  executeQuery(sql: string, params: SqlValue[]) {
    const runStatement = this.statements.get(sql) ?? this.prepareStatement(sql);
    this.statements.set(sql, runStatement);
    return runStatement(params);
  }

  private prepareStatement(sql: string) {
    const statement = this.handle.prepare(sql);
    if (statement.columns().length > 0) {
      statement.raw();
      return (params: SqlValue[]) => statement.all(params) as unknown[][];
    }
    return (params: SqlValue[]) => {
      statement.run(params);
      return [];
    };
  }
}

/** Real SQLite in memory. A database outlives its connections, as a file does. */
export class MemorySqlite implements SqliteDriver {
  readonly databases = new Map<string, MemoryDatabase>();
  isDiskFull = false;

  async openDatabase(name: string): Promise<SqliteConnection> {
    const database = this.databases.get(name) ?? new MemoryDatabase();
    this.databases.set(name, database);
    let isOpen = true;
    return {
      executeQuery: async (sql, params) => {
        if (!isOpen) {
          throw new Error(`Database is not open: name=${name}`);
        }
        if (sql === 'commit' && this.isDiskFull) {
          throw new Error('Simulated write failure: the disk is full');
        }
        return database.executeQuery(sql, params);
      },
      closeDatabase: async () => {
        if (isOpen && database.handle.inTransaction) {
          database.executeQuery('rollback', []);
        }
        isOpen = false;
      },
      deleteDatabase: async () => {
        isOpen = false;
        database.handle.close();
        this.databases.delete(name);
      },
    };
  }
}
