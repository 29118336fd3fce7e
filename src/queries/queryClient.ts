import { MINUTE_MS } from '@earthshine/domain/time/durations';
import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A request is tried once, online or not, so that a failure shows "Try again" at once.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
        staleTime: 5 * MINUTE_MS,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Options for a query that is neither persisted nor kept after use, such as a search. */
export const TRANSIENT_QUERY_OPTIONS = {
  gcTime: 0,
  meta: { isTransient: true },
};
