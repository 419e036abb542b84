import { randomUUID } from 'node:crypto';
import type { Response } from 'supertest';
import { validate as isUuid } from 'uuid';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/test-server.js';
import { createCallerTokens, getOwnerToken } from './callers.js';
import { OPENAPI_OPERATIONS } from './openapi-operations.js';
import { type Operation, OPERATION_ROWS, OPERATIONS } from './operations/index.js';
import { type RequestParts, sendRequest } from './send-request.js';
import { createTenant, dumpTenantRows } from './tenant.js';
import { listValues, type LocatedValue, replaceValue } from './value-paths.js';

const ID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const INSTANT_PATTERN = /\d{4}-\d\d-\d\dT[\d:.]+Z/g;

const server = await startTestServer({ WEBHOOK_ALLOW_PRIVATE_ADDRESSES: 'true' });
const tenant = await createTenant(server);
const otherTenant = await createTenant(server);
const tokens = await createCallerTokens(tenant, otherTenant);

describe('the access table', () => {
  it('has one row for each documented operation', () => {
    expect(Object.keys(OPERATION_ROWS).sort()).toEqual(
      OPENAPI_OPERATIONS.map(({ id }) => id).sort(),
    );
  });

  it.each(OPERATIONS)('holds for $id', async operation => {
    const outcomes: Record<string, string | number> = {};
    let request = await operation.buildRequest(tenant);
    for (const [callerName, token] of Object.entries(tokens)) {
      const { ok, status } = await sendRequest(server, operation, token, request);
      outcomes[callerName] = ok ? 'allowed' : status;
      if (ok && operation.method !== 'get') {
        request = await operation.buildRequest(tenant);
      }
    }

    expect(outcomes).toEqual(operation.policy);
  });
});

describe('a request from another organisation', () => {
  /** Returns each of the request's ids on its own, and then all of them together. */
  function listSubstitutions({ path, query, body }: RequestParts, isId: (text: string) => boolean) {
    const idValues = listValues({ path, query, body }).filter(
      ({ value }) => typeof value === 'string' && isId(value),
    );
    const substitutions = idValues.map(value => [value]);
    return idValues.length > 1 ? [...substitutions, idValues] : substitutions;
  }

  /** Sends the other tenant's own valid request, with `values` written into it. */
  async function sendAsOtherTenant(operation: Operation, values: LocatedValue[]) {
    const request = values.reduce(replaceValue, await operation.buildRequest(otherTenant));
    return sendRequest(server, operation, getOwnerToken(otherTenant, operation), request);
  }

  function summarizeResponse({ status, type, text }: Response) {
    const body = /json|csv/.test(type) ? text : type;
    return `${status} ${body.replaceAll(ID_PATTERN, 'id').replaceAll(INSTANT_PATTERN, 'instant')}`;
  }

  it.each(OPERATIONS)('neither reads nor changes a record through $id', async operation => {
    const request = await operation.buildRequest(tenant);
    const rows = await dumpTenantRows(tenant);
    const recordIds = new Set(rows.map(row => row.id));

    const leakedIds = [];
    for (const values of [[], ...listSubstitutions(request, id => recordIds.has(id))]) {
      const { text } = await sendAsOtherTenant(operation, values);
      // A binary response has no `text`.
      const returnedIds = (text?.match(ID_PATTERN) ?? []).filter(id => recordIds.has(id));
      leakedIds.push(...returnedIds.filter(id => !values.some(({ value }) => value === id)));
    }

    expect(leakedIds).toEqual([]);
    expect(await dumpTenantRows(tenant)).toEqual(rows);
  });

  it.each(OPERATIONS.filter(({ method }) => method === 'get'))(
    'gets the same reply from $id as for an unknown id',
    async operation => {
      const request = await operation.buildRequest(tenant);

      for (const values of listSubstitutions(request, isUuid)) {
        const unknownValues = values.map(({ keys }) => ({ keys, value: randomUUID() }));
        expect(summarizeResponse(await sendAsOtherTenant(operation, values))).toBe(
          summarizeResponse(await sendAsOtherTenant(operation, unknownValues)),
        );
      }
    },
  );
});

describe.each(['otherGroup', 'otherProjectKey'] as const)('a read by %s', callerName => {
  const allowedReads = OPERATIONS.filter(
    ({ method, policy }) => method === 'get' && policy[callerName] === 'allowed',
  );

  it.each(allowedReads)("returns none of the project's records from $id", async operation => {
    const request = await operation.buildRequest(tenant);
    const unfilteredRequest = replaceValue(request, {
      keys: ['query', 'projectId'],
      value: undefined,
    });
    const rows = (await dumpTenantRows(tenant)).filter(row => row.projectId === tenant.projectId);

    for (const parts of [request, unfilteredRequest]) {
      const { text } = await sendRequest(server, operation, tokens[callerName], parts).expect(200);
      expect(rows.filter(({ id }) => id && text.includes(id))).toEqual([]);
    }
  });
});
