import {
  areAnswersEqual,
  getFormVersionId,
  indexFields,
  isBlank,
  type ProjectChangeInput,
  type Submission,
  validateAnswer,
} from '@rondel/domain';
import { randomUUID } from 'node:crypto';
import { ApiError, type FieldError } from '../../http/api-error.js';
import { assertEquipmentInService, buildFormCreation } from '../../projects/form-assignment.js';
import { readRecord } from '../../records/record-reader.js';
import type { Stream } from '../../streams/stream.js';
import type { ProjectWriteContext, ResourceWrites } from '../common/resource-writer.js';
import { assertAssignable, assertUnchanged } from '../common/write-checks.js';
import { FORMS } from './form-resource.js';
import type { FormPatch, FormResource, FormUpsert } from './form.schemas.js';

type PrefilledAnswers = NonNullable<FormUpsert['answers']>;

async function assertValidAnswers(
  { db }: Stream,
  form: Submission,
  answers: PrefilledAnswers,
): Promise<void> {
  const fields = indexFields(await readRecord(db, 'templates', getFormVersionId(form)));
  const errors = Object.entries(answers).flatMap(([fieldId, value]): FieldError[] => {
    const path = `answers.${fieldId}`;
    const field = fields.get(fieldId);
    if (!field) {
      const message = `templateVersion=${form.templateVersion} has no field with id=${fieldId}`;
      return [{ field: path, code: 'unknown_field', message }];
    }
    const code = validateAnswer(field, value);
    const message = `value=${JSON.stringify(value)} is invalid for the ${field.type} field "${field.label}"`;
    return code ? [{ field: path, code, message }] : [];
  });
  if (errors.length > 0) {
    throw new ApiError('invalid_request', { errors });
  }
}

/** An answer with no stamp was copied into a correction from the signed original. */
function isEditedByPerson(draft: Submission, fieldId: string): boolean {
  const stamp = draft.editStamps[fieldId];
  return stamp ? stamp.authorId !== null : fieldId in draft.answers;
}

async function buildAnswerChanges(
  stream: Stream,
  form: Submission,
  answers: PrefilledAnswers,
): Promise<ProjectChangeInput[]> {
  await assertValidAnswers(stream, form, answers);
  const edits = Object.entries(answers)
    // The edits of a locked form are kept, so that the handler rejects them.
    .filter(([fieldId]) => form.status !== 'draft' || !isEditedByPerson(form, fieldId))
    .map(([fieldId, value]) => ({
      fieldId,
      value: isBlank(value) ? null : value,
      editId: randomUUID(),
      editedAt: stream.receivedAt,
      baseEditId: form.editStamps[fieldId]?.editId ?? null,
    }))
    .filter(({ fieldId, value }) => !areAnswersEqual(value, form.answers[fieldId]));
  return edits.length === 0
    ? []
    : [{ type: 'submission.answer', projectId: stream.id, entityId: form.id, payload: { edits } }];
}

/** Applies only the values that differ, so a repeated request writes nothing. */
async function updateForm(
  { stream, applyChanges }: ProjectWriteContext,
  formId: string,
  update: FormPatch,
): Promise<void> {
  const form = await readRecord(stream.db, 'submissions', formId);
  const { assigneeId, dueAt, equipmentId } = { ...form, ...update };
  const target = { projectId: stream.id, entityId: formId };
  const changes = await buildAnswerChanges(stream, form, update.answers ?? {});
  if (assigneeId !== form.assigneeId) {
    await assertAssignable(stream, assigneeId);
  }
  if (assigneeId !== form.assigneeId || dueAt !== form.dueAt) {
    changes.push({ ...target, type: 'submission.assign', payload: { assigneeId, dueAt } });
  }
  if (equipmentId !== form.equipmentId) {
    await assertEquipmentInService(stream, equipmentId);
    changes.push({ ...target, type: 'submission.set_equipment', payload: { equipmentId } });
  }
  if (changes.length > 0) {
    await applyChanges(changes);
  }
}

export const FORM_WRITES: ResourceWrites<ProjectWriteContext, FormResource, FormUpsert> = {
  definition: FORMS,

  async createRecord(context, input) {
    const { templateId, assigneeId = null, dueAt = null, equipmentId = null, answers } = input;
    const formId = randomUUID();
    const assignment = { templateId, assigneeId, dueAt, equipmentId };
    await context.applyChanges([await buildFormCreation(context.stream, formId, assignment)]);
    if (answers) {
      await updateForm(context, formId, { answers });
    }
    return formId;
  },

  async updateRecord(context, current, update) {
    assertUnchanged('templateId', current.templateId, update.templateId);
    await updateForm(context, current.id, update);
  },
};
