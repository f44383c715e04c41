import type { Channel } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { ChannelCover } from '../../../shared/components/Cover';
import { Text } from '../../../shared/components/Text';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { openUserSheet } from '../../profile';
import { ChannelTags } from './ChannelTags';
import { ExpandableText } from './ExpandableText';
import { FollowButton } from './FollowButton';
import { PinnedPost } from './PinnedPost';

const DESCRIPTION_EXCERPT_LENGTH = 140;

export function ChannelHeader({ channel }: { channel: Channel }): ReactElement {
  const { t } = useTranslation(['channels', 'common']);
  const navigation = useAppNavigation();

  return (
    <View className="gap-3.5 pb-4 pt-2">
      <View className="flex-row items-center gap-3">
        <ChannelCover channel={channel} size={68} />
        <View className="flex-1">
          <Text role="heading" variant="headline" numberOfLines={3}>
            {channel.name}
          </Text>
          <Pressable
            role="button"
            onPress={() => openUserSheet(channel.owner)}
            className="-my-3 self-start py-3.5 active:opacity-60"
          >
            <Text variant="meta" tone="muted">
              {t('channel.byOwner', { username: channel.owner.username })} ·{' '}
              {t('common:followerCount', { count: channel.followerCount })}
            </Text>
          </Pressable>
        </View>
      </View>
      {channel.description !== '' && (
        <ExpandableText text={channel.description} excerptLength={DESCRIPTION_EXCERPT_LENGTH} />
      )}
      <View className="flex-row items-center gap-3">
        <View className="flex-1 flex-row flex-wrap gap-2">
          <ChannelTags channel={channel} />
        </View>
        {channel.role === 'owner' ? (
          <Button
            label={t('channel.newPost')}
            icon="edit"
            size="medium"
            onPress={() => navigation.navigate('PostEditor', { channelId: channel.id })}
          />
        ) : (
          <FollowButton channel={channel} />
        )}
      </View>
      {channel.pinnedPostId !== null && <PinnedPost postId={channel.pinnedPostId} />}
    </View>
  );
}
