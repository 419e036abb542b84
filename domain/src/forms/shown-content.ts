import type { Answers } from '../records/submission.ts';
import { areAnswersEqual } from './answers.ts';
import { pickVisibleAnswers } from './conditions.ts';
import { type FormContent, listNestedSignatureIds } from './form-content.ts';

/** What a signer saw, which is exactly what their signature covers. */
export interface ShownContent {
  answers: Answers;
  nestedSignatureIds: string[];
  equipmentId: string | null;
}

export function getShownContent(form: FormContent, equipmentId: string | null): ShownContent {
  return {
    answers: pickVisibleAnswers(form.template, form.answers),
    nestedSignatureIds: listNestedSignatureIds(form),
    equipmentId,
  };
}

export function isSameContent(first: ShownContent, second: ShownContent): boolean {
  return (
    first.equipmentId === second.equipmentId &&
    first.nestedSignatureIds.join() === second.nestedSignatureIds.join() &&
    Object.keys({ ...first.answers, ...second.answers }).every(fieldId =>
      areAnswersEqual(first.answers[fieldId], second.answers[fieldId]),
    )
  );
}
