import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { useChatRefresh } from '../hooks/useChat';
import { useMessageEvents } from '../hooks/useMessageEvents';
import { MessagingContext } from '../hooks/useMessaging';
import { useOutbox } from '../hooks/useOutbox';
import { createMessageCache } from '../store/messageCache';

/** Owns the outbox, and applies message events to the cache. */
export function MessagingProvider({ children }: { children: ReactNode }): ReactElement {
  const queryClient = useQueryClient();
  const [cache] = useState(() => createMessageCache(queryClient));
  const outbox = useOutbox(cache);
  const messaging = useMemo(() => ({ cache, outbox }), [cache, outbox]);

  useMessageEvents(messaging);
  useChatRefresh();

  return <MessagingContext value={messaging}>{children}</MessagingContext>;
}
