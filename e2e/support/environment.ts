import type { QueryResultRow } from 'pg';
import { queryDatabase } from '../../dev/support/postgres';
import type { TemporaryServer } from '../../dev/support/temporaryServer';

export type TestEnvironment = Omit<TemporaryServer, 'stop' | 'serverProcess'> & {
  previewUrl: string;
};

export function getEnvironment(): TestEnvironment {
  return JSON.parse(process.env.RONDEL_TEST_ENVIRONMENT!);
}

export function queryServerDatabase<Row extends QueryResultRow>(
  sql: string,
  params: unknown[] = [],
) {
  return queryDatabase<Row>(getEnvironment().databaseUrl, sql, params);
}
