import type { Change, ChangeOutcome, Instant } from '@rondel/domain';
import { desc, eq, inArray, notInArray } from 'drizzle-orm';
import type { Executor } from '../LocalDatabase';
import { outbox, type OutboxRow, type OutboxState } from '../syncTables';
import { inList } from './records';

/** The states of a change that the server has not answered yet. */
export const PENDING_STATES: OutboxState[] = ['unsent', 'sent'];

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
    await db
      .update(outbox)
      .set({ state: 'rejected', rejectionCode: code, settledAt })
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

export async function deleteSettledChanges(db: Executor): Promise<void> {
  await db.delete(outbox).where(notInArray(outbox.state, PENDING_STATES));
}
