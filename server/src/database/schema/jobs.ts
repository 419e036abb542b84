import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant, NOW } from '../columns.js';

/** One row for each running job worker. `id` is the `locked_by` of the jobs that it holds. */
export const jobWorkers = pgTable('job_workers', {
  id: text().primaryKey(),
  heartbeatAt: instant().notNull().default(NOW),
});
