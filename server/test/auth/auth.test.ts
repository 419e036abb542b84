import { addDays, addMilliseconds, MINUTE_MS } from '@rondel/domain';
import { buildCreateInput } from '@rondel/domain/testing';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { authSessions, signInCodes } from '../../src/database/schema/auth.js';
import { users } from '../../src/database/schema/organisations.js';
import { OrganisationsService } from '../../src/organisations/organisations.service.js';
import {
  createOrganisation,
  createTeam,
  generateEmail,
  inviteAndSignIn,
} from '../support/test-organisation.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const { admin, lead, groupId, templateId, createTeamProject } = await createTeam(server);
const now = new Date().toISOString();

const startSignIn = (email: string) => server.anonymous.post('/auth/start').send({ email });
const verifyCode = (email: string, code: string) =>
  server.anonymous.post('/auth/verify').send({ email, code });
const refreshTokens = (refreshToken: string) =>
  server.anonymous.post('/auth/refresh').send({ refreshToken });
const createOperator = () => inviteAndSignIn(server, admin, 'operator', [groupId]);

async function inviteAndRequestCode() {
  const email = generateEmail('operator');
  await admin.http
    .post('/admin/users')
    .send({ email, displayName: 'Day Operator', role: 'operator' });
  await startSignIn(email);
  return { email, code: await server.mailbox.takeCode(email) };
}

async function exhaustAttempts(email: string, correctCode = '') {
  const wrongCode = correctCode === '000000' ? '111111' : '000000';
  await Promise.all(Array.from({ length: 5 }, () => verifyCode(email, wrongCode).expect(401)));
}

describe('POST /auth/start', () => {
  it('gives invited and uninvited addresses the same reply', async () => {
    const replies = [await startSignIn(lead.email), await startSignIn(generateEmail('unknown'))];

    expect(replies).toMatchObject([
      { status: 200, text: '{"expiresInSeconds":600}' },
      { status: 200, text: '{"expiresInSeconds":600}' },
    ]);
  });

  it('sends no code to an uninvited address', async () => {
    const email = generateEmail('unknown');

    await startSignIn(email);
    await inviteAndRequestCode();

    expect(server.mailbox.mails.filter(mail => mail.to === email)).toEqual([]);
  });

  it('stores only a hash of the code', async () => {
    const { email } = await inviteAndRequestCode();

    const [row] = await server.db.select().from(signInCodes).where(eq(signInCodes.email, email));

    expect(row?.codeHash).toMatch(/^[0-9a-f]{64}$/);
  });

  it('answers 429 with Retry-After on the eleventh request for one address', async () => {
    const email = generateEmail('unknown');
    await Promise.all(Array.from({ length: 10 }, () => startSignIn(email).expect(200)));

    expect(await startSignIn(email)).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    });
  });

  it('names the field of an invalid request', async () => {
    const { body } = await startSignIn('not an address');

    expect(body).toMatchObject({
      status: 400,
      code: 'invalid_request',
      errors: [{ field: 'email' }],
    });
  });
});

