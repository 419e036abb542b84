import { selectAssignee } from '../../actions/assignment.ts';
import { isBlank } from '../../forms/answers.ts';
import { getCheckResult } from '../../forms/score.ts';
import type { SourceAnswer } from '../../records/action.ts';
import { hasLeadRights } from '../../records/people.ts';
import type { Submission } from '../../records/submission.ts';
import { findField } from '../../templates/fields.ts';
import { getLaterInstant } from '../../time.ts';
import type { ChangeOf } from '../change.ts';
import {
  addAuditEvent,
  buildActionTarget,
  excludeActor,
  type HandlerContext,
  isMember,
  listLeadIds,
  listPropertyChanges,
  notifyUsers,
  requireLeadRights,
  requireMember,
  resolveEquipmentId,
} from '../handler-context.ts';
import { ChangeRejection } from '../rejection.ts';
import { buildSourceAnswer, findEquipmentId, insertAction } from './action-writes.ts';

/** Leads choose any member and operators only themselves. Otherwise the least loaded lead gets it. */
function resolveAssignee(context: HandlerContext, requestedId: string | null): string | null {
  const { actor, records } = context;
  if (
    isMember(context, requestedId) &&
    (hasLeadRights(actor.role) || requestedId === actor.userId)
  ) {
    return requestedId;
  }
  return selectAssignee(records.snapshot.members, 'lead', records.openActionCounts) ?? actor.userId;
}

function copySourceAnswer(
  context: HandlerContext,
  submission: Submission,
  fieldId: string,
): SourceAnswer {
  const template = context.records.getTemplate(submission);
  const field = findField(template, fieldId);
  if (!field) {
    throw new ChangeRejection('invalid_change');
  }
  const value = submission.answers[fieldId] ?? null;
  return buildSourceAnswer(template, field, {
    value,
    isFailing: getCheckResult(template, field, value) === 'failed',
    authorId: submission.editStamps[fieldId]?.authorId ?? submission.signedBy,
    differsFromForm: false,
  });
}

export function createAction(
  context: HandlerContext,
  { entityId, payload }: ChangeOf<'action.create'>,
): void {
  if (context.records.findAction(entityId)) {
    return;
  }
  if (isBlank(payload.title)) {
    throw new ChangeRejection('invalid_change');
  }
  const source = payload.sourceSubmissionId
    ? context.records.getSubmission(payload.sourceSubmissionId)
    : null;
  const action = insertAction(context, {
    id: entityId,
    title: payload.title,
    dueAt: payload.dueAt,
    sourceSubmissionId: payload.sourceSubmissionId,
    sourceFieldId: payload.sourceFieldId,
    assigneeId: resolveAssignee(context, payload.assigneeId),
    sourceAnswer:
      source && payload.sourceFieldId
        ? copySourceAnswer(context, source, payload.sourceFieldId)
        : null,
    equipmentId:
      resolveEquipmentId(context, payload.equipmentId) ??
      (source && findEquipmentId(context, source)),
  });
  const recipientIds = excludeActor(context, [action.assigneeId, ...listLeadIds(context)]);
  notifyUsers(context, recipientIds, 'action_created', buildActionTarget(action));
}

export function updateAction(
  context: HandlerContext,
  { entityId, payload }: ChangeOf<'action.update'>,
): void {
  requireLeadRights(context);
  const action = context.records.getAction(entityId);
  const updated = {
    ...action,
    assigneeId: payload.assigneeId ?? action.assigneeId,
    dueAt: payload.dueAt ?? action.dueAt,
    title: payload.title ?? action.title,
    updatedAt: getLaterInstant(action.updatedAt, context.changedAt),
  };
  const changes = listPropertyChanges(action, updated, ['assigneeId', 'dueAt', 'title']);
  if (changes.length === 0) {
    return;
  }
  if (action.status === 'verified') {
    throw new ChangeRejection('invalid_transition');
  }
  if (payload.assigneeId && payload.assigneeId !== action.assigneeId) {
    requireMember(context, payload.assigneeId);
    notifyUsers(
      context,
      excludeActor(context, [payload.assigneeId]),
      'assigned',
      buildActionTarget(updated),
    );
  }
  context.records.saveAction(updated);
  addAuditEvent(context, { entityType: 'action', entityId, kind: 'updated', changes });
}
