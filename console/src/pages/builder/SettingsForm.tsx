import { Stack, Switch, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { MAX_NAME_LENGTH } from '@rondel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormActions } from '@console/components/FormActions';
import { useBuilder } from './BuilderContext';

const FLAGS = ['requiresCountersign', 'isNestedOnly'] as const;

export function SettingsForm({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { draft, editDraft } = useBuilder();
  const { name, requiresCountersign, isNestedOnly } = draft;
  const form = useForm({
    initialValues: { name, requiresCountersign, isNestedOnly },
    validate: { name: isNotEmpty(t('common.fieldErrors.required')) },
  });
  const submitForm = form.onSubmit(values => {
    if (form.isDirty()) {
      editDraft(current => ({ ...current, ...values, name: values.name.trim() }));
    }
    onClose();
  });
  return (
    <form onSubmit={submitForm}>
      <Stack>
        <TextInput
          data-autofocus
          label={t('common.name')}
          maxLength={MAX_NAME_LENGTH}
          {...form.getInputProps('name')}
        />
        {FLAGS.map(flag => (
          <Switch
            key={flag}
            label={t(`builder.settings.${flag}.label`)}
            description={t(`builder.settings.${flag}.description`)}
            withThumbIndicator={false}
            {...form.getInputProps(flag, { type: 'checkbox' })}
          />
        ))}
        <FormActions isSubmitting={false} onCancel={onClose} />
      </Stack>
    </form>
  );
}
