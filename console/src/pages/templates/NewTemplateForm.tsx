import { Stack, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { createTemplateMutation } from '@rondel/api-client/queries';
import { MAX_NAME_LENGTH } from '@rondel/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { showFormErrors } from '@console/api/apiErrors';
import { FormActions } from '@console/components/FormActions';
import { generateShortId } from '@console/pages/builder/generateShortId';

export function NewTemplateForm({ onCancel }: { onCancel: () => void }): ReactNode {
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
  const submitForm = form.onSubmit(({ name }) => {
    const sections = [
      { id: generateShortId(), title: t('templates.firstSectionTitle'), fields: [] },
    ];
    creation.mutate({
      body: { name, sections, rules: [], requiresCountersign: false, isNestedOnly: false },
    });
  });
  return (
    <form onSubmit={submitForm}>
      <Stack>
        <TextInput
          data-autofocus
          label={t('common.name')}
          placeholder={t('templates.namePlaceholder')}
          maxLength={MAX_NAME_LENGTH}
          {...form.getInputProps('name')}
        />
        <FormActions
          submitLabel={t('templates.create')}
          isSubmitting={creation.isPending}
          onCancel={onCancel}
        />
      </Stack>
    </form>
  );
}
