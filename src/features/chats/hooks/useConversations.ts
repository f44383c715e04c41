import { useChannelList } from '../../channels';
import type { Conversation } from '../services/conversations';
import { useChatList } from './useChatList';

interface ConversationsQuery {
  data: Conversation[] | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
}

/** The user's chats and channels as one query, in no particular order. */
export function useConversations(): ConversationsQuery {
  const chatsQuery = useChatList();
  const channelsQuery = useChannelList();
  const { data: chats, error: chatsError } = chatsQuery;
  const { data: channels, error: channelsError } = channelsQuery;
  return {
    data: chats && channels && [...chats, ...channels],
    error: chatsError ?? channelsError,
    refetch: () => Promise.all([chatsQuery.refetch(), channelsQuery.refetch()]),
  };
}
