import { Text } from '@mantine/core';
import type { ApiKey } from '@rondel/api-client';
import { listApiKeysOptions, revokeApiKeyMutation } from '@rondel/api-client/queries';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Ban, Check, Eye, KeyRound, Pencil } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { askConfirmation } from '@console/components/askConfirmation';
import { buildMenuColumn } from '@console/components/buildMenuColumn';
import { Caption } from '@console/components/Caption';
import { type Column, DataTable } from '@console/components/DataTable';
import { EmptyState } from '@console/components/EmptyState';
import { NameTags } from '@console/components/NameTags';
import { Panel } from '@console/components/Panel';
import { QueryView } from '@console/components/QueryView';
import { RowActionsMenu } from '@console/components/RowActionsMenu';
import { Tag } from '@console/components/Tag';
import { useFormatters } from '@console/hooks/useFormatters';

export function ApiKeysTab(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const query = useQuery(listApiKeysOptions());
  const revocation = useMutation(revokeApiKeyMutation());

  const confirmRevocation = ({ id, name }: ApiKey): void =>
    askConfirmation({
      title: t('integrations.keys.revokeTitle', { name }),
      message: t('integrations.keys.revokeMessage'),
      confirmLabel: t('integrations.keys.revoke'),
      onConfirm: () => revocation.mutate({ path: { id } }),
    });

  const columns: Column<ApiKey>[] = [
    {
      header: t('common.name'),
      renderCell: ({ name, secretSuffix, revokedAt }) => (
        <>
          <Text size="sm" fw={600} c={revokedAt ? 'dimmed' : undefined}>
            {name}
          </Text>
          <Text fz={12} c="dimmed" ff="monospace">
            ••••{secretSuffix}
          </Text>
        </>
      ),
    },
    {
      header: t('integrations.keys.access'),
      renderCell: ({ permission }) => (
        <Tag
          tone={permission === 'read' ? 'neutral' : 'info'}
          icon={permission === 'read' ? Eye : Pencil}
        >
          {t(`integrations.keys.permissions.${permission}`)}
        </Tag>
      ),
    },
    {
      header: t('common.navigation.projects'),
      renderCell: ({ projectIds }) => (
        <NameTags ids={projectIds ?? []} emptyText={t('integrations.keys.allProjects')} />
      ),
    },
    {
      header: t('integrations.keys.created'),
      isSingleLine: true,
      renderCell: ({ createdAt }) => formatDate(createdAt),
    },
    {
      header: t('integrations.keys.lastUsed'),
      isSingleLine: true,
      renderCell: ({ lastUsedAt }) =>
        lastUsedAt ? (
          formatDateTime(lastUsedAt)
        ) : (
          <Caption>{t('integrations.keys.neverUsed')}</Caption>
        ),
    },
    {
      header: t('common.status'),
      renderCell: ({ revokedAt }) =>
        revokedAt ? (
          <Tag icon={Ban}>{t('integrations.keys.revoked')}</Tag>
        ) : (
          <Tag tone="success" icon={Check}>
            {t('integrations.keys.active')}
          </Tag>
        ),
    },
    buildMenuColumn(
      apiKey =>
        !apiKey.revokedAt && (
          <RowActionsMenu
            name={apiKey.name}
            actions={[
              {
                label: t('integrations.keys.revoke'),
                icon: Ban,
                isDestructive: true,
                onSelect: () => confirmRevocation(apiKey),
              },
            ]}
          />
        ),
    ),
  ];

  return (
    <Panel>
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={KeyRound}
              title={t('integrations.keys.emptyTitle')}
              message={t('integrations.keys.emptyMessage')}
            />
          ) : (
            <DataTable label={t('integrations.keys.title')} columns={columns} rows={items} />
          )
        }
      </QueryView>
    </Panel>
  );
}
