import { MutationCache, QueryClient } from '@tanstack/react-query';
import { getProblem, showErrorToast } from './apiErrors';

/**
 * A successful mutation refreshes every query, unless its `meta` sets `keepsQueries`. A failed one
 * shows a toast, unless it has its own `onError`.
 */
export const queryClient: QueryClient = new QueryClient({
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
