import { sumBy } from 'es-toolkit/math';

import { usePendingDmRequestCount } from '../../dm-requests';
import { useConversations } from './useConversations';

/** Unread messages, posts and DM requests, for the tab badge. Muted conversations add nothing. */
export function useUnreadTotal(): number {
  const conversations = useConversations().data ?? [];
  const requestCount = usePendingDmRequestCount();
  return (
    requestCount + sumBy(conversations, ({ isMuted, unreadCount }) => (isMuted ? 0 : unreadCount))
  );
}
