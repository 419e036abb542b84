import { Alert, Text, Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { Template } from '@rondel/api-client';
import { publishTemplateMutation } from '@rondel/api-client/queries';
import { MAX_TEXT_LENGTH } from '@rondel/domain';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '@console/api/apiErrors';
import { FormDialog } from '@console/components/FormDialog';
import { describeTemplateError } from './describeTemplateError';

interface PublishDialogProps {
  template: Template;
  onPublished: (template: Template) => void;
  onClose: () => void;
}

export function PublishDialog({ template, onPublished, onClose }: PublishDialogProps): ReactNode {
  const { t } = useTranslation();
  const version = (template.latestVersion ?? 0) + 1;
  const form = useForm({ initialValues: { changeNote: '' } });
  const [errorMessage, setErrorMessage] = useState<string>();
  const publication = useMutation({
    ...publishTemplateMutation(),
    onSuccess: published => {
      showSuccessToast(t('builder.publish.done', { version: published.latestVersion }));
      onPublished(published);
      onClose();
    },
    onError: error => setErrorMessage(describeTemplateError(error)),
  });
  return (
    <FormDialog
      title={t('builder.publish.title', { version })}
      submitLabel={t('builder.publish.open')}
      isSubmitting={publication.isPending}
      onSubmit={({ changeNote }) =>
        publication.mutate({
          path: { id: template.id },
          body: { revision: template.revision, changeNote },
        })
      }
      form={form}
      onClose={onClose}
    >
      <Text size="sm">
        {t(version === 1 ? 'builder.publish.firstMessage' : 'builder.publish.message')}
      </Text>
      <Textarea
        data-autofocus
        label={t('builder.publish.changeNote')}
        description={t('builder.publish.changeNoteDescription')}
        autosize
        minRows={3}
        maxLength={MAX_TEXT_LENGTH}
        {...form.getInputProps('changeNote')}
      />
      {errorMessage && <Alert color="danger">{errorMessage}</Alert>}
    </FormDialog>
  );
}
