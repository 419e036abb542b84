import { createProjectMutation } from '@rondel/api-client/queries';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { showFormErrors } from '@console/api/apiErrors';
import { FormDialog } from '@console/components/FormDialog';
import { getCurrentDate } from '@console/utils/localDateTime';
import { ProjectFields } from './ProjectFields';
import { buildProjectInput, useProjectForm } from './projectForm';

export function NewProjectDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const form = useProjectForm({
    name: '',
    site: '',
    startDate: getCurrentDate(),
    endDate: null,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    groupIds: [],
    templateIds: [],
  });
  const creation = useMutation({
    ...createProjectMutation(),
    onSuccess: project => navigate(`/projects/${project.id}`),
    onError: error => showFormErrors(form, error),
  });
  return (
    <FormDialog
      title={t('projects.newProject')}
      form={form}
      width={560}
      submitLabel={t('projects.createProject')}
      isSubmitting={creation.isPending}
      onSubmit={values => creation.mutate({ body: buildProjectInput(values) })}
      onClose={onClose}
    >
      <ProjectFields form={form} />
    </FormDialog>
  );
}
