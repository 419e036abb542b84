/** Logs a failure that has no caller to report to. It leaves out query parameters and request bodies. */
export function logError(error: unknown): void {
  const cause = error instanceof Error && error.cause instanceof Error ? error.cause : error;
  console.warn(cause instanceof Error ? `${cause.name}: ${cause.message}` : cause);
}
