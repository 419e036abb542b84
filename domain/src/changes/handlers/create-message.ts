import { isBlank } from '../../forms/answers.ts';
import type { MessageContent } from '../../records/message.ts';
import type { ChangeOf } from '../change.ts';
import {
  buildActionTarget,
  excludeActor,
  getSubmissionTarget,
  type HandlerContext,
  notifyUsers,
} from '../handler-context.ts';
import { ChangeRejection } from '../rejection.ts';

export function insertMessage(context: HandlerContext, content: MessageContent): void {
  context.records.saveRecord('messages', {
    ...content,
    id: context.clientId,
    projectId: context.projectId,
    authorId: context.actor.userId,
    createdAt: context.changedAt,
  });
}

export function createMessage(
  context: HandlerContext,
  { payload }: ChangeOf<'message.create'>,
): void {
  const target =
    payload.targetType === 'action'
      ? buildActionTarget(context.records.getAction(payload.targetId))
      : getSubmissionTarget(context, context.records.getSubmission(payload.targetId));
  const isEmpty = isBlank(payload.text) && payload.photo === null;
  if (isEmpty || (payload.targetType === 'field') !== (payload.fieldId !== null)) {
    throw new ChangeRejection('invalid_change');
  }
  insertMessage(context, payload);
  notifyUsers(context, excludeActor(context, payload.mentionedUserIds), 'mention', {
    ...target,
    fieldId: payload.fieldId,
  });
}
