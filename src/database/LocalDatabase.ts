import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqliteConnection, SqliteDriver } from '@/platform/sqlite';
import { Emitter } from '@/utils/Emitter';
import { SerialQueue } from '@/utils/SerialQueue';
import { migrateDatabase } from './migrate';
import migrations from './migrations/statements.json';

/** Holds the forms and indexes of a busy site. With the default 2 MB, each list reads the file again. */
const PAGE_CACHE_KIBIBYTES = 24 * 1024;
/** 16 MB. With the default 4 MB, a first sync copies the same index pages after every commit. */
const CHECKPOINT_PAGE_COUNT = 4096;

/** Valid only inside the `runRead` or `runWrite` callback that received it. */
export type Executor = SqliteRemoteDatabase;

/** One user's SQLite database. Reads and transactions share one connection, so they run one at a time. */
export class LocalDatabase {
  /** Emits after each committed write. */
  readonly commits = new Emitter<void>();
  private readonly queue = new SerialQueue();
  private readonly executor: Executor;

  private constructor(private readonly connection: SqliteConnection) {
    // The proxy driver reads `casing` only from its third argument.
    this.executor = drizzle(
      async (sql, params) => ({ rows: await connection.executeQuery(sql, params) }),
      undefined,
      { casing: 'snake_case' },
    );
  }

  static async open(driver: SqliteDriver, name: string): Promise<LocalDatabase> {
    const connection = await driver.openDatabase(name);
    try {
      await connection.executeQuery('pragma journal_mode = wal', []);
      // A committed answer must survive a battery that dies.
      await connection.executeQuery('pragma synchronous = full', []);
      // Keeps the undo log of a multi-row statement out of a temporary file.
      await connection.executeQuery('pragma temp_store = memory', []);
      await connection.executeQuery(`pragma cache_size = -${PAGE_CACHE_KIBIBYTES}`, []);
      await connection.executeQuery(`pragma wal_autocheckpoint = ${CHECKPOINT_PAGE_COUNT}`, []);
      await migrateDatabase(connection, migrations);
    } catch (error) {
      await connection.closeDatabase();
      throw error;
    }
    return new LocalDatabase(connection);
  }

  /** `read` must not call `runRead` or `runWrite`, which would deadlock. */
  runRead<Result>(read: (db: Executor) => PromiseLike<Result>): Promise<Result> {
    return this.queue.enqueueTask(() => read(this.executor));
  }

  /** Runs `write` in a transaction. It must not call `runRead` or `runWrite`. */
  async runWrite<Result>(write: (db: Executor) => PromiseLike<Result>): Promise<Result> {
    const result = await this.runSilentWrite(write);
    this.commits.emit();
    return result;
  }

  /** Like `runWrite` without emitting on `commits`, for data that no visible query reads. */
  runSilentWrite<Result>(write: (db: Executor) => PromiseLike<Result>): Promise<Result> {
    return this.queue.enqueueTask(() =>
      this.executor.transaction(async () => write(this.executor)),
    );
  }

  closeDatabase(): Promise<void> {
    return this.queue.enqueueTask(() => this.connection.closeDatabase());
  }

  deleteDatabase(): Promise<void> {
    return this.queue.enqueueTask(() => this.connection.deleteDatabase());
  }
}
