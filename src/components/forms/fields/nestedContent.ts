import type { FormContent, Submission } from '@rondel/domain';
import type { FormDetails } from '@/database/queries/formDetails';

export type NestedRecords = Pick<FormDetails, 'templates' | 'descendants'>;

/** Returns null while the template of `item` has not reached the phone. */
export function getNestedContent(
  item: Submission,
  { templates, descendants }: NestedRecords,
): FormContent | null {
  const template = templates[item.templateId];
  const children = descendants.filter(form => form.parentSubmissionId === item.id);
  return template ? { template, answers: item.answers, children } : null;
}
