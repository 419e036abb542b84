import { hasLeadRights } from '@rondel/domain';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { listTimelineEntries, type TimelineEntry } from '@/database/queries/execution';
import { listProjectOverviews, type ProjectOverview } from '@/database/queries/projects';
import {
  buildProjectFormFilters,
  countWorkItems,
  readReassignmentFilters,
} from '@/database/queries/workSections';
import { useLocalMutation } from './useLocalMutation';
import { useLocalQuery } from './useLocalQuery';
import { useNow } from './useNow';
import { useCurrentUser } from './usePeople';
import { useRecord } from './useRecord';
import { useSession } from './useSession';
import { useWorkSections, type WorkSections } from './useWorkSections';

interface FavouriteInput {
  projectId: string;
  isFavourite: boolean;
}

function useOverviewQuery<Selection>(
  select: (overviews: ProjectOverview[]) => Selection,
): UseQueryResult<Selection> {
  const now = useNow();
  return useLocalQuery({
    key: ['projectOverviews', now],
    read: db => listProjectOverviews(db, now),
    select,
    keepsPreviousData: true,
  });
}

export function useProjectOverviews(): UseQueryResult<ProjectOverview[]> {
  return useOverviewQuery(overviews => overviews);
}

export function useProjectOverview(projectId: string): UseQueryResult<ProjectOverview | null> {
  return useOverviewQuery(
    overviews => overviews.find(({ project }) => project.id === projectId) ?? null,
  );
}

export function useProjectName(projectId: string | null): string | undefined {
  return useRecord('projects', projectId).data?.name;
}

export function useFavouriteProjectIds(): string[] {
  return useStore(useSession().favourites.store, state => state.projectIds);
}

export function useSetFavourite(): UseMutationResult<void, Error, FavouriteInput> {
  const { favourites } = useSession();
  return useLocalMutation(({ projectId, isFavourite }: FavouriteInput) =>
    favourites.setFavourite(projectId, isFavourite),
  );
}

export function useProjectForms(projectId: string): WorkSections {
  return useWorkSections(['projectForms', projectId], () => buildProjectFormFilters(projectId));
}

export function useExecutionTimeline(projectId: string): UseQueryResult<TimelineEntry[]> {
  return useLocalQuery({
    key: ['executionTimeline', projectId],
    read: db => listTimelineEntries(db, projectId),
  });
}

/** Counts the open work whose assignee has left the project. Zero for operators, who cannot reassign. */
export function useReassignmentCount(projectId: string): number {
  const canReassign = hasLeadRights(useCurrentUser().role);
  const { data: itemCount = 0 } = useLocalQuery({
    key: ['reassignmentCount', projectId],
    read: async db => countWorkItems(db, await readReassignmentFilters(db, projectId)),
    isEnabled: canReassign,
  });
  return canReassign ? itemCount : 0;
}

export function useReassignmentWork(projectId: string): WorkSections {
  return useWorkSections(['reassignment', projectId], db => readReassignmentFilters(db, projectId));
}
