export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns each row as an array of column values. */
  executeQuery: (sql: string, params: SqlValue[]) => Promise<unknown[][]>;
  closeDatabase: () => Promise<void>;
  /** Closes the connection and deletes its files. */
  deleteDatabase: () => Promise<void>;
}

export interface SqliteDriver {
  /** Creates the database when it does not exist. */
  openDatabase: (name: string) => Promise<SqliteConnection>;
}
