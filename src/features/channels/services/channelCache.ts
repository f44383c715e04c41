import {
  getPostPreview,
  type Channel,
  type ChannelListItem,
  type Chat,
  type Post,
  type PostContent,
} from '@samesky/contract';
import type { QueryClient, QueryFilters } from '@tanstack/react-query';

import { invalidatePublicListings } from '../../../shared/api/invalidatePublicListings';
import { updateLiveQuery } from '../../../shared/api/liveQueries';
import { queryKeys } from '../../../shared/api/queryKeys';

/** Matches the queries of a channel, of its posts and of their discussion chats. */
function createChannelFilters(channelId: string): QueryFilters {
  return {
    predicate({ queryKey: [scope, id], state: { data } }) {
      if (scope === 'post') return (data as Post | undefined)?.channelId === channelId;
      if (scope === 'chat') return (data as Chat | undefined)?.post?.channelId === channelId;
      return scope === 'channel' && id === channelId;
    },
  };
}

export function invalidateChannel(queryClient: QueryClient, channelId: string): Promise<void> {
  return queryClient.invalidateQueries(createChannelFilters(channelId));
}

/** Invalidates every list that shows channels, or whether the user follows them. */
export function invalidateChannelListings(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.channelList() });
  invalidatePublicListings(queryClient);
}

/** Drops the content of a channel that the user can no longer read, from open screens too. */
export function evictChannel(queryClient: QueryClient, channelId: string): void {
  // The filters read a query's data, so they no longer match it once it is reset.
  for (const [queryKey] of queryClient.getQueriesData(createChannelFilters(channelId))) {
    void queryClient.resetQueries({ queryKey, exact: true });
  }
}

export function updateCachedChannel(
  queryClient: QueryClient,
  channelId: string,
  changes: Partial<Channel>,
): void {
  updateLiveQuery<Channel>(queryClient, queryKeys.channel(channelId), channel => ({
    ...channel,
    ...changes,
  }));
}

function createLastPost(
  { id, text, image }: PostContent,
  sequence: number,
): ChannelListItem['lastPost'] {
  return { id, sequence, text: getPostPreview(text), hasImage: image !== null };
}

export function addPostToChannelList(queryClient: QueryClient, post: Post): void {
  const { channelId, sequence } = post;
  updateLiveQuery<ChannelListItem[]>(queryClient, queryKeys.channelList(), channels =>
    channels.map(channel => {
      if (channel.id !== channelId || sequence <= (channel.lastPost?.sequence ?? 0)) return channel;
      return {
        ...channel,
        lastActivityAt: post.createdAt,
        lastPost: createLastPost(post, sequence),
        unreadCount: channel.role === 'owner' ? 0 : channel.unreadCount + 1,
      };
    }),
  );
}

export function updatePostInChannelList(queryClient: QueryClient, content: PostContent): void {
  updateLiveQuery<ChannelListItem[]>(queryClient, queryKeys.channelList(), channels =>
    channels.map(channel =>
      channel.lastPost?.id === content.id
        ? { ...channel, lastPost: createLastPost(content, channel.lastPost.sequence) }
        : channel,
    ),
  );
}

export function findChannelListItem(
  queryClient: QueryClient,
  channelId: string,
): ChannelListItem | undefined {
  return queryClient
    .getQueryData<ChannelListItem[]>(queryKeys.channelList())
    ?.find(channel => channel.id === channelId);
}
