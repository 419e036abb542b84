import { addMilliseconds, type Instant } from '@rondel/domain';
import { and, eq, lte, sql } from 'drizzle-orm';
import { v7 as generateOrderedId } from 'uuid';
import { z } from 'zod';
import { NOW } from '../database/columns.js';
import type { Executor } from '../database/database.js';
import { webhookDeliveries, webhooks } from '../database/schema/webhooks.js';
import { enqueueJob, type JobDefinition } from '../jobs/job-queue.js';
import type { WebhookRequest } from './webhook-sender.js';
import type { DeliveryAttempt, DeliveryEventType } from './webhooks.schemas.js';

/** Ten attempts over about three days. */
const RETRY_DELAYS_SECONDS = [5, 60, 300, 1800, 7200, 18_000, 36_000, 86_400, 86_400];
/** A claimed delivery becomes due again after this long, in case its instance has crashed. */
const LEASE_SECONDS = 60;
const MAX_LOGGED_ATTEMPTS = 30;
/** Keeps an insert under PostgreSQL's limit on parameters. */
const INSERT_BATCH_SIZE = 1000;

export const DISPATCH_JOB: JobDefinition<{ webhookId: string }> = {
  name: 'dispatch_webhook',
  payloadSchema: z.object({ webhookId: z.uuid() }),
  maxAttempts: 1,
};

export interface WebhookEvent {
  type: DeliveryEventType;
  timestamp: Instant;
  data: object;
  /** See `webhookDeliveries`. */
  subject: string | null;
}

export interface NewDelivery {
  orgId: string;
  webhookId: string;
  event: WebhookEvent;
}

export const isDeliveryDue = lte(webhookDeliveries.nextAttemptAt, NOW);

/** Enqueues in the transaction of `db`, and returns the ids of the deliveries. */
export async function enqueueDeliveries(
  db: Executor,
  deliveries: NewDelivery[],
): Promise<string[]> {
  const rows = deliveries.map(
    ({ orgId, webhookId, event: { type, timestamp, data, subject } }) => ({
      id: generateOrderedId(),
      orgId,
      webhookId,
      eventType: type,
      subject,
      payload: JSON.stringify({ type, timestamp, data }),
    }),
  );
  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    await db.insert(webhookDeliveries).values(rows.slice(offset, offset + INSERT_BATCH_SIZE));
  }
  for (const webhookId of new Set(rows.map(row => row.webhookId))) {
    await enqueueJob(db, DISPATCH_JOB, { webhookId });
  }
  return rows.map(row => row.id);
}

/** Leases the delivery that has been due the longest, so that no other instance sends it. */
export async function claimDelivery(
  db: Executor,
  webhookId: string,
): Promise<WebhookRequest | undefined> {
  const dueId = db
    .select({ id: webhookDeliveries.id })
    .from(webhookDeliveries)
    .where(and(eq(webhookDeliveries.webhookId, webhookId), isDeliveryDue))
    .orderBy(webhookDeliveries.nextAttemptAt, webhookDeliveries.id)
    .limit(1)
    .for('update', { skipLocked: true });
  const [request] = await db
    .update(webhookDeliveries)
    .set({ nextAttemptAt: sql`now() + make_interval(secs => ${LEASE_SECONDS})` })
    .from(webhooks)
    .where(
      and(
        eq(webhookDeliveries.id, dueId),
        eq(webhooks.id, webhookId),
        eq(webhooks.isEnabled, true),
      ),
    )
    .returning({
      id: webhookDeliveries.id,
      payload: webhookDeliveries.payload,
      url: webhooks.url,
      secret: webhooks.secret,
    });
  return request;
}

type DeliveryState = Pick<
  typeof webhookDeliveries.$inferSelect,
  'status' | 'failureCount' | 'nextAttemptAt'
>;

function getStateAfter(attempt: DeliveryAttempt, previousFailureCount: number): DeliveryState {
  if (attempt.outcome === 'succeeded') {
    return { status: 'succeeded', failureCount: previousFailureCount, nextAttemptAt: null };
  }
  const failureCount = previousFailureCount + 1;
  const delaySeconds = RETRY_DELAYS_SECONDS[previousFailureCount];
  if (delaySeconds === undefined || attempt.outcome === 'private_address') {
    return { status: 'failed', failureCount, nextAttemptAt: null };
  }
  const nextAttemptAt = addMilliseconds(attempt.at, attempt.durationMs + delaySeconds * 1000);
  return { status: 'pending', failureCount, nextAttemptAt };
}

/** Logs `attempt` and schedules the retry, if any. `db` must be a transaction. */
export async function recordAttempt(
  db: Executor,
  deliveryId: string,
  attempt: DeliveryAttempt,
): Promise<void> {
  const { id, webhookId, attempts, failureCount } = webhookDeliveries;
  const [delivery] = await db
    .select({ webhookId, attempts, failureCount })
    .from(webhookDeliveries)
    .where(eq(id, deliveryId))
    .for('update');
  if (!delivery) {
    // The webhook was deleted during the attempt.
    return;
  }
  const state = getStateAfter(attempt, delivery.failureCount);
  await db
    .update(webhookDeliveries)
    .set({ ...state, attempts: [...delivery.attempts, attempt].slice(-MAX_LOGGED_ATTEMPTS) })
    .where(eq(id, deliveryId));
  if (state.nextAttemptAt) {
    await enqueueJob(db, DISPATCH_JOB, { webhookId: delivery.webhookId }, state.nextAttemptAt);
  }
}
