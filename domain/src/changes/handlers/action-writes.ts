import type { ActionItem, SourceAnswer } from '../../records/action.ts';
import type { Submission } from '../../records/submission.ts';
import type { Field, TemplateVersion } from '../../records/template.ts';
import { addAuditEvent, type HandlerContext, listPropertyChanges } from '../handler-context.ts';

type ActionInput = Pick<
  ActionItem,
  | 'id'
  | 'title'
  | 'assigneeId'
  | 'dueAt'
  | 'sourceSubmissionId'
  | 'sourceFieldId'
  | 'sourceAnswer'
  | 'equipmentId'
>;

export function insertAction(context: HandlerContext, input: ActionInput): ActionItem {
  const action: ActionItem = {
    projectId: context.projectId,
    status: 'open',
    createdBy: context.actor.userId,
    createdAt: context.changedAt,
    updatedAt: context.changedAt,
    doneChangeId: null,
    doneAt: null,
    verifiedAt: null,
    ...input,
  };
  context.records.saveAction(action);
  addAuditEvent(context, {
    entityType: 'action',
    entityId: action.id,
    kind: 'created',
    changes: listPropertyChanges({ assigneeId: null, dueAt: null }, action, [
      'assigneeId',
      'dueAt',
    ]),
  });
  return action;
}

export function buildSourceAnswer(
  template: TemplateVersion,
  field: Field,
  answer: Pick<SourceAnswer, 'value' | 'authorId' | 'differsFromForm' | 'isFailing'>,
): SourceAnswer {
  return {
    templateId: template.templateId,
    templateName: template.name,
    fieldLabel: field.label,
    fieldType: field.type,
    unit: field.unit ?? null,
    ...answer,
  };
}

/** Returns the equipment of `submission`, or of the nearest form that contains it. */
export function findEquipmentId(context: HandlerContext, submission: Submission): string | null {
  if (submission.equipmentId !== null || submission.parentSubmissionId === null) {
    return submission.equipmentId;
  }
  return findEquipmentId(context, context.records.getSubmission(submission.parentSubmissionId));
}
