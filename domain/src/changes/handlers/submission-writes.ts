import { calculateProgress } from '../../forms/progress.ts';
import type { AuditEvent, AuditKind } from '../../records/audit-event.ts';
import { hasLeadRights } from '../../records/people.ts';
import type { Submission } from '../../records/submission.ts';
import { getLaterInstant, type Instant } from '../../time.ts';
import {
  addAuditEvent,
  excludeActor,
  getSubmissionTarget,
  type HandlerContext,
  isMember,
  notifyUsers,
} from '../handler-context.ts';

type DraftInput = Pick<Submission, 'id' | 'projectId' | 'templateId' | 'templateVersion'> &
  Partial<Submission>;

export function buildDraft(
  input: DraftInput,
  createdBy: string | null,
  createdAt: Instant,
): Submission {
  return {
    nestedVersions: {},
    rootSubmissionId: input.id,
    parentSubmissionId: null,
    parentFieldId: null,
    itemKey: null,
    status: 'draft',
    answers: {},
    editStamps: {},
    progress: 0,
    assigneeId: null,
    dueAt: null,
    equipmentId: null,
    createdBy,
    createdAt,
    updatedAt: createdAt,
    signatureId: null,
    signedBy: null,
    signedAt: null,
    checkCount: 0,
    passedCheckCount: 0,
    failedFieldIds: [],
    correctsSubmissionId: null,
    correctionReason: null,
    supersededById: null,
    archiveReason: null,
    ...input,
  };
}

/** Saves `submission` with its `updatedAt` advanced and, for a draft, its progress recalculated. */
export function saveSubmission(context: HandlerContext, submission: Submission): void {
  const { records } = context;
  records.saveSubmission({
    ...submission,
    progress:
      submission.status === 'draft'
        ? calculateProgress(records.getFormContent(submission))
        : submission.progress,
    updatedAt: getLaterInstant(submission.updatedAt, context.changedAt),
  });
}

/** Call after a nested form is created or changes status. */
export function updateParentProgress(context: HandlerContext, child: Submission): void {
  const parent = child.parentSubmissionId
    ? context.records.getSubmission(child.parentSubmissionId)
    : null;
  if (parent?.status === 'draft') {
    saveSubmission(context, parent);
  }
}

export function addSubmissionEvent(
  context: HandlerContext,
  submission: Submission,
  kind: AuditKind,
  details: Partial<Pick<AuditEvent, 'changes' | 'note'>> = {},
): void {
  addAuditEvent(context, { entityType: 'submission', entityId: submission.id, kind, ...details });
}

/** Falls back to the actor, because rejecting a new form would also reject the answers queued after it. */
export function resolveInitialAssignee(
  context: HandlerContext,
  assigneeId: string | null,
): string | null {
  const isAllowed =
    hasLeadRights(context.actor.role) && (assigneeId === null || isMember(context, assigneeId));
  return isAllowed ? assigneeId : context.actor.userId;
}

export function notifyAssignee(context: HandlerContext, submission: Submission): void {
  notifyUsers(
    context,
    excludeActor(context, [submission.assigneeId]),
    'assigned',
    getSubmissionTarget(context, submission),
  );
}
