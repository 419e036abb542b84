import { Controller, Get, Module } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { like } from 'drizzle-orm';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { AppModule } from '../../src/app.module.js';
import { startApplication } from '../../src/application.js';
import { loadServerConfig } from '../../src/config/server-config.js';
import { createPool } from '../../src/database/pool.js';
import { rateLimits } from '../../src/database/schema/auth.js';
import { organisations } from '../../src/database/schema/organisations.js';
import { ProblemFilter } from '../../src/http/problem.filter.js';
import { createOrganisation } from '../support/test-organisation.js';
import { startTestServer } from '../support/test-server.js';
import { signIn } from '../support/test-user.js';

const server = await startTestServer({ PUBLIC_URL: 'https://rondel.plant.test' });

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('a route without @Access', () => {
  @Controller('undeclared')
  class UndeclaredController {
    @Get()
    getValue() {
      return 'value';
    }
  }

  @Module({ imports: [AppModule], controllers: [UndeclaredController] })
  class UndeclaredModule {}

  it('refuses even an administrator', async () => {
    const { authSession } = await createOrganisation(server);
    const app = await NestFactory.create<NestFastifyApplication>(
      UndeclaredModule,
      new FastifyAdapter(),
      { logger: false },
    );
    await app.useGlobalFilters(new ProblemFilter()).init();
    onTestFinished(() => app.close());

    const headers = { authorization: `Bearer ${authSession.accessToken}` };
    const { statusCode } = await app.inject({ url: '/undeclared', headers });

    expect(statusCode).toBe(403);
  });
});

describe('security headers', () => {
  it.each(['/health', '/sync', '/console/', '/unknown'])('are set on %s', async path => {
    const { headers } = await server.anonymous.get(path);

    expect(headers).toMatchObject({
      'content-security-policy': expect.stringContaining("default-src 'self'"),
      'cross-origin-resource-policy': 'same-origin',
      'referrer-policy': 'no-referrer',
      'strict-transport-security': 'max-age=31536000; includeSubDomains',
      'x-content-type-options': 'nosniff',
    });
  });

  it('allow no inline or foreign script, plugin or framing', async () => {
    const { headers } = await server.anonymous.get('/console/');

    expect(headers['content-security-policy']?.split(';')).toEqual(
      expect.arrayContaining([
        "script-src 'self'",
        "script-src-attr 'none'",
        "object-src 'none'",
        "frame-ancestors 'self'",
      ]),
    );
  });

  it('let no other origin read a response', async () => {
    const { headers } = await server.anonymous.get('/health').set('Origin', 'https://other.test');

    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });

  it("restrict the console's cookie to HTTPS requests from its own site", async () => {
    const { email } = await createOrganisation(server);
    await server.anonymous.post('/auth/start').send({ email });
    const code = await server.mailbox.takeCode(email);

    const response = await server.anonymous.post('/auth/console/verify').send({ email, code });

    expect(response.get('Set-Cookie')?.[0]).toContain('HttpOnly; Secure; SameSite=Strict');
  });
});

describe('configuration', () => {
  it.each(['AUTH_SECRET', 'DATABASE_URL', 'PUBLIC_URL', 'SMTP_URL'])(
    'has no default for %s',
    name => {
      vi.stubEnv(name, undefined);

      expect(loadServerConfig).toThrow(name);
    },
  );

  it('refuses an AUTH_SECRET of fewer than 32 characters', () => {
    vi.stubEnv('AUTH_SECRET', 'a'.repeat(31));

    expect(loadServerConfig).toThrow('AUTH_SECRET');
  });

  it('listens on loopback and keeps webhooks off private addresses by default', () => {
    vi.stubEnv('HOST', undefined);

    expect(loadServerConfig()).toMatchObject({
      HOST: '127.0.0.1',
      WEBHOOK_ALLOW_PRIVATE_ADDRESSES: false,
    });
  });
});

describe('a database connection', () => {
  it("reads instants in UTC, whatever the database's time zone", async () => {
    const databaseUrl = loadServerConfig().DATABASE_URL;
    const databaseName = new URL(databaseUrl).pathname.slice(1);
    await server.db.execute(`alter database ${databaseName} set timezone = 'Europe/Paris'`);
    const pool = createPool(databaseUrl, 1);
    onTestFinished(() => pool.end());

    const { rows } = await pool.query("select '1900-01-01Z'::timestamptz::text as instant");

    expect(rows).toEqual([{ instant: '1900-01-01 00:00:00+00' }]);
  });
});

describe('X-Forwarded-For', () => {
  /** Returns the key under which the sign-in limit counted a request from loopback. */
  async function getRateLimitKey(app: NestFastifyApplication, forwardedFor: string) {
    await server.db.delete(rateLimits);
    await app.inject({
      method: 'POST',
      url: '/auth/start',
      headers: { 'x-forwarded-for': forwardedFor },
      body: { email: 'nobody@plant.test' },
    });
    const [counter] = await server.db
      .select()
      .from(rateLimits)
      .where(like(rateLimits.key, 'sign_in_ip:%'));
    return counter?.key;
  }

  it('is ignored by default', async () => {
    expect(await getRateLimitKey(server.app, '192.0.2.1')).toBe('sign_in_ip:127.0.0.1');
  });

  it('gives only the address that a trusted proxy appended', async () => {
    vi.stubEnv('TRUSTED_PROXIES', '127.0.0.1');
    const app = await startApplication();
    onTestFinished(() => app.close());

    expect(await getRateLimitKey(app, '192.0.2.1, 192.0.2.2')).toBe('sign_in_ip:192.0.2.2');
  });
});

describe('the CLI', { timeout: 90_000 }, () => {
  function runCli(...args: string[]) {
    return promisify(execFile)(process.execPath, ['dist/cli.js', ...args]);
  }

  function createWithCli(email: string) {
    return runCli(
      'create-organisation',
      '--name=North Plant',
      '--admin-name=Plant Admin',
      `--admin-email=${email}`,
    );
  }

  it('creates an organisation whose administrator signs in', async () => {
    const { stdout } = await createWithCli('first-admin@plant.test');

    expect(await signIn(server, 'first-admin@plant.test')).toMatchObject({
      orgId: stdout.trim(),
      role: 'admin',
    });
  });

  it('names an invalid option and exits with 1', async () => {
    await expect(createWithCli('plant.test')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('adminEmail'),
    });
  });

  it('creates nothing for an address that another organisation uses', async () => {
    const { email } = await createOrganisation(server);
    const organisationCount = await server.db.$count(organisations);

    await expect(createWithCli(email)).rejects.toMatchObject({ code: 1 });

    expect(await server.db.$count(organisations)).toBe(organisationCount);
  });

  it('lapses a plan, which applies to signed-in users at once', async () => {
    const admin = await createOrganisation(server);

    await runCli('set-plan', `--organisation=${admin.orgId}`, '--plan=lapsed');

    expect((await admin.http.get('/admin/users')).body.code).toBe('plan_lapsed');
  });
});
