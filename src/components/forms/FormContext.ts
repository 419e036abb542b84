import { createContext } from 'react';
import type { FormDetails } from '@/database/queries/formDetails';
import type { PreviousChecks } from '@/database/queries/previousChecks';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { AnswerEditor } from '@/stores/answerEditorStore';

export interface FormAccess {
  /** The form was opened for viewing only, whatever its status. */
  isReadOnly: boolean;
  /** The form was fetched from the server and is not on the phone. */
  isRemote: boolean;
}

/** What every field's card shares. Nothing in it changes with an answer, so an answer redraws one card. */
export interface FormContextValue
  extends
    FormAccess,
    Pick<
      FormDetails,
      | 'template'
      | 'templates'
      | 'children'
      | 'descendants'
      | 'original'
      | 'originalActions'
      | 'actions'
    > {
  submissionId: string;
  projectId: string;
  /** The form's own equipment, or the one that it inherits. */
  equipmentId: string | null;
  canEdit: boolean;
  previousChecks: PreviousChecks | null;
  editor: AnswerEditor;
}

export const FormContext = createContext<FormContextValue | null>(null);

export function useFormContext(): FormContextValue {
  return useRequiredContext(FormContext, 'FormProvider');
}
