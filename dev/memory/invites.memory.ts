import type { InviteRepository } from '../../backend/src/modules/invites/invites.repository';
import { findFollow } from './follows.memory';
import type { MemoryTables } from './memoryTables';

export function createMemoryInviteRepository(tables: MemoryTables): InviteRepository {
  return {
    async findChatByToken(inviteToken, userId) {
      const chat = tables.chats.find(row => row.inviteToken === inviteToken);
      if (!chat) return null;
      const isJoined = tables.memberships.some(
        row => row.chatId === chat.id && row.userId === userId,
      );
      return { ...chat, isJoined };
    },

    async findChannelByToken(inviteToken, userId) {
      const channel = tables.channels.find(row => row.inviteToken === inviteToken);
      if (!channel) return null;
      const isFollower = findFollow(tables, channel.id, userId) !== undefined;
      return { ...channel, isJoined: isFollower || channel.ownerId === userId };
    },
  };
}
