import { ApiError } from '../http/api-error.js';

/** Optimistic locking: throws `stale_revision` unless the caller last read the revision of `stored`. */
export function assertRevision(stored: { revision: number }, revision: number): void {
  if (stored.revision !== revision) {
    throw new ApiError('stale_revision', {
      detail: `Expected revision=${stored.revision}, received revision=${revision}`,
    });
  }
}
