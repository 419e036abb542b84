import { Text } from '@mantine/core';
import { ACTION_STATUS_TONES, formatDuration, SCHEDULE_VIEW_TONES } from '@rondel/domain';
import { ShieldCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '@console/components/Caption';
import { EmptyState } from '@console/components/EmptyState';
import { Panel } from '@console/components/Panel';
import { RowLink } from '@console/components/RowLink';
import { useFormatters } from '@console/hooks/useFormatters';
import { buildActionsPath, buildFormsPath } from '@console/pages/supervision/listPaths';
import { BarList } from './BarList';
import type { FigureProps } from './figureProps';

export function ActionStatusPanel({ dashboard, projectId }: FigureProps): ReactNode {
  const { t } = useTranslation();
  const bars = dashboard.actionCounts.map(({ status, actionCount }) => ({
    label: t(`common.actionStatuses.${status}`),
    count: actionCount,
    tone: ACTION_STATUS_TONES[status],
    to: buildActionsPath({
      projectId,
      status,
      verifiedFrom: status === 'verified' ? dashboard.periodStart : undefined,
    }),
  }));
  return (
    <Panel title={t('dashboard.actionsByStatus')} h="100%">
      <BarList bars={bars} />
    </Panel>
  );
}

export function FailedChecksPanel({ dashboard, projectId }: FigureProps): ReactNode {
  const { t } = useTranslation();
  const bars = dashboard.failedChecks.map(check => ({
    label: check.label,
    tooltip: `${check.templateName} · ${check.label}`,
    count: check.failureCount,
    to: buildFormsPath({
      projectId,
      view: 'completed',
      signedFrom: dashboard.periodStart,
      templateId: check.templateId,
      failedFieldId: check.fieldId,
      failedFieldLabel: check.label,
    }),
  }));
  return (
    <Panel title={t('dashboard.mostFailedChecks')} h="100%">
      {bars.length > 0 ? (
        <BarList bars={bars} />
      ) : (
        <EmptyState
          icon={ShieldCheck}
          tone="success"
          title={t('dashboard.noFailedChecksTitle')}
          message={t('dashboard.noFailedChecksMessage')}
        />
      )}
    </Panel>
  );
}

export function SchedulePanel({ dashboard, projectId }: FigureProps): ReactNode {
  const { t } = useTranslation();
  const bars = dashboard.scheduleCounts.map(({ view, formCount }) => ({
    label: t(`dashboard.scheduleViews.${view}`),
    count: formCount,
    tone: SCHEDULE_VIEW_TONES[view],
    to: buildFormsPath({ projectId, view, scheduledFrom: dashboard.periodStart, sort: 'dueAt' }),
  }));
  return (
    <Panel title={t('dashboard.scheduledForms')}>
      {bars.some(bar => bar.count > 0) ? (
        <BarList bars={bars} />
      ) : (
        <Caption>{t('dashboard.noneScheduled')}</Caption>
      )}
    </Panel>
  );
}

export function TimeToClosePanel({ dashboard, projectId }: FigureProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const { medianCloseMs, actionCounts, periodStart } = dashboard;
  const count = actionCounts.find(({ status }) => status === 'verified')?.actionCount ?? 0;
  return (
    <Panel title={t('dashboard.timeToClose')}>
      {medianCloseMs === null ? (
        <Caption>{t('dashboard.noneClosed')}</Caption>
      ) : (
        <>
          <div>
            <Text fz={28} fw={700} lh={1.3}>
              {formatDuration(medianCloseMs, locale)}
            </Text>
            <Caption>{t('dashboard.timeToCloseHint')}</Caption>
          </div>
          <RowLink
            to={buildActionsPath({ projectId, status: 'verified', verifiedFrom: periodStart })}
          >
            {t('dashboard.closedCount', { count })}
          </RowLink>
        </>
      )}
    </Panel>
  );
}
