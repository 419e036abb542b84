import type { Project } from '@rondel/api-client';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@console/hooks/useFormatters';

/** Returns a function that words a project's start and end dates. */
export function useProjectPeriod(): (project: Project) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return ({ startDate, endDate }) =>
    endDate
      ? `${formatDate(startDate)} – ${formatDate(endDate)}`
      : t('projects.fromDate', { date: formatDate(startDate) });
}
