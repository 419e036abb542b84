import type { Delivery } from '@rondel/api-client';
import { listDeliveriesOptions, listWebhooksOptions } from '@rondel/api-client/queries';
import { DELIVERY_STATUSES, NO_VALUE } from '@rondel/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Send } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIVE_REFRESH } from '@console/api/liveRefresh';
import type { Column } from '@console/components/DataTable';
import { EmptyState } from '@console/components/EmptyState';
import { PagedTable } from '@console/components/PagedTable';
import { Panel } from '@console/components/Panel';
import { RowButton } from '@console/components/RowButton';
import { SearchFilter, SelectFilter } from '@console/components/TableFilters';
import { Toolbar } from '@console/components/Toolbar';
import { useFormatters } from '@console/hooks/useFormatters';
import { buildSelectOptions } from '@console/hooks/useOptions';
import { useTableState } from '@console/hooks/useTableState';
import { DeliveryDialog } from './DeliveryDialog';
import { DeliveryStatusTag } from './DeliveryStatusTag';
import { describeAttempt } from './describeAttempt';

export function DeliveriesTab(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [openDelivery, setOpenDelivery] = useState<Delivery | null>(null);
  const state = useTableState(['createdAt'], 'desc');
  const filter = {
    webhookId: state.getFilter('webhookId'),
    status: state.getEnumFilter('status', DELIVERY_STATUSES),
  };
  const webhooks = useQuery(listWebhooksOptions()).data?.items ?? [];
  const query = useQuery({
    ...listDeliveriesOptions({ query: { ...state.query, ...filter } }),
    placeholderData: keepPreviousData,
    ...LIVE_REFRESH,
  });

  const columns: Column<Delivery, 'createdAt'>[] = [
    {
      header: t('integrations.deliveries.event'),
      renderCell: delivery => (
        <RowButton
          label={t(`integrations.eventTypes.${delivery.eventType}`)}
          detail={delivery.subject}
          onClick={() => setOpenDelivery(delivery)}
        />
      ),
    },
    { header: t('integrations.deliveries.webhook'), renderCell: ({ webhookName }) => webhookName },
    {
      header: t('common.status'),
      renderCell: ({ status }) => <DeliveryStatusTag status={status} />,
    },
    {
      header: t('integrations.deliveries.lastResponse'),
      renderCell: ({ attempts }) => {
        const lastAttempt = attempts.at(-1);
        return lastAttempt ? describeAttempt(t, lastAttempt) : NO_VALUE;
      },
    },
    {
      header: t('integrations.deliveries.attempts'),
      renderCell: ({ attempts }) => attempts.length,
    },
    {
      header: t('integrations.deliveries.time'),
      sort: 'createdAt',
      isSingleLine: true,
      renderCell: ({ createdAt }) => formatDateTime(createdAt),
    },
  ];

  return (
    <Panel>
      <Toolbar>
        <SearchFilter state={state} label={t('integrations.deliveries.search')} />
        <SelectFilter
          state={state}
          name="webhookId"
          label={t('integrations.deliveries.webhook')}
          options={buildSelectOptions(webhooks)}
        />
        <SelectFilter
          state={state}
          name="status"
          label={t('common.status')}
          options={DELIVERY_STATUSES.map(value => ({
            value,
            label: t(`integrations.deliveries.statuses.${value}`),
          }))}
        />
      </Toolbar>
      <PagedTable
        label={t('integrations.deliveries.title')}
        columns={columns}
        state={state}
        query={query}
        emptyState={
          <EmptyState
            icon={Send}
            title={t('integrations.deliveries.emptyTitle')}
            message={t('integrations.deliveries.emptyMessage')}
          />
        }
      />
      {openDelivery && (
        <DeliveryDialog delivery={openDelivery} onClose={() => setOpenDelivery(null)} />
      )}
    </Panel>
  );
}
