import {
  areAnswersEqual,
  type AuditEvent,
  type ChangeOf,
  type FieldEdit,
  isPhotoEdit,
} from '@rondel/domain';
import type { Executor } from '@/database/LocalDatabase';
import { findLastOutboxRow } from '@/database/queries/outbox';
import { findRecord } from '@/database/queries/records';

/** Bounds the JSON that each keystroke rewrites. */
const MAX_EDITS_PER_CHANGE = 50;

/** Returns the last outbox change when `edit` can join it. */
export async function findJoinableChange(
  db: Executor,
  submissionId: string,
  edit: FieldEdit,
): Promise<ChangeOf<'submission.answer'> | null> {
  // A photo edit is a difference from its own base, which a pull may have changed since the last edit.
  const row = isPhotoEdit(edit) ? null : await findLastOutboxRow(db);
  if (
    row?.state !== 'unsent' ||
    row.change.type !== 'submission.answer' ||
    row.change.entityId !== submissionId
  ) {
    return null;
  }
  const otherEdits = row.change.payload.edits.filter(({ fieldId }) => fieldId !== edit.fieldId);
  return otherEdits.length < MAX_EDITS_PER_CHANGE ? row.change : null;
}

/** Adds the entries of the stored event with the same id, keeping each field's first old value. */
export async function joinAuditEvent(db: Executor, event: AuditEvent): Promise<AuditEvent> {
  const previousChanges = (await findRecord(db, 'auditEvents', event.id))?.changes ?? [];
  const changesByField = new Map(previousChanges.map(change => [change.field, change]));
  for (const change of event.changes) {
    const previous =
      event.kind === 'answers_changed' ? changesByField.get(change.field) : undefined;
    changesByField.set(
      change.field,
      previous ? { ...change, oldValue: previous.oldValue } : change,
    );
  }
  return {
    ...event,
    changes: [...changesByField.values()].filter(
      change => !areAnswersEqual(change.oldValue, change.newValue),
    ),
  };
}
