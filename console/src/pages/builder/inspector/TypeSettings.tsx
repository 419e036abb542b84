import { Button, Input, Select, SimpleGrid, Stack, TextInput } from '@mantine/core';
import {
  addPhotoFollowUp,
  buildDefaultCondition,
  FAILING_VALUES,
  type Field,
  formatAnswer,
  listFields,
  MAX_ITEMS_PER_FIELD,
  MAX_TEXT_LENGTH,
  MAX_UNIT_LENGTH,
  setFailingValues,
} from '@rondel/domain';
import { Camera } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@console/hooks/useFormatters';
import { useBuilder } from '../BuilderContext';
import { generateShortId } from '../generateShortId';
import { BoundInput } from './BoundInput';
import { OptionsEditor } from './OptionsEditor';
import { SwitchRow } from './SwitchRow';
import { useFieldUpdate } from './useFieldUpdate';
import { useProblemMessages } from './useProblemMessages';

interface TypeSettingsProps {
  field: Field;
}

function TernarySettings({ field }: TypeSettingsProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const { draft, editDraft } = useBuilder();
  const failingAnswer = buildDefaultCondition(field).value;
  const hasFollowUp = listFields(draft).some(
    ({ type, visibleIf }) =>
      type === 'photo' && visibleIf?.fieldId === field.id && visibleIf.value === failingAnswer,
  );

  function addFollowUp(): void {
    const label = t('builder.field.photoLabel', { label: field.label }).slice(0, MAX_TEXT_LENGTH);
    const photo = { id: generateShortId(), label };
    editDraft(current => addPhotoFollowUp(current, field, photo));
  }

  return (
    <>
      <Select
        label={t('builder.field.failingValue')}
        data={FAILING_VALUES.map(value => ({ value, label: t(`builder.failingValues.${value}`) }))}
        value={field.failingValue ?? 'no'}
        onChange={value =>
          value && editDraft(current => setFailingValues(current, [field.id], value))
        }
      />
      {!hasFollowUp && (
        <Button variant="default" leftSection={<Camera size={16} />} onClick={addFollowUp}>
          {t('builder.field.requirePhoto', { answer: formatAnswer(field, failingAnswer, locale) })}
        </Button>
      )}
    </>
  );
}

function NumberSettings({ field }: TypeSettingsProps): ReactNode {
  const { t } = useTranslation();
  const applyChanges = useFieldUpdate(field.id);
  const error = useProblemMessages({ fieldId: field.id })('min_above_max');
  return (
    <Stack gap={6}>
      <SimpleGrid cols={3} spacing={8}>
        <BoundInput
          label={t('builder.field.min')}
          value={field.min}
          hasError={Boolean(error)}
          onChange={min => applyChanges({ min })}
        />
        <BoundInput
          label={t('builder.field.max')}
          value={field.max}
          hasError={Boolean(error)}
          onChange={max => applyChanges({ max })}
        />
        <TextInput
          label={t('builder.field.unit')}
          maxLength={MAX_UNIT_LENGTH}
          value={field.unit ?? ''}
          onChange={({ target }) => applyChanges({ unit: target.value || undefined })}
        />
      </SimpleGrid>
      {error && <Input.Error>{error}</Input.Error>}
      <Input.Description>{t('builder.field.boundsDescription')}</Input.Description>
    </Stack>
  );
}

function NestedSettings({ field }: TypeSettingsProps): ReactNode {
  const { t } = useTranslation();
  const applyChanges = useFieldUpdate(field.id);
  const getMessage = useProblemMessages({ fieldId: field.id });
  const options = useBuilder()
    .nestableTemplates.filter(
      ({ id, retiredAt }) => retiredAt === null || id === field.nestedTemplateId,
    )
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <Select
        label={t('builder.field.nestedTemplate')}
        searchable
        nothingFoundMessage={t('builder.field.noNestableTemplate')}
        data={options}
        value={field.nestedTemplateId ?? null}
        error={getMessage('no_nested_template', 'nested_template_unpublished')}
        onChange={nestedTemplateId => nestedTemplateId && applyChanges({ nestedTemplateId })}
      />
      <SwitchRow
        label={t('builder.field.isRepeating')}
        description={t('builder.field.isRepeatingDescription', { maxCount: MAX_ITEMS_PER_FIELD })}
        checked={field.isRepeating ?? false}
        onChange={isRepeating => applyChanges({ isRepeating })}
      />
    </>
  );
}

export function TypeSettings({ field }: TypeSettingsProps): ReactNode {
  switch (field.type) {
    case 'ternary':
      return <TernarySettings field={field} />;
    case 'number':
      return <NumberSettings field={field} />;
    case 'choice':
      return <OptionsEditor field={field} />;
    case 'nested':
      return <NestedSettings field={field} />;
    default:
      return null;
  }
}
