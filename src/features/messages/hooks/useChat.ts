import type { Chat } from '@samesky/contract';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { restartQueries } from '../../../shared/api/liveQueries';
import { queryKeys } from '../../../shared/api/queryKeys';
import { useSocketEvent } from '../../../shared/api/useSocketEvent';
import { useHttp } from '../../../shared/session/AccountContext';
import { fetchChat } from '../services/messageService';

function advanceReadCursor(chat: Chat, lastReadSequence: number): Chat {
  return lastReadSequence > chat.lastReadSequence ? { ...chat, lastReadSequence } : chat;
}

/**
 * A chat of any kind, cached offline, and refetched when its settings or the user's role change.
 * `listedChat`, a copy from the chat list, stands in if the chat was never fetched on its own.
 */
export function useChat(chatId: string, listedChat?: Chat): UseQueryResult<Chat> {
  const http = useHttp();
  return useQuery({
    queryKey: queryKeys.chat(chatId),
    queryFn: ({ signal }) => fetchChat(http, chatId, signal),
    initialData: listedChat,
    // The list knows first of messages that were read on another device while this one was off.
    select: chat => advanceReadCursor(chat, listedChat?.lastReadSequence ?? 0),
    refetchOnMount: 'always',
    meta: { offlineCache: 'recent' },
  });
}

/** Keeps the queries of `useChat` current. */
export function useChatRefresh(): void {
  const queryClient = useQueryClient();

  function refetchChat({ chatId }: { chatId: string }): Promise<void> {
    return restartQueries(queryClient, { queryKey: queryKeys.chat(chatId), exact: true });
  }

  useSocketEvent('chat.joined', refetchChat);
  useSocketEvent('chat.updated', refetchChat);
  useSocketEvent('chat.closed', event => {
    queryClient.removeQueries({ queryKey: queryKeys.chat(event.chatId), type: 'inactive' });
    return refetchChat(event);
  });
  useSocketEvent('chat.read', ({ chatId, lastReadSequence }) =>
    queryClient.setQueryData<Chat>(
      queryKeys.chat(chatId),
      chat => chat && advanceReadCursor(chat, lastReadSequence),
    ),
  );
}
