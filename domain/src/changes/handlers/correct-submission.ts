import { isBlank, isSignatureAnswer } from '../../forms/answers.ts';
import { listVisibleItems } from '../../forms/form-content.ts';
import { deriveNestedSubmissionId } from '../../ids.ts';
import type { Submission } from '../../records/submission.ts';
import { addMilliseconds } from '../../time.ts';
import type { ChangeOf } from '../change.ts';
import type { HandlerContext } from '../handler-context.ts';
import { ChangeRejection } from '../rejection.ts';
import {
  addSubmissionEvent,
  buildDraft,
  notifyAssignee,
  resolveInitialAssignee,
  saveSubmission,
} from './submission-writes.ts';

/** Saves a prefilled draft of `original` and of each form nested in it. */
function copySubmission(
  context: HandlerContext,
  original: Submission,
  overrides: Pick<Submission, 'id'> & Partial<Submission>,
): Submission {
  const { projectId, templateId, templateVersion, nestedVersions, equipmentId } = original;
  // A third party's signature covers only the content that they saw.
  const answers = Object.fromEntries(
    Object.entries(original.answers).filter(([, value]) => !isSignatureAnswer(value)),
  );
  const copy = buildDraft(
    {
      projectId,
      templateId,
      templateVersion,
      nestedVersions,
      equipmentId,
      answers,
      correctsSubmissionId: original.id,
      ...overrides,
    },
    context.actor.userId,
    context.changedAt,
  );
  saveSubmission(context, copy);
  addSubmissionEvent(context, copy, 'created', { note: copy.correctionReason });

  const items = listVisibleItems(context.records.getFormContent(original));
  items.forEach((item, index) => {
    const position = {
      parentSubmissionId: copy.id,
      parentFieldId: item.parentFieldId ?? '',
      itemKey: item.itemKey ?? '',
    };
    copySubmission(context, item, {
      ...position,
      id: deriveNestedSubmissionId(context.deriveId, position),
      rootSubmissionId: copy.rootSubmissionId,
      // Items are ordered by `createdAt`.
      createdAt: addMilliseconds(context.changedAt, index - items.length),
    });
  });
  return copy;
}

export function correctSubmission(
  context: HandlerContext,
  { entityId, payload }: ChangeOf<'submission.correct'>,
): void {
  if (context.records.findSubmission(entityId)) {
    return;
  }
  // `original` may be a draft here when its signature was rejected earlier in the same push.
  const original = context.records.getSubmission(payload.originalId);
  if (original.parentSubmissionId !== null) {
    throw new ChangeRejection('invalid_change');
  }
  if (isBlank(payload.reason)) {
    throw new ChangeRejection('reason_required');
  }
  const correction = copySubmission(context, original, {
    id: entityId,
    correctionReason: payload.reason,
    assigneeId: resolveInitialAssignee(context, payload.assigneeId),
  });
  addSubmissionEvent(context, original, 'correction_started', {
    note: payload.reason,
    changes: [{ field: 'correctionId', oldValue: null, newValue: correction.id }],
  });
  notifyAssignee(context, correction);
}
