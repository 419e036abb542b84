import { isBlank } from '../../forms/answers.ts';
import { canDiscard } from '../../forms/permissions.ts';
import type { Submission } from '../../records/submission.ts';
import type { ChangeOf } from '../change.ts';
import {
  type HandlerContext,
  listPropertyChanges,
  requireLeadRights,
  requireMember,
  resolveEquipmentId,
} from '../handler-context.ts';
import { ChangeRejection } from '../rejection.ts';
import {
  addSubmissionEvent,
  notifyAssignee,
  saveSubmission,
  updateParentProgress,
} from './submission-writes.ts';

function getEditableSubmission(context: HandlerContext, submissionId: string): Submission {
  const submission = context.records.getSubmission(submissionId);
  if (!context.records.isEditable(submission)) {
    throw new ChangeRejection('submission_locked');
  }
  return submission;
}

function updateDraft(context: HandlerContext, previous: Submission, next: Submission): void {
  const changes = listPropertyChanges(previous, next, ['assigneeId', 'dueAt', 'equipmentId']);
  if (changes.length > 0) {
    saveSubmission(context, next);
    addSubmissionEvent(context, next, 'updated', { changes });
  }
}

export function assignSubmission(
  context: HandlerContext,
  { entityId, payload }: ChangeOf<'submission.assign'>,
): void {
  requireLeadRights(context);
  const submission = getEditableSubmission(context, entityId);
  const assigned = { ...submission, ...payload };
  if (payload.assigneeId !== null && payload.assigneeId !== submission.assigneeId) {
    requireMember(context, payload.assigneeId);
    notifyAssignee(context, assigned);
  }
  updateDraft(context, submission, assigned);
}

export function setSubmissionEquipment(
  context: HandlerContext,
  { entityId, payload }: ChangeOf<'submission.set_equipment'>,
): void {
  const submission = getEditableSubmission(context, entityId);
  if (resolveEquipmentId(context, payload.equipmentId) !== payload.equipmentId) {
    throw new ChangeRejection('record_not_found');
  }
  updateDraft(context, submission, { ...submission, ...payload });
}

/** Archives a top-level form, or discards an item of a repeating field. */
export function archiveSubmission(
  context: HandlerContext,
  { entityId, payload }: ChangeOf<'submission.archive'>,
): void {
  const { records } = context;
  const submission = records.getSubmission(entityId);
  if (submission.status === 'archived') {
    return;
  }
  if (submission.itemKey === '') {
    // The only form of a nested field has a fixed id, so it could not be created again.
    throw new ChangeRejection('invalid_change');
  }
  if (submission.parentSubmissionId !== null) {
    getEditableSubmission(context, submission.parentSubmissionId);
  }
  const subtree = records
    .listSubtree(submission)
    .map(form => ({ submission: form, template: records.getTemplate(form) }));
  if (!canDiscard(submission, subtree, context.actor)) {
    requireLeadRights(context);
    if (isBlank(payload.reason)) {
      throw new ChangeRejection('reason_required');
    }
  }
  saveSubmission(context, { ...submission, status: 'archived', archiveReason: payload.reason });
  addSubmissionEvent(context, submission, 'archived', { note: payload.reason });
  updateParentProgress(context, submission);
}
