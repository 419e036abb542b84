import { type BeforeApplicationShutdown, Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { type CronItem, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import { z } from 'zod';
import { Database, type Executor } from '../database/database.js';
import { unwrapQueryError } from '../http/error-logging.js';
import { jobLogger } from './job-logger.js';

const WORKER_CONCURRENCY = 6;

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
  private runner: Runner | null = null;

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
    this.runner = await run({
      pgPool: this.database.pool,
      concurrency: WORKER_CONCURRENCY,
      taskList: this.taskList,
      parsedCronItems: parseCronItems(this.cronItems),
      logger: jobLogger,
      noHandleSignals: true,
    });
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.runner?.stop();
  }
}
