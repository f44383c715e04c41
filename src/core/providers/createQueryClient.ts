import { MutationCache, QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '../../shared/api/apiError';
import { showErrorToast } from '../../shared/components/Toast';

const STALE_TIME_MS = 30_000;
const INACTIVE_QUERY_LIFETIME_MS = 24 * 60 * 60 * 1000;

/** `networkMode: 'always'` attempts every request, because the system's status can be wrong. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        // A collected query also leaves the offline cache.
        gcTime: INACTIVE_QUERY_LIFETIME_MS,
        retry: (failureCount, error) =>
          failureCount === 0 &&
          hasErrorCode(error, 'NETWORK_ERROR', 'INTERNAL_ERROR', 'SERVER_BUSY'),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _onMutateResult, mutation) {
        if (!mutation.meta?.showsOwnError) showErrorToast(error);
      },
    }),
  });
}
