import type { Executor } from '../database/database.js';
import type { streams } from '../database/schema/streams.js';
import type { MediaRow } from '../media/media.service.js';
import type { VerifiedCounts } from './verification.schemas.js';

export interface VerificationContext {
  /** A repeatable-read transaction, so that concurrent writes never look like a mismatch. */
  db: Executor;
  /** The project's stream. */
  head: typeof streams.$inferSelect;
  /** Incremented for each record that matches. */
  counts: VerifiedCounts;
  /** Returns null when the store cannot return the file. */
  readFile: (row: MediaRow) => Promise<Uint8Array | null>;
}
