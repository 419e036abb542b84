import { DELIVERY_STATUSES, WEBHOOK_EVENT_TYPES } from '@rondel/domain';
import { z } from 'zod';
import { buildPageSchema, pageQuerySchema } from '../http/pagination.js';
import { buildTextSchema, idSchema, instantSchema, nameSchema } from '../http/primitives.js';

const MAX_URL_LENGTH = 2000;

const deliveryStatusSchema = z.enum(DELIVERY_STATUSES).meta({ id: 'DeliveryStatus' });

const deliveryEventTypeSchema = z.enum([...WEBHOOK_EVENT_TYPES, 'webhook.test']);
export type DeliveryEventType = z.infer<typeof deliveryEventTypeSchema>;

export const webhookInputSchema = z
  .object({
    name: nameSchema,
    url: buildTextSchema(MAX_URL_LENGTH)
      .trim()
      .check(z.url({ protocol: /^https?$/ })),
    eventTypes: z
      .array(z.enum(WEBHOOK_EVENT_TYPES))
      .min(1)
      .overwrite(types => WEBHOOK_EVENT_TYPES.filter(type => types.includes(type))),
    isEnabled: z.boolean(),
  })
  .meta({ id: 'WebhookInput' });
export type WebhookInput = z.infer<typeof webhookInputSchema>;

const webhookSchema = webhookInputSchema
  .extend({
    id: idSchema,
    isFailing: z.boolean().describe('True when the newest attempted delivery has not succeeded.'),
    lastEventAt: instantSchema.nullable(),
  })
  .meta({ id: 'Webhook' });
export type Webhook = z.infer<typeof webhookSchema>;

export const webhookListSchema = z.object({ items: z.array(webhookSchema) });

export const webhookSecretSchema = z
  .object({ id: idSchema, secret: z.string().describe('Returned only by this response.') })
  .meta({ id: 'WebhookSecret' });
export type WebhookSecret = z.infer<typeof webhookSecretSchema>;

const deliveryAttemptSchema = z
  .object({
    at: instantSchema,
    durationMs: z.int(),
    outcome: z.enum(['succeeded', 'http_error', 'timeout', 'connection_failed', 'private_address']),
    responseStatus: z.int().nullable(),
    detail: z.string().describe("The start of the response body, or a connection error's code."),
  })
  .meta({ id: 'DeliveryAttempt' });
export type DeliveryAttempt = z.infer<typeof deliveryAttemptSchema>;

const deliverySchema = z
  .object({
    id: idSchema,
    webhookId: idSchema,
    webhookName: z.string(),
    isWebhookEnabled: z.boolean(),
    eventType: deliveryEventTypeSchema,
    subject: z.string().nullable(),
    status: deliveryStatusSchema,
    attempts: z.array(deliveryAttemptSchema).describe('Oldest first.'),
    nextAttemptAt: instantSchema.nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Delivery' });
export type Delivery = z.infer<typeof deliverySchema>;

export const deliveryDetailSchema = deliverySchema
  .extend({ payload: z.string() })
  .meta({ id: 'DeliveryDetail' });
export type DeliveryDetail = z.infer<typeof deliveryDetailSchema>;

export const deliveryQuerySchema = pageQuerySchema.extend({
  sort: z.enum(['createdAt']).default('createdAt'),
  order: z.enum(['asc', 'desc']).default('desc'),
  webhookId: idSchema.optional(),
  status: deliveryStatusSchema.optional(),
});
export type DeliveryQuery = z.infer<typeof deliveryQuerySchema>;

export const deliveryPageSchema = buildPageSchema(deliverySchema);
