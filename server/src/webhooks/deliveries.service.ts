import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { NOW } from '../database/columns.js';
import { compareIfSet } from '../database/filters.js';
import { Database, type Executor } from '../database/database.js';
import { requireRow } from '../database/queries.js';
import { webhookDeliveries, webhooks } from '../database/schema/webhooks.js';
import { ApiError } from '../http/api-error.js';
import { buildOrder, containsText, getPageOffset, type Page } from '../http/pagination.js';
import { enqueueJob } from '../jobs/job-queue.js';
import { DISPATCH_JOB, enqueueDeliveries } from './delivery-queue.js';
import { buildTestEvent } from './webhook-events.js';
import type { Delivery, DeliveryDetail, DeliveryQuery } from './webhooks.schemas.js';
import { matchWebhook } from './webhooks.service.js';

const deliveryColumns = {
  id: webhookDeliveries.id,
  webhookId: webhooks.id,
  webhookName: webhooks.name,
  isWebhookEnabled: webhooks.isEnabled,
  eventType: webhookDeliveries.eventType,
  subject: webhookDeliveries.subject,
  status: webhookDeliveries.status,
  attempts: webhookDeliveries.attempts,
  nextAttemptAt: webhookDeliveries.nextAttemptAt,
  createdAt: webhookDeliveries.createdAt,
};

const isDeliveryWebhook = eq(webhooks.id, webhookDeliveries.webhookId);

function readDelivery(db: Executor, orgId: string, id: string): Promise<DeliveryDetail> {
  return db
    .select({ ...deliveryColumns, payload: webhookDeliveries.payload })
    .from(webhookDeliveries)
    .innerJoin(webhooks, isDeliveryWebhook)
    .where(and(eq(webhookDeliveries.id, id), eq(webhookDeliveries.orgId, orgId)))
    .then(requireRow);
}

async function assertEnabled(db: Executor, orgId: string, webhookId: string): Promise<void> {
  const webhook = requireRow(
    await db.select().from(webhooks).where(matchWebhook(orgId, webhookId)).for('key share'),
  );
  if (!webhook.isEnabled) {
    throw new ApiError('conflict', { detail: `Webhook is disabled: webhookId=${webhookId}` });
  }
}

@Injectable()
export class DeliveriesService {
  constructor(private readonly database: Database) {}

  async listDeliveries(orgId: string, query: DeliveryQuery): Promise<Page<Delivery>> {
    const { db } = this.database;
    const isListed = and(
      eq(webhookDeliveries.orgId, orgId),
      compareIfSet(eq, webhookDeliveries.webhookId, query.webhookId),
      compareIfSet(eq, webhookDeliveries.status, query.status),
      containsText(
        [webhookDeliveries.eventType, webhookDeliveries.subject, webhookDeliveries.id],
        query.search,
      ),
    );
    const items = await db
      .select(deliveryColumns)
      .from(webhookDeliveries)
      .innerJoin(webhooks, isDeliveryWebhook)
      .where(isListed)
      .orderBy(buildOrder(webhookDeliveries.id, query))
      .limit(query.pageSize)
      .offset(getPageOffset(query));
    return { items, totalCount: await db.$count(webhookDeliveries, isListed) };
  }

  getDelivery(orgId: string, id: string): Promise<DeliveryDetail> {
    return readDelivery(this.database.db, orgId, id);
  }

  sendTestEvent(orgId: string, webhookId: string): Promise<DeliveryDetail> {
    return this.database.runTransaction(async db => {
      await assertEnabled(db, orgId, webhookId);
      const ids = await enqueueDeliveries(db, [
        { orgId, webhookId, event: buildTestEvent(webhookId) },
      ]);
      return readDelivery(db, orgId, requireRow(ids));
    });
  }

  /** Sends the same id and payload now, and restarts the retry schedule. */
  redeliverEvent(orgId: string, id: string): Promise<DeliveryDetail> {
    return this.database.runTransaction(async db => {
      const { webhookId } = await readDelivery(db, orgId, id);
      await assertEnabled(db, orgId, webhookId);
      await db
        .update(webhookDeliveries)
        .set({ status: 'pending', failureCount: 0, nextAttemptAt: NOW })
        .where(eq(webhookDeliveries.id, id));
      await enqueueJob(db, DISPATCH_JOB, { webhookId });
      return readDelivery(db, orgId, id);
    });
  }
}
