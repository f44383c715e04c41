import type { Channel, Chat } from '@samesky/contract';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { invalidatePublicListings } from '../../../shared/api/invalidatePublicListings';
import { queryKeys } from '../../../shared/api/queryKeys';
import { useHttp } from '../../../shared/session/AccountContext';
import { useNotificationPrompt } from '../../notifications';
import { acceptInvite, getTargetQueryKey, type InviteTarget } from '../services/inviteService';

export function useAcceptInvite(
  inviteToken: string,
): UseMutationResult<Chat | Channel, Error, InviteTarget> {
  const http = useHttp();
  const queryClient = useQueryClient();
  const promptForNotifications = useNotificationPrompt();

  return useMutation({
    mutationFn: target => acceptInvite(http, target, inviteToken),
    meta: { showsOwnError: true },
    onSuccess(chatOrChannel, target) {
      queryClient.setQueryData(getTargetQueryKey(target), chatOrChannel);
      const listKey = target.kind === 'chat' ? queryKeys.chatList() : queryKeys.channelList();
      void queryClient.invalidateQueries({ queryKey: listKey });
      invalidatePublicListings(queryClient);
      if (target.kind === 'channel') promptForNotifications();
    },
  });
}
