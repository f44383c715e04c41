import type { Chat } from '@samesky/contract';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useCurrentUser } from '../../../shared/session/useSession';
import { appendOutboxEntries } from '../layout/rows';
import type { ListedMessage } from '../store/outboxEntry';
import { useHistory, type HistoryQuery } from './useHistory';
import { useMessaging } from './useMessaging';

export interface ConversationMessages {
  history: HistoryQuery;
  /** The history followed by the outbox, oldest first. */
  messages: ListedMessage[];
}

/**
 * Reads the history and the outbox in one render. They notify at different times, so separate
 * components would drop a delivered message's row for a frame.
 */
export function useMessages(chat: Chat, parentId: string | null): ConversationMessages {
  const currentUserId = useCurrentUser().id;
  const history = useHistory(chat, parentId);
  const entries = useStore(
    useMessaging().outbox,
    useShallow(state =>
      state.entries.filter(entry => entry.chatId === chat.id && entry.parentId === parentId),
    ),
  );
  const messages = useMemo(
    () => appendOutboxEntries(history.data ?? [], entries, currentUserId),
    [currentUserId, entries, history.data],
  );
  return { history, messages };
}
