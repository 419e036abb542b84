import { Injectable, type OnModuleInit } from '@nestjs/common';
import { addDays } from '@rondel/domain';
import { lt } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { changeFeedCursors, idempotencyKeys } from '../database/schema/integration-api.js';
import { JobQueue } from '../jobs/job-queue.js';
import { IDEMPOTENCY_KEY_RETENTION_DAYS } from './common/idempotency.js';

const UNUSED_CURSOR_RETENTION_DAYS = 90;

@Injectable()
export class ExpiredRowCleaner implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobQueue: JobQueue,
  ) {}

  onModuleInit(): void {
    this.jobQueue.registerCronJob('delete_expired_api_rows', '23 3 * * *', async () => {
      const { db } = this.database;
      const now = new Date().toISOString();
      await db
        .delete(idempotencyKeys)
        .where(lt(idempotencyKeys.createdAt, addDays(now, -IDEMPOTENCY_KEY_RETENTION_DAYS)));
      await db
        .delete(changeFeedCursors)
        .where(lt(changeFeedCursors.lastUsedAt, addDays(now, -UNUSED_CURSOR_RETENTION_DAYS)));
    });
  }
}
