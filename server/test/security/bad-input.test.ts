import { buildChange } from '@rondel/domain';
import { buildCreateInput } from '@rondel/domain/testing';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { rateLimits } from '../../src/database/schema/auth.js';
import { startTestServer } from '../support/test-server.js';
import { generateBadFile, generateBadValue } from './bad-values.js';
import { getOwnerToken } from './callers.js';
import { type Operation, OPERATIONS } from './operations/index.js';
import { type RequestParts, sendRequest } from './send-request.js';
import { createTenant } from './tenant.js';
import { listValues, type LocatedValue, replaceValue } from './value-paths.js';

const SEED = Number(process.env.SEED ?? 9);
/** How many bad values replace each value of a valid request. */
const RUN_COUNT = Number(process.env.RUN_COUNT ?? 3);
/** A large request gets a sample of its mutations. */
const MAX_MUTATION_COUNT = RUN_COUNT * 40;
const TIMEOUT_MS = RUN_COUNT * 40_000;

const MALFORMED_BODIES = [
  ['application/json', '{"name":'],
  ['application/json', '{"__proto__":{"role":"admin"}}'],
  ['application/json', '['.repeat(20_000) + ']'.repeat(20_000)],
  ['application/x-www-form-urlencoded', 'name=%ff&name[]=1'],
  ['application/xml', '<name/>'],
  ['text/plain', 'name'],
  ['multipart/form-data', 'name'],
  [
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nab',
  ],
] as const;

const server = await startTestServer({ WEBHOOK_ALLOW_PRIVATE_ADDRESSES: 'true' });
const tenant = await createTenant(server);

beforeEach(async () => {
  await server.db.delete(rateLimits);
});

function sendAsOwner(operation: Operation, request: RequestParts) {
  return sendRequest(server, operation, getOwnerToken(tenant, operation), request);
}

/** Each mutation replaces one path parameter, query parameter, body value or file. */
function generateMutations({ queryNames }: Operation, { path, query, body, file }: RequestParts) {
  const locations = [
    ...Object.entries(path ?? {}).map(([name, value]) => ({ keys: ['path', name], value })),
    ...queryNames.map(name => ({ keys: ['query', name], value: query?.[name] })),
    ...(body ? listValues(body, ['body']) : []),
  ];
  const mutations: LocatedValue[] = locations.flatMap(({ keys, value }, index) =>
    fc
      .sample(generateBadValue(value), { seed: SEED + index, numRuns: RUN_COUNT })
      .map(badValue => ({ keys, value: badValue })),
  );
  const badFiles = file
    ? fc.sample(generateBadFile(file.content), { seed: SEED, numRuns: RUN_COUNT * 5 })
    : [];
  const stride = Math.ceil(mutations.length / MAX_MUTATION_COUNT);
  return [
    ...mutations.filter((_, index) => index % stride === 0),
    ...badFiles.map(value => ({ keys: ['file'], value })),
  ];
}

describe('no server error results from', { timeout: TIMEOUT_MS }, () => {
  it.each(OPERATIONS)('generated values sent to $id', async operation => {
    const failures = [];
    let request = await operation.buildRequest(tenant);
    for (const mutation of generateMutations(operation, request)) {
      const { ok, status } = await sendAsOwner(operation, replaceValue(request, mutation));
      if (status >= 500) {
        failures.push(mutation);
      }
      if (ok && operation.method !== 'get') {
        request = await operation.buildRequest(tenant);
      }
    }

    expect(failures).toEqual([]);
  });

  it.each(OPERATIONS.filter(({ method }) => method !== 'get'))(
    'malformed bodies sent to $id',
    async operation => {
      const { path, query } = await operation.buildRequest(tenant);

      for (const [contentType, body] of MALFORMED_BODIES) {
        const { status } = await sendAsOwner(operation, { path, query })
          .type(contentType)
          .send(body);
        expect(status, contentType).toBeLessThan(500);
      }
    },
  );
});

describe('a date', () => {
  it('is refused when its UTC offset moves it out of the supported years', async () => {
    const { status } = await tenant.admin.http
      .post(`/admin/projects/${tenant.projectId}/steps`)
      .send({ title: 'Isolate the pump', plannedAt: '8999-12-31T23:00:00-05:00' });

    expect(status).toBe(400);
  });

  it("from a phone whose clock jumped by centuries does not block the phone's push", async () => {
    const { projectId, templateId, operator } = tenant;
    const input = buildCreateInput({ id: randomUUID(), projectId, templateId });
    const changes = [buildChange(input, randomUUID(), '2999-01-01T00:00:00Z')];

    const { status } = await operator.http
      .post('/sync/push')
      .send({ sentAt: '8999-01-01T00:00:00Z', changes });

    expect(status).toBe(200);
  });
});

describe('size limits', () => {
  const pushBody = (changes: unknown) =>
    tenant.operator.http.post('/sync/push').send({ sentAt: new Date().toISOString(), changes });

  it('refuse a JSON body above 8 MB from its declared length', async () => {
    const request = server.anonymous.post('/sync/push').type('json');

    const { status } = await request.set('Content-Length', String(8 * 1024 * 1024 + 1)).send('{');

    expect(status).toBe(413);
  });

  it('refuse an array of more than 10,000 values before validating them', async () => {
    const { body } = await pushBody(Array(10_001).fill(0));

    expect(body.detail).toBe('The body exceeds 10000 values in one array or object');
  });

  it('refuse a body of more than 250,000 values before validating them', async () => {
    const { body } = await pushBody(Array(26).fill(Array(10_000).fill(0)));

    expect(body.detail).toBe('The body exceeds 250000 values');
  });

  it('refuse a body nested more than 32 levels deep', async () => {
    const { body } = await pushBody(JSON.parse('['.repeat(32) + ']'.repeat(32)));

    expect(body.detail).toBe('The body exceeds 32 levels of nesting');
  });
});
