import type { Change, ChangeOutcome, RejectionCode } from '@rondel/domain';
import { defineInsert, definePreparedQuery, inPlaceholder } from '../database/queries.js';
import { processedChanges } from '../database/schema/streams.js';
import type { Stream } from '../streams/stream.js';

const getOutcomesQuery = definePreparedQuery(db =>
  db
    .select()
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

/**
 * Passes the changes that were never processed to `applyNewChanges` and stores their outcomes in
 * the same transaction. Returns one outcome for each distinct `clientId`, in no particular order.
 */
export async function applyChangesOnce<Input extends Change>(
  stream: Stream,
  changes: Input[],
  applyNewChanges: (newChanges: Input[]) => Promise<ChangeOutcome[]>,
): Promise<ChangeOutcome[]> {
  const storedRows = await getOutcomesQuery(stream.db).execute({
    clientIds: changes.map(change => change.clientId),
  });
  const seenClientIds = new Set(storedRows.map(row => row.clientId));
  const newChanges: Input[] = [];
  for (const change of changes) {
    if (!seenClientIds.has(change.clientId)) {
      seenClientIds.add(change.clientId);
      newChanges.push(change);
    }
  }

  const newOutcomes = newChanges.length > 0 ? await applyNewChanges(newChanges) : [];
  // A missing record may still arrive from another phone, for example after a restored backup.
  const finalOutcomes = newOutcomes.filter(outcome => outcome.code !== 'record_not_found');
  const rows = finalOutcomes.map(({ clientId, code }) => ({
    clientId,
    orgId: stream.orgId,
    streamId: stream.id,
    rejectionCode: code ?? null,
  }));
  stream.deferWrite(buildOutcomesInsert(rows));
  return [...storedRows.map(row => buildOutcome(row.clientId, row.rejectionCode)), ...newOutcomes];
}
