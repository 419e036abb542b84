import { SimpleGrid, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import {
  createExecutionStep,
  type ExecutionStepInput,
  type TrackedStep,
  updateExecutionStep,
} from '@rondel/api-client';
import { listFormRowsOptions } from '@rondel/api-client/queries';
import { formatReference, MAX_NAME_LENGTH } from '@rondel/domain';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showFormErrors } from '@console/api/apiErrors';
import { DateTimeInput } from '@console/components/DateTimeInput';
import { FormDialog } from '@console/components/FormDialog';
import { RemoteSelect } from '@console/components/RemoteSelect';
import { useOptions } from '@console/hooks/useOptions';
import { formatLocalDateTime, parseLocalDateTime } from '@console/utils/localDateTime';
import { useProjectContext } from '../projects/useProjectContext';

type StepValues = Record<'title' | 'plannedAt' | 'startedAt' | 'actualAt', string> & {
  linkedSubmissionId: string | null;
};

function buildStepInput(values: StepValues, timeZone: string): ExecutionStepInput {
  return {
    ...values,
    plannedAt: parseLocalDateTime(values.plannedAt, timeZone) ?? '',
    startedAt: parseLocalDateTime(values.startedAt, timeZone),
    actualAt: parseLocalDateTime(values.actualAt, timeZone),
  };
}

function formatFormLabel(id: string, name = ''): string {
  return `${name} · ${formatReference(id)}`;
}

/** Edits `step`, or creates a step without it. */
export function StepDialog({
  step,
  onClose,
}: {
  step?: TrackedStep;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { getName } = useOptions();
  const { id: projectId, timeZone } = useProjectContext().project;
  const [search, setSearch] = useState('');
  const forms = useQuery({
    ...listFormRowsOptions({ query: { projectId, search, order: 'desc' } }),
    placeholderData: keepPreviousData,
  });
  const validateRequired = isNotEmpty(t('common.fieldErrors.required'));
  const form = useForm<StepValues>({
    initialValues: {
      title: step?.title ?? '',
      plannedAt: formatLocalDateTime(step?.plannedAt, timeZone),
      startedAt: formatLocalDateTime(step?.startedAt, timeZone),
      actualAt: formatLocalDateTime(step?.actualAt, timeZone),
      linkedSubmissionId: step?.linkedSubmissionId ?? null,
    },
    validate: { title: validateRequired, plannedAt: validateRequired },
  });
  const save = useMutation({
    mutationFn: (body: ExecutionStepInput) =>
      step
        ? updateExecutionStep({ path: { projectId, id: step.id }, body })
        : createExecutionStep({ path: { projectId }, body }),
    onSuccess: onClose,
    onError: error => showFormErrors(form, error),
  });
  const linkedForm = step?.linkedForm;
  return (
    <FormDialog
      title={t(step ? 'projects.steps.edit' : 'projects.steps.add')}
      form={form}
      width={540}
      isSubmitting={save.isPending}
      onSubmit={values => save.mutate(buildStepInput(values, timeZone))}
      onClose={onClose}
    >
      <TextInput
        data-autofocus
        label={t('projects.steps.title')}
        maxLength={MAX_NAME_LENGTH}
        {...form.getInputProps('title')}
      />
      <DateTimeInput
        label={t('projects.steps.planned')}
        description={t('projects.inTimeZone', { timeZone })}
        {...form.getInputProps('plannedAt')}
      />
      <RemoteSelect
        label={t('projects.steps.linkedForm')}
        description={t('projects.steps.linkedFormHint')}
        placeholder={t('projects.none')}
        initialLabel={linkedForm && formatFormLabel(linkedForm.id, getName(linkedForm.templateId))}
        options={
          forms.data?.items.map(({ id, name }) => ({
            value: id,
            label: formatFormLabel(id, name),
          })) ?? []
        }
        onSearch={setSearch}
        {...form.getInputProps('linkedSubmissionId')}
      />
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
        <DateTimeInput label={t('projects.steps.startedAt')} {...form.getInputProps('startedAt')} />
        <DateTimeInput label={t('projects.steps.finishedAt')} {...form.getInputProps('actualAt')} />
      </SimpleGrid>
    </FormDialog>
  );
}
