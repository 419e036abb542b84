import type { Field } from '../records/template.ts';
import { type AnswerError, hasAnyAnswer, isBlank, validateAnswer } from './answers.ts';
import { listVisibleFields } from './conditions.ts';
import { type FormContent, listFieldItems } from './form-content.ts';

export type IncompleteReason = AnswerError | 'required' | 'nested_unsigned';

interface IncompleteField {
  field: Field;
  reason: IncompleteReason;
}

function findNestedReason(field: Field, form: FormContent): IncompleteReason | null {
  const items = listFieldItems(form.children, field.id);
  if (items.length === 0) {
    return field.required ? 'required' : null;
  }
  const hasBlockingItem = items
    .filter(item => item.status !== 'signed')
    .some(item => field.required || item.progress > 0 || hasAnyAnswer(item.answers));
  return hasBlockingItem ? 'nested_unsigned' : null;
}

export function findIncompleteReason(field: Field, form: FormContent): IncompleteReason | null {
  if (field.type === 'nested') {
    return findNestedReason(field, form);
  }
  const value = form.answers[field.id];
  return field.required && isBlank(value) ? 'required' : validateAnswer(field, value);
}

/** Returns the fields that prevent signing, in form order. */
export function listIncompleteFields(form: FormContent): IncompleteField[] {
  const incompleteFields: IncompleteField[] = [];
  for (const field of listVisibleFields(form.template, form.answers)) {
    const reason = findIncompleteReason(field, form);
    if (reason) {
      incompleteFields.push({ field, reason });
    }
  }
  return incompleteFields;
}
