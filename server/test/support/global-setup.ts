import type { TestProject } from 'vitest/node';
import { migrateDatabase } from '../../src/database/migrate.js';
import { createDatabase, dropDatabase, getDatabaseUrl } from './databases.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one database, which each test file clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const databaseName = await createDatabase();
  await migrateDatabase(getDatabaseUrl(databaseName));
  project.provide('templateDatabaseName', databaseName);
  return () => dropDatabase(databaseName);
}
