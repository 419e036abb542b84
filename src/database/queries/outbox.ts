import type { Change, ChangeOutcome, Instant } from '@rondel/domain';
import { and, desc, eq, inArray, ne, not, notInArray, or, sql } from 'drizzle-orm';
import type { Executor } from '../LocalDatabase';
import { outbox, type OutboxRow, type OutboxState } from '../syncTables';
import { inList } from './records';

/** The states of a change that the server has not answered yet. */
export const PENDING_STATES: OutboxState[] = ['unsent', 'sent'];

/** True for a rejection that can leave the change's content out of the server's History. */
const IS_UNDELIVERED = sql`(${outbox.state} = 'rejected'
  and ${inArray(outbox.rejectionCode, ['record_not_found', 'no_access', 'invalid_change'])})`;

/** Returns the changes in `states`, oldest first. */
export async function listChanges(
  db: Executor,
  states: OutboxState[],
  limit = Number.MAX_SAFE_INTEGER,
): Promise<Change[]> {
  const rows = await db
    .select({ change: outbox.change })
    .from(outbox)
    .where(inArray(outbox.state, states))
    .orderBy(outbox.sequence)
    .limit(limit);
  return rows.map(row => row.change);
}

export async function findLastOutboxRow(db: Executor): Promise<OutboxRow | null> {
  const [row] = await db.select().from(outbox).orderBy(desc(outbox.sequence)).limit(1);
  return row ?? null;
}

export async function markChangesSent(db: Executor, clientIds: string[]): Promise<void> {
  await db.update(outbox).set({ state: 'sent' }).where(inList(outbox.clientId, clientIds));
}

export async function saveOutcomes(
  db: Executor,
  outcomes: ChangeOutcome[],
  settledAt: Instant,
): Promise<void> {
  const appliedIds = outcomes
    .filter(outcome => outcome.status === 'applied')
    .map(outcome => outcome.clientId);
  await db
    .update(outbox)
    .set({ state: 'acknowledged', rejectionCode: null, settledAt })
    .where(inList(outbox.clientId, appliedIds));
  for (const { clientId, code } of outcomes.filter(outcome => outcome.status === 'rejected')) {
    // A change that is sent again stays dismissed only when it gets the same rejection.
    const isDismissed = sql`${outbox.isDismissed} and ${outbox.rejectionCode} is ${code ?? null}`;
    await db
      .update(outbox)
      .set({ state: 'rejected', rejectionCode: code, settledAt, isDismissed })
      .where(eq(outbox.clientId, clientId));
  }
}

export async function updateOutboxStates(
  db: Executor,
  fromStates: OutboxState[],
  state: OutboxState,
): Promise<void> {
  await db.update(outbox).set({ state }).where(inArray(outbox.state, fromStates));
}

/** Queues every change again, except those that never applied and that the user dismissed. */
export async function requeueAllChanges(db: Executor): Promise<void> {
  await db
    .update(outbox)
    .set({ state: 'sent' })
    .where(and(ne(outbox.state, 'unsent'), or(not(IS_UNDELIVERED), eq(outbox.isDismissed, false))));
}

/** Queues the changes again that were rejected before their record arrived. Returns whether there were any. */
export async function requeueChangesToRecords(db: Executor, recordIds: string[]): Promise<boolean> {
  if (recordIds.length === 0) {
    return false;
  }
  const rows = await db
    .update(outbox)
    .set({ state: 'sent' })
    .where(
      and(
        eq(outbox.state, 'rejected'),
        eq(outbox.rejectionCode, 'record_not_found'),
        eq(outbox.isDismissed, false),
        inList(outbox.ownerId, recordIds),
      ),
    )
    .returning({ sequence: outbox.sequence });
  return rows.length > 0;
}

/** Keeps the changes whose content exists only on this phone. */
export async function deleteDeliveredChanges(db: Executor): Promise<void> {
  await db
    .delete(outbox)
    .where(
      and(
        notInArray(outbox.state, PENDING_STATES),
        or(not(IS_UNDELIVERED), eq(outbox.isDismissed, true)),
      ),
    );
}
