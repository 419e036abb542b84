import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import {
  dismissSyncIssue,
  listSyncIssues,
  requeueSyncIssue,
  type SyncIssue,
} from '@/database/queries/syncIssues';
import { readSyncSummary, type SyncState } from '@/database/queries/syncSummary';
import { useLocalMutation } from './useLocalMutation';
import { useLocalQuery } from './useLocalQuery';
import { useSession } from './useSession';

export function useSyncIssues(): UseQueryResult<SyncIssue[]> {
  return useLocalQuery({ key: ['syncIssues'], read: listSyncIssues });
}

export function useDismissSyncIssue(): UseMutationResult<void, Error, SyncIssue> {
  const { database } = useSession();
  return useLocalMutation(issue => database.runWrite(db => dismissSyncIssue(db, issue)));
}

/** The mutation's data is the item's state after one sync. */
export function useRetrySyncIssue(): UseMutationResult<SyncState, Error, SyncIssue> {
  const { database, scheduler } = useSession();
  return useLocalMutation(async issue => {
    await database.runWrite(db => requeueSyncIssue(db, issue));
    await scheduler.syncNow();
    return (await database.runRead(readSyncSummary)).syncStates[issue.id] ?? 'synced';
  });
}
