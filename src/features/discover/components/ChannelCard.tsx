import type { DiscoverChannel } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Gradient } from '../../../shared/components/Gradient';
import { Icon } from '../../../shared/components/Icon';
import { RemoteImage } from '../../../shared/components/RemoteImage';
import { Text } from '../../../shared/components/Text';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { getCoverAppearance } from '../../../shared/theme/appearance';

export function ChannelCard({ channel }: { channel: DiscoverChannel }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { icon, gradient } = getCoverAppearance('channel', channel.tag ? [channel.tag] : []);

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Channel', { channelId: channel.id })}
      className="w-[156px] rounded-card bg-card p-1.5 active:opacity-60"
    >
      <View
        aria-hidden
        className="h-[100px] items-center justify-center overflow-hidden rounded-cover"
      >
        <Gradient colors={gradient} direction="diagonal" />
        <Icon name={icon} size={40} tone="white" />
        {channel.imageUrl !== null && (
          <RemoteImage url={channel.imageUrl} className="absolute inset-0" />
        )}
      </View>
      <View className="px-2 pb-1.5 pt-2">
        <Text variant="row" numberOfLines={1}>
          {channel.name}
        </Text>
        <Text variant="meta" tone="muted">
          {t('followerCount', { count: channel.followerCount })}
        </Text>
      </View>
    </Pressable>
  );
}
