import type { AuditEvent, Equipment } from '@rondel/domain';
import type { Executor } from '../database/database.js';
import { readRecords } from '../records/record-reader.js';

/** Reads the equipment that `owners` name now, and that `events` show them to have named before. */
export function readNamedEquipment(
  db: Executor,
  owners: { equipmentId: string | null }[],
  events: AuditEvent[],
): Promise<Equipment[]> {
  const earlierIds = events
    .filter(event => event.kind === 'updated')
    .flatMap(event => event.changes.filter(change => change.field === 'equipmentId'))
    .flatMap(change => [change.oldValue, change.newValue]);
  const ids = [...owners.map(owner => owner.equipmentId), ...earlierIds];
  return readRecords(
    db,
    'equipment',
    ids.filter(id => typeof id === 'string'),
  );
}
