import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { isAccessDenied, toApiError } from './errors';

const STALE_TIME_MS = 15_000;

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist: false` keeps a query off the device: signed links, slots, search results. */
    queryMeta: { persist?: boolean };
  }
}

export function createQueryClient(onConsentRequired: () => void): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        // A centre that has lost access to a request must not keep reading it from the cache.
        if (isAccessDenied(error)) query.setState({ data: undefined });
      },
    }),
    mutationCache: new MutationCache({
      onError(error) {
        if (toApiError(error).code === 'consent_required') onConsentRequired();
      },
    }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Unused queries stay available offline. The persisted copy is bounded by age and size.
        gcTime: Infinity,
        // A timeout is not retried: the user has already waited 10 seconds.
        retry: (failureCount, error) =>
          failureCount < 1 && ['offline', 'unreachable'].includes(toApiError(error).code),
      },
      // Offline, a mutation fails at once instead of pausing, so its form can say so.
      mutations: { networkMode: 'always' },
    },
  });
}
