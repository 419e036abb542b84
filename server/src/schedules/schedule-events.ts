import { type AuditKind, listPropertyChanges, type ValueChange } from '@rondel/domain';
import type { TenantActor } from '../auth/access.js';
import type { Stream } from '../streams/stream.js';
import type { ScheduleRow } from './schedule-queries.js';
import { recurrenceSchema, type ScheduleInput } from './schedules.schemas.js';

/** Parsing restores the schema's key order, which `jsonb` does not keep. */
export function serializeRecurrence({ recurrence }: ScheduleInput): string {
  return JSON.stringify(recurrenceSchema.parse(recurrence));
}

export function listScheduleChanges(previous: ScheduleInput, next: ScheduleInput): ValueChange[] {
  const getState = ({ isPaused }: ScheduleInput): string => (isPaused ? 'paused' : 'active');
  return listPropertyChanges(
    { ...previous, recurrence: serializeRecurrence(previous), state: getState(previous) },
    { ...next, recurrence: serializeRecurrence(next), state: getState(next) },
    ['templateId', 'assigneeId', 'equipmentId', 'recurrence', 'state'],
  );
}

export function appendScheduleEvent(
  stream: Stream,
  actor: TenantActor,
  { id, templateName }: ScheduleRow,
  kind: AuditKind,
  changes: ValueChange[] = [],
): void {
  stream.appendAdministrativeEvent(actor, {
    entityType: 'schedule',
    entityId: id,
    entityName: templateName,
    kind,
    changes,
  });
}
