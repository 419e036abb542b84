import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { hash } from 'node:crypto';
import { stringify } from 'safe-stable-stringify';
import type { ApiKeyCaller, AuthenticatedRequest } from '../../auth/access.js';
import { idempotencyKeys } from '../../database/schema/integration-api.js';
import { ApiError, buildFieldError } from '../../http/api-error.js';
import type { Stream } from '../../streams/stream.js';

export const IDEMPOTENCY_KEY_RETENTION_DAYS = 7;

const IDEMPOTENCY_KEY_PATTERN = /^[ -~]{1,255}$/;

export interface WriteRequest {
  apiKey: ApiKeyCaller;
  /** Null for a request with no `Idempotency-Key` header. */
  idempotency: { key: string; requestHash: string } | null;
}

export interface WriteResponse {
  status: number;
  body: object;
  isReplayed?: boolean;
}

export const CurrentWriteRequest = createParamDecorator(
  (_data: unknown, context: ExecutionContext): WriteRequest => {
    const { apiKey, headers, method, url, body } = context
      .switchToHttp()
      .getRequest<Required<AuthenticatedRequest>>();
    const key = headers['idempotency-key'];
    if (key === undefined) {
      return { apiKey, idempotency: null };
    }
    if (typeof key !== 'string' || !IDEMPOTENCY_KEY_PATTERN.test(key)) {
      throw buildFieldError(
        'Idempotency-Key',
        'invalid_format',
        'Expected 1 to 255 printable ASCII characters',
      );
    }
    return { apiKey, idempotency: { key, requestHash: hashRequest([method, url, body]) } };
  },
);

/** Ignores property order. */
function hashRequest(parts: unknown[]): string {
  return hash('sha256', stringify(parts));
}

/**
 * Runs `write` unless its response is stored, and stores the response in the same transaction.
 * Retries of one request lock the same `stream`, so a concurrent retry waits and then replays.
 */
export async function writeOnce(
  { db, orgId }: Stream,
  { apiKey: { apiKeyId }, idempotency }: WriteRequest,
  write: () => Promise<WriteResponse>,
): Promise<WriteResponse> {
  if (idempotency === null) {
    return write();
  }
  const [stored] = await db
    .select()
    .from(idempotencyKeys)
    .where(and(eq(idempotencyKeys.apiKeyId, apiKeyId), eq(idempotencyKeys.key, idempotency.key)));
  if (stored?.requestHash === idempotency.requestHash) {
    return { status: stored.responseStatus, body: stored.responseBody, isReplayed: true };
  }
  if (stored) {
    throw new ApiError('idempotency_key_reused');
  }
  const response = await write();
  const { rowCount } = await db
    .insert(idempotencyKeys)
    .values({
      ...idempotency,
      orgId,
      apiKeyId,
      responseStatus: response.status,
      responseBody: response.body,
    })
    .onConflictDoNothing();
  if (rowCount === 0) {
    // A concurrent request on another stream took the key. Throwing rolls this write back.
    throw new ApiError('idempotency_key_reused');
  }
  return response;
}
