import { Anchor, Text } from '@mantine/core';
import type { AuditLogEntry, AuditLogPage } from '@rondel/api-client';
import { formatAuditEvent, formatReference, MINUTE_MS } from '@rondel/domain';
import { KeyRound, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { type Column, DataTable } from '@console/components/DataTable';
import { Tag } from '@console/components/Tag';
import { useFormatters } from '@console/hooks/useFormatters';
import { useOptions } from '@console/hooks/useOptions';
import type { TableState } from '@console/hooks/useTableState';
import { AuditChanges, isFieldEvent } from './AuditChanges';

/** An event that reached the server later than this also shows when it happened. */
const MIN_SHOWN_DELAY_MS = 5 * MINUTE_MS;

const ENTITY_PATHS: Partial<Record<AuditLogEntry['entityType'], string>> = {
  submission: '/forms',
  action: '/actions',
  project: '/projects',
  template: '/templates',
};

function EventCell({ entry }: { entry: AuditLogEntry }): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const { entityType, entityId, entityName, kind } = entry;
  const path = ENTITY_PATHS[entityType];
  const name =
    entityType === 'submission' ? `${entityName} · ${formatReference(entityId)}` : entityName;
  const kindNames: Record<string, string> = t('audit.kinds', { returnObjects: true });
  const headline = isFieldEvent(entry)
    ? formatAuditEvent(entry, locale)
    : t('audit.headline', {
        entity: t(`audit.entityTypes.${entityType}`),
        kind: kindNames[kind] ?? kindNames.updated,
      });
  return (
    <>
      <Text size="sm" fw={600}>
        {headline}
      </Text>
      <Text fz={13} c="dimmed" lineClamp={2}>
        {path ? (
          <Anchor component={Link} to={`${path}/${entityId}`} inherit c="dimmed" underline="always">
            {name}
          </Anchor>
        ) : (
          name
        )}
      </Text>
    </>
  );
}

export function AuditTable({
  page,
  state,
}: {
  page: AuditLogPage;
  state: TableState<'receivedAt'>;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { getName } = useOptions();
  const columns: Column<AuditLogEntry, 'receivedAt'>[] = [
    {
      header: t('audit.recorded'),
      sort: 'receivedAt',
      width: 180,
      renderCell: ({ at, receivedAt }) => (
        <>
          {formatDateTime(receivedAt)}
          {Date.parse(receivedAt) - Date.parse(at) > MIN_SHOWN_DELAY_MS && (
            <Text fz={12} c="dimmed">
              {t('audit.happenedAt', { time: formatDateTime(at) })}
            </Text>
          )}
        </>
      ),
    },
    {
      header: t('audit.actor'),
      width: '14%',
      renderCell: ({ userId, apiKeyId, actorName, isAfterAccessLoss }) => (
        <>
          <Text size="sm" lineClamp={3}>
            {userId || apiKeyId ? actorName : t('common.automation')}
          </Text>
          {apiKeyId && <Tag icon={KeyRound}>{t('audit.entityTypes.api_key')}</Tag>}
          {isAfterAccessLoss && (
            <Tag tone="warning" icon={TriangleAlert}>
              {t('audit.afterAccessLoss')}
            </Tag>
          )}
        </>
      ),
    },
    { header: t('audit.event'), width: '24%', renderCell: entry => <EventCell entry={entry} /> },
    {
      header: t('projects.project'),
      width: '16%',
      renderCell: entry => getName(entry.projectId),
    },
    {
      header: t('audit.details'),
      renderCell: entry => <AuditChanges entry={entry} equipment={page.equipment} />,
    },
  ];
  return (
    <DataTable
      label={t('common.navigation.audit')}
      columns={columns}
      rows={page.items}
      state={state}
    />
  );
}
