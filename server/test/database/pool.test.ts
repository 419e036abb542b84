import { expect, it, onTestFinished } from 'vitest';
import { createPool } from '../../src/database/pool.js';
import {
  createDatabase,
  dropDatabase,
  executeMaintenanceStatement,
  getDatabaseUrl,
} from '../support/databases.js';

it("reads instants in UTC, whatever the database's time zone", async () => {
  const databaseName = await createDatabase();
  await executeMaintenanceStatement(`alter database ${databaseName} set timezone = 'Europe/Paris'`);
  const pool = createPool(getDatabaseUrl(databaseName), 1);
  onTestFinished(async () => {
    await pool.end();
    await dropDatabase(databaseName);
  });

  const { rows } = await pool.query("select '1900-01-01Z'::timestamptz::text as instant");

  expect(rows).toEqual([{ instant: '1900-01-01 00:00:00+00' }]);
});
