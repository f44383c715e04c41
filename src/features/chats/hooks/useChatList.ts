import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '../../../shared/api/queryKeys';
import { useHttp } from '../../../shared/session/AccountContext';
import type { LiveChat } from '../services/chatListUpdates';
import { fetchAllChats } from '../services/chatService';

/** All of the user's groups and DMs. `useChatEvents` keeps them current. */
export function useChatList(): UseQueryResult<LiveChat[]> {
  const http = useHttp();
  return useQuery({
    queryKey: queryKeys.chatList(),
    queryFn: () => fetchAllChats(http),
    meta: { offlineCache: 'essential' },
  });
}
