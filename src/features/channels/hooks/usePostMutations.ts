import type { Post } from '@samesky/contract';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../shared/components/Toast';
import { useHttp } from '../../../shared/session/AccountContext';
import { updateCachedChannel } from '../services/channelCache';
import { applyPostDeletion } from '../services/postCache';
import { deletePost, setPostPinned } from '../services/postService';

export function usePinPost(): UseMutationResult<void, Error, { post: Post; isPinned: boolean }> {
  const { t } = useTranslation('channels');
  const http = useHttp();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ post, isPinned }) => setPostPinned(http, post.id, isPinned),
    onSuccess(_result, { post, isPinned }) {
      updateCachedChannel(queryClient, post.channelId, { pinnedPostId: isPinned ? post.id : null });
      showToast(t(isPinned ? 'post.pinDone' : 'post.unpinDone'));
    },
  });
}

export function useDeletePost(): UseMutationResult<void, Error, Post> {
  const http = useHttp();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: post => deletePost(http, post.id),
    onSuccess: (_result, { id, channelId }) =>
      applyPostDeletion(queryClient, { channelId, postId: id }),
  });
}
