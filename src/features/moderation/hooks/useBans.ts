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
import { queryKeys } from '../../../shared/api/queryKeys';
import { showToast } from '../../../shared/components/Toast';
import { useHttp } from '../../../shared/session/AccountContext';
import { fetchBannedUsers, liftBan, type BanScope } from '../services/banService';

export function useBannedUsers(scope: BanScope): UseInfiniteQueryResult<PublicUser[]> {
  const http = useHttp();
  return useInfiniteQuery({
    queryKey: queryKeys.bans(scope.id),
    queryFn: ({ pageParam }) => fetchBannedUsers(http, scope, pageParam),
    ...cursorPagination,
    select: flattenPages,
    staleTime: 0,
  });
}

export function useLiftBan(scope: BanScope): UseMutationResult<void, Error, PublicUser> {
  const { t } = useTranslation('moderation');
  const http = useHttp();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: user => liftBan(http, scope, user.id),
    async onSuccess(_result, { username }) {
      showToast(t('bans.lifted', { username }));
      await queryClient.invalidateQueries({ queryKey: queryKeys.bans(scope.id) });
    },
  });
}
