import { Controller, Get, Module } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { like } from 'drizzle-orm';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { AppModule } from '../../src/app.module.js';
import { startApplication } from '../../src/application.js';
import { loadServerConfig } from '../../src/config/server-config.js';
import { rateLimits } from '../../src/database/schema/auth.js';
import { ProblemFilter } from '../../src/http/problem.filter.js';
import { createOrganisation } from '../support/test-organisation.js';
import { startTestServer, stubEnvironment } from '../support/test-server.js';

const server = await startTestServer({ PUBLIC_URL: 'https://rondel.plant.test' });

afterEach(() => {
  vi.unstubAllEnvs();
  stubEnvironment(server.environment);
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

  it('listens on loopback by default', () => {
    vi.stubEnv('HOST', undefined);

    expect(loadServerConfig().HOST).toBe('127.0.0.1');
  });

  it('refuses webhooks to private addresses by default', () => {
    vi.stubEnv('WEBHOOK_ALLOW_PRIVATE_ADDRESSES', undefined);

    expect(loadServerConfig().WEBHOOK_ALLOW_PRIVATE_ADDRESSES).toBe(false);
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
