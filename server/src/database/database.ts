import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import type { Pool, PoolClient } from 'pg';
import { InjectConfig, type ServerConfig } from '../config/server-config.js';
import { createPool } from './pool.js';

/** Runs queries on the pool or inside a transaction. */
export type Executor = NodePgDatabase;

export const READ_ONLY_SNAPSHOT: PgTransactionConfig = {
  isolationLevel: 'repeatable read',
  accessMode: 'read only',
};

@Injectable()
export class Database implements OnApplicationShutdown {
  readonly pool: Pool;
  /** Must not be used inside `runTransaction`: it would wait for a second pooled connection. */
  readonly db: Executor;
  /** One executor for each connection, so that its prepared queries outlive a transaction. */
  private readonly executors = new WeakMap<PoolClient, Executor>();

  constructor(@InjectConfig() config: ServerConfig) {
    this.pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE);
    this.db = drizzle({ client: this.pool, casing: 'snake_case' });
  }

  async runTransaction<Result>(
    work: (db: Executor) => Promise<Result>,
    config?: PgTransactionConfig,
  ): Promise<Result> {
    const client = await this.pool.connect();
    const executor = this.executors.get(client) ?? drizzle({ client, casing: 'snake_case' });
    this.executors.set(client, executor);
    try {
      return await executor.transaction(() => work(executor), config);
    } finally {
      client.release();
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
