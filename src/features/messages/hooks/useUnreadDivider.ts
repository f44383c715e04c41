import type { Chat } from '@samesky/contract';
import { useState } from 'react';

import { useCurrentUser } from '../../../shared/session/useSession';
import { findFirstUnreadId } from '../layout/findFirstUnreadId';
import type { HistoryQuery } from './useHistory';

export interface UnreadDivider {
  /** The message below the divider. */
  firstUnreadId: string | null;
  /** False if the divider is absent, or was found only in a page that the user scrolled to. */
  opensAtDivider: boolean;
}

/** A guest has no read cursor, and in a discussion only those who took part have one. */
function hasReadCursor({ kind, role, lastReadSequence }: Chat): boolean {
  return role !== null && (kind !== 'postDiscussion' || lastReadSequence > 0);
}

/** Marks what was unread when the conversation opened. Reading on does not move the divider. */
export function useUnreadDivider(chat: Chat, history: HistoryQuery): UnreadDivider {
  const currentUserId = useCurrentUser().id;
  const [lastReadSequence] = useState(hasReadCursor(chat) ? chat.lastReadSequence : Infinity);
  const [firstFetch, setFirstFetch] = useState<{ newestSequence: number; hasDivider: boolean }>();

  const messages = history.data ?? [];
  const firstUnreadId = findFirstUnreadId(messages, {
    currentUserId,
    lastReadSequence,
    lastUnreadSequence: firstFetch?.newestSequence ?? Infinity,
    hasOlderMessages: history.hasNextPage,
  });
  const hasDivider = firstUnreadId !== null;
  if (!firstFetch && history.isFetchedAfterMount && history.isSuccess) {
    setFirstFetch({ newestSequence: messages.at(-1)?.sequence ?? 0, hasDivider });
  }

  return { firstUnreadId, opensAtDivider: firstFetch?.hasDivider ?? hasDivider };
}
