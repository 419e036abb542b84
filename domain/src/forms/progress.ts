import type { Field } from '../records/template.ts';
import { calculatePercentage } from '../text/numbers.ts';
import { isAnswered } from './answers.ts';
import { listVisibleFields } from './conditions.ts';
import { type FormContent, listFieldItems } from './form-content.ts';

interface ProgressCounts {
  answeredCount: number;
  requiredCount: number;
}

/** A nested field is answered when it has items and all of them are signed. */
function isFieldAnswered(field: Field, form: FormContent): boolean {
  if (field.type !== 'nested') {
    return isAnswered(field, form.answers[field.id]);
  }
  const items = listFieldItems(form.children, field.id);
  return items.length > 0 && items.every(item => item.status === 'signed');
}

/** Counts the required fields among `visibleFields`: one section's, or the whole form's. */
export function countProgress(visibleFields: Field[], form: FormContent): ProgressCounts {
  const requiredFields = visibleFields.filter(field => field.required);
  return {
    answeredCount: requiredFields.filter(field => isFieldAnswered(field, form)).length,
    requiredCount: requiredFields.length,
  };
}

/** Returns a draft's progress: 0-100, rounded down, and 0 when no field is required. */
export function calculateProgress(form: FormContent): number {
  const counts = countProgress(listVisibleFields(form.template, form.answers), form);
  return calculatePercentage(counts.answeredCount, counts.requiredCount);
}
