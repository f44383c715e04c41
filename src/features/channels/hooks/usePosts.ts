import type { Post } from '@samesky/contract';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { cursorPagination, flattenPages } from '../../../shared/api/pagination';
import { useHttp } from '../../../shared/session/AccountContext';
import { channelKeys } from '../services/channelKeys';
import { fetchPost, fetchPosts } from '../services/postService';

/** Newest first. */
export function usePosts(channelId: string): UseInfiniteQueryResult<Post[]> {
  const http = useHttp();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: channelKeys.posts(channelId),
    queryFn: ({ pageParam }) => fetchPosts(http, channelId, pageParam),
    select: flattenPages,
    meta: { offlineCache: 'recent' },
  });
}

export function usePost(postId: string): UseQueryResult<Post> {
  const http = useHttp();
  return useQuery({
    queryKey: channelKeys.post(postId),
    queryFn: () => fetchPost(http, postId),
    meta: { offlineCache: 'recent' },
  });
}
