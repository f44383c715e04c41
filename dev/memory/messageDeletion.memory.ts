import { groupBy } from 'es-toolkit';

import type { MessageDeletionRepository } from '../../backend/src/modules/messages/messageDeletion.repository';
import type { MemoryTables } from './memoryTables';
import { changeReplyCount, findThreadState } from './messageSending.memory';

export function createMemoryMessageDeletionRepository(
  tables: MemoryTables,
): MessageDeletionRepository {
  return {
    async eraseMessages(chatId, messageIds, deletedAt) {
      const messages = tables.messages.filter(row => messageIds.includes(row.id) && !row.deletedAt);
      for (const message of messages) {
        Object.assign(message, { text: null, imageId: null, reactionCounts: {}, deletedAt });
        changeReplyCount(tables, message.parentId, -1);
      }
      tables.reactions = tables.reactions.filter(row => !messageIds.includes(row.messageId));
      const chat = tables.chats.find(({ id }) => id === chatId);
      if (chat) chat.messageCount -= messages.length;
      return messages.flatMap(message => findThreadState(tables, message.parentId) ?? []);
    },

    async listMessageIdsBySender(senderId) {
      const messages = tables.messages.filter(row => row.senderId === senderId && !row.deletedAt);
      return Object.entries(groupBy(messages, message => message.chatId)).map(
        ([chatId, chatMessages]) => ({
          chatId,
          messageIds: chatMessages.map(message => message.id),
        }),
      );
    },

    async detachSender(senderId) {
      for (const message of tables.messages) {
        if (message.senderId === senderId && message.deletedAt) message.senderId = null;
      }
    },
  };
}
