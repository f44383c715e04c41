import { getPostPreview, type Post } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '../../../shared/components/Icon';
import { RemoteImage } from '../../../shared/components/RemoteImage';
import { Text } from '../../../shared/components/Text';
import { usePostNavigation } from '../hooks/usePostNavigation';
import { usePost } from '../hooks/usePosts';

function PinnedPostRow({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation('channels');
  const { openDiscussion } = usePostNavigation(post);
  return (
    <Pressable
      role="button"
      onPress={openDiscussion}
      className="flex-row items-center gap-3 rounded-card bg-primarySurface px-4 py-3 active:opacity-70"
    >
      <Icon name="push-pin" size={20} tone="primary" />
      <View className="flex-1">
        <Text variant="metaStrong" tone="primary">
          {t('post.pinned')}
        </Text>
        <Text numberOfLines={1}>{getPostPreview(post.text) || t('post.photo')}</Text>
      </View>
      {post.image && (
        <RemoteImage url={post.image.thumbnailUrl} className="h-10 w-10 rounded-xl bg-control" />
      )}
    </Pressable>
  );
}

/** Fetched on its own, because a pinned post can be older than the loaded pages. */
export function PinnedPost({ postId }: { postId: string }): ReactElement | null {
  const { data: post } = usePost(postId);
  return post ? <PinnedPostRow post={post} /> : null;
}
