import { listAnswerMediaIds } from '../../forms/answers.ts';
import { canCountersign, isAwaitingCountersignature } from '../../forms/permissions.ts';
import type { ChangeOf } from '../change.ts';
import type { HandlerContext } from '../handler-context.ts';
import { ChangeRejection } from '../rejection.ts';
import { insertSignature, rejectSignature } from './signature-writes.ts';
import { addSubmissionEvent, saveSubmission, updateParentProgress } from './submission-writes.ts';

export function countersignSubmission(
  context: HandlerContext,
  { entityId, payload }: ChangeOf<'submission.countersign'>,
): void {
  const { records } = context;
  const submission = records.getSubmission(entityId);
  if (submission.status === 'draft') {
    // After a restored backup, the first signature may still arrive from its signer's phone.
    throw new ChangeRejection('record_not_found');
  }
  if (submission.signatureId !== payload.signatureId) {
    rejectSignature(context, submission, 'signature_changed');
  }
  if (!isAwaitingCountersignature(submission)) {
    rejectSignature(context, submission, 'submission_locked');
  }
  if (!canCountersign(submission, context.actor)) {
    throw new ChangeRejection('forbidden');
  }
  const mediaIds = records
    .listSubtree(submission)
    .flatMap(({ answers }) => listAnswerMediaIds(answers));
  if (!mediaIds.every(mediaId => records.storedMediaIds.has(mediaId))) {
    rejectSignature(context, submission, 'media_pending');
  }

  saveSubmission(context, { ...submission, status: 'signed' });
  insertSignature(context, submission, 'countersigner', payload);
  addSubmissionEvent(context, submission, 'countersigned');
  updateParentProgress(context, submission);
}