describe('POST /auth/verify', () => {
  it('returns both tokens and the user', async () => {
    const { email, code } = await inviteAndRequestCode();

    expect((await verifyCode(email, code)).body).toMatchObject({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      user: { email },
    });
  });

  it('accepts an address typed with capitals and spaces', async () => {
    const { email, code } = await inviteAndRequestCode();

    expect((await verifyCode(` ${email.toUpperCase()} `, code)).status).toBe(200);
  });

  it('accepts a code typed with a space', async () => {
    const { email, code } = await inviteAndRequestCode();

    expect((await verifyCode(email, `${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(200);
  });

  it('accepts a code once', async () => {
    const { email, code } = await inviteAndRequestCode();

    const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);

    expect(new Set(responses.map(response => response.status))).toEqual(new Set([200, 401]));
  });

  it('refuses an expired code', async () => {
    const { email, code } = await inviteAndRequestCode();
    await server.db.update(signInCodes).set({ expiresAt: now }).where(eq(signInCodes.email, email));

    expect((await verifyCode(email, code)).body).toMatchObject({
      status: 401,
      code: 'invalid_code',
    });
  });

  it('refuses the correct code after five wrong ones', async () => {
    const { email, code } = await inviteAndRequestCode();
    await exhaustAttempts(email, code);

    expect((await verifyCode(email, code)).body.code).toBe('too_many_attempts');
  });

  it('counts attempts for an uninvited address too', async () => {
    const email = generateEmail('unknown');
    await startSignIn(email);
    await exhaustAttempts(email);

    expect((await verifyCode(email, '123456')).body.code).toBe('too_many_attempts');
  });
});

describe('tokens', () => {
  it('answers token_expired after fifteen minutes', async () => {
    vi.useFakeTimers({ toFake: ['Date'], now: new Date(addMilliseconds(now, 16 * MINUTE_MS)) });
    onTestFinished(() => {
      vi.useRealTimers();
    });

    expect((await lead.http.get('/sync')).body.code).toBe('token_expired');
  });

  it('accepts a refresh token again while its successor is unused', async () => {
    const { refreshToken } = (await createOperator()).authSession;
    await refreshTokens(refreshToken);

    expect((await refreshTokens(refreshToken)).status).toBe(200);
  });

  it('refuses a refresh token once its successor has been used', async () => {
    const { refreshToken } = (await createOperator()).authSession;
    await refreshTokens((await refreshTokens(refreshToken)).body.refreshToken);

    expect((await refreshTokens(refreshToken)).status).toBe(401);
  });

  it('refuses a refresh after fourteen days without one', async () => {
    const operator = await createOperator();
    await server.db
      .update(authSessions)
      .set({ refreshedAt: addDays(now, -14) })
      .where(eq(authSessions.userId, operator.id));

    expect((await refreshTokens(operator.authSession.refreshToken)).status).toBe(401);
  });

  it('refuses a refresh token as a bearer token', async () => {
    const { status } = await server.anonymous
      .get('/sync')
      .auth(lead.authSession.refreshToken, { type: 'bearer' });

    expect(status).toBe(401);
  });

  it('refuses the access token after logout', async () => {
    const operator = await createOperator();

    await server.anonymous
      .post('/auth/logout')
      .send({ refreshToken: operator.authSession.refreshToken });

    expect((await operator.http.get('/sync')).status).toBe(401);
  });
});

describe('a removed user', () => {
  async function createRemovedOperator() {
    const form = { id: randomUUID(), projectId: (await createTeamProject()).id, templateId };
    const operator = await createOperator();
    await admin.http.post(`/admin/users/${operator.id}/remove`).expect(200);
    return { operator, form };
  }

  it('gets user_removed on pull', async () => {
    const { operator } = await createRemovedOperator();

    expect((await operator.http.get('/sync')).body).toMatchObject({
      status: 401,
      code: 'user_removed',
    });
  });

  it('pushes pending work and gets no record back', async () => {
    const { operator, form } = await createRemovedOperator();

    expect(await operator.pushChanges(buildCreateInput(form))).toMatchObject({
      results: [{ status: 'applied' }],
      records: { submissions: [] },
    });
  });

  it('has that work marked in the audit trail', async () => {
    const { operator, form } = await createRemovedOperator();

    await operator.pushChanges(buildCreateInput(form));

    expect((await lead.pullPage()).records.auditEvents).toContainEqual(
      expect.objectContaining({ entityId: form.id, isAfterAccessLoss: true }),
    );
  });

  it('gets user_removed on refresh after fourteen days', async () => {
    const { operator } = await createRemovedOperator();
    await server.db
      .update(users)
      .set({ removedAt: addDays(now, -14) })
      .where(eq(users.id, operator.id));

    expect((await refreshTokens(operator.authSession.refreshToken)).body.code).toBe('user_removed');
  });
});

describe('a lapsed plan', async () => {
  const lapsedAdmin = await createOrganisation(server);
  await server.app.get(OrganisationsService).setPlan(lapsedAdmin.orgId, 'lapsed');

  it('blocks sign-in', async () => {
    await startSignIn(lapsedAdmin.email);

    const { body } = await verifyCode(
      lapsedAdmin.email,
      await server.mailbox.takeCode(lapsedAdmin.email),
    );

    expect(body).toMatchObject({ status: 403, code: 'plan_lapsed' });
  });

  it('blocks administration', async () => {
    const { body } = await lapsedAdmin.http
      .post('/admin/groups')
      .send({ name: 'Safety', memberIds: [] });

    expect(body.code).toBe('plan_lapsed');
  });

  it('reaches phones through the organisation record', async () => {
    expect((await lapsedAdmin.pullPage()).records.organisations).toMatchObject([
      { plan: 'lapsed' },
    ]);
  });
});
