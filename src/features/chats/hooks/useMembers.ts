import type { Membership } from '@samesky/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { cursorPagination, flattenPages } from '../../../shared/api/pagination';
import { useHttp } from '../../../shared/session/AccountContext';
import { memberQueryKeys } from '../services/chatCache';
import { fetchMembers } from '../services/memberService';

export function useMembers(chatId: string, query: string): UseInfiniteQueryResult<Membership[]> {
  const http = useHttp();
  return useInfiniteQuery({
    queryKey: memberQueryKeys.search(chatId, query),
    queryFn: ({ pageParam }) => fetchMembers(http, chatId, { query, cursor: pageParam }),
    ...cursorPagination,
    select: flattenPages,
    placeholderData: keepPreviousData,
    // A large chat does not announce every join, so a list is never reused.
    gcTime: 0,
  });
}
