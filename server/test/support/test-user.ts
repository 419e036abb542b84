import { buildChange, type ChangeInput } from '@rondel/domain';
import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import type { AuthSession } from '../../src/auth/auth.schemas.js';
import type { PushResult, SyncPage } from '../../src/sync/sync.schemas.js';
import type { TestServer } from './test-server.js';

export type TestUser = Awaited<ReturnType<typeof signIn>>;

/** A change whose `clientId` defaults to a random id and whose `updatedAt` defaults to now. */
export type TestChange = ChangeInput & { clientId?: string; updatedAt?: string };

/** Signs in with the emailed code. `http` sends the user's bearer token. */
export async function signIn(server: TestServer, email: string) {
  await server.anonymous.post('/auth/start').send({ email }).expect(200);
  const code = await server.mailbox.takeCode(email);
  const authSession: AuthSession = (
    await server.anonymous.post('/auth/verify').send({ email, code }).expect(200)
  ).body;
  const http = supertest.agent(server.url).auth(authSession.accessToken, { type: 'bearer' });

  async function pushChanges(...inputs: TestChange[]): Promise<PushResult & { status: number }> {
    const sentAt = new Date().toISOString();
    const changes = inputs.map(input =>
      buildChange(input, input.clientId ?? randomUUID(), input.updatedAt ?? sentAt),
    );
    const { status, body } = await http.post('/sync/push').send({ sentAt, changes });
    return { ...body, status };
  }

  async function pullPage(since?: string | null): Promise<SyncPage> {
    return (
      await http
        .get('/sync')
        .query(since ? { since } : {})
        .expect(200)
    ).body;
  }

  return { ...authSession.user, authSession, http, pushChanges, pullPage };
}
