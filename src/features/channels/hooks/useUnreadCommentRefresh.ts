import type { Post } from '@samesky/contract';
import { useQueryClient } from '@tanstack/react-query';
import { noop, throttle } from 'es-toolkit/function';
import { useEffect, useMemo, useState } from 'react';

import { useSocketEvent } from '../../../shared/api/useSocketEvent';
import { useHttp } from '../../../shared/session/AccountContext';
import { applyDiscussionChange, findListedPost } from '../services/postCache';
import { fetchPost } from '../services/postService';

const REFRESH_INTERVAL_MS = 1000;

/**
 * Keeps `unreadCommentCount` current. Only the server can count it, so a post is fetched again
 * when it gains comments or they are read, but only for the owner and for its commenters.
 */
export function useUnreadCommentRefresh(): void {
  const http = useHttp();
  const queryClient = useQueryClient();
  const [stalePostIds] = useState(() => new Set<string>());

  const refreshStalePosts = useMemo(() => {
    function applyPost(post: Post): void {
      const {
        id,
        channelId,
        commentCount,
        recentCommenters,
        discussionVersion,
        unreadCommentCount,
      } = post;
      applyDiscussionChange(queryClient, {
        postId: id,
        channelId,
        commentCount,
        recentCommenters,
        discussionVersion,
        unreadCommentCount,
      });
    }
    return throttle(() => {
      // After a failure, the next event or the refetch after a reconnect corrects the count.
      stalePostIds.forEach(postId => fetchPost(http, postId).then(applyPost, noop));
      stalePostIds.clear();
    }, REFRESH_INTERVAL_MS);
  }, [http, queryClient, stalePostIds]);
  useEffect(() => refreshStalePosts.cancel, [refreshStalePosts]);

  function refreshListedPost(isMatch: (post: Post) => boolean): void {
    const post = findListedPost(queryClient, isMatch);
    if (!post) return;
    stalePostIds.add(post.id);
    refreshStalePosts();
  }

  useSocketEvent('discussion.updated', ({ postId }) =>
    refreshListedPost(post => post.id === postId && post.unreadCommentCount !== null),
  );
  useSocketEvent('chat.read', ({ chatId }) =>
    refreshListedPost(post => post.discussionChatId === chatId),
  );
}
