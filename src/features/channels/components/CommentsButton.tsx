import type { Post } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar } from '../../../shared/components/Avatar';
import { Badge } from '../../../shared/components/Badge';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';

const AVATAR_COUNT_BESIDE_BADGE = 2;

/** A post's recent commenters, comment count and unread badge. */
export function CommentsButton({ post, onPress }: { post: Post; onPress(): void }): ReactElement {
  const { t } = useTranslation('channels');
  const { commentCount, unreadCommentCount } = post;
  const commenters = unreadCommentCount
    ? post.recentCommenters.slice(0, AVATAR_COUNT_BESIDE_BADGE)
    : post.recentCommenters;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-11 max-w-full flex-row items-center gap-1.5 active:opacity-60"
    >
      {commenters.length === 0 ? (
        <Icon name="chat-bubble-outline" size={18} tone="primary" />
      ) : (
        <View className="flex-row pl-1.5">
          {commenters.map(user => (
            <View key={user.id} className="-ml-2 rounded-full border-2 border-raised">
              <Avatar user={user} size={24} />
            </View>
          ))}
        </View>
      )}
      <Text variant="metaStrong" tone="primary" className="shrink">
        {commentCount === 0
          ? t('post.startDiscussion')
          : t('post.commentCount', { count: commentCount })}
      </Text>
      <Badge count={unreadCommentCount ?? 0} />
    </Pressable>
  );
}
