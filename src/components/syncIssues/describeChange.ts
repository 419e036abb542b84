import type { AnswerValue, AuditEvent, Change, ValueChange } from '@rondel/domain';

/** What the user entered in a change, in the shape that History draws. */
export interface ChangeContent extends Pick<AuditEvent, 'kind' | 'changes' | 'note'> {
  /** Photos or a signature. */
  media: AnswerValue | null;
}

const NO_CONTENT: ChangeContent = { kind: 'updated', changes: [], note: null, media: null };

function listNewValues(values: Record<string, AnswerValue | null | undefined>): ValueChange[] {
  return Object.entries(values).flatMap(([field, newValue]) =>
    newValue === null || newValue === undefined ? [] : { field, oldValue: null, newValue },
  );
}

export function describeChange({ type, payload }: Change, userName: string): ChangeContent {
  switch (type) {
    case 'submission.answer': {
      const changes = payload.edits.map(edit => ({
        field: edit.fieldId,
        oldValue: null,
        newValue: edit.value,
      }));
      return { ...NO_CONTENT, kind: 'answers_changed', changes };
    }
    case 'submission.sign':
      return {
        kind: 'signed',
        changes: listNewValues(payload.answers),
        note: null,
        media: { name: userName, mediaId: payload.mediaId },
      };
    case 'submission.countersign':
      return { ...NO_CONTENT, media: { name: userName, mediaId: payload.mediaId } };
    case 'submission.correct':
    case 'submission.archive':
      return { ...NO_CONTENT, note: payload.reason };
    case 'submission.assign':
    case 'submission.set_equipment':
    case 'action.update':
      return { ...NO_CONTENT, changes: listNewValues(payload) };
    case 'action.create': {
      const { title, assigneeId, dueAt, equipmentId } = payload;
      return { ...NO_CONTENT, changes: listNewValues({ title, assigneeId, dueAt, equipmentId }) };
    }
    case 'action.transition':
      return {
        kind: 'status_changed',
        changes: listNewValues({ status: payload.status }),
        note: payload.comment,
        media: payload.photo && [payload.photo],
      };
    case 'message.create':
      return { ...NO_CONTENT, note: payload.text, media: payload.photo && [payload.photo] };
    default:
      return NO_CONTENT;
  }
}
