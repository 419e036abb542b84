import { Group } from '@mantine/core';
import { downloadProjectReport } from '@rondel/api-client';
import { getDashboardOptions, getProjectActivityOptions } from '@rondel/api-client/queries';
import { useQuery } from '@tanstack/react-query';
import { Radio, WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIVE_REFRESH } from '@console/api/liveRefresh';
import { Caption } from '@console/components/Caption';
import { QueryView } from '@console/components/QueryView';
import { Tag } from '@console/components/Tag';
import { TwoColumnLayout } from '@console/components/TwoColumnLayout';
import { FigureTiles } from '@console/pages/dashboard/FigureTiles';
import { useProjectContext } from '@console/pages/projects/useProjectContext';
import { RecentEventsPanel, TeamPanel } from './ActivityPanels';
import { OpenActionsPanel, OpenFormsPanel } from './OpenWorkPanels';
import { ReportButton } from './ReportButton';
import { VerificationPanel } from './VerificationPanel';

const WEEK_COUNT = 12;

export function ProjectOverviewTab(): ReactNode {
  const { t } = useTranslation();
  const { project } = useProjectContext();
  const { id, name, timeZone } = project;
  const dashboardQuery = useQuery({
    ...getDashboardOptions({ query: { projectId: id, weekCount: WEEK_COUNT } }),
    ...LIVE_REFRESH,
  });
  const activityQuery = useQuery({
    ...getProjectActivityOptions({ path: { id } }),
    ...LIVE_REFRESH,
  });
  return (
    <>
      <Group justify="space-between">
        <Group gap={8}>
          {activityQuery.isError ? (
            <Tag tone="warning" icon={WifiOff}>
              {t('records.overview.paused')}
            </Tag>
          ) : (
            <Tag tone="success" icon={Radio}>
              {t('records.overview.live')}
            </Tag>
          )}
          <Caption>{t('records.overview.period', { count: WEEK_COUNT })}</Caption>
        </Group>
        <ReportButton
          name={name}
          variant="default"
          fetchReport={locale => downloadProjectReport({ path: { id }, query: { locale } })}
        />
      </Group>
      <QueryView query={dashboardQuery}>
        {dashboard => <FigureTiles dashboard={dashboard} projectId={id} />}
      </QueryView>
      <TwoColumnLayout
        aside={
          <>
            <RecentEventsPanel project={project} query={activityQuery} />
            <VerificationPanel key={id} scope="project" id={id} timeZone={timeZone} />
          </>
        }
      >
        <OpenFormsPanel project={project} />
        <OpenActionsPanel project={project} />
        <TeamPanel project={project} query={activityQuery} />
      </TwoColumnLayout>
    </>
  );
}
