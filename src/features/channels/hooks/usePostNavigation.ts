import type { Post } from '@samesky/contract';
import { useQueryClient } from '@tanstack/react-query';

import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { channelKeys } from '../services/channelKeys';

interface PostNavigation {
  openDiscussion(): void;
  openEditor(): void;
}

/** Hands `post` to the next screen through the cache, so that it shows at once, offline too. */
export function usePostNavigation(post: Post): PostNavigation {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const { id: postId, channelId } = post;

  return {
    openDiscussion() {
      queryClient.setQueryData(channelKeys.post(postId), post);
      navigation.navigate('PostDiscussion', { postId });
    },
    openEditor() {
      queryClient.setQueryData(channelKeys.post(postId), post);
      navigation.navigate('PostEditor', { channelId, postId });
    },
  };
}
