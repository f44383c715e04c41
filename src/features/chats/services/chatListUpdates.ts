import {
  CHAT_PREVIEW_MAX_LENGTH,
  CHAT_UNREAD_MAX_COUNT,
  type ChatListItem,
  type Message,
} from '@samesky/contract';

/** A fetched list item with the later socket events applied. Applying one twice changes nothing. */
export interface LiveChat extends ChatListItem {
  /** The sequences of the newest unread messages that arrived since the fetch. */
  unreadSequences?: number[];
}

export function updateListItem(
  chats: LiveChat[],
  chatId: string,
  update: (chat: LiveChat) => LiveChat,
): LiveChat[] {
  return chats.map(chat => (chat.id === chatId ? update(chat) : chat));
}

function updatePreview(chat: LiveChat, message: Message): LiveChat {
  const { id, sequence, sender, text, image, createdAt } = message;
  if (!sender || sequence <= (chat.lastMessage?.sequence ?? 0)) return chat;
  const previewText = text && Array.from(text).slice(0, CHAT_PREVIEW_MAX_LENGTH).join('');
  return {
    ...chat,
    lastMessage: { id, sequence, sender, text: previewText, hasImage: image !== null, createdAt },
  };
}

function countAsUnread(chat: LiveChat, sequence: number): LiveChat {
  const { unreadSequences = [] } = chat;
  if (sequence <= chat.lastReadSequence || unreadSequences.includes(sequence)) return chat;
  return {
    ...chat,
    unreadCount: Math.min(chat.unreadCount + 1, CHAT_UNREAD_MAX_COUNT),
    unreadSequences: [...unreadSequences, sequence].slice(-CHAT_UNREAD_MAX_COUNT),
  };
}

export function applyNewMessages(chat: LiveChat, messages: Message[], userId: string): LiveChat {
  let updatedChat = chat;
  for (const message of messages) {
    if (message.parentId !== null || message.sequence <= chat.lastSequence) continue;
    updatedChat = updatePreview(updatedChat, message);
    if (message.senderId !== userId) updatedChat = countAsUnread(updatedChat, message.sequence);
  }
  return updatedChat;
}

/** False if the cursor stops among unread messages that the list knows only as a count. */
export function canApplyReadCursor(chat: LiveChat, lastReadSequence: number): boolean {
  const { unreadSequences = [] } = chat;
  return (
    lastReadSequence <= chat.lastReadSequence ||
    lastReadSequence >= Math.min(chat.lastSequence, chat.lastMessage?.sequence ?? 0) ||
    unreadSequences.length === chat.unreadCount
  );
}

export function applyReadCursor(chat: LiveChat, lastReadSequence: number): LiveChat {
  if (lastReadSequence <= chat.lastReadSequence) return chat;
  if (!canApplyReadCursor(chat, lastReadSequence)) return chat;
  const unreadSequences =
    chat.unreadSequences?.filter(sequence => sequence > lastReadSequence) ?? [];
  return { ...chat, lastReadSequence, unreadSequences, unreadCount: unreadSequences.length };
}

/**
 * Whether deleting a top-level message can change what the row shows. A count at the bound is left
 * alone, so that one deletion in a crowded chat does not make every absent member refetch.
 */
export function isAffectedByDeletion(chat: LiveChat, messageId: string): boolean {
  return (
    chat.lastMessage?.id === messageId ||
    (chat.unreadCount > 0 && chat.unreadCount < CHAT_UNREAD_MAX_COUNT)
  );
}
