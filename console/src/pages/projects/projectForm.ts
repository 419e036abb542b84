import { isNotEmpty, useForm, type UseFormReturnType } from '@mantine/form';
import type { ProjectInput } from '@rondel/api-client';
import { useTranslation } from 'react-i18next';

/** `endDate` is empty text when the project has no end. */
export type ProjectValues = ProjectInput & { endDate: string };

export function useProjectForm(project: ProjectInput): UseFormReturnType<ProjectValues> {
  const { t } = useTranslation();
  const { name, site, startDate, endDate, timeZone, groupIds, templateIds } = project;
  const validateRequired = isNotEmpty(t('common.fieldErrors.required'));
  return useForm<ProjectValues>({
    initialValues: {
      name,
      site,
      startDate,
      endDate: endDate ?? '',
      timeZone,
      groupIds,
      templateIds,
    },
    validate: { name: validateRequired, startDate: validateRequired },
  });
}

export function buildProjectInput(values: ProjectValues): ProjectInput {
  return { ...values, endDate: values.endDate || null };
}
