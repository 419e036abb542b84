import type { UseQueryResult } from '@tanstack/react-query';
import { listUnsyncedEventIds, readHistoryRecords } from '@/database/queries/history';
import { buildHistory, type History } from '@/utils/buildHistory';
import { useLocalQuery } from './useLocalQuery';
import { useRemoteSubmission } from './useRemoteSubmission';

/** The history of a form that is not on the phone comes from the server. */
export function useHistory(
  entityType: 'submission' | 'action',
  entityId: string,
): UseQueryResult<History | null> {
  const localQuery = useLocalQuery({
    key: ['history', entityId],
    read: async db => {
      const records = await readHistoryRecords(db, entityId);
      return records && buildHistory(records, entityId, await listUnsyncedEventIds(db));
    },
  });
  const isRemote = entityType === 'submission' && localQuery.data === null;
  const remoteQuery = useRemoteSubmission(
    entityId,
    isRemote,
    records => records && buildHistory(records, entityId, []),
  );
  return isRemote ? remoteQuery : localQuery;
}
