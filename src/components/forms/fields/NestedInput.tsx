import {
  type Field,
  hasAnyAnswer,
  listFieldItems,
  listIncompleteFields,
  MAX_ITEMS_PER_FIELD,
  type Submission,
} from '@rondel/domain';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormChanges } from '@/hooks/useFormChanges';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import { useStackNavigation } from '@/navigation/Stack';
import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { InlineError } from '../../common/InlineError';
import { useFormContext } from '../FormContext';
import { useOpenForm } from '../useOpenForm';
import type { AnswerInputProps } from './AnswerProps';
import { getNestedContent, type NestedRecords } from './nestedContent';
import { NestedFormRow } from './NestedFormRow';
import { NestedItems } from './NestedItems';

/** An untouched item is not complete, even when none of its fields is required. */
function isCompleteDraft(item: Submission, records: NestedRecords): boolean {
  const content = item.status === 'draft' ? getNestedContent(item, records) : null;
  return (
    content !== null &&
    (hasAnyAnswer(content.answers) || content.children.length > 0) &&
    listIncompleteFields(content).length === 0
  );
}

/** Returns a function that creates a form in `field` and opens it. It ignores a second tap. */
function useNestedFormStarter(field: Field): () => void {
  const { projectId, submissionId } = useFormContext();
  const { createNestedForm } = useFormChanges(projectId, submissionId);
  const openForm = useOpenForm();
  const start = useLocalMutation(async () => openForm(await createNestedForm(field)));
  return () => {
    if (!start.isPending) {
      start.mutate();
    }
  };
}

function ItemButtons({ items, onAdd }: { items: Submission[]; onAdd: () => void }): ReactNode {
  const { t } = useTranslation();
  const records = useFormContext();
  const navigation = useStackNavigation();
  const completeIds = items.filter(item => isCompleteDraft(item, records)).map(({ id }) => id);
  return (
    <>
      {items.length < MAX_ITEMS_PER_FIELD ? (
        <Button label={t('forms.items.add')} variant="secondary" icon={Plus} onPress={onAdd} />
      ) : (
        <Banner tone="neutral" icon={Layers}>
          {t('common.rejections.too_many_items')}
        </Banner>
      )}
      {completeIds.length > 0 && (
        <Button
          label={t('forms.items.signComplete', { count: completeIds.length })}
          icon={Signature}
          onPress={() =>
            navigation.navigate('Signature', { submissionIds: completeIds, mode: 'sign_items' })
          }
        />
      )}
    </>
  );
}

export function NestedInput({ field, error }: AnswerInputProps): ReactNode {
  const { templates, children } = useFormContext();
  const startNestedForm = useNestedFormStarter(field);
  const items = listFieldItems(children, field.id);
  const title = templates[field.nestedTemplateId ?? '']?.name ?? field.label;

  return (
    <>
      {items.length > 0 && <NestedItems field={field} items={items} />}
      {items.length === 0 && !field.isRepeating && (
        <NestedFormRow title={title} item={null} content={null} onPress={startNestedForm} />
      )}
      {field.isRepeating && <ItemButtons items={items} onAdd={startNestedForm} />}
      <InlineError message={error} />
    </>
  );
}
