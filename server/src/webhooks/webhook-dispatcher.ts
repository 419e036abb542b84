import {
  type BeforeApplicationShutdown,
  Injectable,
  Logger,
  type OnModuleInit,
} from '@nestjs/common';
import { addDays } from '@rondel/domain';
import { and, lt, ne } from 'drizzle-orm';
import { InjectConfig, type ServerConfig } from '../config/server-config.js';
import { Database } from '../database/database.js';
import { webhookDeliveries } from '../database/schema/webhooks.js';
import { formatErrorForLog } from '../http/error-logging.js';
import { JobQueue } from '../jobs/job-queue.js';
import { claimDelivery, DISPATCH_JOB, isDeliveryDue, recordAttempt } from './delivery-queue.js';
import { sendWebhookRequest } from './webhook-sender.js';

const DELIVERY_RETENTION_DAYS = 30;

/**
 * Sends each webhook's due deliveries one at a time. A job only starts that loop, so a slow
 * receiver holds no job worker and delays neither sign-in email nor another webhook.
 */
@Injectable()
export class WebhookDispatcher implements OnModuleInit, BeforeApplicationShutdown {
  private readonly logger = new Logger(WebhookDispatcher.name);
  private readonly loopsByWebhookId = new Map<string, Promise<void>>();
  private isStopping = false;

  constructor(
    @InjectConfig() private readonly config: ServerConfig,
    private readonly database: Database,
    private readonly jobQueue: JobQueue,
  ) {}

  onModuleInit(): void {
    this.jobQueue.registerJob(DISPATCH_JOB, async ({ webhookId }) => this.scheduleLoop(webhookId));
    this.jobQueue.registerCronJob('resume_webhooks', '* * * * *', () => this.resumeDueWebhooks());
    this.jobQueue.registerCronJob('delete_old_deliveries', '41 3 * * *', () =>
      this.deleteOldDeliveries(),
    );
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.isStopping = true;
    await Promise.all(this.loopsByWebhookId.values());
  }

  /** Picks up the deliveries that a crash, a restart or a database error left behind. */
  async resumeDueWebhooks(): Promise<void> {
    const rows = await this.database.db
      .selectDistinct({ webhookId: webhookDeliveries.webhookId })
      .from(webhookDeliveries)
      .where(isDeliveryDue);
    rows.forEach(({ webhookId }) => this.scheduleLoop(webhookId));
  }

  /** Runs after the webhook's current loop, which may be past its last claim. */
  private scheduleLoop(webhookId: string): void {
    const loop: Promise<void> = (this.loopsByWebhookId.get(webhookId) ?? Promise.resolve())
      .then(() => this.sendDueDeliveries(webhookId))
      .catch((error: unknown) => this.logger.error({ webhookId }, formatErrorForLog(error)))
      .finally(() => {
        if (this.loopsByWebhookId.get(webhookId) === loop) {
          this.loopsByWebhookId.delete(webhookId);
        }
      });
    this.loopsByWebhookId.set(webhookId, loop);
  }

  private async sendDueDeliveries(webhookId: string): Promise<void> {
    while (!this.isStopping) {
      const request = await claimDelivery(this.database.db, webhookId);
      if (!request) {
        return;
      }
      const attempt = await sendWebhookRequest(
        request,
        this.config.WEBHOOK_ALLOW_PRIVATE_ADDRESSES,
      );
      await this.database.runTransaction(db => recordAttempt(db, request.id, attempt));
    }
  }

  private async deleteOldDeliveries(): Promise<void> {
    const cutoff = addDays(new Date().toISOString(), -DELIVERY_RETENTION_DAYS);
    await this.database.db
      .delete(webhookDeliveries)
      .where(and(lt(webhookDeliveries.createdAt, cutoff), ne(webhookDeliveries.status, 'pending')));
  }
}
