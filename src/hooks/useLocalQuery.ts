import { NavigationContext } from '@react-navigation/native';
import {
  CancelledError,
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import type { Executor } from '@/database/LocalDatabase';
import { useSession } from './useSession';

/** Every commit invalidates the queries under this key. */
export const LOCAL_QUERY_KEY = 'local';

interface LocalQueryOptions<Data, Selection> {
  /** Must hold every value that `read` depends on. */
  key: unknown[];
  /** Returns plain objects and arrays, so that unchanged parts keep their identity and do not redraw. */
  read: (db: Executor) => PromiseLike<Data>;
  select?: (data: Data) => Selection;
  /** For data that never changes, such as a template version. Commits do not read it again. */
  isImmutable?: boolean;
  /** Shows the previous key's data while the next loads, for filters and search text. */
  keepsPreviousData?: boolean;
  isEnabled?: boolean;
}

/** Like `useIsFocused`, but also usable outside a screen, where it is always true. */
function useIsScreenVisible(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribeFunctions = [
        navigation?.addListener('focus', listener),
        navigation?.addListener('blur', listener),
      ];
      return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** Reads the local database, and reads again after each commit. A covered screen waits until it is visible. */
export function useLocalQuery<Data, Selection = Data>(
  options: LocalQueryOptions<Data, Selection>,
): UseQueryResult<Selection> {
  const { database } = useSession();
  return useQuery({
    queryKey: [options.isImmutable ? 'immutable' : LOCAL_QUERY_KEY, ...options.key],
    // A later commit cancels a queued read. Skipping it keeps fast typing from building a backlog.
    queryFn: ({ signal }) =>
      database.runRead(db =>
        signal.aborted ? Promise.reject(new CancelledError()) : options.read(db),
      ),
    select: options.select,
    enabled: options.isEnabled,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    subscribed: useIsScreenVisible(),
  });
}
