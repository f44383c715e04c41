import type { Message } from '@samesky/contract';

interface UnreadRange {
  currentUserId: string;
  lastReadSequence: number;
  /** Later messages arrived while the conversation was open. */
  lastUnreadSequence: number;
  hasOlderMessages: boolean;
}

/** Null if nothing is unread, or if the first unread message may be in a page that is not loaded. */
export function findFirstUnreadId(
  messages: Message[],
  { currentUserId, lastReadSequence, lastUnreadSequence, hasOlderMessages }: UnreadRange,
): string | null {
  const oldestSequence = messages[0]?.sequence ?? 0;
  if (hasOlderMessages && oldestSequence > lastReadSequence + 1) return null;
  const firstUnread = messages.find(
    ({ sequence, senderId }) => sequence > lastReadSequence && senderId !== currentUserId,
  );
  return firstUnread && firstUnread.sequence <= lastUnreadSequence ? firstUnread.id : null;
}
