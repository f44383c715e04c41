import type { PublicUser } from '@samesky/contract';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { cursorPagination, flattenPages } from '../../../shared/api/pagination';
import { useSocketEvent } from '../../../shared/api/useSocketEvent';
import { requestConfirmation } from '../../../shared/components/Dialog';
import { showToast } from '../../../shared/components/Toast';
import { useHttp } from '../../../shared/session/AccountContext';
import { fetchBlockedUsers, setUserBlocked } from '../services/moderationService';

const BLOCKED_USERS_KEY = ['blockedUsers'];

export function useBlockedUsers(): UseInfiniteQueryResult<PublicUser[]> {
  const http = useHttp();
  const query = useInfiniteQuery({
    ...cursorPagination,
    queryKey: BLOCKED_USERS_KEY,
    queryFn: ({ pageParam }) => fetchBlockedUsers(http, pageParam),
    select: flattenPages<PublicUser>,
    staleTime: 0,
  });
  useSocketEvent('block.updated', () => query.refetch());
  return query;
}

interface BlockActions {
  /** Asks for confirmation first. */
  blockUser(): Promise<void>;
  unblockUser(): void;
  isPending: boolean;
}

/** Both actions survive the caller's unmounting. */
export function useBlockActions({ id, username }: PublicUser): BlockActions {
  const { t } = useTranslation('moderation');
  const http = useHttp();
  const queryClient = useQueryClient();
  const { mutate: setBlocked, isPending } = useMutation({
    mutationFn: (isBlocked: boolean) => setUserBlocked(http, id, isBlocked),
    async onSuccess(_result, isBlocked) {
      showToast(t(isBlocked ? 'block.blocked' : 'block.unblocked', { username }));
      await queryClient.invalidateQueries({ queryKey: BLOCKED_USERS_KEY });
    },
  });

  async function blockUser(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('block.title'),
      message: t('block.message', { username }),
      confirmLabel: t('block.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) setBlocked(true);
  }

  return { blockUser, unblockUser: () => setBlocked(false), isPending };
}
