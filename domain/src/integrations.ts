export const API_KEY_PERMISSIONS = ['read', 'read_write'] as const;

export const WEBHOOK_EVENT_TYPES = [
  'form.submitted',
  'form.signed',
  'action.created',
  'action.done',
  'action.verified',
  'action.reopened',
  'action.overdue',
] as const;
export type WebhookEventType = (typeof WEBHOOK_EVENT_TYPES)[number];

export const DELIVERY_STATUSES = ['pending', 'succeeded', 'failed'] as const;
