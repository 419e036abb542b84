import {
  type FormContent,
  getShownContent,
  listIncompleteFields,
  type Submission,
} from '@rondel/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { EditedAnswers } from '@/hooks/useAnswerEditor';
import { useStackNavigation } from '@/navigation/Stack';
import { IconTile } from '../common/IconTile';
import { useOverlays } from '../overlay/OverlayContext';
import { usePrompts } from '../overlay/usePrompts';
import { useFieldErrorText } from './fields/useFieldErrorText';

interface FormSubmitter {
  /** Opens Signature, or lists the fields that prevent signing. */
  submitForm: () => Promise<void>;
  isSubmitAttempted: boolean;
}

export function useSubmitForm(
  submission: Submission,
  form: FormContent,
  { unsavedFieldIds }: EditedAnswers,
  jumpToField: (fieldId: string) => void,
): FormSubmitter {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { selectOption } = usePrompts();
  const { showToast } = useOverlays();
  const getErrorText = useFieldErrorText();
  const [isSubmitAttempted, setIsSubmitAttempted] = useState(false);

  async function submitForm(): Promise<void> {
    if (unsavedFieldIds.length > 0) {
      showToast({ tone: 'danger', message: t('forms.unsaved.beforeSubmit') });
      return;
    }
    const incompleteFields = listIncompleteFields(form);
    if (incompleteFields.length === 0) {
      Keyboard.dismiss();
      navigation.navigate('Signature', {
        submissionIds: [submission.id],
        mode: 'sign',
        shownContent: getShownContent(form, submission.equipmentId),
      });
      return;
    }
    setIsSubmitAttempted(true);
    const fieldId = await selectOption({
      title: t('forms.incompleteTitle', { count: incompleteFields.length }),
      options: incompleteFields.map(({ field, reason }) => ({
        value: field.id,
        label: field.label,
        description: getErrorText(field, reason),
        leading: (
          <IconTile icon={CircleAlert} tone={reason === 'required' ? 'warning' : 'danger'} />
        ),
      })),
    });
    if (fieldId !== undefined) {
      jumpToField(fieldId);
    }
  }

  return { submitForm, isSubmitAttempted };
}
