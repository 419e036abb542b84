import type { Answers, Submission } from '../records/submission.ts';
import type { TemplateContent } from '../records/template.ts';
import { listVisibleFields } from './conditions.ts';

/** The inputs of progress, validation and scoring. */
export interface FormContent {
  template: TemplateContent;
  answers: Answers;
  /** The submissions nested directly in this form, in any order and status. */
  children: Submission[];
}

/** Returns the items of the nested field `fieldId` in creation order, without discarded ones. */
export function listFieldItems(children: Submission[], fieldId: string): Submission[] {
  return children
    .filter(child => child.parentFieldId === fieldId && child.status !== 'archived')
    .sort((first, second) => (first.createdAt + first.id < second.createdAt + second.id ? -1 : 1));
}

/** Returns the items of every visible nested field, in form order. */
export function listVisibleItems({ template, answers, children }: FormContent): Submission[] {
  if (children.length === 0) {
    return [];
  }
  return listVisibleFields(template, answers)
    .filter(field => field.type === 'nested')
    .flatMap(field => listFieldItems(children, field.id));
}

/** Returns the sorted ids of the nested signatures that a signature on this form covers. */
export function listNestedSignatureIds(form: FormContent): string[] {
  return listVisibleItems(form)
    .flatMap(item => item.signatureId ?? [])
    .sort();
}
