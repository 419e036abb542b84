import { type BeforeApplicationShutdown, Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import {
  type CronItem,
  parseCronItems,
  run,
  type Runner,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';
import { EventEmitter } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { z } from 'zod';
import { Database, type Executor } from '../database/database.js';
import { formatErrorForLog, unwrapQueryError } from '../http/error-logging.js';
import { jobLogger } from './job-logger.js';
import {
  HEARTBEAT_INTERVAL_MS,
  recordHeartbeat,
  releaseAbandonedJobs,
} from './worker-heartbeats.js';

const WORKER_CONCURRENCY = 6;

interface JobWorker {
  id: string;
  runner: Runner;
}

export interface JobDefinition<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** A job whose handler throws is retried with exponential backoff. */
  maxAttempts: number;
}

/** Enqueues in the transaction of `db`, so the job exists exactly when that transaction commits. */
export async function enqueueJob<Payload>(
  db: Executor,
  job: JobDefinition<Payload>,
  payload: Payload,
  runAt: string | null = null,
): Promise<void> {
  await db.execute(
    sql`select graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}::json, run_at => ${runAt}, max_attempts => ${job.maxAttempts})`,
  );
}

/** Runs background jobs from PostgreSQL. Services register their handlers in `onModuleInit`. */
@Injectable()
export class JobQueue implements BeforeApplicationShutdown {
  private readonly taskList: TaskList = {};
  private readonly cronItems: CronItem[] = [];
  private readonly shutdown = new AbortController();
  private worker: JobWorker | null = null;
  private maintenanceLoop: Promise<void> | null = null;

  constructor(private readonly database: Database) {}

  registerJob<Payload>(
    job: JobDefinition<Payload>,
    handler: (payload: Payload) => Promise<void>,
  ): void {
    this.taskList[job.name] = payload =>
      handler(job.payloadSchema.parse(payload)).catch((error: unknown) => {
        throw unwrapQueryError(error);
      });
  }

  /** One instance runs `handler` at each time that `cronPattern` matches in UTC. */
  registerCronJob(name: string, cronPattern: string, handler: () => Promise<void>): void {
    this.registerJob({ name, payloadSchema: z.unknown(), maxAttempts: 1 }, () => handler());
    this.cronItems.push({
      task: name,
      match: cronPattern,
      options: { backfillPeriod: 0, maxAttempts: 1 },
    });
  }

  async startWorker(): Promise<void> {
    await this.maintainWorker();
    this.maintenanceLoop = this.runMaintenanceLoop();
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.shutdown.abort();
    await this.maintenanceLoop;
    await this.worker?.runner.stop();
  }

  private async runMaintenanceLoop(): Promise<void> {
    const { signal } = this.shutdown;
    while (!signal.aborted) {
      try {
        await delay(HEARTBEAT_INTERVAL_MS, undefined, { signal });
        await this.maintainWorker();
      } catch (error) {
        if (!signal.aborted) {
          jobLogger.warn(`Worker maintenance failed: ${formatErrorForLog(error)}`);
        }
      }
    }
  }

  /** Also replaces a stopped worker, because a worker stops when it cannot store a job's result. */
  private async maintainWorker(): Promise<void> {
    this.worker ??= await this.createWorker();
    await recordHeartbeat(this.database.db, this.worker.id);
    await releaseAbandonedJobs(this.database.db);
  }

  private async createWorker(): Promise<JobWorker> {
    const events: WorkerEvents = new EventEmitter();
    const id = new Promise<string>(resolve =>
      events.once('pool:create', ({ workerPool }) => resolve(workerPool.id)),
    );
    events.once('stop', () => (this.worker = null));
    const runner = await run({
      pgPool: this.database.pool,
      concurrency: WORKER_CONCURRENCY,
      taskList: this.taskList,
      parsedCronItems: parseCronItems(this.cronItems),
      logger: jobLogger,
      noHandleSignals: true,
      events,
      // Without batching, a failure to store a job's result is an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    return { id: await id, runner };
  }
}
