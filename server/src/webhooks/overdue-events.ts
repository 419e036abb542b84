import { and, arrayContains, eq, sql } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { actions } from '../database/schema/actions.js';
import { overdueEvents, webhooks } from '../database/schema/webhooks.js';
import { ACTIONS } from '../integration-api/actions/action-resource.js';
import { indexById } from '../integration-api/common/resource-definition.js';
import { ACTION_VIEW_CONDITIONS } from '../supervision/filter-conditions.js';
import { enqueueDeliveries } from './delivery-queue.js';
import { buildActionEvent } from './webhook-events.js';

const MAX_EVENTS_PER_RUN = 2000;

/** Enqueues `action.overdue` once for each webhook, action and due time. `db` must be a transaction. */
export async function enqueueOverdueEvents(db: Executor): Promise<void> {
  const missedDeadlines = db
    .select({
      orgId: webhooks.orgId,
      webhookId: webhooks.id,
      actionId: actions.id,
      dueAt: actions.dueAt,
    })
    .from(webhooks)
    .innerJoin(actions, eq(actions.orgId, webhooks.orgId))
    .where(
      and(
        eq(webhooks.isEnabled, true),
        arrayContains(webhooks.eventTypes, ['action.overdue']),
        ACTION_VIEW_CONDITIONS.overdue,
        // A new webhook is not sent the actions that were overdue before it existed.
        sql`greatest(${actions.dueAt}, ${actions.createdAt}) >= ${webhooks.createdAt}`,
        sql`not exists (
          select from overdue_events sent
          where (sent.webhook_id, sent.action_id, sent.due_at) = (${webhooks.id}, ${actions.id}, ${actions.dueAt}))`,
      ),
    )
    .orderBy(actions.dueAt, actions.id, webhooks.id)
    .limit(MAX_EVENTS_PER_RUN);
  const rows = await db
    .insert(overdueEvents)
    .select(missedDeadlines)
    .onConflictDoNothing()
    .returning();
  const actionsById = indexById(
    await ACTIONS.readByIds(
      db,
      rows.map(row => row.actionId),
    ),
  );
  await enqueueDeliveries(
    db,
    rows.flatMap(({ orgId, webhookId, actionId, dueAt }) => {
      const action = actionsById.get(actionId);
      return action
        ? [{ orgId, webhookId, event: buildActionEvent('action.overdue', dueAt, action) }]
        : [];
    }),
  );
}
