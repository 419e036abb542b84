import { lt, sql } from 'drizzle-orm';
import { NOW } from '../database/columns.js';
import type { Executor } from '../database/database.js';
import { jobWorkers } from '../database/schema/jobs.js';

export const HEARTBEAT_INTERVAL_MS = 10_000;
const HEARTBEAT_TIMEOUT_SECONDS = 60;

export async function recordHeartbeat(db: Executor, workerId: string): Promise<void> {
  await db
    .insert(jobWorkers)
    .values({ id: workerId })
    .onConflictDoUpdate({ target: jobWorkers.id, set: { heartbeatAt: NOW } });
}

/** Unlocks the jobs of workers whose heartbeats stopped. graphile-worker would wait four hours. */
export async function releaseAbandonedJobs(db: Executor): Promise<void> {
  const expiredWorkers = db.$with('expired_workers').as(
    db
      .delete(jobWorkers)
      .where(
        lt(
          jobWorkers.heartbeatAt,
          sql`now() - make_interval(secs => ${HEARTBEAT_TIMEOUT_SECONDS})`,
        ),
      )
      .returning({ id: jobWorkers.id }),
  );
  await db
    .with(expiredWorkers)
    .select({ result: sql`graphile_worker.force_unlock_workers(array[${expiredWorkers.id}])` })
    .from(expiredWorkers);
}
