import { type Instant, MINUTE_MS } from '@rondel/domain';
import { useQuery } from '@tanstack/react-query';
import { useSession } from './useSession';

/** The server-corrected time, updated every minute, so that due and overdue labels stay right. */
export function useNow(): Instant {
  const { clock } = useSession();
  const getNow = (): Instant => clock.getNow();
  return useQuery({
    queryKey: ['now'],
    queryFn: getNow,
    initialData: getNow,
    staleTime: MINUTE_MS,
    refetchInterval: MINUTE_MS,
  }).data;
}
