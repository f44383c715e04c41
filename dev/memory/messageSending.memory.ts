import {
  NEW_MESSAGE_DEFAULTS,
  type NewMessage,
} from '../../backend/src/modules/messages/messages.repository';
import type {
  MessageSendingRepository,
  ThreadState,
} from '../../backend/src/modules/messages/messageSending.repository';
import { markImageAttached, type MemoryTables } from './memoryTables';
import { insertDiscussionCursor } from './messages.memory';

export function changeReplyCount(
  tables: MemoryTables,
  rootId: string | null,
  change: number,
): void {
  const root = rootId && tables.messages.find(({ id }) => id === rootId);
  if (!root) return;
  root.replyCount += change;
  root.threadVersion += 1;
}

export function findThreadState(tables: MemoryTables, rootId: string | null): ThreadState | null {
  const root = rootId && tables.messages.find(({ id }) => id === rootId);
  if (!root) return null;
  return { messageId: root.id, replyCount: root.replyCount, threadVersion: root.threadVersion };
}

/** Returns the message's sequence number, or null if its chat is deleted. */
function insertMessage(tables: MemoryTables, message: NewMessage, createdAt: Date): number | null {
  const chat = tables.chats.find(({ id }) => id === message.chatId);
  if (!chat) return null;
  const sequence = ++chat.lastSequence;
  chat.messageCount += 1;
  chat.lastActivityAt = createdAt;

  const { id, chatId, senderId, clientMessageId, parentId, text, imageId } = message;
  const content = { id, chatId, senderId, clientMessageId, parentId, text, imageId };
  tables.messages.push({ ...content, ...NEW_MESSAGE_DEFAULTS, sequence, createdAt });
  markImageAttached(tables, imageId);
  changeReplyCount(tables, parentId, 1);
  if (chat.kind === 'postDiscussion') {
    insertDiscussionCursor(tables, { chatId, userId: senderId, lastReadSequence: sequence });
  }
  return sequence;
}

export function createMemoryMessageSendingRepository(
  tables: MemoryTables,
): MessageSendingRepository {
  return {
    listSenders: async userIds =>
      tables.users
        .filter(user => userIds.includes(user.id) && !user.suspendedAt)
        .map(user => ({
          ...user,
          blockerIds: tables.blocks
            .filter(block => block.blockedId === user.id)
            .map(block => block.blockerId),
        })),

    listStoredKeys: async keys =>
      keys.flatMap(({ senderId, clientMessageId }) =>
        tables.messages
          .filter(row => row.senderId === senderId && row.clientMessageId === clientMessageId)
          .map(({ id }) => ({ id, senderId, clientMessageId })),
      ),

    async insertMessages(messages, createdAt) {
      const sequences = messages.map(message => insertMessage(tables, message, createdAt));
      return messages.flatMap(({ id, parentId }, index) => {
        const sequence = sequences[index];
        return sequence ? { id, sequence, thread: findThreadState(tables, parentId) } : [];
      });
    },
  };
}
