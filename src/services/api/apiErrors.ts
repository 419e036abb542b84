import type { Problem } from '@rondel/api-client';
import { AxiosError, isAxiosError } from 'axios';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 413, 429];

/** Returns the server's problem details. A proxy's or captive portal's error page has none. */
export function getProblem(error: unknown): Problem | null {
  const body = isAxiosError<Problem | undefined>(error) ? error.response?.data : undefined;
  return typeof body?.type === 'string' && body.type.startsWith('urn:rondel:') ? body : null;
}

/** True when the server itself refused the request, and would refuse it again. */
export function isPermanentRefusal(error: unknown): boolean {
  const status = getProblem(error)?.status;
  return status !== undefined && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}

/** True for a timeout and for 413, which a smaller request may avoid. */
export function shouldHalveBatch(error: unknown): boolean {
  return (
    isAxiosError(error) && (error.code === AxiosError.ETIMEDOUT || error.response?.status === 413)
  );
}

/** The auth session can no longer be refreshed. */
export class AuthSessionEndedError extends Error {
  constructor(reason: string) {
    super(`Auth session ended: reason=${reason}`);
  }
}
