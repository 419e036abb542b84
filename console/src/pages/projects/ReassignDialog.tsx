import { Select } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { reassignWorkMutation } from '@rondel/api-client/queries';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showFormErrors, showSuccessToast } from '@console/api/apiErrors';
import { FormDialog } from '@console/components/FormDialog';
import { buildSelectOptions } from '@console/hooks/useOptions';
import { useProjectContext } from './useProjectContext';

interface ReassignDialogProps {
  ids: string[];
  onReassigned: () => void;
  onClose: () => void;
}

export function ReassignDialog({ ids, onReassigned, onClose }: ReassignDialogProps): ReactNode {
  const { t } = useTranslation();
  const { project, members } = useProjectContext();
  const form = useForm({
    initialValues: { assigneeId: '' },
    validate: { assigneeId: isNotEmpty(t('common.fieldErrors.required')) },
  });
  const reassignment = useMutation({
    ...reassignWorkMutation(),
    onSuccess: ({ reassignedCount }) => {
      showSuccessToast(t('projects.work.reassigned', { count: reassignedCount }));
      onReassigned();
      onClose();
    },
    onError: error => showFormErrors(form, error),
  });
  return (
    <FormDialog
      title={t('projects.work.reassignCount', { count: ids.length })}
      form={form}
      submitLabel={t('projects.work.reassign')}
      isSubmitting={reassignment.isPending}
      onSubmit={({ assigneeId }) =>
        reassignment.mutate({ path: { projectId: project.id }, body: { ids, assigneeId } })
      }
      onClose={onClose}
    >
      <Select
        label={t('projects.work.newAssignee')}
        description={t('projects.work.reassignHint')}
        searchable
        allowDeselect={false}
        nothingFoundMessage={t('users.noMember')}
        data={buildSelectOptions(members)}
        {...form.getInputProps('assigneeId')}
      />
    </FormDialog>
  );
}
