import { POST_UNREAD_MAX_COUNT } from '@samesky/contract';
import { orderBy } from 'es-toolkit';

import type {
  ChannelListView,
  ChannelRepository,
  ChannelView,
} from '../../backend/src/modules/channels/channels.repository';
import { isBanned } from './bans.memory';
import { findFollow } from './follows.memory';
import { markImageAttached, type MemoryTables } from './memoryTables';

function findChannelView(
  tables: MemoryTables,
  channelId: string,
  userId: string,
): ChannelView | null {
  const channel = tables.channels.find(({ id }) => id === channelId);
  const owner = tables.users.find(({ id }) => id === channel?.ownerId);
  if (!channel || !owner) return null;
  const follow = findFollow(tables, channelId, userId);
  const readerRole = follow ? 'follower' : null;
  return {
    ...channel,
    owner: { ...owner },
    pinnedPostId:
      tables.posts.find(post => post.channelId === channelId && post.isPinned)?.id ?? null,
    role: owner.id === userId ? 'owner' : readerRole,
    isMuted: follow?.isMuted ?? false,
    isBanned: isBanned(tables, channelId, userId),
  };
}

function createListView(
  tables: MemoryTables,
  channel: ChannelView,
  userId: string,
): ChannelListView {
  const posts = tables.posts.filter(post => post.channelId === channel.id);
  const lastReadSequence = findFollow(tables, channel.id, userId)?.lastReadSequence ?? Infinity;
  const unreadPosts = posts.filter(post => post.sequence > lastReadSequence);
  const post = posts.at(-1);
  return {
    ...channel,
    unreadCount: Math.min(unreadPosts.length, POST_UNREAD_MAX_COUNT),
    lastPost: post
      ? { id: post.id, sequence: post.sequence, text: post.text, hasImage: post.imageId !== null }
      : null,
  };
}

function getSortKey(channel: { lastActivityAt: Date; id: string }): string {
  return channel.lastActivityAt.toISOString() + channel.id;
}

export function createMemoryChannelRepository(tables: MemoryTables): ChannelRepository {
  return {
    async insertChannel(channel) {
      tables.channels.push({
        ...channel,
        followerCount: 0,
        lastSequence: 0,
        lastActivityAt: channel.createdAt,
      });
      markImageAttached(tables, channel.imageId);
    },

    findChannelView: async (channelId, userId) => findChannelView(tables, channelId, userId),

    listJoinedChannels: async (userId, before, limit) =>
      orderBy(tables.channels, [getSortKey], ['desc'])
        .filter(channel => !before || getSortKey(channel) < getSortKey(before))
        .flatMap(channel => findChannelView(tables, channel.id, userId) ?? [])
        .filter(channel => channel.role !== null)
        .slice(0, limit)
        .map(channel => createListView(tables, channel, userId)),

    // In-memory transactions already run one at a time.
    lockChannel: () => Promise.resolve(),

    async updateChannel(channelId, settings) {
      const { name, description, privacy, inviteToken, tag, imageId, lat, lng } = settings;
      const channel = tables.channels.find(({ id }) => id === channelId);
      if (!channel) return;
      Object.assign(channel, { name, description, privacy, inviteToken, tag, imageId, lat, lng });
      markImageAttached(tables, imageId);
    },

    async deleteChannel(channelId) {
      tables.channels = tables.channels.filter(channel => channel.id !== channelId);
      tables.follows = tables.follows.filter(follow => follow.channelId !== channelId);
      tables.bans = tables.bans.filter(ban => ban.targetId !== channelId);
    },
  };
}
