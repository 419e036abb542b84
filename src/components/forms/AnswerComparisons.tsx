import { type AuditKind, findField, type TemplateContent, type ValueChange } from '@rondel/domain';
import type { ReactNode } from 'react';
import { ValueChangeRow } from '../history/ValueChangeRow';

interface AnswerComparisonsProps {
  template: TemplateContent;
  kind: AuditKind;
  changes: ValueChange[];
}

/** Both values of each change. */
export function AnswerComparisons({ template, kind, changes }: AnswerComparisonsProps): ReactNode {
  return changes.map((change, index) => {
    const field = findField(template, change.field);
    return field && <ValueChangeRow key={index} field={field} change={change} kind={kind} />;
  });
}
