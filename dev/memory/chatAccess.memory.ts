import type { Role } from '@samesky/contract';

import type {
  ChatAccess,
  ChatAccessRepository,
  ChatUserPair,
} from '../../backend/src/modules/chats/chatAccess.repository';
import { isBanned } from './bans.memory';
import { isEitherBlocked } from './blocks.memory';
import { findFollow } from './follows.memory';
import { findMembership } from './memberships.memory';
import type { MemoryTables } from './memoryTables';

function getDiscussionRole(
  tables: MemoryTables,
  channel: { id: string; ownerId: string },
  userId: string,
): Role | null {
  if (channel.ownerId === userId) return 'admin';
  return findFollow(tables, channel.id, userId) ? 'publisher' : null;
}

function findAccess(tables: MemoryTables, { chatId, userId }: ChatUserPair): ChatAccess | null {
  const chat = tables.chats.find(({ id }) => id === chatId);
  if (!chat) return null;
  const isBlocked =
    chat.kind !== 'group' &&
    tables.memberships.some(
      row => row.chatId === chatId && isEitherBlocked(tables, userId, row.userId),
    );
  const identity = { chatId, userId, kind: chat.kind, type: chat.type, isBlocked };

  const post = tables.posts.find(({ discussionChatId }) => discussionChatId === chatId);
  const channel = tables.channels.find(({ id }) => id === post?.channelId);
  if (post && channel) {
    return {
      ...identity,
      role: getDiscussionRole(tables, channel, userId),
      isPublic: channel.privacy === 'public',
      isBanned: isBanned(tables, channel.id, userId),
      post: { id: post.id, channelId: channel.id, authorId: channel.ownerId },
    };
  }
  return {
    ...identity,
    role: findMembership(tables, chatId, userId)?.role ?? null,
    isPublic: chat.privacy === 'public',
    isBanned: isBanned(tables, chatId, userId),
    post: null,
  };
}

export function createMemoryChatAccessRepository(tables: MemoryTables): ChatAccessRepository {
  return {
    listAccess: async pairs => pairs.flatMap(pair => findAccess(tables, pair) ?? []),

    listJoinedIds: async userId => ({
      chatIds: tables.memberships.filter(row => row.userId === userId).map(row => row.chatId),
      channelIds: [
        ...tables.follows.filter(row => row.userId === userId).map(row => row.channelId),
        ...tables.channels.filter(row => row.ownerId === userId).map(row => row.id),
      ],
    }),
  };
}
