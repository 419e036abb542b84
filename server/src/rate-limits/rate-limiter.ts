import { Injectable, type OnModuleInit } from '@nestjs/common';
import { lt, sql } from 'drizzle-orm';
import { NOW } from '../database/columns.js';
import { Database } from '../database/database.js';
import { requireRow } from '../database/queries.js';
import { rateLimits } from '../database/schema/auth.js';
import { ApiError } from '../http/api-error.js';
import { JobQueue } from '../jobs/job-queue.js';

export interface RateLimit {
  name: string;
  maxRequests: number;
  windowSeconds: number;
}

/** Fixed-window counters in PostgreSQL, so a limit holds across instances. */
@Injectable()
export class RateLimiter implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobQueue: JobQueue,
  ) {}

  onModuleInit(): void {
    this.jobQueue.registerCronJob('delete_expired_rate_limits', '7 * * * *', async () => {
      await this.database.db.delete(rateLimits).where(lt(rateLimits.resetsAt, NOW));
    });
  }

  /** Counts one request by `subject`, and throws `rate_limited` when it exceeds `limit`. */
  async consumeRequest(limit: RateLimit, subject: string): Promise<void> {
    const resetsAt = sql`now() + make_interval(secs => ${limit.windowSeconds})`;
    const isExpired = lt(rateLimits.resetsAt, NOW);
    const counter = await this.database.db
      .insert(rateLimits)
      .values({ key: `${limit.name}:${subject}`, requestCount: 1, resetsAt })
      .onConflictDoUpdate({
        target: rateLimits.key,
        set: {
          requestCount: sql`case when ${isExpired} then 1 else ${rateLimits.requestCount} + 1 end`,
          resetsAt: sql`case when ${isExpired} then ${resetsAt} else ${rateLimits.resetsAt} end`,
        },
      })
      .returning()
      .then(requireRow);
    if (counter.requestCount > limit.maxRequests) {
      const retryAfterSeconds = Math.max(
        1,
        Math.ceil((Date.parse(counter.resetsAt) - Date.now()) / 1000),
      );
      throw new ApiError('rate_limited', { retryAfterSeconds });
    }
  }
}
