import { SPEAKER_MAX_COUNT } from '@samesky/contract';
import { orderBy } from 'es-toolkit';

import type {
  ChatRecord,
  ChatRepository,
  ChatView,
} from '../../backend/src/modules/chats/chats.repository';
import { findMembership, listRankedMembers } from './memberships.memory';
import { copyRow, type MemoryTables } from './memoryTables';

export function createChatView(tables: MemoryTables, chat: ChatRecord, userId: string): ChatView {
  const membership = findMembership(tables, chat.id, userId);
  const discussionRead = tables.discussionReads.find(
    row => row.chatId === chat.id && row.userId === userId,
  );
  const partnerMembership = tables.memberships.find(
    row => chat.kind !== 'group' && row.chatId === chat.id && row.userId !== userId,
  );
  const speakers = listRankedMembers(tables, chat.id).filter(
    member => chat.type === 'interview' && member.role !== 'subscriber',
  );
  return {
    ...chat,
    lastReadSequence: (membership ?? discussionRead)?.lastReadSequence ?? chat.lastSequence,
    isMuted: membership?.isMuted ?? false,
    partner: copyRow(tables.users.find(user => user.id === partnerMembership?.userId)),
    speakers: orderBy(speakers, ['role'], ['desc'])
      .slice(0, SPEAKER_MAX_COUNT)
      .map(speaker => speaker.user),
  };
}

export function createMemoryChatRepository(tables: MemoryTables): ChatRepository {
  return {
    async insertChat(chat) {
      tables.chats.push({
        ...chat,
        memberCount: 0,
        lastSequence: 0,
        messageCount: 0,
        messages24h: 0,
        lastActivityAt: chat.createdAt,
      });
    },

    async findChatView(chatId, userId) {
      const chat = tables.chats.find(({ id }) => id === chatId);
      return chat ? createChatView(tables, chat, userId) : null;
    },

    lockChat: async chatId => copyRow(tables.chats.find(({ id }) => id === chatId)),

    async updateSettings(chatId, settings) {
      const chat = tables.chats.find(({ id }) => id === chatId);
      if (chat) Object.assign(chat, settings);
    },

    async deleteChats(chatIds) {
      tables.chats = tables.chats.filter(chat => !chatIds.includes(chat.id));
      tables.memberships = tables.memberships.filter(row => !chatIds.includes(row.chatId));
      tables.messages = tables.messages.filter(row => !chatIds.includes(row.chatId));
      tables.dmRequests = tables.dmRequests.filter(
        ({ chatId }) => !chatId || !chatIds.includes(chatId),
      );
      tables.posts = tables.posts.filter(post => !chatIds.includes(post.discussionChatId));
    },
  };
}
