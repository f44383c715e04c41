import type { DiscoverChannel } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChannelCover } from '../../../shared/components/Cover';
import { Text } from '../../../shared/components/Text';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useFollowChannel } from '../../channels';
import { ListingRow } from './ListingRow';

interface ChannelRowProps {
  channel: Omit<DiscoverChannel, 'description'>;
  footerText: string;
}

export function ChannelRow({ channel, footerText }: ChannelRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const followChannel = useFollowChannel();
  const openChannel = (): void => navigation.navigate('Channel', { channelId: channel.id });

  return (
    <ListingRow
      listing={channel}
      renderCover={size => <ChannelCover channel={channel} size={size} />}
      countText={t('followerCount', { count: channel.followerCount })}
      footer={
        footerText !== '' && (
          <Text variant="meta" tone="muted" numberOfLines={1}>
            {footerText}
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
