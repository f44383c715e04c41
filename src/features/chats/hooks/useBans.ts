import type { PublicUser } from '@samesky/contract';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { cursorPagination, flattenPages } from '../../../shared/api/pagination';
import { showToast } from '../../../shared/components/Toast';
import { useHttp } from '../../../shared/session/AccountContext';
import { memberQueryKeys } from '../services/chatCache';
import { fetchBannedUsers, liftBan } from '../services/memberService';

export function useBannedUsers(chatId: string): UseInfiniteQueryResult<PublicUser[]> {
  const http = useHttp();
  return useInfiniteQuery({
    queryKey: memberQueryKeys.bans(chatId),
    queryFn: ({ pageParam }) => fetchBannedUsers(http, chatId, pageParam),
    ...cursorPagination,
    select: flattenPages,
    staleTime: 0,
  });
}

export function useLiftBan(chatId: string): UseMutationResult<void, Error, PublicUser> {
  const { t } = useTranslation('chats');
  const http = useHttp();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: user => liftBan(http, chatId, user.id),
    async onSuccess(_result, { username }) {
      showToast(t('bans.lifted', { username }));
      await queryClient.invalidateQueries({ queryKey: memberQueryKeys.bans(chatId) });
    },
  });
}
