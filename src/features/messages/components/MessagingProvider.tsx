import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { useAccountServices } from '../../../shared/session/AccountContext';
import { useChatRefresh } from '../hooks/useChat';
import { useMessageEvents } from '../hooks/useMessageEvents';
import { MessagingContext } from '../hooks/useMessaging';
import { useOutbox } from '../hooks/useOutbox';
import { createChatSubscriptions } from '../services/chatSubscriptions';
import { createMessageCache } from '../store/messageCache';

/** Owns the outbox, and applies message events to the cache. */
export function MessagingProvider({ children }: { children: ReactNode }): ReactElement {
  const queryClient = useQueryClient();
  const { socket } = useAccountServices();
  const [cache] = useState(() => createMessageCache(queryClient));
  // A page that was requested before its subscription began can lack later messages.
  const [subscriptions] = useState(() => createChatSubscriptions(socket, cache.refetchChat));
  const outbox = useOutbox(cache);
  const messaging = useMemo(
    () => ({ cache, outbox, subscriptions }),
    [cache, outbox, subscriptions],
  );

  useEffect(() => cache.startReplayingUpdates(), [cache]);
  useMessageEvents(messaging);
  useChatRefresh();

  return <MessagingContext value={messaging}>{children}</MessagingContext>;
}
