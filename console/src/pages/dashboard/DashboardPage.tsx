import { Grid, SimpleGrid } from '@mantine/core';
import { downloadDashboardReport } from '@rondel/api-client';
import { getDashboardOptions, getSetupProgressOptions } from '@rondel/api-client/queries';
import { useQuery } from '@tanstack/react-query';
import { Calendar, Factory } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@console/components/Page';
import { QueryView } from '@console/components/QueryView';
import { buildSelectOptions, useOptions } from '@console/hooks/useOptions';
import { useFilterState } from '@console/hooks/useTableState';
import { ReportButton } from '@console/pages/supervision/ReportButton';
import {
  ActionStatusPanel,
  FailedChecksPanel,
  SchedulePanel,
  TimeToClosePanel,
} from './DashboardPanels';
import type { FigureProps } from './figureProps';
import { FigureTiles } from './FigureTiles';
import { PillMenu } from './PillMenu';
import { ProjectTable } from './ProjectTable';
import { SetupChecklist } from './SetupChecklist';
import { WeekChart } from './WeekChart';

const WEEK_COUNTS = ['4', '12', '26', '52'];
const DEFAULT_WEEK_COUNT = '12';
const REFRESH_INTERVAL_MS = 30_000;

function DashboardFigures(props: FigureProps): ReactNode {
  return (
    <>
      <FigureTiles {...props} />
      <Grid columns={100}>
        <Grid.Col span={{ base: 100, md: 47 }}>
          <WeekChart {...props} />
        </Grid.Col>
        <Grid.Col span={{ base: 100, xs: 50, md: 24 }}>
          <ActionStatusPanel {...props} />
        </Grid.Col>
        <Grid.Col span={{ base: 100, xs: 50, md: 29 }}>
          <FailedChecksPanel {...props} />
        </Grid.Col>
      </Grid>
      <ProjectTable projects={props.dashboard.projects} />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <SchedulePanel {...props} />
        <TimeToClosePanel {...props} />
      </SimpleGrid>
    </>
  );
}

export function DashboardPage(): ReactNode {
  const { t } = useTranslation();
  const { projects, getName } = useOptions();
  const filters = useFilterState();
  const projectId = filters.getFilter('projectId');
  const weekCount = filters.getEnumFilter('weekCount', WEEK_COUNTS) ?? DEFAULT_WEEK_COUNT;
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const query = { projectId, weekCount: Number(weekCount), timeZone };
  const dashboardQuery = useQuery({
    ...getDashboardOptions({ query }),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const setupQuery = useQuery({
    ...getSetupProgressOptions(),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const title = t('common.navigation.dashboard');

  return (
    <Page
      title={title}
      actions={
        projects.length > 0 && (
          <>
            <PillMenu
              icon={Factory}
              value={projectId ?? ''}
              options={[
                { value: '', label: t('dashboard.allProjects') },
                ...buildSelectOptions(projects),
              ]}
              onChange={value => filters.setFilters({ projectId: value })}
            />
            <PillMenu
              icon={Calendar}
              value={weekCount}
              options={WEEK_COUNTS.map(value => ({
                value,
                label: t('dashboard.lastWeeks', { count: Number(value) }),
              }))}
              onChange={value => filters.setFilters({ weekCount: value })}
            />
            <ReportButton
              name={`${title} - ${getName(projectId ?? null) ?? t('dashboard.allProjects')}`}
              fetchReport={locale => downloadDashboardReport({ query: { ...query, locale } })}
            />
          </>
        )
      }
    >
      {setupQuery.data?.hasSignedForm === false && <SetupChecklist progress={setupQuery.data} />}
      <QueryView query={dashboardQuery}>
        {dashboard =>
          dashboard.projects.length > 0 && (
            <DashboardFigures dashboard={dashboard} projectId={projectId} />
          )
        }
      </QueryView>
    </Page>
  );
}
