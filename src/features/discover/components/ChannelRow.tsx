import type { DiscoverChannel } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChannelCover } from '../../../shared/components/Cover';
import { Text } from '../../../shared/components/Text';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useFollowChannel } from '../../channels';
import { ListingRow } from './ListingRow';

interface ChannelRowProps {
  channel: DiscoverChannel;
  /** For a list that also holds chats. */
  showsKind?: boolean;
}

export function ChannelRow({ channel, showsKind = false }: ChannelRowProps): ReactElement {
  const { t } = useTranslation(['discover', 'common']);
  const navigation = useAppNavigation();
  const followChannel = useFollowChannel();
  const followerCount = t('common:followerCount', { count: channel.followerCount });
  const openChannel = (): void => navigation.navigate('Channel', { channelId: channel.id });

  return (
    <ListingRow
      listing={channel}
      renderCover={size => <ChannelCover channel={channel} size={size} />}
      details={showsKind ? [t('row.channel'), followerCount] : [followerCount]}
      footer={
        channel.description !== '' && (
          <Text variant="meta" tone="muted" numberOfLines={1}>
            {channel.description}
          </Text>
        )
      }
      joinAction="follow"
      isJoining={followChannel.isPending}
      onJoin={() => followChannel.mutate({ channelId: channel.id }, { onSuccess: openChannel })}
      onOpen={openChannel}
    />
  );
}
