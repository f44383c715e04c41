import type { ProfileRepository } from '../../backend/src/modules/profiles/profiles.repository';
import type { MemoryTables } from './memoryTables';

export function createMemoryProfileRepository(tables: MemoryTables): ProfileRepository {
  return {
    listPublicChats: async (userId, limit) =>
      tables.memberships
        .filter(membership => membership.userId === userId)
        .flatMap(({ chatId }) => tables.chats.filter(chat => chat.id === chatId))
        .filter(chat => chat.privacy === 'public')
        .reverse()
        .slice(0, limit)
        .map(chat => ({ ...chat })),

    async listPublicChannels(userId, limit) {
      const ownedChannels = tables.channels.filter(channel => channel.ownerId === userId);
      const followedChannels = tables.follows
        .filter(follow => follow.userId === userId)
        .flatMap(({ channelId }) => tables.channels.filter(channel => channel.id === channelId));
      return [...ownedChannels.reverse(), ...followedChannels.reverse()]
        .filter(channel => channel.privacy === 'public')
        .slice(0, limit)
        .map(channel => ({ ...channel }));
    },
  };
}
