import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { FormDetails } from '@/database/queries/formDetails';
import { usePreviousChecks } from '@/hooks/useFormDetails';
import type { AnswerEditor } from '@/stores/answerEditorStore';
import { findFormEquipmentId } from '@/utils/findFormEquipmentId';
import { type FormAccess, FormContext, type FormContextValue } from './FormContext';

interface FormProviderProps extends FormAccess {
  details: FormDetails;
  editor: AnswerEditor;
  children: ReactNode;
}

export function FormProvider({
  details,
  editor,
  isReadOnly,
  isRemote,
  children: content,
}: FormProviderProps): ReactNode {
  const { template, templates, children, descendants, original, originalActions, actions } =
    details;
  const keepIdentity = useShallow((value: FormContextValue) => value);
  const value = keepIdentity({
    template,
    templates,
    children,
    descendants,
    original,
    originalActions,
    actions,
    editor,
    isReadOnly,
    isRemote,
    submissionId: details.submission.id,
    projectId: details.submission.projectId,
    equipmentId: findFormEquipmentId(details.submission, details.ancestors),
    canEdit: details.isEditable && !isReadOnly,
    previousChecks: usePreviousChecks(details),
  });
  return <FormContext value={value}>{content}</FormContext>;
}
