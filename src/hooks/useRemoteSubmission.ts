import { getSubmissionRecords } from '@rondel/api-client';
import { MINUTE_MS, type RecordSet } from '@rondel/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { isPermanentRefusal } from '@/services/api/apiErrors';
import { useSession } from './useSession';
import { useSyncStatus } from './useSync';

/**
 * Fetches the whole tree of a form that is not on the phone, without storing it. The data is null
 * while offline and when the server refuses the form.
 */
export function useRemoteSubmission<Selection = RecordSet | null>(
  submissionId: string,
  isEnabled: boolean,
  select?: (records: RecordSet | null) => Selection,
): UseQueryResult<Selection> {
  const { client, syncStatus } = useSession();
  const isOnline = useSyncStatus(status => status.isOnline);
  return useQuery({
    queryKey: ['remoteSubmission', submissionId],
    // Reconnecting enables the query again, which refetches a form that was not found offline.
    enabled: query => isEnabled && (isOnline || !query.isFetched()),
    select,
    queryFn: async (): Promise<RecordSet | null> => {
      try {
        return (await getSubmissionRecords({ client, path: { id: submissionId } })).data;
      } catch (error) {
        if (isPermanentRefusal(error) || !syncStatus.getState().isOnline) {
          return null;
        }
        throw error;
      }
    },
    staleTime: query => (query.state.data ? Infinity : 0),
    gcTime: MINUTE_MS,
  });
}
