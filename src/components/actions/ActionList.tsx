import type { ActionItem } from '@rondel/domain';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Spacing } from '@/constants/layout';
import type { ActionGroup } from '@/database/queries/actions';
import { type ActionListState, NO_ACTION_FILTERS } from '@/hooks/useActionList';
import { AlertPermissionBanner } from '../alerts/AlertPermissionBanner';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { QueryView } from '../common/QueryView';
import { RecordList } from '../common/RecordList';
import { SectionHeader } from '../common/SectionHeader';
import { ActionCard } from './ActionCard';

interface ActionListProps {
  list: ActionListState;
  /** The project that the list never leaves, or null when the project is a filter. */
  fixedProjectId: string | null;
  /** Scrolls with the actions. */
  header?: ReactNode;
}

function EmptyActionList({
  list: { filters, updateFilters },
  fixedProjectId,
}: ActionListProps): ReactNode {
  const { t } = useTranslation();
  const isFiltered =
    filters.isMine ||
    filters.isOverdue ||
    filters.needsAssignee ||
    filters.projectId !== fixedProjectId;
  if (!isFiltered) {
    return (
      <EmptyState
        icon={ListChecks}
        title={t('actions.emptyTitle')}
        message={t('actions.emptyMessage')}
      />
    );
  }
  const title = t(filters.isMine ? 'actions.noneOfMineTitle' : 'actions.noMatchTitle');
  return (
    <EmptyState
      icon={ListChecks}
      tone="success"
      title={filters.isOverdue ? t('actions.noneOverdueTitle') : title}
      message={t('actions.noMatchMessage')}
    >
      <Button
        label={t('actions.showAll')}

        onPress={() => updateFilters({ ...NO_ACTION_FILTERS, projectId: fixedProjectId })}
      />
    </EmptyState>
  );
}

/** Actions grouped by status. */
export function ActionList({ list, fixedProjectId, header }: ActionListProps): ReactNode {
  const { t } = useTranslation();
  const caption = list.filters.projectId === null ? 'project' : 'assignee';
  return (
    <QueryView query={list.query}>
      {({ groups }) => (
        <RecordList<ActionGroup | ActionItem>
          // A new key scrolls back to the top when the filters change.
          key={JSON.stringify(list.filters)}
          data={groups.flatMap(group => [group, ...group.actions])}
          keyExtractor={item => ('id' in item ? item.id : item.status)}
          getItemType={item => ('id' in item ? 'action' : 'header')}
          renderItem={({ item }) =>
            'id' in item ? (
              <ActionCard action={item} caption={caption} />
            ) : (
              <SectionHeader title={t(`actions.groups.${item.status}`)} count={item.totalCount} />
            )
          }
          ListHeaderComponent={
            <>
              {header}
              {groups.length > 0 && <AlertPermissionBanner hidesDenial style={styles.banner} />}
            </>
          }
          onEndReached={list.loadNextPage}
          ListEmptyComponent={<EmptyActionList list={list} fixedProjectId={fixedProjectId} />}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: Spacing.md } });
