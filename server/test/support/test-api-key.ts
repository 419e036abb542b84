import supertest from 'supertest';
import type { ApiKeyInput, IssuedApiKey } from '../../src/api-keys/api-keys.schemas.js';
import type { TestServer } from './test-server.js';
import type { TestUser } from './test-user.js';

/** Issues a read-write key for the whole organisation by default. `http` sends it. */
export async function issueApiKey(
  server: TestServer,
  admin: TestUser,
  overrides: Partial<ApiKeyInput> = {},
) {
  const input = {
    name: 'Maintenance system',
    permission: 'read_write',
    projectIds: null,
    ...overrides,
  };
  const apiKey: IssuedApiKey = (await admin.http.post('/admin/api-keys').send(input).expect(201))
    .body;
  return { ...apiKey, http: supertest.agent(server.url).auth(apiKey.secret, { type: 'bearer' }) };
}
