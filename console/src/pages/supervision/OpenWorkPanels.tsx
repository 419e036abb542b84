import { listActionRowsOptions, listFormRowsOptions } from '@rondel/api-client/queries';
import { formatReference, type Project } from '@rondel/domain';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIVE_REFRESH } from '@console/api/liveRefresh';
import { Caption } from '@console/components/Caption';
import { DividedList, ListRow } from '@console/components/DividedList';
import { Panel } from '@console/components/Panel';
import { ProgressMeter } from '@console/components/ProgressMeter';
import { QueryView } from '@console/components/QueryView';
import { RowLink } from '@console/components/RowLink';
import { OverdueTag } from '@console/components/StatusTags';
import { useFormatters } from '@console/hooks/useFormatters';
import { joinParts } from '@console/utils/joinParts';
import { ActionList } from './ActionList';
import { buildActionsPath, buildFormsPath } from './listPaths';

const ROW_COUNT = 6;
const SOONEST_FIRST = { sort: 'dueAt', order: 'asc' } as const;

function SeeAllLink({ to, totalCount = 0 }: { to: string; totalCount?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    totalCount > ROW_COUNT && (
      <RowLink to={to}>{t('records.overview.seeAll', { count: totalCount })}</RowLink>
    )
  );
}

export function OpenFormsPanel({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const filter = { projectId: project.id, status: 'draft', ...SOONEST_FIRST } as const;
  const query = useQuery({
    ...listFormRowsOptions({ query: { ...filter, pageSize: ROW_COUNT } }),
    ...LIVE_REFRESH,
  });
  return (
    <Panel
      title={t('records.overview.openForms')}
      actions={<SeeAllLink to={buildFormsPath(filter)} totalCount={query.data?.totalCount} />}
    >
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <Caption>{t('records.overview.noOpenForms')}</Caption>
          ) : (
            <DividedList>
              {items.map(({ id, name, equipment, assigneeName, dueAt, isOverdue, progress }) => (
                <ListRow
                  key={id}
                  title={<RowLink to={`/forms/${id}`}>{name}</RowLink>}
                  caption={joinParts(
                    formatReference(id),
                    equipment?.tag,
                    assigneeName ?? t('common.unassigned'),
                    dueAt &&
                      t('records.overview.dueOn', { date: formatDate(dueAt, project.timeZone) }),
                  )}
                >
                  {isOverdue && <OverdueTag />}
                  <ProgressMeter label={t('records.progress')} percentage={progress} />
                </ListRow>
              ))}
            </DividedList>
          )
        }
      </QueryView>
    </Panel>
  );
}

export function OpenActionsPanel({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const filter = { projectId: project.id, view: 'unfinished', ...SOONEST_FIRST } as const;
  const query = useQuery({
    ...listActionRowsOptions({ query: { ...filter, pageSize: ROW_COUNT } }),
    ...LIVE_REFRESH,
  });
  return (
    <Panel
      title={t('records.overview.openActions')}
      actions={<SeeAllLink to={buildActionsPath(filter)} totalCount={query.data?.totalCount} />}
    >
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <Caption>{t('records.overview.noOpenActions')}</Caption>
          ) : (
            <ActionList actions={items} timeZone={project.timeZone} />
          )
        }
      </QueryView>
    </Panel>
  );
}
