import { notifications } from '@mantine/notifications';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { describeError, getProblem, showErrorToast } from './apiErrors';

/**
 * A successful mutation refreshes every query, unless its `meta` sets `keepsQueries`. A failed one
 * shows a toast, unless it has its own `onError`.
 */
export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({
    // A failed refresh leaves the previous data on screen. The fixed id gives one toast for all queries.
    onError: (error, query) => {
      if (query.state.data !== undefined && getProblem(error)?.status !== 401) {
        notifications.show({
          id: 'refresh-failed',
          color: 'warning',
          title: t('common.refreshFailed'),
          message: describeError(error),
        });
      }
    },
  }),
  mutationCache: new MutationCache({
    onSuccess: (_data, _variables, _context, mutation) => {
      if (!mutation.meta?.keepsQueries) {
        void queryClient.invalidateQueries();
      }
    },
  }),
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: (failureCount, error) => failureCount === 0 && !getProblem(error),
    },
    mutations: { networkMode: 'always', onError: showErrorToast },
  },
});
