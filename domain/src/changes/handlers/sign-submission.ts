import { listRuleMatches } from '../../actions/rules.ts';
import { areAnswersEqual } from '../../forms/answers.ts';
import { pickVisibleAnswers } from '../../forms/conditions.ts';
import {
  type FormContent,
  listNestedSignatureIds,
  listVisibleItems,
} from '../../forms/form-content.ts';
import { summarizeChecks } from '../../forms/score.ts';
import { listIncompleteFields } from '../../forms/validation.ts';
import type { ValueChange } from '../../records/audit-event.ts';
import type { Answers, Submission } from '../../records/submission.ts';
import type { ChangeOf } from '../change.ts';
import {
  excludeActor,
  getSubmissionTarget,
  type HandlerContext,
  listLeadIds,
  notifyUsers,
  requireUserId,
  resolveEquipmentId,
} from '../handler-context.ts';
import type { RejectionCode } from '../rejection.ts';
import { type ExcludedAnswer, recordExcludedAnswers } from './excluded-answers.ts';
import { createRuleAction } from './rule-actions.ts';
import { insertSignature, rejectSignature } from './signature-writes.ts';
import { addSubmissionEvent, saveSubmission, updateParentProgress } from './submission-writes.ts';

/** Returns the visible answers of `draft` that differ from `signedAnswers`. */
function listUnseenAnswers(
  context: HandlerContext,
  draft: Submission,
  signedAnswers: Answers,
): ExcludedAnswer[] {
  return Object.entries(pickVisibleAnswers(context.records.getTemplate(draft), draft.answers))
    .filter(([fieldId, value]) => !areAnswersEqual(value, signedAnswers[fieldId]))
    .map(([fieldId, value]) => ({
      fieldId,
      value,
      authorId: draft.editStamps[fieldId]?.authorId ?? null,
    }));
}

/** Returns the signed answers that the stored draft did not hold. */
function listAnswersMissingFromDraft(draft: Submission, signedAnswers: Answers): ValueChange[] {
  return Object.entries(signedAnswers)
    .filter(([fieldId, value]) => !areAnswersEqual(value, draft.answers[fieldId]))
    .map(([field, newValue]) => ({ field, oldValue: draft.answers[field] ?? null, newValue }));
}

/** Archives the nested forms that the signature does not cover: empty drafts and hidden items. */
function archiveUncoveredItems(
  context: HandlerContext,
  draft: Submission,
  signed: Submission,
): void {
  const { records } = context;
  const signedItems = listVisibleItems(records.getFormContent(signed));
  // A colleague's answer that the signer had not seen can make an item visible in the stored draft.
  const visibleItems = new Set([
    ...signedItems,
    ...listVisibleItems(records.getFormContent(draft)),
  ]);
  const coveredItems = new Set(signedItems.filter(item => item.status !== 'draft'));
  const uncoveredItems = records
    .listChildren(draft.id)
    .filter(item => item.status !== 'archived' && !coveredItems.has(item));

  for (const item of uncoveredItems) {
    for (const form of records.listSubtree(item)) {
      if (form.status === 'draft' && visibleItems.has(item)) {
        recordExcludedAnswers(
          context,
          { ...form, answers: {} },
          listUnseenAnswers(context, form, {}),
        );
      }
      saveSubmission(context, { ...form, status: 'archived' });
      addSubmissionEvent(context, form, 'archived');
    }
  }
}

/** Runs the rules of `form`. `stored` is the submission as the signature, or its rejection, leaves it. */
function createSignedActions(
  context: HandlerContext,
  form: FormContent,
  draft: Submission,
  stored: Submission,
): void {
  for (const match of listRuleMatches(form.template, form.answers)) {
    const fieldId = match.field.id;
    const stamp = areAnswersEqual(draft.answers[fieldId], match.value)
      ? draft.editStamps[fieldId]
      : undefined;
    createRuleAction(context, stored, match, {
      authorId: stamp?.authorId ?? context.actor.userId,
      differsFromForm: !areAnswersEqual(stored.answers[fieldId], match.value),
    });
  }
}

function findRejectionCode(
  context: HandlerContext,
  form: FormContent,
  draft: Submission,
  nestedSignatureIds: string[],
): RejectionCode | null {
  if (!context.records.isEditable(draft)) {
    return 'submission_locked';
  }
  if (listNestedSignatureIds(form).join() !== [...nestedSignatureIds].sort().join()) {
    return 'signature_changed';
  }
  return listIncompleteFields(form).length > 0 ? 'submission_incomplete' : null;
}

/** Returns the form with `submissionId`, or the latest correction that supersedes it. */
function findCurrentForm(
  context: HandlerContext,
  submissionId: string | null,
): Submission | undefined {
  const submission = submissionId ? context.records.findSubmission(submissionId) : undefined;
  return submission?.supersededById
    ? findCurrentForm(context, submission.supersededById)
    : submission;
}

/** Of two corrections of one form, the second to be signed supersedes the first. */
function supersedeOriginal(context: HandlerContext, correction: Submission): void {
  const canSupersede = correction.parentSubmissionId === null && correction.supersededById === null;
  const original = canSupersede
    ? findCurrentForm(context, correction.correctsSubmissionId)
    : undefined;
  if (original) {
    saveSubmission(context, { ...original, supersededById: correction.id });
    addSubmissionEvent(context, original, 'superseded', {
      changes: [{ field: 'correctionId', oldValue: null, newValue: correction.id }],
    });
  }
}

export function signSubmission(
  context: HandlerContext,
  { entityId, payload }: ChangeOf<'submission.sign'>,
): void {
  const { records } = context;
  const signerId = requireUserId(context);
  const draft = records.getSubmission(entityId);
  const template = records.getTemplate(draft);
  const form: FormContent = {
    ...records.getFormContent(draft),
    answers: pickVisibleAnswers(template, payload.answers),
  };

  const rejectionCode = findRejectionCode(context, form, draft, payload.nestedSignatureIds);
  if (rejectionCode) {
    // The signer's phone already showed these actions, and work on them may be queued behind this change.
    createSignedActions(context, form, draft, draft);
    rejectSignature(context, draft, rejectionCode);
  }

  const signed: Submission = {
    ...draft,
    ...summarizeChecks(form),
    status: template.requiresCountersign ? 'submitted' : 'signed',
    answers: form.answers,
    editStamps: {},
    progress: 100,
    equipmentId: resolveEquipmentId(context, payload.equipmentId),
    signatureId: context.clientId,
    signedBy: signerId,
    signedAt: context.changedAt,
  };
  saveSubmission(context, signed);
  insertSignature(context, signed, 'signer', payload);
  addSubmissionEvent(context, signed, 'signed', {
    changes: listAnswersMissingFromDraft(draft, signed.answers),
  });
  createSignedActions(context, form, draft, signed);
  recordExcludedAnswers(context, signed, listUnseenAnswers(context, draft, signed.answers));
  archiveUncoveredItems(context, draft, signed);
  supersedeOriginal(context, signed);
  updateParentProgress(context, signed);
  if (template.requiresCountersign) {
    notifyUsers(
      context,
      excludeActor(context, listLeadIds(context)),
      'countersign_requested',
      getSubmissionTarget(context, signed),
    );
  }
}
