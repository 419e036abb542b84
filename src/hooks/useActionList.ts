import { hasLeadRights } from '@rondel/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import {
  type ActionGroup,
  type ActionTotals,
  countActionsNeedingAssignee,
  listActionGroups,
  readActionTotals,
} from '@/database/queries/actions';
import { useLocalQuery } from './useLocalQuery';
import { useNow } from './useNow';
import { useCurrentUser } from './usePeople';

const PAGE_SIZE = 50;

export interface ActionListFilters {
  projectId: string | null;
  isMine: boolean;
  isOverdue: boolean;
  needsAssignee: boolean;
}

export const NO_ACTION_FILTERS: ActionListFilters = {
  projectId: null,
  isMine: false,
  isOverdue: false,
  needsAssignee: false,
};

interface ActionListData {
  groups: ActionGroup[];
  totals: ActionTotals;
  /** 0 for a user who cannot reassign. */
  needsAssigneeCount: number;
}

export interface ActionListState {
  query: UseQueryResult<ActionListData>;
  filters: ActionListFilters;
  updateFilters: (update: Partial<ActionListFilters>) => void;
  loadNextPage: () => void;
}

export function useActionList(initialFilters: Partial<ActionListFilters>): ActionListState {
  const user = useCurrentUser();
  const now = useNow();
  const [filters, setFilters] = useState({ ...NO_ACTION_FILTERS, ...initialFilters });
  const [limit, setLimit] = useState(PAGE_SIZE);
  const filter = {
    projectId: filters.projectId,
    assigneeId: filters.isMine ? user.id : null,
    overdueAt: filters.isOverdue ? now : null,
    needsAssignee: filters.needsAssignee,
  };
  const query = useLocalQuery({
    key: ['actionList', filter, limit, user.role],
    read: async db => ({
      groups: await listActionGroups(db, filter, limit),
      totals: await readActionTotals(db, filter),
      needsAssigneeCount: hasLeadRights(user.role)
        ? await countActionsNeedingAssignee(db, filter.projectId)
        : 0,
    }),
    keepsPreviousData: true,
  });

  return {
    query,
    filters,
    updateFilters: update => {
      setFilters(current => ({ ...current, ...update }));
      setLimit(PAGE_SIZE);
    },
    loadNextPage: () => {
      if (query.data?.groups.flatMap(group => group.actions).length === limit) {
        setLimit(limit + PAGE_SIZE);
      }
    },
  };
}
