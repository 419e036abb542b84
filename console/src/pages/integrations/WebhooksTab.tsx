import { Group } from '@mantine/core';
import type { Webhook } from '@rondel/api-client';
import { listWebhooksOptions } from '@rondel/api-client/queries';
import { WEBHOOK_EVENT_TYPES } from '@rondel/domain';
import { useQuery } from '@tanstack/react-query';
import { Check, Pause, TriangleAlert, Webhook as WebhookIcon } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIVE_REFRESH } from '@console/api/liveRefresh';
import { buildMenuColumn } from '@console/components/buildMenuColumn';
import { Caption } from '@console/components/Caption';
import { type Column, DataTable } from '@console/components/DataTable';
import { EmptyState } from '@console/components/EmptyState';
import { Panel } from '@console/components/Panel';
import { QueryView } from '@console/components/QueryView';
import { RowButton } from '@console/components/RowButton';
import { Tag } from '@console/components/Tag';
import { useFormatters } from '@console/hooks/useFormatters';
import { WebhookDialog } from './WebhookDialog';
import { WebhookMenu } from './WebhookMenu';

function StateTag({ webhook }: { webhook: Webhook }): ReactNode {
  const { t } = useTranslation();
  if (!webhook.isEnabled) {
    return <Tag icon={Pause}>{t('integrations.webhooks.states.paused')}</Tag>;
  }
  return webhook.isFailing ? (
    <Tag tone="danger" icon={TriangleAlert}>
      {t('integrations.webhooks.states.failing')}
    </Tag>
  ) : (
    <Tag tone="success" icon={Check}>
      {t('integrations.webhooks.states.active')}
    </Tag>
  );
}

function EventTags({ eventTypes }: Pick<Webhook, 'eventTypes'>): ReactNode {
  const { t } = useTranslation();
  if (eventTypes.length === WEBHOOK_EVENT_TYPES.length) {
    return <Tag>{t('integrations.webhooks.allEvents')}</Tag>;
  }
  return (
    <Group gap={4}>
      {eventTypes.map(type => (
        <Tag key={type}>{t(`integrations.eventTypes.${type}`)}</Tag>
      ))}
    </Group>
  );
}

export function WebhooksTab(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [editedWebhook, setEditedWebhook] = useState<Webhook | null>(null);
  const query = useQuery({ ...listWebhooksOptions(), ...LIVE_REFRESH });

  const columns: Column<Webhook>[] = [
    {
      header: t('common.name'),
      width: '36%',
      renderCell: webhook => (
        <RowButton
          label={webhook.name}
          detail={webhook.url}
          onClick={() => setEditedWebhook(webhook)}
        />
      ),
    },
    {
      header: t('integrations.webhooks.events'),
      renderCell: ({ eventTypes }) => <EventTags eventTypes={eventTypes} />,
    },
    {
      header: t('integrations.webhooks.lastEvent'),
      width: 180,
      renderCell: ({ lastEventAt }) =>
        lastEventAt ? (
          formatDateTime(lastEventAt)
        ) : (
          <Caption>{t('integrations.webhooks.noEventYet')}</Caption>
        ),
    },
    { header: t('common.status'), renderCell: webhook => <StateTag webhook={webhook} /> },
    buildMenuColumn(webhook => (
      <WebhookMenu webhook={webhook} onEdit={() => setEditedWebhook(webhook)} />
    )),
  ];

  return (
    <Panel>
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={WebhookIcon}
              title={t('integrations.webhooks.emptyTitle')}
              message={t('integrations.webhooks.emptyMessage')}
            />
          ) : (
            <DataTable label={t('integrations.webhooks.title')} columns={columns} rows={items} />
          )
        }
      </QueryView>
      {editedWebhook && (
        <WebhookDialog webhook={editedWebhook} onClose={() => setEditedWebhook(null)} />
      )}
    </Panel>
  );
}
