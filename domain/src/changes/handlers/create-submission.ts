import { listFieldItems } from '../../forms/form-content.ts';
import { deriveNestedSubmissionId } from '../../ids.ts';
import { MAX_ITEMS_PER_FIELD, MAX_NESTING_DEPTH } from '../../limits.ts';
import type { Submission } from '../../records/submission.ts';
import { findField } from '../../templates/fields.ts';
import type { ChangeOf } from '../change.ts';
import { type HandlerContext, resolveEquipmentId } from '../handler-context.ts';
import { ChangeRejection } from '../rejection.ts';
import {
  addSubmissionEvent,
  buildDraft,
  notifyAssignee,
  resolveInitialAssignee,
  saveSubmission,
  updateParentProgress,
} from './submission-writes.ts';

export function createSubmission(
  context: HandlerContext,
  { entityId, payload }: ChangeOf<'submission.create'>,
): void {
  if (context.records.findSubmission(entityId)) {
    return;
  }
  const submission = buildDraft(
    {
      ...payload,
      id: entityId,
      projectId: context.projectId,
      assigneeId: resolveInitialAssignee(context, payload.assigneeId),
      equipmentId: resolveEquipmentId(context, payload.equipmentId),
    },
    context.actor.userId,
    context.changedAt,
  );
  saveSubmission(context, submission);
  addSubmissionEvent(context, submission, 'created');
  notifyAssignee(context, submission);
}

function getDepth(context: HandlerContext, { parentSubmissionId }: Submission): number {
  return parentSubmissionId
    ? 1 + getDepth(context, context.records.getSubmission(parentSubmissionId))
    : 1;
}

function buildNestedDraft(
  context: HandlerContext,
  parent: Submission,
  { entityId, payload }: ChangeOf<'submission.create_nested'>,
): Submission {
  const field = findField(context.records.getTemplate(parent), payload.parentFieldId);
  const templateId = field?.nestedTemplateId;
  const templateVersion = templateId ? parent.nestedVersions[templateId] : undefined;
  const isValidPosition =
    entityId === deriveNestedSubmissionId(context.deriveId, payload) &&
    (payload.itemKey === '' || field?.isRepeating) &&
    getDepth(context, parent) < MAX_NESTING_DEPTH;
  if (!templateId || !templateVersion || !isValidPosition) {
    throw new ChangeRejection('invalid_change');
  }
  const template = context.records.getTemplate({ templateId, templateVersion });
  return buildDraft(
    {
      ...payload,
      id: entityId,
      projectId: context.projectId,
      templateId: template.templateId,
      templateVersion: template.version,
      nestedVersions: parent.nestedVersions,
      rootSubmissionId: parent.rootSubmissionId,
    },
    context.actor.userId,
    context.changedAt,
  );
}

export function createNestedSubmission(
  context: HandlerContext,
  change: ChangeOf<'submission.create_nested'>,
): void {
  const { records } = context;
  if (records.findSubmission(change.entityId)) {
    return;
  }
  const parent = records.getSubmission(change.payload.parentSubmissionId);
  const child = buildNestedDraft(context, parent, change);
  const itemCount = listFieldItems(
    records.listChildren(parent.id),
    change.payload.parentFieldId,
  ).length;
  addSubmissionEvent(context, child, 'created');

  if (!records.isEditable(parent) || itemCount >= MAX_ITEMS_PER_FIELD) {
    // The archived record gives the answers queued after this change a History to go to.
    saveSubmission(context, { ...child, status: 'archived' });
    throw new ChangeRejection(records.isEditable(parent) ? 'too_many_items' : 'submission_locked');
  }
  saveSubmission(context, child);
  updateParentProgress(context, child);
}
