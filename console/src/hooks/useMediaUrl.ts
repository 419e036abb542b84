import { downloadMedia } from '@rondel/api-client';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getProblem } from '@console/api/apiErrors';
import { queryClient } from '@console/api/queryClient';

const MEDIA_QUERY_KEY = 'mediaUrl';
const UPLOAD_POLL_INTERVAL_MS = 5000;

queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'removed' && query.queryKey[0] === MEDIA_QUERY_KEY && query.state.data) {
    URL.revokeObjectURL(query.state.data);
  }
});

async function fetchMediaUrl(id: string): Promise<string | null> {
  try {
    return URL.createObjectURL((await downloadMedia({ path: { id } })).data);
  } catch (error) {
    if (getProblem(error)?.code === 'not_found') {
      return null;
    }
    throw error;
  }
}

/** Loads media with the bearer token. The data is null while a phone is still uploading the file. */
export function useMediaUrl(mediaId: string): UseQueryResult<string | null> {
  return useQuery({
    queryKey: [MEDIA_QUERY_KEY, mediaId],
    queryFn: () => fetchMediaUrl(mediaId),
    staleTime: 'static',
    refetchInterval: query => query.state.data === null && UPLOAD_POLL_INTERVAL_MS,
  });
}
