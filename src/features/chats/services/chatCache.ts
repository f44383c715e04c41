import type { QueryClient } from '@tanstack/react-query';

import { invalidatePublicListings } from '../../../shared/api/invalidatePublicListings';
import { queryKeys } from '../../../shared/api/queryKeys';
import type { LiveChat } from './chatListUpdates';

export const memberQueryKeys = {
  all: (chatId: string) => ['members', chatId] as const,
  search: (chatId: string, query: string) => ['members', chatId, 'search', query] as const,
};

export function findListedChat(queryClient: QueryClient, chatId: string): LiveChat | undefined {
  return queryClient
    .getQueryData<LiveChat[]>(queryKeys.chatList())
    ?.find(({ id }) => id === chatId);
}

/**
 * A running fetch may predate the change, so another follows it. Concurrent calls share that one,
 * and none cancels it: on a slow network, frequent events would otherwise starve the list.
 */
export async function refetchChatList(queryClient: QueryClient): Promise<void> {
  const filter = { queryKey: queryKeys.chatList() };
  if (queryClient.isFetching(filter) > 0) {
    await queryClient.refetchQueries(filter, { cancelRefetch: false });
  }
  await queryClient.invalidateQueries(filter, { cancelRefetch: false });
}

/** Refreshes every list that shows a chat, after the user created, changed, joined or left it. */
export function invalidateChatListings(queryClient: QueryClient): void {
  void refetchChatList(queryClient);
  invalidatePublicListings(queryClient);
}

export async function invalidateMembers(queryClient: QueryClient, chatId: string): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: queryKeys.bans(chatId) }),
    queryClient.invalidateQueries({ queryKey: memberQueryKeys.all(chatId) }),
    queryClient.invalidateQueries({ queryKey: queryKeys.chat(chatId), exact: true }),
  ]);
}
