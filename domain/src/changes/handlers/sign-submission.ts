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
function listRestoredAnswers(draft: Submission, signedAnswers: Answers): ValueChange[] {
  return Object.entries(signedAnswers)
    .filter(([fieldId, value]) => !areAnswersEqual(value, draft.answers[fieldId]))
    .map(([field, newValue]) => ({ field, oldValue: draft.answers[field] ?? null, newValue }));
}

/** Archives the nested drafts that the signature does not cover: empty ones and hidden ones. */
function archiveNestedDrafts(context: HandlerContext, draft: Submission): void {
  const { records } = context;
  const visibleItems = listVisibleItems(records.getFormContent(draft));
  for (const child of records.listChildren(draft.id).filter(({ status }) => status === 'draft')) {
    // A colleague's answer that the signer had not seen can make the item visible in the stored draft.
    const unseenDrafts = visibleItems.includes(child)
      ? records.listSubtree(child).filter(({ status }) => status === 'draft')
      : [];
    for (const unseenDraft of unseenDrafts) {
      recordExcludedAnswers(
        context,
        { ...unseenDraft, answers: {} },
        listUnseenAnswers(context, unseenDraft, {}),
      );
    }
    saveSubmission(context, { ...child, status: 'archived' });
    addSubmissionEvent(context, child, 'archived');
  }
}

function createSignedActions(context: HandlerContext, draft: Submission, signed: Submission): void {
  for (const match of listRuleMatches(context.records.getTemplate(signed), signed.answers)) {
    const fieldId = match.field.id;
    const stamp = areAnswersEqual(draft.answers[fieldId], match.value)
      ? draft.editStamps[fieldId]
      : undefined;
    createRuleAction(context, signed, match, {
      authorId: stamp?.authorId ?? signed.signedBy,
      differsFromForm: false,
    });
  }
}

function supersedeOriginal(context: HandlerContext, correction: Submission): void {
  const isTopLevelCorrection = correction.parentSubmissionId === null;
  const original =
    isTopLevelCorrection && correction.correctsSubmissionId
      ? context.records.findSubmission(correction.correctsSubmissionId)
      : undefined;
  if (original && original.supersededById === null) {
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

  if (!records.isEditable(draft)) {
    rejectSignature(context, draft, 'submission_locked');
  }
  if (listNestedSignatureIds(form).join() !== [...payload.nestedSignatureIds].sort().join()) {
    rejectSignature(context, draft, 'signature_changed');
  }
  if (listIncompleteFields(form).length > 0) {
    rejectSignature(context, draft, 'submission_incomplete');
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
    changes: listRestoredAnswers(draft, signed.answers),
  });
  createSignedActions(context, draft, signed);
  recordExcludedAnswers(context, signed, listUnseenAnswers(context, draft, signed.answers));
  archiveNestedDrafts(context, draft);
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
