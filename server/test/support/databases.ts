import { randomBytes } from 'node:crypto';
import { createPool } from '../../src/database/pool.js';

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://localhost:5432/rondel';

export function getDatabaseUrl(databaseName: string) {
  const url = new URL(SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function executeMaintenanceStatement(statement: string) {
  const pool = createPool(getDatabaseUrl('postgres'), 1);
  await pool.query(statement).finally(() => pool.end());
}

export async function createDatabase(templateName = 'template0') {
  const databaseName = `rondel_test_${randomBytes(6).toString('hex')}`;
  await executeMaintenanceStatement(
    `create database ${databaseName} template ${templateName} encoding 'UTF8'`,
  );
  return databaseName;
}

export async function dropDatabase(databaseName: string) {
  await executeMaintenanceStatement(`drop database ${databaseName} with (force)`);
}
