import type { Post } from '@samesky/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useAdapters } from '../../../platform/AdaptersContext';
import { Card } from '../../../shared/components/Card';
import { IconButton } from '../../../shared/components/IconButton';
import { usePostNavigation } from '../hooks/usePostNavigation';
import { CommentsButton } from './CommentsButton';
import { ExpandableText } from './ExpandableText';
import { PostImage } from './PostImage';
import { PostTimestamp } from './PostTimestamp';

const EXCERPT_LENGTH = 160;

interface PostCardProps {
  post: Post;
  onOpenOptions(postId: string): void;
}

export const PostCard = memo(function PostCard({
  post,
  onOpenOptions,
}: PostCardProps): ReactElement {
  const { t } = useTranslation('channels');
  const { haptics } = useAdapters();
  const { openDiscussion } = usePostNavigation(post);

  function handleLongPress(): void {
    haptics.playEffect('impact');
    onOpenOptions(post.id);
  }

  return (
    <Card testID="post" className="mb-3">
      {/* Not an accessibility element, which would hide its links. The footer has buttons. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={openDiscussion}
        onLongPress={handleLongPress}
        className="active:opacity-80"
      >
        {post.image && (
          <View className="px-2 pt-2">
            <PostImage image={post.image} />
          </View>
        )}
        {post.text !== '' && (
          <View className="px-4 pt-3.5">
            <ExpandableText text={post.text} excerptLength={EXCERPT_LENGTH} />
          </View>
        )}
      </Pressable>
      <View className="flex-row flex-wrap items-center gap-x-1 pb-1 pl-4 pr-0.5">
        <CommentsButton post={post} onPress={openDiscussion} />
        <View className="ml-auto flex-row items-center">
          <View className="items-end">
            <PostTimestamp post={post} />
          </View>
          <IconButton
            icon="more-horiz"
            tone="muted"
            accessibilityLabel={t('post.options')}
            onPress={() => onOpenOptions(post.id)}
          />
        </View>
      </View>
    </Card>
  );
});
