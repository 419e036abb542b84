import type { Change, ChangeOutcome, RejectionCode } from '@rondel/domain';
import type { Executor } from '../database/database.js';
import { defineInsert, definePreparedQuery, inPlaceholder } from '../database/queries.js';
import { processedChanges } from '../database/schema/streams.js';
import type { Stream } from '../streams/stream.js';

const getOutcomesQuery = definePreparedQuery(db =>
  db
    .select({ clientId: processedChanges.clientId, code: processedChanges.rejectionCode })
    .from(processedChanges)
    .where(inPlaceholder(processedChanges.clientId, 'clientIds'))
    .prepare('read_processed_changes'),
);

const buildOutcomesInsert = defineInsert(processedChanges);

export function buildOutcome(clientId: string, rejectionCode: RejectionCode | null): ChangeOutcome {
  return rejectionCode
    ? { clientId, status: 'rejected', code: rejectionCode }
    : { clientId, status: 'applied' };
}

/** Makes a transaction's changes idempotent: each `clientId` applies once and keeps its outcome. */
export class OutcomeLog {
  private readonly claimedClientIds: Set<string>;

  private constructor(private readonly outcomes: Map<string, ChangeOutcome>) {
    this.claimedClientIds = new Set(outcomes.keys());
  }

  /** The transaction `db` must already hold the stream locks of `changes`. */
  static async load(db: Executor, changes: Change[]): Promise<OutcomeLog> {
    const clientIds = changes.map(change => change.clientId);
    const rows = await getOutcomesQuery(db).execute({ clientIds });
    return new OutcomeLog(
      new Map(rows.map(({ clientId, code }) => [clientId, buildOutcome(clientId, code)])),
    );
  }

  /** Returns true only for the first claim of a change that was never processed. */
  claimChange({ clientId }: Change): boolean {
    const isNew = !this.claimedClientIds.has(clientId);
    this.claimedClientIds.add(clientId);
    return isNew;
  }

  saveOutcomes(stream: Stream, outcomes: ChangeOutcome[]): void {
    outcomes.forEach(outcome => this.outcomes.set(outcome.clientId, outcome));
    const rows = outcomes
      // A missing record may still arrive from another phone, for example after a restored backup.
      .filter(outcome => outcome.code !== 'record_not_found')
      .map(({ clientId, code }) => ({
        clientId,
        orgId: stream.orgId,
        streamId: stream.id,
        rejectionCode: code ?? null,
      }));
    stream.deferWrite(buildOutcomesInsert(rows));
  }

  listOutcomes(changes: Change[]): ChangeOutcome[] {
    return changes.flatMap(change => this.outcomes.get(change.clientId) ?? []);
  }
}
