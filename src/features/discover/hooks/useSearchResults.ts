import type { DiscoverResults } from '@samesky/contract';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '../../../shared/api/queryKeys';
import { useHttp } from '../../../shared/session/AccountContext';
import { usePosition } from '../../location';
import { fetchDiscoverResults } from '../services/discoverService';

const RESULT_LIFETIME_MS = 60_000;

/** While `query` loads, the data is that of the previous query, which it names. */
export function useSearchResults(
  query: string,
): UseQueryResult<DiscoverResults & { query: string }> {
  const http = useHttp();
  const { position } = usePosition();
  const params = { ...position, query };

  return useQuery({
    queryKey: [...queryKeys.discover(), 'search', params],
    queryFn: async () => ({ ...(await fetchDiscoverResults(http, params)), query }),
    placeholderData: keepPreviousData,
    gcTime: RESULT_LIFETIME_MS,
  });
}
