import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { afterAll, inject, vi } from 'vitest';
import { startApplication } from '../../src/application.js';
import { Database } from '../../src/database/database.js';
import { createDatabase, dropDatabase, getDatabaseUrl } from './databases.js';
import { startMailbox } from './mailbox.js';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

export function stubEnvironment(environment: Record<string, string>) {
  Object.entries(environment).forEach(([name, value]) => vi.stubEnv(name, value));
}

/** Call once at the top of a test file. The server gets its own database, mailbox and media directory. */
export async function startTestServer(overrides: Record<string, string> = {}) {
  const databaseName = await createDatabase(inject('templateDatabaseName'));
  const mailbox = await startMailbox();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'rondel-media-'));
  const environment = {
    PORT: '0',
    PUBLIC_URL: 'http://localhost',
    DATABASE_URL: getDatabaseUrl(databaseName),
    DATABASE_POOL_SIZE: '10',
    AUTH_SECRET: 'test-secret-of-at-least-32-characters',
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'rondel@plant.test',
    MEDIA_DIRECTORY: mediaDirectory,
    LOG_LEVEL: 'error',
    ...overrides,
  };
  stubEnvironment(environment);
  const app = await startApplication();
  const url = await app.getUrl();

  afterAll(async () => {
    vi.unstubAllEnvs();
    await app.close();
    await mailbox.stop();
    await dropDatabase(databaseName);
    await rm(mediaDirectory, { recursive: true });
  });

  return { app, url, environment, mailbox, db: app.get(Database).db, anonymous: supertest(url) };
}
