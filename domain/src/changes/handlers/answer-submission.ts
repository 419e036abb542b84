import { areAnswersEqual } from '../../forms/answers.ts';
import { type FieldEdit, mergeEdit } from '../../forms/merge.ts';
import type { ValueChange } from '../../records/audit-event.ts';
import type { Submission } from '../../records/submission.ts';
import { listFields } from '../../templates/fields.ts';
import type { ChangeOf } from '../change.ts';
import { getSubmissionTarget, type HandlerContext, notifyUsers } from '../handler-context.ts';
import { ChangeRejection } from '../rejection.ts';
import { recordExcludedAnswers } from './excluded-answers.ts';
import { addSubmissionEvent, saveSubmission } from './submission-writes.ts';

interface MergedDraft {
  draft: Submission;
  changes: ValueChange[];
  conflicts: ValueChange[];
}

function mergeEdits(
  context: HandlerContext,
  submission: Submission,
  edits: FieldEdit[],
): MergedDraft {
  const answers = { ...submission.answers };
  const editStamps = { ...submission.editStamps };
  const changes: ValueChange[] = [];
  const conflicts: ValueChange[] = [];

  for (const edit of edits) {
    const { fieldId, editedAt } = edit;
    const oldValue = answers[fieldId] ?? null;
    const { value, stamp, loser } = mergeEdit(
      { value: oldValue, stamp: editStamps[fieldId] },
      edit,
      context.actor.userId,
    );
    editStamps[fieldId] = stamp;
    if (value === null) {
      delete answers[fieldId];
    } else {
      answers[fieldId] = value;
    }
    if (!areAnswersEqual(oldValue, value)) {
      changes.push({
        field: fieldId,
        oldValue,
        newValue: value,
        ...(editedAt !== context.changedAt && { editedAt }),
      });
    }
    if (loser) {
      conflicts.push({
        field: fieldId,
        oldValue: loser.value,
        oldAuthorId: loser.authorId,
        newValue: value,
        newAuthorId: stamp.authorId,
      });
    }
  }
  return { draft: { ...submission, answers, editStamps }, changes, conflicts };
}

export function answerSubmission(
  context: HandlerContext,
  { entityId, payload }: ChangeOf<'submission.answer'>,
): void {
  const { records } = context;
  const submission = records.getSubmission(entityId);
  const editedFieldIds = new Set(payload.edits.map(edit => edit.fieldId));
  const editedFields = listFields(records.getTemplate(submission)).filter(field =>
    editedFieldIds.has(field.id),
  );
  if (
    editedFields.length !== editedFieldIds.size ||
    editedFields.some(field => field.type === 'nested')
  ) {
    throw new ChangeRejection('invalid_change');
  }

  if (!records.isEditable(submission)) {
    const excludedAnswers = payload.edits
      .filter(({ fieldId, value }) => !areAnswersEqual(value, submission.answers[fieldId]))
      .map(({ fieldId, value }) => ({ fieldId, value, authorId: context.actor.userId }));
    recordExcludedAnswers(context, submission, excludedAnswers);
    throw new ChangeRejection('submission_locked');
  }

  const { draft, changes, conflicts } = mergeEdits(context, submission, payload.edits);
  saveSubmission(context, draft);
  if (changes.length > 0) {
    addSubmissionEvent(context, submission, 'answers_changed', { changes });
  }
  if (conflicts.length > 0) {
    addSubmissionEvent(context, submission, 'conflict_resolved', { changes: conflicts });
    const authorIds = conflicts.flatMap(conflict => [
      conflict.oldAuthorId ?? null,
      conflict.newAuthorId ?? null,
    ]);
    notifyUsers(context, authorIds, 'conflict', getSubmissionTarget(context, submission));
  }
}
