import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useHttp } from '../../../shared/session/AccountContext';
import { fetchSelfieStatus, type SelfieStatus } from '../services/selfieService';

const STATUS_QUERY_KEY = ['selfieStatus'];

export function useSelfieStatus(): UseQueryResult<SelfieStatus> {
  const http = useHttp();
  return useQuery({ queryKey: STATUS_QUERY_KEY, queryFn: () => fetchSelfieStatus(http) });
}

export function getCachedStatus(queryClient: QueryClient): SelfieStatus | undefined {
  return queryClient.getQueryData(STATUS_QUERY_KEY);
}

/** Also discards a running fetch, whose response would be older than `status`. */
export function setCachedStatus(queryClient: QueryClient, status: SelfieStatus): void {
  void queryClient.cancelQueries({ queryKey: STATUS_QUERY_KEY });
  queryClient.setQueryData(STATUS_QUERY_KEY, status);
}

export function invalidateStatus(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: STATUS_QUERY_KEY });
}
