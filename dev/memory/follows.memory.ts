import { orderBy } from 'es-toolkit';

import type {
  FollowRecord,
  FollowRepository,
} from '../../backend/src/modules/follows/follows.repository';
import type { MemoryTables } from './memoryTables';

export function findFollow(
  tables: MemoryTables,
  channelId: string,
  userId: string | null,
): FollowRecord | undefined {
  return tables.follows.find(row => row.channelId === channelId && row.userId === userId);
}

export function createMemoryFollowRepository(tables: MemoryTables): FollowRepository {
  return {
    async insertFollow(follow) {
      const channel = tables.channels.find(({ id }) => id === follow.channelId);
      if (!channel) return;
      tables.follows.push({ ...follow, isMuted: false, lastReadSequence: channel.lastSequence });
      channel.followerCount += 1;
    },

    async deleteFollow(channelId, userId) {
      const channel = tables.channels.find(({ id }) => id === channelId);
      const follow = findFollow(tables, channelId, userId);
      if (!channel || !follow) return false;
      tables.follows = tables.follows.filter(row => row !== follow);
      channel.followerCount -= 1;
      return true;
    },

    async setMuted(channelId, userId, isMuted) {
      const follow = findFollow(tables, channelId, userId);
      if (follow) follow.isMuted = isMuted;
    },

    async advanceReadCursor(channelId, userId, sequence) {
      const channel = tables.channels.find(({ id }) => id === channelId);
      const follow = findFollow(tables, channelId, userId);
      const lastReadSequence = Math.min(sequence, channel?.lastSequence ?? 0);
      if (!follow || follow.lastReadSequence >= lastReadSequence) return null;
      follow.lastReadSequence = lastReadSequence;
      return lastReadSequence;
    },

    async listFollowers(channelId, before, limit) {
      const followers = tables.users.flatMap(user => {
        const follow = findFollow(tables, channelId, user.id);
        return follow ? { ...follow, user: { ...user } } : [];
      });
      const getSortKey = (row: { createdAt: Date; userId: string }): string =>
        row.createdAt.toISOString() + row.userId;
      return orderBy(followers, [getSortKey], ['desc'])
        .filter(follower => !before || getSortKey(follower) < getSortKey(before))
        .slice(0, limit);
    },
  };
}
