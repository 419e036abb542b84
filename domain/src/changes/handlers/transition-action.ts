import { canSetActionStatus, isCommentRequired, isValidTransition } from '../../actions/status.ts';
import { isBlank } from '../../forms/answers.ts';
import type { ActionItem, ActionStatus } from '../../records/action.ts';
import { getLaterInstant } from '../../time.ts';
import type { ChangeOf, ChangePayloads } from '../change.ts';
import {
  addAuditEvent,
  buildActionTarget,
  excludeActor,
  type HandlerContext,
  listLeadIds,
  notifyUsers,
} from '../handler-context.ts';
import { ChangeRejection } from '../rejection.ts';
import { insertMessage } from './create-message.ts';

function isActorAllowed(
  { actor }: HandlerContext,
  action: ActionItem,
  status: ActionStatus,
): boolean {
  // Offline, the creator's phone may have assigned the action to them before the server chose.
  return (
    canSetActionStatus(action, status, actor) ||
    canSetActionStatus({ assigneeId: action.createdBy }, status, actor)
  );
}

function assertTransitionAllowed(
  action: ActionItem,
  { status, comment, photo, doneChangeId }: ChangePayloads['action.transition'],
): void {
  if (!isValidTransition(action.status, status)) {
    throw new ChangeRejection('invalid_transition');
  }
  if (status === 'verified' && doneChangeId !== action.doneChangeId) {
    throw new ChangeRejection('action_changed');
  }
  if (isCommentRequired(status, photo !== null) && isBlank(comment)) {
    throw new ChangeRejection('reason_required');
  }
}

function applyStatus(
  { clientId, changedAt }: HandlerContext,
  action: ActionItem,
  status: ActionStatus,
): ActionItem {
  const updated = { ...action, status, updatedAt: getLaterInstant(action.updatedAt, changedAt) };
  switch (status) {
    case 'done':
      return { ...updated, doneChangeId: clientId, doneAt: changedAt };
    case 'reopened':
      return { ...updated, doneChangeId: null, doneAt: null };
    case 'verified':
      return { ...updated, verifiedAt: changedAt };
    default:
      return updated;
  }
}

export function transitionAction(
  context: HandlerContext,
  { entityId, payload }: ChangeOf<'action.transition'>,
): void {
  const { status, comment, photo } = payload;
  const action = context.records.getAction(entityId);
  if (!isBlank(comment) || photo) {
    // Saved first, so that the comment and photo survive a rejected transition.
    insertMessage(context, {
      targetType: 'action',
      targetId: action.id,
      fieldId: null,
      text: comment ?? '',
      photo,
      mentionedUserIds: [],
    });
  }
  if (!isActorAllowed(context, action, status)) {
    throw new ChangeRejection('forbidden');
  }
  if (action.status === status) {
    return;
  }
  assertTransitionAllowed(action, payload);

  context.records.saveAction(applyStatus(context, action, status));
  addAuditEvent(context, {
    entityType: 'action',
    entityId,
    kind: 'status_changed',
    changes: [{ field: 'status', oldValue: action.status, newValue: status }],
    note: comment,
  });
  if (status === 'done') {
    notifyUsers(
      context,
      excludeActor(context, listLeadIds(context)),
      'verification_requested',
      buildActionTarget(action),
    );
  } else if (status === 'reopened') {
    notifyUsers(
      context,
      excludeActor(context, [action.assigneeId]),
      'action_reopened',
      buildActionTarget(action),
    );
  }
}
