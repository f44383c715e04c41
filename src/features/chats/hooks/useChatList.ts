import type { ServerEvents } from '@samesky/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '../../../shared/api/queryKeys';
import { useAccountServices, type AccountServices } from '../../../shared/session/AccountContext';
import { useCurrentUser } from '../../../shared/session/useSession';
import {
  applyNewMessages,
  applyReadCursor,
  updateListItem,
  type LiveChat,
} from '../services/chatListUpdates';
import { fetchAllChats } from '../services/chatService';

/** The response replaces the cache, so the events that overtook it are applied to it again. */
async function fetchLiveChats(
  { http, socket }: AccountServices,
  userId: string,
): Promise<LiveChat[]> {
  const updates: { chatId: string; update(chat: LiveChat): LiveChat }[] = [];
  const recordMessages: ServerEvents['message.new'] = ({ chatId, messages }) =>
    updates.push({ chatId, update: chat => applyNewMessages(chat, messages, userId) });
  const recordReadCursor: ServerEvents['chat.read'] = ({ chatId, lastReadSequence }) =>
    updates.push({ chatId, update: chat => applyReadCursor(chat, lastReadSequence) });

  socket.on('message.new', recordMessages).on('chat.read', recordReadCursor);
  try {
    let chats: LiveChat[] = await fetchAllChats(http);
    for (const { chatId, update } of updates) chats = updateListItem(chats, chatId, update);
    return chats;
  } finally {
    socket.off('message.new', recordMessages).off('chat.read', recordReadCursor);
  }
}

/** All of the user's groups and DMs. `useChatEvents` keeps them current. */
export function useChatList(): UseQueryResult<LiveChat[]> {
  const services = useAccountServices();
  const user = useCurrentUser();
  return useQuery({
    queryKey: queryKeys.chatList(),
    queryFn: () => fetchLiveChats(services, user.id),
    meta: { offlineCache: 'essential' },
  });
}
