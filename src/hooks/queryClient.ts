import { QueryClient } from '@tanstack/react-query';

/** Queries read SQLite, so they never pause offline and go stale only when invalidated. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
