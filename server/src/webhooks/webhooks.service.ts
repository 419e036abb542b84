import { Injectable } from '@nestjs/common';
import { type AuditKind, listPropertyChanges, type ValueChange } from '@rondel/domain';
import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import type { TenantActor } from '../auth/access.js';
import { Database } from '../database/database.js';
import { requireRow } from '../database/queries.js';
import { webhookDeliveries, webhooks } from '../database/schema/webhooks.js';
import { buildFieldError } from '../http/api-error.js';
import type { Stream } from '../streams/stream.js';
import { StreamWriter } from '../streams/stream-writer.js';
import type { Webhook, WebhookInput, WebhookSecret } from './webhooks.schemas.js';

/** Each webhook adds work to the transaction of a phone's push. */
const MAX_WEBHOOKS_PER_ORGANISATION = 20;
const SECRET_BYTES = 32;

type WebhookRow = typeof webhooks.$inferSelect;

// The subqueries spell out their table names for the reason given at `recordColumns`.
const healthColumns = {
  isFailing: sql<boolean>`coalesce((
    select attempts -> -1 ->> 'outcome' <> 'succeeded' from webhook_deliveries delivery
    where webhook_id = webhooks.id and attempts <> '[]' order by delivery.id desc limit 1), false)`,
  lastEventAt: sql`(
    select delivery.created_at from webhook_deliveries delivery
    where webhook_id = webhooks.id order by delivery.id desc limit 1)`.mapWith(
    webhookDeliveries.createdAt,
  ),
};

export function matchWebhook(orgId: string, id: string): SQL | undefined {
  return and(eq(webhooks.id, id), eq(webhooks.orgId, orgId));
}

function generateSecret(): string {
  return `whsec_${randomBytes(SECRET_BYTES).toString('base64')}`;
}

function getAuditedValues({
  name,
  eventTypes,
  isEnabled,
}: WebhookInput): Record<'name' | 'eventTypes' | 'state', string> {
  return { name, eventTypes: eventTypes.join(', '), state: isEnabled ? 'active' : 'paused' };
}

/** Names only a URL's origin, because its path and query often hold a token. */
function buildUrlChange(oldUrl: string | null, newUrl: string): ValueChange {
  return {
    field: 'url',
    oldValue: oldUrl && new URL(oldUrl).origin,
    newValue: new URL(newUrl).origin,
  };
}

function listChanges(previous: WebhookInput, next: WebhookInput): ValueChange[] {
  return [
    ...listPropertyChanges(getAuditedValues(previous), getAuditedValues(next), [
      'name',
      'eventTypes',
      'state',
    ]),
    ...(previous.url === next.url ? [] : [buildUrlChange(previous.url, next.url)]),
  ];
}

function appendEvent(
  stream: Stream,
  actor: TenantActor,
  { id, name }: WebhookRow,
  kind: AuditKind,
  changes: ValueChange[] = [],
): void {
  stream.appendAdministrativeEvent(actor, {
    entityType: 'webhook',
    entityId: id,
    entityName: name,
    kind,
    changes,
  });
}

@Injectable()
export class WebhooksService {
  constructor(
    private readonly database: Database,
    private readonly streams: StreamWriter,
  ) {}

  listWebhooks(orgId: string): Promise<Webhook[]> {
    return this.database.db
      .select({ ...getTableColumns(webhooks), ...healthColumns })
      .from(webhooks)
      .where(eq(webhooks.orgId, orgId))
      .orderBy(webhooks.createdAt);
  }

  createWebhook(actor: TenantActor, input: WebhookInput): Promise<WebhookSecret> {
    const { orgId } = actor;
    return this.streams.writeOrganisation(orgId, async stream => {
      if (
        (await stream.db.$count(webhooks, eq(webhooks.orgId, orgId))) >=
        MAX_WEBHOOKS_PER_ORGANISATION
      ) {
        throw buildFieldError(
          'url',
          'too_many_webhooks',
          `Expected at most ${MAX_WEBHOOKS_PER_ORGANISATION} webhooks`,
        );
      }
      const webhook = await stream.db
        .insert(webhooks)
        .values({ ...input, orgId, secret: generateSecret() })
        .returning()
        .then(requireRow);
      appendEvent(stream, actor, webhook, 'created', [buildUrlChange(null, input.url)]);
      return webhook;
    });
  }

  updateWebhook(actor: TenantActor, id: string, input: WebhookInput): Promise<void> {
    const isWebhook = matchWebhook(actor.orgId, id);
    return this.streams.writeOrganisation(actor.orgId, async stream => {
      const previous = requireRow(await stream.db.select().from(webhooks).where(isWebhook));
      const changes = listChanges(previous, input);
      if (changes.length > 0) {
        await stream.db.update(webhooks).set(input).where(isWebhook);
        appendEvent(stream, actor, { ...previous, ...input }, 'updated', changes);
      }
    });
  }

  replaceSecret(actor: TenantActor, id: string): Promise<WebhookSecret> {
    return this.streams.writeOrganisation(actor.orgId, async stream => {
      const webhook = await stream.db
        .update(webhooks)
        .set({ secret: generateSecret() })
        .where(matchWebhook(actor.orgId, id))
        .returning()
        .then(requireRow);
      appendEvent(stream, actor, webhook, 'updated', [
        { field: 'secret', oldValue: null, newValue: 'replaced' },
      ]);
      return webhook;
    });
  }

  deleteWebhook(actor: TenantActor, id: string): Promise<void> {
    return this.streams.writeOrganisation(actor.orgId, async stream => {
      const rows = await stream.db
        .delete(webhooks)
        .where(matchWebhook(actor.orgId, id))
        .returning();
      appendEvent(stream, actor, requireRow(rows), 'deleted');
    });
  }
}
