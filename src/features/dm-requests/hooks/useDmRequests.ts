import type { DmRequest } from '@samesky/contract';
import {
  useInfiniteQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { restartQueries } from '../../../shared/api/liveQueries';
import { cursorPagination, flattenPages } from '../../../shared/api/pagination';
import { queryKeys } from '../../../shared/api/queryKeys';
import { useSocketEvent } from '../../../shared/api/useSocketEvent';
import { useHttp } from '../../../shared/session/AccountContext';
import { fetchDmRequests } from '../services/dmRequestService';

export function useDmRequests(): UseInfiniteQueryResult<DmRequest[]> {
  const http = useHttp();
  return useInfiniteQuery({
    queryKey: queryKeys.dmRequests(),
    queryFn: ({ pageParam }) => fetchDmRequests(http, pageParam),
    ...cursorPagination,
    select: flattenPages,
    meta: { offlineCache: 'essential' },
  });
}

/** Counts the loaded requests. The first page already holds more than a badge shows. */
export function usePendingDmRequestCount(): number {
  return useDmRequests().data?.length ?? 0;
}

export function useDmRequestEvents(): void {
  const queryClient = useQueryClient();

  function refetchRequests(): Promise<void> {
    return restartQueries(queryClient, { queryKey: queryKeys.dmRequests() });
  }

  useSocketEvent('dm.request', refetchRequests);
  useSocketEvent('dm.resolved', refetchRequests);
  useSocketEvent('block.updated', refetchRequests);
}
