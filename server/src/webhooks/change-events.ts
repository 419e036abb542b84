import {
  type ActionStatus,
  type AuditEvent,
  findNewActionStatus,
  type WebhookEventType,
  type WrittenRecords,
} from '@rondel/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { ProjectBatch } from '../changes/record-writer.js';
import type { Executor } from '../database/database.js';
import { definePreparedQuery } from '../database/queries.js';
import { webhooks } from '../database/schema/webhooks.js';
import { ACTIONS } from '../integration-api/actions/action-resource.js';
import { indexById } from '../integration-api/common/resource-definition.js';
import { FORMS } from '../integration-api/forms/form-resource.js';
import type { FormResource } from '../integration-api/forms/form.schemas.js';
import type { TransactionScope } from '../streams/stream.js';
import { enqueueDeliveries, type WebhookEvent } from './delivery-queue.js';
import { buildActionEvent, buildFormEvent } from './webhook-events.js';

const EVENT_TYPES_BY_STATUS: Partial<Record<ActionStatus, WebhookEventType>> = {
  done: 'action.done',
  verified: 'action.verified',
  reopened: 'action.reopened',
};

const getWebhooksQuery = definePreparedQuery(db =>
  db
    .select({ id: webhooks.id, eventTypes: webhooks.eventTypes })
    .from(webhooks)
    .where(and(eq(webhooks.orgId, sql.placeholder('orgId')), eq(webhooks.isEnabled, true)))
    // Without the lock, a concurrent delete would fail the batch on the deliveries' foreign key.
    .for('key share')
    .prepare('read_enabled_webhooks'),
);

function isSignatureEvent({ kind }: AuditEvent): boolean {
  return kind === 'signed' || kind === 'countersigned';
}

function findActionEventType(event: AuditEvent): WebhookEventType | undefined {
  if (event.entityType !== 'action') {
    return undefined;
  }
  if (event.kind === 'created') {
    return 'action.created';
  }
  const status = findNewActionStatus(event);
  return status ? EVENT_TYPES_BY_STATUS[status] : undefined;
}

function listFormEventTypes({ kind }: AuditEvent, form: FormResource): WebhookEventType[] {
  if (kind === 'countersigned') {
    return ['form.signed'];
  }
  return form.requiresCountersign ? ['form.submitted'] : ['form.submitted', 'form.signed'];
}

/** Returns the audit events that raise a webhook event. A nested form is sent inside its top-level form. */
function listTriggers({ auditEvents, submissions }: WrittenRecords): AuditEvent[] {
  return auditEvents.filter(event =>
    isSignatureEvent(event)
      ? submissions.some(form => form.id === event.entityId && form.parentSubmissionId === null)
      : findActionEventType(event) !== undefined,
  );
}

async function buildEvents(db: Executor, triggers: AuditEvent[]): Promise<WebhookEvent[]> {
  const ids = [...new Set(triggers.map(trigger => trigger.entityId))];
  const formsById = indexById(await FORMS.readByIds(db, ids));
  const actionsById = indexById(await ACTIONS.readByIds(db, ids));
  return triggers.flatMap(trigger => {
    const form = formsById.get(trigger.entityId);
    if (form && isSignatureEvent(trigger)) {
      return listFormEventTypes(trigger, form).map(type => buildFormEvent(type, trigger.at, form));
    }
    const action = actionsById.get(trigger.entityId);
    const type = findActionEventType(trigger);
    return action && type ? [buildActionEvent(type, trigger.at, action)] : [];
  });
}

/** Costs no query for a batch with no event, and one for an organisation with no webhook. */
export async function enqueueChangeEvents(
  { db, orgId }: TransactionScope,
  batches: ProjectBatch[],
): Promise<void> {
  const triggers = batches.flatMap(batch => listTriggers(batch.records));
  if (triggers.length === 0) {
    return;
  }
  const subscribers = await getWebhooksQuery(db).execute({ orgId });
  if (subscribers.length === 0) {
    return;
  }
  const events = await buildEvents(db, triggers);
  await enqueueDeliveries(
    db,
    events.flatMap(event =>
      subscribers
        .filter(({ eventTypes }) => eventTypes.some(type => type === event.type))
        .map(({ id }) => ({ orgId, webhookId: id, event })),
    ),
  );
}
