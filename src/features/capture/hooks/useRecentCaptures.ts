import type { Capture } from '@samesky/contract';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { cursorPagination, flattenPages } from '../../../shared/api/pagination';
import { useHttp } from '../../../shared/session/AccountContext';
import { deleteCapture, fetchRecentCaptures } from '../services/captureService';
import { captureKeys } from './captureKeys';

export function useRecentCaptures(): UseInfiniteQueryResult<Capture[]> {
  const http = useHttp();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: captureKeys.recent(),
    queryFn: ({ pageParam }) => fetchRecentCaptures(http, pageParam),
    select: flattenPages,
    meta: { offlineCache: 'recent' },
  });
}

export function useDeleteCapture(): UseMutationResult<void, Error, string> {
  const http = useHttp();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: captureId => deleteCapture(http, captureId),
    onSuccess(_result, captureId) {
      queryClient.removeQueries({ queryKey: captureKeys.capture(captureId) });
      queryClient.removeQueries({ queryKey: captureKeys.suggestions(captureId) });
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: captureKeys.recent() }),
  });
}
