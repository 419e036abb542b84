import { TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { createTemplateMutation } from '@rondel/api-client/queries';
import { MAX_NAME_LENGTH } from '@rondel/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { showFormErrors } from '@console/api/apiErrors';
import { FormDialog } from '@console/components/FormDialog';
import { generateShortId } from '@console/pages/builder/generateShortId';

export function NewTemplateDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const form = useForm({
    initialValues: { name: '' },
    validate: { name: isNotEmpty(t('common.fieldErrors.required')) },
  });
  const creation = useMutation({
    ...createTemplateMutation(),
    onSuccess: ({ id }) => navigate(`/templates/${id}`),
    onError: error => showFormErrors(form, error),
  });

  function createDraft(name: string): void {
    const sections = [
      { id: generateShortId(), title: t('templates.firstSectionTitle'), fields: [] },
    ];
    creation.mutate({
      body: { name, sections, rules: [], requiresCountersign: false, isNestedOnly: false },
    });
  }

  return (
    <FormDialog
      title={t('templates.new')}
      submitLabel={t('templates.create')}
      isSubmitting={creation.isPending}
      onSubmit={({ name }) => createDraft(name)}
      form={form}
      onClose={onClose}
    >
      <TextInput
        data-autofocus
        label={t('common.name')}
        placeholder={t('templates.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        {...form.getInputProps('name')}
      />
    </FormDialog>
  );
}
