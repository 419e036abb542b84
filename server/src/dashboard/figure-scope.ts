import type { Instant } from '@rondel/domain';
import type { Executor } from '../database/database.js';

export interface FigureScope {
  db: Executor;
  orgId: string;
  /** Undefined covers every project. */
  projectId?: string;
  /** Undefined covers all time. */
  periodStart?: Instant;
}
