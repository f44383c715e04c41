import type { Channel } from '@samesky/contract';
import { useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '../../../shared/api/queryKeys';
import { useSocketEvent } from '../../../shared/api/useSocketEvent';
import {
  evictChannel,
  invalidateChannel,
  invalidateChannelListings,
} from '../services/channelCache';
import {
  applyDiscussionChange,
  applyNewPost,
  applyPostDeletion,
  applyPostEdit,
  invalidatePostLists,
} from '../services/postCache';
import { useUnreadCommentRefresh } from './useUnreadCommentRefresh';

/** Applies channel and post events to the cache. Mounted once while signed in. */
export function useChannelEvents(): void {
  const queryClient = useQueryClient();

  useSocketEvent('post.new', post => applyNewPost(queryClient, post));
  useSocketEvent('post.updated', content => applyPostEdit(queryClient, content));
  useSocketEvent('post.deleted', event => applyPostDeletion(queryClient, event));
  useSocketEvent('discussion.updated', event => applyDiscussionChange(queryClient, event));
  useSocketEvent('block.updated', () => invalidatePostLists(queryClient));
  useUnreadCommentRefresh();

  useSocketEvent('channel.read', () =>
    queryClient.invalidateQueries({ queryKey: queryKeys.channelList() }),
  );

  useSocketEvent('channel.updated', ({ channelId }) => {
    void invalidateChannel(queryClient, channelId);
    void queryClient.invalidateQueries({ queryKey: queryKeys.channelList() });
  });

  useSocketEvent('channel.closed', ({ channelId, reason }) => {
    const channel = queryClient.getQueryData<Channel>(queryKeys.channel(channelId));
    const isFollowEnded = reason === 'left' || reason === 'removed';
    if (isFollowEnded && channel?.privacy === 'public')
      void invalidateChannel(queryClient, channelId);
    else evictChannel(queryClient, channelId);
    invalidateChannelListings(queryClient);
  });
}
