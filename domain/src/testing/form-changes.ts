import type { ChangePayloads, ProjectChangeInput } from '../changes/change.ts';
import type { FieldEdit } from '../forms/merge.ts';
import type { Answers, Submission } from '../records/submission.ts';
import { TEST_TIME } from './builders.ts';

export const TEST_SIGNATURE_MEDIA_ID = '00000000-0000-4000-8000-000000000001';

export type FormKey = Pick<Submission, 'id' | 'projectId' | 'templateId'>;

export function buildCreateInput(
  { id, projectId, templateId }: FormKey,
  overrides: Partial<ChangePayloads['submission.create']> = {},
): ProjectChangeInput {
  const payload = {
    templateId,
    templateVersion: 1,
    nestedVersions: {},
    assigneeId: null,
    dueAt: null,
    equipmentId: null,
    ...overrides,
  };
  return { type: 'submission.create', projectId, entityId: id, payload };
}

/** `overrides` applies to the edit of each answer. */
export function buildAnswerInput(
  { id, projectId }: FormKey,
  answers: Answers,
  overrides: Partial<FieldEdit> = {},
): ProjectChangeInput {
  const edits = Object.entries(answers).map(([fieldId, value]) => ({
    fieldId,
    value,
    editId: 'edit1',
    editedAt: TEST_TIME,
    baseEditId: null,
    ...overrides,
  }));
  return { type: 'submission.answer', projectId, entityId: id, payload: { edits } };
}

export function buildSignInput(
  { id, projectId }: FormKey,
  answers: Answers,
  overrides: Partial<ChangePayloads['submission.sign']> = {},
): ProjectChangeInput {
  const payload = {
    answers,
    nestedSignatureIds: [],
    equipmentId: null,
    mediaId: TEST_SIGNATURE_MEDIA_ID,
    deviceId: 'test-device',
    ...overrides,
  };
  return { type: 'submission.sign', projectId, entityId: id, payload };
}

/** Returns the three changes that create, fill in and sign a form. */
export function buildSignedFormInputs(form: FormKey, answers: Answers): ProjectChangeInput[] {
  return [buildCreateInput(form), buildAnswerInput(form, answers), buildSignInput(form, answers)];
}
