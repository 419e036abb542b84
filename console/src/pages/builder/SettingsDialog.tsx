import { Switch, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { MAX_NAME_LENGTH } from '@rondel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '@console/components/FormDialog';
import { useBuilder } from './BuilderContext';

const FLAGS = ['requiresCountersign', 'isNestedOnly'] as const;

export function SettingsDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { draft, editDraft } = useBuilder();
  const { name, requiresCountersign, isNestedOnly } = draft;
  const form = useForm({
    initialValues: { name, requiresCountersign, isNestedOnly },
    validate: { name: isNotEmpty(t('common.fieldErrors.required')) },
  });

  function applySettings(values: typeof form.values): void {
    if (form.isDirty()) {
      editDraft(current => ({ ...current, ...values, name: values.name.trim() }));
    }
    onClose();
  }

  return (
    <FormDialog
      title={t('builder.settings.title')}
      isSubmitting={false}
      onSubmit={applySettings}
      form={form}
      onClose={onClose}
    >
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
          {...form.getInputProps(flag, { type: 'checkbox' })}
        />
      ))}
    </FormDialog>
  );
}
