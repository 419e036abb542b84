import type { GroupListItem } from '@rondel/api-client';
import { deleteGroupMutation, listGroupsOptions } from '@rondel/api-client/queries';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { Pencil, Trash2, Users } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { askConfirmation } from '@console/components/askConfirmation';
import { buildMenuColumn } from '@console/components/buildMenuColumn';
import type { Column } from '@console/components/DataTable';
import { EmptyState } from '@console/components/EmptyState';
import { NameTags } from '@console/components/NameTags';
import { PagedTable } from '@console/components/PagedTable';
import { Panel } from '@console/components/Panel';
import { RowActionsMenu } from '@console/components/RowActionsMenu';
import { RowButton } from '@console/components/RowButton';
import { SearchFilter } from '@console/components/TableFilters';
import { Toolbar } from '@console/components/Toolbar';
import { useOptions } from '@console/hooks/useOptions';
import { useTableState } from '@console/hooks/useTableState';
import { GroupDialog } from './GroupDialog';

export function GroupsTab(): ReactNode {
  const { t } = useTranslation();
  const { users } = useOptions();
  const [editedGroup, setEditedGroup] = useState<GroupListItem | null>(null);
  const state = useTableState(['name']);
  const query = useQuery({
    ...listGroupsOptions({ query: state.query }),
    placeholderData: keepPreviousData,
  });
  const deletion = useMutation(deleteGroupMutation());
  const removedIds = new Set(users.filter(user => user.removedAt).map(user => user.id));

  const confirmDeletion = ({ id, name }: GroupListItem): void =>
    askConfirmation({
      title: t('users.deleteGroupTitle', { name }),
      message: t('users.deleteGroupMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: () => deletion.mutate({ path: { id } }),
    });

  const columns: Column<GroupListItem, 'name'>[] = [
    {
      header: t('common.name'),
      sort: 'name',
      renderCell: group => <RowButton label={group.name} onClick={() => setEditedGroup(group)} />,
    },
    {
      header: t('users.members'),
      renderCell: group => (
        <NameTags
          ids={group.memberIds.filter(id => !removedIds.has(id))}
          emptyText={t('users.noMember')}
        />
      ),
    },
    {
      header: t('common.navigation.projects'),
      renderCell: group => <NameTags ids={group.projectIds} emptyText={t('users.noProject')} />,
    },
    buildMenuColumn(group => (
      <RowActionsMenu
        name={group.name}
        actions={[
          { label: t('common.edit'), icon: Pencil, onSelect: () => setEditedGroup(group) },
          {
            label: t('common.delete'),
            icon: Trash2,
            isDestructive: true,
            onSelect: () => confirmDeletion(group),
          },
        ]}
      />
    )),
  ];

  return (
    <Panel>
      <Toolbar>
        <SearchFilter state={state} label={t('users.searchGroups')} />
      </Toolbar>
      <PagedTable
        label={t('users.groups')}
        columns={columns}
        state={state}
        query={query}
        emptyState={
          <EmptyState
            icon={Users}
            title={t('users.noGroupsTitle')}
            message={t('users.noGroupsMessage')}
          />
        }
      />
      {editedGroup && <GroupDialog group={editedGroup} onClose={() => setEditedGroup(null)} />}
    </Panel>
  );
}
