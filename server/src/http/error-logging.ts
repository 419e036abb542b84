import { DrizzleQueryError } from 'drizzle-orm';

/** Drizzle's wrapper lists the query's parameters, which may be answers, in its message and stack. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Returns the stack alone, because other properties (`detail` from `pg`) can hold row values. */
export function formatErrorForLog(error: unknown): string {
  const cause = unwrapQueryError(error);
  return cause instanceof Error ? (cause.stack ?? cause.message) : String(cause);
}
