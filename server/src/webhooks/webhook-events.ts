import type { Instant, WebhookEventType } from '@rondel/domain';
import {
  type ActionResource,
  actionResourceSchema,
} from '../integration-api/actions/action-resource.js';
import { type FormResource, formResourceSchema } from '../integration-api/forms/form.schemas.js';
import type { WebhookEvent } from './delivery-queue.js';

// Parsing strips the properties that the API does not publish, as it does for a response.

export function buildFormEvent(
  type: WebhookEventType,
  timestamp: Instant,
  form: FormResource,
): WebhookEvent {
  return {
    type,
    timestamp,
    subject: `${form.name} · ${form.reference}`,
    data: formResourceSchema.parse(form),
  };
}

export function buildActionEvent(
  type: WebhookEventType,
  timestamp: Instant,
  action: ActionResource,
): WebhookEvent {
  return { type, timestamp, subject: action.title, data: actionResourceSchema.parse(action) };
}

export function buildTestEvent(webhookId: string): WebhookEvent {
  return {
    type: 'webhook.test',
    timestamp: new Date().toISOString(),
    subject: null,
    data: { webhookId },
  };
}
