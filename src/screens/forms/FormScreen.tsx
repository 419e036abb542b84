import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { FormAccess } from '@/components/forms/FormContext';
import { FormProvider } from '@/components/forms/FormProvider';
import { FormView } from '@/components/forms/FormView';
import type { FormDetails } from '@/database/queries/formDetails';
import { useAnswerEditor } from '@/hooks/useAnswerEditor';
import { useFormDetails } from '@/hooks/useFormDetails';
import type { ScreenProps } from '@/navigation/types';

interface LoadedFormProps extends FormAccess {
  details: FormDetails;
  fieldId: string | undefined;
}

function LoadedForm({ details, fieldId, ...access }: LoadedFormProps): ReactNode {
  const edits = useAnswerEditor(details.submission);
  return (
    <FormProvider details={details} editor={edits.editor} {...access}>
      {/* The key restarts the view at the top, where the status is, once the form locks. */}
      <FormView
        key={String(details.isEditable)}
        details={details}
        edits={edits}
        requestedFieldId={fieldId}
      />
    </FormProvider>
  );
}

/** A draft to fill in, or any other form to read. */
export function FormScreen({ route }: ScreenProps<'Form'>): ReactNode {
  const { t } = useTranslation();
  const { submissionId, isReadOnly = false, fieldId } = route.params;
  const { details, isRemote, query } = useFormDetails(submissionId);

  if (!details) {
    return (
      <Screen header={<ScreenHeader title={t('forms.title')} />}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <LoadedForm
      key={details.submission.id}
      details={details}
      fieldId={fieldId}
      isReadOnly={isReadOnly || isRemote}
      isRemote={isRemote}
    />
  );
}
