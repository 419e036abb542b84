import { Avatar, Group, Text } from '@mantine/core';
import type { UserListItem } from '@rondel/api-client';
import { listUsersOptions } from '@rondel/api-client/queries';
import { ROLES } from '@rondel/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Check, Mail, UserMinus } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildMenuColumn } from '@console/components/buildMenuColumn';
import type { Column } from '@console/components/DataTable';
import { NameTags } from '@console/components/NameTags';
import { PagedTable } from '@console/components/PagedTable';
import { Panel } from '@console/components/Panel';
import { RowButton } from '@console/components/RowButton';
import { SearchFilter, SelectFilter } from '@console/components/TableFilters';
import { Tag } from '@console/components/Tag';
import { Toolbar } from '@console/components/Toolbar';
import { useFormatters } from '@console/hooks/useFormatters';
import { buildSelectOptions, useOptions } from '@console/hooks/useOptions';
import { useTableState } from '@console/hooks/useTableState';
import { DevicesDialog } from './DevicesDialog';
import { EditUserDialog } from './EditUserDialog';
import { UserMenu } from './UserMenu';

const SORTS = ['displayName', 'role', 'lastSyncAt'] as const;
const STATUSES = ['active', 'invited', 'removed'] as const;
const ROLE_TONES = { operator: 'info', lead: 'success', admin: 'accent' };
const STATUS_STYLES = {
  active: { tone: 'success', icon: Check },
  invited: { tone: 'info', icon: Mail },
  removed: { tone: 'neutral', icon: UserMinus },
} as const;

export function PeopleTab(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { groups } = useOptions();
  const [editedUser, setEditedUser] = useState<UserListItem | null>(null);
  const [deviceOwner, setDeviceOwner] = useState<UserListItem | null>(null);
  const state = useTableState(SORTS);
  const filters = {
    role: state.getEnumFilter('role', ROLES),
    status: state.getEnumFilter('status', STATUSES),
    groupId: state.getFilter('groupId'),
  };
  const query = useQuery({
    ...listUsersOptions({ query: { ...state.query, ...filters } }),
    placeholderData: keepPreviousData,
  });

  const columns: Column<UserListItem, (typeof SORTS)[number]>[] = [
    {
      header: t('common.name'),
      sort: 'displayName',
      renderCell: user => (
        <Group gap="sm" wrap="nowrap">
          <Avatar aria-hidden name={user.displayName} color={ROLE_TONES[user.role]} size={36} />
          <RowButton
            label={user.displayName}
            detail={user.email}
            onClick={() => setEditedUser(user)}
          />
        </Group>
      ),
    },
    { header: t('users.role'), sort: 'role', renderCell: user => t(`common.roles.${user.role}`) },
    {
      header: t('users.groups'),
      renderCell: user => <NameTags ids={user.groupIds} emptyText={t('users.noGroup')} />,
    },
    {
      header: t('users.lastSync'),
      sort: 'lastSyncAt',
      isSingleLine: true,
      renderCell: ({ lastSyncAt }) =>
        lastSyncAt ? (
          formatDateTime(lastSyncAt)
        ) : (
          <Text size="sm" c="dimmed">
            {t('users.neverSynced')}
          </Text>
        ),
    },
    {
      header: t('common.status'),
      renderCell: ({ status }) => (
        <Tag {...STATUS_STYLES[status]}>{t(`users.statuses.${status}`)}</Tag>
      ),
    },
    buildMenuColumn(user => (
      <UserMenu
        user={user}
        onEdit={() => setEditedUser(user)}
        onShowDevices={() => setDeviceOwner(user)}
      />
    )),
  ];

  return (
    <Panel>
      <Toolbar>
        <SearchFilter state={state} label={t('users.searchPeople')} />
        <SelectFilter
          state={state}
          name="role"
          label={t('users.role')}
          options={ROLES.map(role => ({ value: role, label: t(`common.roles.${role}`) }))}
        />
        <SelectFilter
          state={state}
          name="groupId"
          label={t('users.group')}
          options={buildSelectOptions(groups)}
        />
        <SelectFilter
          state={state}
          name="status"
          label={t('common.status')}
          options={STATUSES.map(value => ({ value, label: t(`users.statuses.${value}`) }))}
        />
      </Toolbar>
      {/* The list always holds the signed-in administrator, so it has no empty state. */}
      <PagedTable
        label={t('users.people')}
        columns={columns}
        state={state}
        query={query}
        emptyState={null}
      />
      {editedUser && <EditUserDialog user={editedUser} onClose={() => setEditedUser(null)} />}
      {deviceOwner && <DevicesDialog user={deviceOwner} onClose={() => setDeviceOwner(null)} />}
    </Panel>
  );
}
