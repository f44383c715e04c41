import type { MessageRecord } from '../../backend/src/modules/messages/messages.repository';
import type { RecipientRepository } from '../../backend/src/modules/notifications/recipients.repository';
import { isEitherBlocked } from './blocks.memory';
import type { MemoryTables } from './memoryTables';

function listUnmutedFollowerIds(tables: MemoryTables, channelId: string): string[] {
  return tables.follows
    .filter(row => row.channelId === channelId && !row.isMuted)
    .map(row => row.userId);
}

function listUnmutedUserIds(tables: MemoryTables, chatId: string): string[] {
  const post = tables.posts.find(({ discussionChatId }) => discussionChatId === chatId);
  const channel = tables.channels.find(({ id }) => id === post?.channelId);
  if (channel) return [channel.ownerId, ...listUnmutedFollowerIds(tables, channel.id)];
  return tables.memberships
    .filter(row => row.chatId === chatId && !row.isMuted)
    .map(row => row.userId);
}

function findRecipientId(
  tables: MemoryTables,
  { chatId, parentId, senderId }: MessageRecord,
): string | undefined {
  if (!senderId) return undefined;
  const isDm = tables.chats.some(chat => chat.id === chatId && chat.kind === 'dm');
  const root = tables.messages.find(({ id }) => id === parentId);
  return listUnmutedUserIds(tables, chatId)
    .filter(userId => !isEitherBlocked(tables, userId, senderId))
    .find(userId => userId !== senderId && (isDm || userId === root?.senderId));
}

export function createMemoryRecipientRepository(tables: MemoryTables): RecipientRepository {
  const lastUserIdsByPost = new Map<string, string>();
  return {
    listMessageRecipients: async messageIds =>
      tables.messages
        .filter(({ id }) => messageIds.includes(id))
        .flatMap(message => {
          const userId = findRecipientId(tables, message);
          return userId ? { messageId: message.id, userId } : [];
        }),

    enqueuePostFanout: async postId => void lastUserIdsByPost.set(postId, ''),

    async lockNextFanoutBatch(batchSize) {
      const post = tables.posts.find(({ id }) => lastUserIdsByPost.has(id));
      const channel = tables.channels.find(({ id }) => id === post?.channelId);
      if (!post || !channel) return null;
      const lastUserId = lastUserIdsByPost.get(post.id) ?? '';
      const followerIds = listUnmutedFollowerIds(tables, channel.id)
        .filter(userId => userId > lastUserId && !isEitherBlocked(tables, userId, channel.ownerId))
        .sort()
        .slice(0, batchSize);
      return {
        postId: post.id,
        postText: post.text,
        channelId: channel.id,
        channelName: channel.name,
        followerIds,
      };
    },

    advanceFanout: async (postId, lastUserId) => void lastUserIdsByPost.set(postId, lastUserId),

    deleteFanout: async postId => void lastUserIdsByPost.delete(postId),
  };
}
