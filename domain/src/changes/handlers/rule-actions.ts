import { selectAssignee } from '../../actions/assignment.ts';
import { isRaisedByOriginal } from '../../actions/corrections.ts';
import type { RuleMatch } from '../../actions/rules.ts';
import { deriveActionId } from '../../ids.ts';
import type { SourceAnswer } from '../../records/action.ts';
import type { Submission } from '../../records/submission.ts';
import { addDays } from '../../time.ts';
import {
  buildActionTarget,
  excludeActor,
  type HandlerContext,
  listLeadIds,
  notifyUsers,
} from '../handler-context.ts';
import { buildSourceAnswer, findEquipmentId, insertAction } from './action-writes.ts';

/** True when `submission` is a correction and its original already raised this action. */
function isUnchangedInCorrection(
  context: HandlerContext,
  submission: Submission,
  match: RuleMatch,
): boolean {
  const { records } = context;
  const original = submission.correctsSubmissionId
    ? records.findSubmission(submission.correctsSubmissionId)
    : undefined;
  if (!original) {
    return false;
  }
  const originalActionId = deriveActionId(context.deriveId, original.id, match.rule.id);
  return isRaisedByOriginal(original, records.findAction(originalActionId), match);
}

/** Creates the action of `match`, at most once for each submission and rule. */
export function createRuleAction(
  context: HandlerContext,
  submission: Submission,
  match: RuleMatch,
  origin: Pick<SourceAnswer, 'authorId' | 'differsFromForm'>,
): void {
  const { records } = context;
  const { rule, field, value } = match;
  const actionId = deriveActionId(context.deriveId, submission.id, rule.id);
  if (records.findAction(actionId) || isUnchangedInCorrection(context, submission, match)) {
    return;
  }
  const action = insertAction(context, {
    id: actionId,
    title: rule.actionTitle,
    assigneeId:
      selectAssignee(records.snapshot.members, rule.assigneeRole, records.openActionCounts) ??
      submission.signedBy ??
      context.actor.userId,
    dueAt: addDays(submission.signedAt ?? context.changedAt, rule.dueDays),
    sourceSubmissionId: submission.id,
    sourceFieldId: field.id,
    sourceAnswer: buildSourceAnswer(records.getTemplate(submission), field, { value, ...origin }),
    equipmentId: findEquipmentId(context, submission),
  });
  // A signer who becomes the assignee is notified too: offline, their phone may have chosen another.
  const recipientIds = [action.assigneeId, ...excludeActor(context, listLeadIds(context))];
  notifyUsers(context, recipientIds, 'action_created', buildActionTarget(action));
}
