import { Select, SimpleGrid, Text, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { applyControlPlanMutation, listControlPlansOptions } from '@rondel/api-client/queries';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { getFieldErrors, showFormErrors, showSuccessToast } from '@console/api/apiErrors';
import { FormDialog } from '@console/components/FormDialog';
import { RemoteSelect } from '@console/components/RemoteSelect';
import { buildSelectOptions, useOptions } from '@console/hooks/useOptions';
import { getCurrentDate } from '@console/utils/localDateTime';

const DEFAULT_DUE_TIME = '17:00';

interface ApplyPlanDialogProps {
  plan?: { id: string; name: string };
  projectId?: string;
  onClose: () => void;
}

export function ApplyPlanDialog({ plan, projectId, onClose }: ApplyPlanDialogProps): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { projects } = useOptions();
  const [search, setSearch] = useState('');
  const plans = useQuery({
    ...listControlPlansOptions({ query: { search } }),
    placeholderData: keepPreviousData,
  });
  const validateRequired = isNotEmpty(t('common.fieldErrors.required'));
  const form = useForm({
    initialValues: {
      planId: plan?.id ?? '',
      projectId: projectId ?? '',
      startDate: getCurrentDate(),
      dueTime: DEFAULT_DUE_TIME,
    },
    validate: {
      planId: validateRequired,
      projectId: validateRequired,
      startDate: validateRequired,
      dueTime: validateRequired,
    },
  });
  const application = useMutation({
    ...applyControlPlanMutation(),
    onSuccess: ({ steps, unassignedCount }, { body }) => {
      const unassignedNotice =
        unassignedCount > 0 ? t('plans.unassigned', { count: unassignedCount }) : '';
      showSuccessToast(`${t('plans.applied', { count: steps.length })} ${unassignedNotice}`);
      onClose();
      return navigate(`/projects/${body.projectId}/execution`);
    },
    onError: error => {
      if (Object.keys(getFieldErrors(error)).some(field => field.startsWith('steps.'))) {
        form.setFieldError('planId', t('plans.templateUnavailable'));
      } else {
        showFormErrors(form, error);
      }
    },
  });
  return (
    <FormDialog
      title={t('plans.applyPlan')}
      form={form}
      submitLabel={t('plans.apply')}
      isSubmitting={application.isPending}
      onSubmit={({ planId, ...body }) => application.mutate({ path: { id: planId }, body })}
      onClose={onClose}
    >
      <Text size="sm" c="dimmed">
        {t('plans.applyHint')}
      </Text>
      <RemoteSelect
        label={t('plans.plan')}
        nothingFoundMessage={t('plans.noPlanFound')}
        initialLabel={plan?.name}
        options={buildSelectOptions(plans.data?.items ?? [])}
        onSearch={setSearch}
        {...form.getInputProps('planId')}
      />
      {!projectId && (
        <Select
          label={t('projects.project')}
          searchable
          allowDeselect={false}
          nothingFoundMessage={t('common.noMatchTitle')}
          data={buildSelectOptions(projects)}
          {...form.getInputProps('projectId')}
        />
      )}
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
        <TextInput type="date" label={t('plans.startDate')} {...form.getInputProps('startDate')} />
        <TextInput type="time" label={t('plans.dueTime')} {...form.getInputProps('dueTime')} />
      </SimpleGrid>
    </FormDialog>
  );
}
