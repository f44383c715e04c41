import type { Follower } from '@samesky/contract';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { cursorPagination, flattenPages } from '../../../shared/api/pagination';
import { queryKeys } from '../../../shared/api/queryKeys';
import { useHttp } from '../../../shared/session/AccountContext';
import { channelKeys } from '../services/channelKeys';
import { fetchFollowers, removeFollower } from '../services/followService';

export function useFollowers(channelId: string): UseInfiniteQueryResult<Follower[]> {
  const http = useHttp();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: channelKeys.followers(channelId),
    queryFn: ({ pageParam }) => fetchFollowers(http, channelId, pageParam),
    select: flattenPages,
    // No event announces a new follower.
    staleTime: 0,
  });
}

export function useRemoveFollower(
  channelId: string,
): UseMutationResult<void, Error, { userId: string; shouldBan: boolean }> {
  const http = useHttp();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ userId, shouldBan }) => removeFollower(http, channelId, userId, shouldBan),
    // A refusal can mean that the user had already unfollowed, so the list is refetched then too.
    onSettled: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: queryKeys.channel(channelId) }),
        queryClient.invalidateQueries({ queryKey: queryKeys.bans(channelId) }),
      ]),
  });
}
