import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { readSyncSummary, type SyncState, type SyncSummary } from '@/database/queries/syncSummary';
import type { SyncStatus } from '@/stores/syncStatusStore';
import { useLocalQuery } from './useLocalQuery';
import { useSession } from './useSession';

const SYNC_SUMMARY_QUERY = { key: ['syncSummary'], read: readSyncSummary };

export function useSyncStatus<Selection>(select: (status: SyncStatus) => Selection): Selection {
  return useStore(useSession().syncStatus, select);
}

export function useSyncSummary(): UseQueryResult<SyncSummary> {
  return useLocalQuery(SYNC_SUMMARY_QUERY);
}

/** `id` is the id of a top form, an action, a message or a media file. */
export function useSyncState(id: string): SyncState {
  return (
    useLocalQuery({ ...SYNC_SUMMARY_QUERY, select: summary => summary.syncStates[id] }).data ??
    'synced'
  );
}

/** The mutation's data is whether everything synced. */
export function useSyncNow(): UseMutationResult<boolean, Error, void> {
  const { scheduler } = useSession();
  return useMutation({ mutationFn: () => scheduler.syncNow() });
}
