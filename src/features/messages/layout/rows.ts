import type { Message } from '@samesky/contract';
import { isSameDay } from 'date-fns/isSameDay';

import { isStoredMessage, type ListedMessage, type OutboxEntry } from '../store/outboxEntry';

const GROUP_MAX_GAP_MS = 5 * 60 * 1000;

export interface RowLayout {
  isOwn: boolean;
  /** The message is the first of its day, in the device's time zone. */
  startsDay: boolean;
  startsUnread: boolean;
  /** A group is a run of messages that one user sent in quick succession. */
  startsGroup: boolean;
  endsGroup: boolean;
}

interface LayoutOptions {
  currentUserId: string;
  firstUnreadId: string | null;
  hasOlderMessages: boolean;
}

function getSenderId(message: ListedMessage, currentUserId: string): string | null {
  return isStoredMessage(message) ? message.senderId : currentUserId;
}

export function isOwnMessage(message: ListedMessage, currentUserId: string): boolean {
  return getSenderId(message, currentUserId) === currentUserId;
}

export function isFirstUnread(message: ListedMessage, firstUnreadId: string | null): boolean {
  return isStoredMessage(message) && message.id === firstUnreadId;
}

/** An outbox entry and the stored message that replaces it have the same key. */
export function getRowKey(message: ListedMessage, currentUserId: string): string {
  return isStoredMessage(message) && message.senderId !== currentUserId
    ? message.id
    : message.clientMessageId;
}

/** Appends the outbox entries that `messages` does not hold yet. */
export function appendOutboxEntries(
  messages: Message[],
  entries: OutboxEntry[],
  currentUserId: string,
): ListedMessage[] {
  if (entries.length === 0) return messages;
  const storedKeys = new Set(messages.map(message => getRowKey(message, currentUserId)));
  return [...messages, ...entries.filter(entry => !storedKeys.has(entry.clientMessageId))];
}

/** Depends only on the adjacent messages, so it is computed for the rendered rows alone. */
export function getRowLayout(
  message: ListedMessage,
  { previous, next }: { previous?: ListedMessage; next?: ListedMessage },
  { currentUserId, firstUnreadId, hasOlderMessages }: LayoutOptions,
): RowLayout {
  function isSameGroup(earlier: ListedMessage, later: ListedMessage): boolean {
    return (
      getSenderId(earlier, currentUserId) === getSenderId(later, currentUserId) &&
      Date.parse(later.createdAt) - Date.parse(earlier.createdAt) <= GROUP_MAX_GAP_MS &&
      isSameDay(earlier.createdAt, later.createdAt) &&
      !isFirstUnread(later, firstUnreadId)
    );
  }

  return {
    isOwn: isOwnMessage(message, currentUserId),
    startsDay: previous ? !isSameDay(previous.createdAt, message.createdAt) : !hasOlderMessages,
    startsUnread: isFirstUnread(message, firstUnreadId),
    startsGroup: !previous || !isSameGroup(previous, message),
    endsGroup: !next || !isSameGroup(message, next),
  };
}
