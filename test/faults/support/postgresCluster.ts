import { execFile } from 'node:child_process';
import { chown, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { queryDatabase } from '../../../dev/support/postgres';
import { Service } from './Service';
import { waitUntil } from './waitUntil';

const runProgram = promisify(execFile);

async function readOutput(command: string, ...args: string[]) {
  return (await runProgram(command, args)).stdout.trim();
}

/** PostgreSQL refuses to run as root, so root gives `dataDirectory` to `nobody`. */
async function prepareOwner(dataDirectory: string) {
  if (process.getuid?.() !== 0) {
    return {};
  }
  const uid = Number(await readOutput('id', '-u', 'nobody'));
  const gid = Number(await readOutput('id', '-g', 'nobody'));
  await chown(dataDirectory, uid, gid);
  return { uid, gid };
}

/** Creates and starts a cluster under `directory`. It never uses `DATABASE_URL`. */
export async function createPostgresCluster(directory: string, port: number) {
  const binDirectory = await readOutput('pg_config', '--bindir');
  const dataDirectory = join(directory, 'postgres');
  const dumpPath = join(directory, 'backup.dump');
  const maintenanceUrl = `postgres://rondel@127.0.0.1:${port}/postgres`;
  const url = `postgres://rondel@127.0.0.1:${port}/rondel`;

  await mkdir(dataDirectory);
  const options = { cwd: dataDirectory, ...(await prepareOwner(dataDirectory)) };
  await runProgram(
    join(binDirectory, 'initdb'),
    ['--username=rondel', '--auth=trust', '--encoding=UTF8', '--no-sync', dataDirectory],
    options,
  );
  const service = new Service({
    name: 'PostgreSQL',
    command: join(binDirectory, 'postgres'),
    args: ['-D', dataDirectory, '-h', '127.0.0.1', '-p', String(port), '-k', ''],
    options,
    checkReadiness: () => queryDatabase(maintenanceUrl, 'select 1'),
  });
  await service.start();
  await queryDatabase(maintenanceUrl, 'create database rondel');

  const runQuery = (sql: string, params?: unknown[]) => queryDatabase(url, sql, params);

  return {
    url,
    runQuery,
    start: () => service.start(),

    /** An immediate shutdown: the next start recovers from the write-ahead log. */
    crash: () => service.stop('SIGQUIT'),

    createBackup: () =>
      runProgram(join(binDirectory, 'pg_dump'), ['--format=custom', `--file=${dumpPath}`, url]),

    async restoreBackup() {
      await queryDatabase(maintenanceUrl, 'drop database rondel with (force)');
      await queryDatabase(maintenanceUrl, 'create database rondel');
      await runProgram(join(binDirectory, 'pg_restore'), [
        '--single-transaction',
        '--no-owner',
        `--dbname=${url}`,
        dumpPath,
      ]);
    },

    async lockTable(tableName: string, mode: 'exclusive' | 'access exclusive') {
      const client = new pg.Client(url);
      // A test that crashes PostgreSQL drops this connection.
      client.on('error', () => undefined);
      await client.connect();
      await client.query(`begin; lock table ${tableName} in ${mode} mode`);
      return {
        waitForBlockedQuery: () =>
          waitUntil(`a query waits for ${tableName}`, async () => {
            const locks = await runQuery(
              'select from pg_locks where relation = $1::regclass and not granted',
              [tableName],
            );
            return locks.length > 0;
          }),
        release: () => client.end(),
      };
    },
  };
}
