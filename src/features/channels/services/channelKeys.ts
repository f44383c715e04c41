import { queryKeys } from '../../../shared/api/queryKeys';

export const channelKeys = {
  posts: (channelId: string) => [...queryKeys.channel(channelId), 'posts'] as const,
  followers: (channelId: string) => [...queryKeys.channel(channelId), 'followers'] as const,
  /** Not under the channel's key, because a link to a post does not name its channel. */
  post: (postId: string) => ['post', postId] as const,
};
