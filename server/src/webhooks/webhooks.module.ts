import { Module, type OnModuleInit } from '@nestjs/common';
import { ChangeService } from '../changes/change.service.js';
import { ChangesModule } from '../changes/changes.module.js';
import { Database } from '../database/database.js';
import { JobQueue } from '../jobs/job-queue.js';
import { enqueueChangeEvents } from './change-events.js';
import { DeliveriesService } from './deliveries.service.js';
import { enqueueOverdueEvents } from './overdue-events.js';
import { WebhookDispatcher } from './webhook-dispatcher.js';
import { WebhooksController } from './webhooks.controller.js';
import { WebhooksService } from './webhooks.service.js';

@Module({
  imports: [ChangesModule],
  controllers: [WebhooksController],
  providers: [DeliveriesService, WebhookDispatcher, WebhooksService],
})
export class WebhooksModule implements OnModuleInit {
  constructor(
    private readonly changeService: ChangeService,
    private readonly database: Database,
    private readonly jobQueue: JobQueue,
  ) {}

  /** Connects the two sources of events. */
  onModuleInit(): void {
    this.changeService.addBatchListener(enqueueChangeEvents);
    this.jobQueue.registerCronJob('enqueue_overdue_events', '* * * * *', () =>
      this.database.runTransaction(enqueueOverdueEvents),
    );
  }
}
