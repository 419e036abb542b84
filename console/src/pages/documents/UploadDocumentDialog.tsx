import { Input, Stack, Text, TextInput } from '@mantine/core';
import { Dropzone } from '@mantine/dropzone';
import { isNotEmpty, useForm } from '@mantine/form';
import { createDocument, type ProjectDocument, reviseDocument } from '@rondel/api-client';
import { DOCUMENT_CONTENT_TYPES, MAX_DOCUMENT_BYTES, MAX_NAME_LENGTH } from '@rondel/domain';
import { useMutation } from '@tanstack/react-query';
import { FileCheck, Upload } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showFormErrors, showSuccessToast } from '@console/api/apiErrors';
import { Caption } from '@console/components/Caption';
import { FormDialog } from '@console/components/FormDialog';
import { useProjectContext } from '../projects/useProjectContext';

/** Uploads a new revision of `document`, or a new document without it. */
export function UploadDocumentDialog({
  document,
  onClose,
}: {
  document?: ProjectDocument;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const projectId = useProjectContext().project.id;
  const form = useForm<{ title: string; file: File | null }>({
    initialValues: { title: document?.title ?? '', file: null },
    validate: {
      title: isNotEmpty(t('common.fieldErrors.required')),
      file: file => (file ? null : t('documents.invalidFile')),
    },
  });
  const upload = useMutation({
    mutationFn: ({ title, file }: { title: string; file: File }) =>
      document
        ? reviseDocument({ path: { projectId, id: document.id }, body: { file } })
        : createDocument({ path: { projectId }, query: { title }, body: { file } }),
    onSuccess: () => {
      showSuccessToast(t('documents.publishedNotice'));
      onClose();
    },
    onError: error => showFormErrors(form, error),
  });
  const selectFile = ([file]: File[]): void => {
    form.setFieldValue('file', file ?? null);
    if (file && form.values.title === '') {
      form.setFieldValue('title', file.name.replace(/\.\w+$/, '').slice(0, MAX_NAME_LENGTH));
    }
  };
  const rejectFile = (): void => {
    form.setFieldValue('file', null);
    form.setFieldError('file', t('documents.invalidFile'));
  };
  const selectedFile = form.values.file;
  return (
    <FormDialog
      title={
        document
          ? t('documents.revisionOf', { revision: document.revision + 1, title: document.title })
          : t('documents.add')
      }
      form={form}
      submitLabel={t('documents.publish')}
      isSubmitting={upload.isPending}
      onSubmit={({ title, file }) => file && upload.mutate({ title, file })}
      onClose={onClose}
    >
      <Input.Wrapper error={form.errors.file}>
        <Dropzone
          multiple={false}
          accept={DOCUMENT_CONTENT_TYPES}
          maxSize={MAX_DOCUMENT_BYTES}
          radius="lg"
          mb={4}
          inputProps={{ 'aria-label': t('documents.file') }}
          onDrop={selectFile}
          onReject={rejectFile}
        >
          <Stack align="center" gap={4} py="md" ta="center">
            {selectedFile ? <FileCheck size={26} /> : <Upload size={26} />}
            <Text size="sm" fw={600} maw="100%">
              {selectedFile?.name ?? t('documents.dropFile')}
            </Text>
            <Caption>{t('documents.fileHint')}</Caption>
          </Stack>
        </Dropzone>
      </Input.Wrapper>
      {!document && (
        <TextInput
          label={t('documents.title')}
          maxLength={MAX_NAME_LENGTH}
          {...form.getInputProps('title')}
        />
      )}
    </FormDialog>
  );
}
