import { type Answers, hasAnyAnswer } from '@rondel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { FormDetails } from '@/database/queries/formDetails';
import { useFormChanges } from '@/hooks/useFormChanges';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import { useStackNavigation } from '@/navigation/Stack';
import { Button } from '../common/Button';

interface NextItemButtonProps {
  /** An item of a repeating field. */
  details: FormDetails;
  answers: Answers;
  style: StyleProp<ViewStyle>;
}

/** Opens the next unsigned item, or adds one after the last. */
export function NextItemButton({ details, answers, style }: NextItemButtonProps): ReactNode {
  const { t } = useTranslation();
  const { submission, siblings, children } = details;
  const navigation = useStackNavigation();
  const { createNestedForm } = useFormChanges(
    submission.projectId,
    submission.parentSubmissionId ?? '',
  );
  const nextDraft = siblings
    .slice(siblings.findIndex(({ id }) => id === submission.id) + 1)
    .find(item => item.status === 'draft');
  const openNextItem = useLocalMutation(async () => {
    const field = { id: submission.parentFieldId ?? '', isRepeating: true };
    navigation.replace('Form', { submissionId: nextDraft?.id ?? (await createNestedForm(field)) });
  });
  // A double tap must not leave an empty item behind, which would block the parent's signature.
  const isEmpty =
    !hasAnyAnswer(answers) && children.length === 0 && submission.equipmentId === null;

  return (
    <Button
      label={t('forms.items.next')}
      isDisabled={isEmpty && !nextDraft}
      isLoading={openNextItem.isPending}
      onPress={() => openNextItem.mutate()}
      style={style}
    />
  );
}
