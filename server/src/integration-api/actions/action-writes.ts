import {
  type ActionStatus,
  isActionOpen,
  MAX_TEXT_LENGTH,
  type ProjectChangeInput,
} from '@rondel/domain';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { buildTextSchema, idSchema, instantSchema, nameSchema } from '../../http/primitives.js';
import { assertEquipmentInService } from '../../projects/form-assignment.js';
import { projectUpsertShape } from '../common/common.schemas.js';
import type {
  ProjectWriteContext,
  ResourceUpdater,
  ResourceWrites,
} from '../common/resource-writer.js';
import { assertAssignable, assertUnchanged } from '../common/write-checks.js';
import { type ActionResource, ACTIONS } from './action-resource.js';

export const actionUpsertSchema = z
  .strictObject({
    ...projectUpsertShape,
    title: nameSchema,
    dueAt: instantSchema,
    assigneeId: idSchema.optional().describe('Defaults to the lead with the fewest open actions.'),
    equipmentId: idSchema.nullish(),
  })
  .meta({ id: 'ActionUpsert' });
export type ActionUpsert = z.infer<typeof actionUpsertSchema>;

export const actionPatchSchema = actionUpsertSchema
  .omit({ projectId: true, equipmentId: true })
  .partial()
  .meta({ id: 'ActionPatch' });
export type ActionPatch = z.infer<typeof actionPatchSchema>;

export const actionCompletionSchema = z
  .strictObject({
    comment: buildTextSchema(MAX_TEXT_LENGTH).trim().min(1).describe('What was done.'),
  })
  .meta({ id: 'ActionCompletion' });
export type ActionCompletion = z.infer<typeof actionCompletionSchema>;

export const ACTION_WRITES: ResourceWrites<ProjectWriteContext, ActionResource, ActionUpsert> = {
  definition: ACTIONS,

  async createRecord({ stream, applyChanges }, input) {
    const { projectId, title, dueAt, assigneeId = null, equipmentId = null } = input;
    await assertAssignable(stream, assigneeId);
    await assertEquipmentInService(stream, equipmentId);
    const entityId = randomUUID();
    const payload = {
      title,
      dueAt,
      assigneeId,
      equipmentId,
      sourceSubmissionId: null,
      sourceFieldId: null,
    };
    await applyChanges([{ type: 'action.create', projectId, entityId, payload }]);
    return entityId;
  },

  async updateRecord({ stream, applyChanges }, current, { title, dueAt, assigneeId, equipmentId }) {
    assertUnchanged('equipmentId', current.equipmentId, equipmentId);
    if (assigneeId && assigneeId !== current.assigneeId) {
      await assertAssignable(stream, assigneeId);
    }
    const payload = { title, dueAt, assigneeId };
    await applyChanges([
      { type: 'action.update', projectId: stream.id, entityId: current.id, payload },
    ]);
  },
};

function buildTransition(
  { id, projectId }: ActionResource,
  status: ActionStatus,
  comment: string | null,
): ProjectChangeInput {
  return {
    type: 'action.transition',
    projectId,
    entityId: id,
    payload: { status, comment, photo: null, doneChangeId: null },
  };
}

export const ACTION_COMPLETION: ResourceUpdater<
  ProjectWriteContext,
  ActionResource,
  ActionCompletion
> = {
  definition: ACTIONS,

  async updateRecord({ applyChanges }, action, { comment }) {
    if (isActionOpen(action)) {
      await applyChanges([
        buildTransition(action, 'in_progress', null),
        buildTransition(action, 'done', comment),
      ]);
    }
  },
};
