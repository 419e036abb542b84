import {
  type AuditKind,
  findField,
  getPhotos,
  type TemplateContent,
  type ValueChange,
} from '@rondel/domain';
import { Fragment, type ReactNode } from 'react';
import { ValueChangeRow } from '../history/ValueChangeRow';
import { PhotoGrid } from '../media/PhotoGrid';

interface AnswerComparisonsProps {
  template: TemplateContent;
  kind: AuditKind;
  changes: ValueChange[];
}

/** Both values of each change, with the photos that the form itself does not show. */
export function AnswerComparisons({ template, kind, changes }: AnswerComparisonsProps): ReactNode {
  return changes.map((change, index) => {
    const field = findField(template, change.field);
    return (
      field && (
        <Fragment key={index}>
          <ValueChangeRow field={field} change={change} kind={kind} />
          <PhotoGrid photos={getPhotos(change.oldValue)} />
        </Fragment>
      )
    );
  });
}
