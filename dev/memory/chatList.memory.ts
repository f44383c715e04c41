import { CHAT_PREVIEW_MAX_LENGTH, CHAT_UNREAD_MAX_COUNT, truncateText } from '@samesky/contract';
import { maxBy, orderBy } from 'es-toolkit';

import type {
  ChatListRecord,
  ChatListRepository,
} from '../../backend/src/modules/chats/chatList.repository';
import type { MembershipRecord } from '../../backend/src/modules/memberships/memberships.repository';
import type { MessageRecord } from '../../backend/src/modules/messages/messages.repository';
import { hasBlocked } from './blocks.memory';
import { createChatView } from './chats.memory';
import type { MemoryTables } from './memoryTables';

function getSortKey({ lastActivityAt, id }: Pick<ChatListRecord, 'lastActivityAt' | 'id'>): string {
  return `${lastActivityAt.toISOString()} ${id}`;
}

function createPreview(
  tables: MemoryTables,
  message?: MessageRecord,
): ChatListRecord['lastMessage'] {
  const sender = tables.users.find(({ id }) => id === message?.senderId);
  if (!message || !sender) return null;
  return {
    id: message.id,
    sequence: message.sequence,
    sender: { ...sender },
    text: message.text && truncateText(message.text, CHAT_PREVIEW_MAX_LENGTH),
    hasImage: message.imageId !== null,
    createdAt: message.createdAt.toISOString(),
  };
}

function findListRecord(
  tables: MemoryTables,
  { chatId, userId, role, joinedAt, lastReadSequence }: MembershipRecord,
): ChatListRecord | null {
  const chat = tables.chats.find(({ id }) => id === chatId);
  if (!chat || chat.kind === 'selfie') return null;
  const view = createChatView(tables, chat, userId);
  if (view.partner && hasBlocked(tables, userId, view.partner.id)) return null;

  const messages = tables.messages
    .filter(message => message.chatId === chatId && !message.parentId && !message.deletedAt)
    .filter(message => !hasBlocked(tables, userId, message.senderId));
  const unreadMessages = messages.filter(
    message => message.senderId !== userId && message.sequence > lastReadSequence,
  );
  const lastMessage = maxBy(messages, message => message.sequence);
  return {
    ...view,
    role,
    joinedAt,
    isBlocked: view.partner !== null && hasBlocked(tables, view.partner.id, userId),
    unreadCount: Math.min(unreadMessages.length, CHAT_UNREAD_MAX_COUNT),
    lastMessage: createPreview(tables, lastMessage),
  };
}

export function createMemoryChatListRepository(tables: MemoryTables): ChatListRepository {
  return {
    async listChats(userId, position, limit) {
      const chats = tables.memberships
        .filter(membership => membership.userId === userId)
        .flatMap(membership => findListRecord(tables, membership) ?? [])
        .filter(chat => !position || getSortKey(chat) < getSortKey(position));
      return orderBy(chats, [getSortKey], ['desc']).slice(0, limit);
    },
  };
}
