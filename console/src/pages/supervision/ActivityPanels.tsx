import { Timeline } from '@mantine/core';
import type { MemberWorkload, ProjectActivity } from '@rondel/api-client';
import { formatAuditEvent, type Project } from '@rondel/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '@console/components/Caption';
import { type Column, DataTable } from '@console/components/DataTable';
import { Panel } from '@console/components/Panel';
import { QueryView } from '@console/components/QueryView';
import { RowLink } from '@console/components/RowLink';
import { useFormatters } from '@console/hooks/useFormatters';
import { joinParts } from '@console/utils/joinParts';
import { buildActionsPath, buildFormsPath } from './listPaths';
import classes from './Records.module.css';

interface ActivityProps {
  project: Project;
  query: UseQueryResult<ProjectActivity, unknown>;
}

export function TeamPanel({
  project: { id: projectId, timeZone },
  query,
}: ActivityProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const columns: Column<MemberWorkload>[] = [
    {
      header: t('records.person'),
      renderCell: ({ displayName, role }) => (
        <>
          {displayName}
          <Caption>{t(`common.roles.${role}`)}</Caption>
        </>
      ),
    },
    {
      header: t('records.overview.openForms'),
      renderCell: ({ id, draftCount }) => (
        <RowLink to={buildFormsPath({ projectId, assigneeId: id, status: 'draft' })}>
          {draftCount}
        </RowLink>
      ),
    },
    {
      header: t('records.overview.openActions'),
      renderCell: ({ id, openActionCount }) => (
        <RowLink to={buildActionsPath({ projectId, assigneeId: id, view: 'unfinished' })}>
          {openActionCount}
        </RowLink>
      ),
    },
    {
      header: t('records.overview.lastSync'),
      renderCell: ({ lastSyncAt }) =>
        lastSyncAt ? (
          formatDateTime(lastSyncAt, timeZone)
        ) : (
          <Caption>{t('records.overview.neverSynced')}</Caption>
        ),
    },
  ];
  const title = t('records.overview.team');
  return (
    <Panel title={title}>
      <QueryView query={query}>
        {({ members }) =>
          members.length === 0 ? (
            <Caption>{t('records.overview.noMembers')}</Caption>
          ) : (
            <DataTable label={title} columns={columns} rows={members} />
          )
        }
      </QueryView>
    </Panel>
  );
}

export function RecentEventsPanel({ project, query }: ActivityProps): ReactNode {
  const { t } = useTranslation();
  const { locale, formatDateTime } = useFormatters();
  return (
    <Panel title={t('records.overview.activity')}>
      <QueryView query={query}>
        {({ recentEvents }) =>
          recentEvents.length === 0 ? (
            <Caption>{t('records.overview.noActivity')}</Caption>
          ) : (
            <Timeline
              bulletSize={12}
              lineWidth={2}
              mt={4}
              classNames={{ item: classes.timelineItem, itemBody: classes.timelineBody }}
            >
              {recentEvents.map(({ event, subject }) => (
                <Timeline.Item key={event.id}>
                  <RowLink
                    to={`/${event.entityType === 'action' ? 'actions' : 'forms'}/${event.entityId}`}
                  >
                    {formatAuditEvent(event, locale)}
                  </RowLink>
                  <div>{subject}</div>
                  <Caption>
                    {joinParts(event.actorName, formatDateTime(event.at, project.timeZone))}
                  </Caption>
                </Timeline.Item>
              ))}
            </Timeline>
          )
        }
      </QueryView>
    </Panel>
  );
}
