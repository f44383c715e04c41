import { createContext, useContext } from 'react';

import type { MessageCache } from '../store/messageCache';
import type { OutboxStore } from '../store/outboxStore';

/** Created anew for each signed-in account. */
export interface Messaging {
  cache: MessageCache;
  outbox: OutboxStore;
}

export const MessagingContext = createContext<Messaging | null>(null);

export function useMessaging(): Messaging {
  const messaging = useContext(MessagingContext);
  if (!messaging) throw new Error('useMessaging requires a MessagingProvider');
  return messaging;
}
