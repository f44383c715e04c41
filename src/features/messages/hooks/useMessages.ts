import type { Chat } from '@samesky/contract';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useCurrentUser } from '../../../shared/session/useSession';
import { appendOutboxEntries } from '../layout/rows';
import type { ListedMessage, OutboxEntry } from '../store/outboxEntry';
import { useHistory, type HistoryQuery } from './useHistory';
import { useMessaging } from './useMessaging';

export interface ConversationMessages {
  history: HistoryQuery;
  /** The history followed by the outbox, oldest first. */
  messages: ListedMessage[];
}

/** A failed reply shows in its chat too, because its thread may no longer exist. */
function belongsToConversation(
  entry: OutboxEntry,
  chatId: string,
  parentId: string | null,
): boolean {
  if (entry.chatId !== chatId) return false;
  return entry.parentId === parentId || (parentId === null && entry.status === 'failed');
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
      state.entries.filter(entry => belongsToConversation(entry, chat.id, parentId)),
    ),
  );
  const messages = useMemo(
    () => appendOutboxEntries(history.data ?? [], entries, currentUserId),
    [currentUserId, entries, history.data],
  );
  return { history, messages };
}
