import type { TestServer } from '../support/test-server.js';
import type { OpenApiOperation } from './openapi-operations.js';

export interface RequestParts {
  path?: Record<string, unknown>;
  query?: Record<string, unknown>;
  headers?: Record<string, string>;
  body?: unknown;
  file?: { name: string; content: Buffer };
}

function encodeParameter(value: unknown) {
  const text = typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
  return encodeURIComponent(text.toWellFormed());
}

function buildUrl({ pathTemplate }: OpenApiOperation, { path = {}, query = {} }: RequestParts) {
  const pathname = pathTemplate.replaceAll(/\{(\w+)\}/g, (_, name) => encodeParameter(path[name]));
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values ?? []].flat().map(value => `${name}=${encodeParameter(value)}`),
  );
  return `${pathname}?${pairs.join('&')}`;
}

/** Sends no `Authorization` header when `token` is null. */
export function sendRequest(
  server: TestServer,
  operation: OpenApiOperation,
  token: string | null,
  parts: RequestParts,
) {
  const request = server.anonymous[operation.method](buildUrl(operation, parts)).set({
    ...parts.headers,
    ...(token ? { Authorization: `Bearer ${token}` } : {}),
  });
  if (parts.file) {
    return request.attach('file', parts.file.content, parts.file.name);
  }
  return parts.body === undefined ? request : request.type('json').send(JSON.stringify(parts.body));
}
