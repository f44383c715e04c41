import type {
  MessageRecord,
  MessageRepository,
  MessageView,
  ReadCursor,
} from '../../backend/src/modules/messages/messages.repository';
import { hasBlocked } from './blocks.memory';
import { copyRow, type MemoryTables } from './memoryTables';

export function insertDiscussionCursor(
  tables: MemoryTables,
  cursor: MemoryTables['discussionReads'][number],
): void {
  const hasCursor = tables.discussionReads.some(
    row => row.chatId === cursor.chatId && row.userId === cursor.userId,
  );
  if (!hasCursor) tables.discussionReads.push(cursor);
}

export function createMemoryMessageRepository(tables: MemoryTables): MessageRepository {
  function isVisible(message: MessageRecord, viewerId: string): boolean {
    return (
      (!message.deletedAt || message.replyCount > 0) &&
      !hasBlocked(tables, viewerId, message.senderId)
    );
  }

  function createMessageView(message: MessageRecord, viewerId: string): MessageView {
    const ownReaction = tables.reactions.find(
      row => row.messageId === message.id && row.userId === viewerId,
    );
    return {
      ...message,
      sender: copyRow(tables.users.find(user => user.id === message.senderId)),
      image: copyRow(tables.images.find(image => image.id === message.imageId)),
      ownEmoji: ownReaction?.emoji ?? null,
    };
  }

  function advanceReadCursor({ chatId, userId, sequence }: ReadCursor, readAt: Date): boolean {
    const cursor = [...tables.memberships, ...tables.discussionReads].find(
      row => row.chatId === chatId && row.userId === userId,
    );
    if (!cursor || cursor.lastReadSequence >= sequence) return false;
    Object.assign(cursor, { lastReadSequence: sequence, lastReadAt: readAt });
    return true;
  }

  return {
    listMessagesById: async messageIds =>
      tables.messages.filter(({ id }) => messageIds.includes(id)).map(message => ({ ...message })),

    async findMessageView(viewerId, messageId) {
      const message = tables.messages.find(({ id }) => id === messageId);
      return message && isVisible(message, viewerId) ? createMessageView(message, viewerId) : null;
    },

    listMessageViews: async (viewerId, { chatId, parentId, beforeSequence, limit }) =>
      tables.messages
        .filter(message => message.chatId === chatId && message.parentId === parentId)
        .filter(message => message.sequence < (beforeSequence ?? Infinity))
        .filter(message => isVisible(message, viewerId))
        .slice(-limit)
        .reverse()
        .map(message => createMessageView(message, viewerId)),

    advanceReadCursors: async (cursors, readAt) =>
      cursors.filter(cursor => advanceReadCursor(cursor, readAt)),
  };
}
