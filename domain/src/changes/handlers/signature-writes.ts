import type { Signature, Submission } from '../../records/submission.ts';
import { type HandlerContext, requireUserId } from '../handler-context.ts';
import { ChangeRejection, type RejectionCode } from '../rejection.ts';
import { addSubmissionEvent } from './submission-writes.ts';

export function insertSignature(
  context: HandlerContext,
  submission: Submission,
  role: Signature['role'],
  { mediaId, deviceId }: Pick<Signature, 'mediaId' | 'deviceId'>,
): void {
  context.records.saveRecord('signatures', {
    id: context.clientId,
    projectId: context.projectId,
    submissionId: submission.id,
    userId: requireUserId(context),
    userName: context.actor.name,
    userRole: context.actor.role,
    role,
    mediaId,
    signedAt: context.changedAt,
    deviceId,
  });
}

/** Records the attempt in History, then rejects the change. */
export function rejectSignature(
  context: HandlerContext,
  submission: Submission,
  code: RejectionCode,
): never {
  addSubmissionEvent(context, submission, 'signature_rejected');
  throw new ChangeRejection(code);
}
