import { TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import type { ProjectDocument } from '@rondel/api-client';
import { renameDocumentMutation } from '@rondel/api-client/queries';
import { MAX_NAME_LENGTH } from '@rondel/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showFormErrors } from '@console/api/apiErrors';
import { FormDialog } from '@console/components/FormDialog';

export function RenameDocumentDialog({
  document,
  onClose,
}: {
  document: ProjectDocument;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { id, projectId, title } = document;
  const form = useForm({
    initialValues: { title },
    validate: { title: isNotEmpty(t('common.fieldErrors.required')) },
  });
  const rename = useMutation({
    ...renameDocumentMutation(),
    onSuccess: onClose,
    onError: error => showFormErrors(form, error),
  });
  return (
    <FormDialog
      title={t('documents.rename')}
      form={form}
      isSubmitting={rename.isPending}
      onSubmit={body => rename.mutate({ path: { projectId, id }, body })}
      onClose={onClose}
    >
      <TextInput
        data-autofocus
        label={t('documents.title')}
        maxLength={MAX_NAME_LENGTH}
        {...form.getInputProps('title')}
      />
    </FormDialog>
  );
}
