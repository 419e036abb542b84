import { DELIVERY_STATUSES, type WebhookEventType } from '@rondel/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { DeliveryAttempt, DeliveryEventType } from '../../webhooks/webhooks.schemas.js';
import { instant, NOW } from '../columns.js';
import { actions } from './actions.js';
import { referenceOrganisation } from './organisations.js';

export const deliveryStatusEnum = pgEnum('delivery_status', DELIVERY_STATUSES);

export const webhooks = pgTable(
  'webhooks',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: referenceOrganisation(),
    name: text().notNull(),
    url: text().notNull(),
    eventTypes: text().array().$type<WebhookEventType[]>().notNull(),
    /** Not hashed, because every delivery is signed with it. */
    secret: text().notNull(),
    isEnabled: boolean().notNull(),
    createdAt: instant().notNull().default(NOW),
  },
  table => [index().on(table.orgId)],
);

const buildWebhookColumns = () => ({
  orgId: referenceOrganisation(),
  webhookId: uuid()
    .notNull()
    .references(() => webhooks.id, { onDelete: 'cascade' }),
});

/** One event for one webhook. The pending rows are the delivery queue. */
export const webhookDeliveries = pgTable(
  'webhook_deliveries',
  {
    /** A UUID v7, so ids sort in event order. It is sent as the `webhook-id` header. */
    id: uuid().primaryKey(),
    ...buildWebhookColumns(),
    eventType: text().$type<DeliveryEventType>().notNull(),
    /** The name of the form or action, for the delivery log. */
    subject: text(),
    /** The exact request body. */
    payload: text().notNull(),
    status: deliveryStatusEnum().notNull().default('pending'),
    attempts: jsonb().$type<DeliveryAttempt[]>().notNull().default([]),
    /** The index of the next retry delay. Redelivery resets it. */
    failureCount: integer().notNull().default(0),
    nextAttemptAt: instant().default(NOW),
    createdAt: instant().notNull().default(NOW),
  },
  table => [
    index().on(table.orgId, table.id),
    index().on(table.webhookId, table.id),
    index('webhook_deliveries_pending_index')
      .on(table.webhookId, table.nextAttemptAt, table.id)
      .where(sql`${table.nextAttemptAt} is not null`),
    check(
      'webhook_deliveries_status_check',
      sql`(${table.status} = 'pending') = (${table.nextAttemptAt} is not null)`,
    ),
  ],
);

/** Marks each missed deadline for which a webhook has had its `action.overdue` event. */
export const overdueEvents = pgTable(
  'overdue_events',
  {
    ...buildWebhookColumns(),
    actionId: uuid()
      .notNull()
      .references(() => actions.id),
    dueAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.webhookId, table.actionId, table.dueAt] })],
);
