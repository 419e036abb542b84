import { Logger } from '@nestjs/common';
import { userInfo } from 'node:os';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
/** Frees a project's lock when its holder's host is lost without closing the connection. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
/** Fails a query whose database host is lost. The pushes queued behind it would otherwise never run. */
const KEEP_ALIVE_DELAY_MS = 10_000;

export function createPool(databaseUrl: string, size: number): pg.Pool {
  // Matches libpq: `pg` reads only $USER, which services and containers often lack.
  pg.defaults.user ??= userInfo().username;
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // Other zones give an old instant an offset with seconds, which `Date` cannot parse.
    // On large tables, JIT compilation takes longer than these short queries run.
    options: '-c TimeZone=UTC -c jit=off',
  });

  // Without both listeners, a connection that PostgreSQL closes ends the process.
  const logConnectionError = (error: Error): void =>
    new Logger('Database').warn(`Connection lost: ${error.message}`);
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}
