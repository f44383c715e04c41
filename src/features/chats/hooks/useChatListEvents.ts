import { useQueryClient } from '@tanstack/react-query';

import { updateLiveQuery } from '../../../shared/api/liveQueries';
import { queryKeys } from '../../../shared/api/queryKeys';
import { useSocketEvent } from '../../../shared/api/useSocketEvent';
import { useCurrentUser } from '../../../shared/session/useSession';
import { findListedChat, refetchChatList } from '../services/chatCache';
import {
  applyNewMessages,
  applyReadCursor,
  canApplyReadCursor,
  isAffectedByDeletion,
  updateListItem,
  type LiveChat,
} from '../services/chatListUpdates';

/** Applies messages and reads to the cached list, and refetches it only for rarer changes. */
export function useChatListEvents(): void {
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const queryKey = queryKeys.chatList();

  function updateChat(chatId: string, update: (chat: LiveChat) => LiveChat): void {
    updateLiveQuery<LiveChat[]>(queryClient, queryKey, chats =>
      updateListItem(chats, chatId, update),
    );
  }

  /** During a fetch the cached item says nothing about the response, so that case refetches too. */
  function refetchIf(chatId: string, isOutdated: (chat: LiveChat) => boolean): void {
    const chat = findListedChat(queryClient, chatId);
    const isFetching = queryClient.isFetching({ queryKey }) > 0;
    if (isFetching || (chat && isOutdated(chat))) void refetchChatList(queryClient);
  }

  useSocketEvent('message.new', ({ chatId, messages }) => {
    updateChat(chatId, chat => applyNewMessages(chat, messages, user.id));
  });
  useSocketEvent('chat.read', ({ chatId, lastReadSequence }) => {
    const cachedChat = findListedChat(queryClient, chatId);
    if (cachedChat && !canApplyReadCursor(cachedChat, lastReadSequence)) {
      void refetchChatList(queryClient);
    } else {
      updateChat(chatId, chat => applyReadCursor(chat, lastReadSequence));
    }
  });
  useSocketEvent('message.deleted', ({ chatId, messageId, parentId }) => {
    if (parentId === null) refetchIf(chatId, chat => isAffectedByDeletion(chat, messageId));
  });
  useSocketEvent('history.changed', ({ chatId }) => refetchIf(chatId, () => true));
  useSocketEvent('chat.updated', ({ chatId }) => refetchIf(chatId, () => true));
  useSocketEvent('block.updated', () => refetchChatList(queryClient));
}
