import { isNotEmpty, useForm } from '@mantine/form';
import { assignFormMutation } from '@rondel/api-client/queries';
import { formatReference } from '@rondel/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showFormErrors, showSuccessToast } from '@console/api/apiErrors';
import { DateTimeInput } from '@console/components/DateTimeInput';
import { FormDialog } from '@console/components/FormDialog';
import { parseLocalDateTime } from '@console/utils/localDateTime';
import { AssignmentFields, type AssignmentValues } from './AssignmentFields';
import { useProjectContext } from './useProjectContext';

export function AssignFormDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { id, timeZone } = useProjectContext().project;
  const form = useForm<AssignmentValues & { dueAt: string }>({
    initialValues: { templateId: '', assigneeId: null, equipmentId: null, dueAt: '' },
    validate: { templateId: isNotEmpty(t('common.fieldErrors.required')) },
  });
  const assignment = useMutation({
    ...assignFormMutation(),
    onSuccess: submission => {
      showSuccessToast(t('projects.formAssigned', { reference: formatReference(submission.id) }));
      onClose();
    },
    onError: error => showFormErrors(form, error),
  });
  return (
    <FormDialog
      title={t('projects.assignForm')}
      form={form}
      width={540}
      submitLabel={t('projects.assign')}
      isSubmitting={assignment.isPending}
      onSubmit={values =>
        assignment.mutate({
          path: { id },
          body: { ...values, dueAt: parseLocalDateTime(values.dueAt, timeZone) },
        })
      }
      onClose={onClose}
    >
      <AssignmentFields values={form.values} getInputProps={form.getInputProps} />
      <DateTimeInput
        label={t('projects.due')}
        description={t('projects.inTimeZone', { timeZone })}
        {...form.getInputProps('dueAt')}
      />
    </FormDialog>
  );
}
