import type { Chat } from '@samesky/contract';
import { useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '../../../shared/api/queryKeys';
import { useSocketEvent } from '../../../shared/api/useSocketEvent';
import { invalidateChatListings, memberQueryKeys } from '../services/chatCache';
import { useChatClosure } from './useChatClosure';
import { useChatListEvents } from './useChatListEvents';

export function useChatEvents(): void {
  const queryClient = useQueryClient();
  const closeChat = useChatClosure();
  useChatListEvents();

  useSocketEvent('chat.joined', () => invalidateChatListings(queryClient));
  useSocketEvent('chat.closed', ({ chatId, reason }) => closeChat(chatId, reason));
  useSocketEvent('members.changed', ({ chatId, memberCount }) => {
    queryClient.setQueryData<Chat>(
      queryKeys.chat(chatId),
      chat => chat && { ...chat, memberCount },
    );
    void queryClient.invalidateQueries({ queryKey: memberQueryKeys.all(chatId) });
  });
}
