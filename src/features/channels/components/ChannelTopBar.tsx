import type { Channel } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { BackButton } from '../../../shared/components/BackButton';
import { IconButton } from '../../../shared/components/IconButton';
import { Text } from '../../../shared/components/Text';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useChannelSharing } from '../hooks/useChannelSharing';

interface ChannelTopBarProps {
  channel: Channel;
  /** Set once the channel's header has scrolled away. */
  showsName: boolean;
  onNamePress(): void;
}

export function ChannelTopBar({
  channel,
  showsName,
  onNamePress,
}: ChannelTopBarProps): ReactElement {
  const { t } = useTranslation('channels');
  const navigation = useAppNavigation();
  const shareChannel = useChannelSharing(channel);

  return (
    <View className="flex-row items-center gap-2 px-5 py-2">
      <BackButton variant="overlay" />
      <View className="flex-1">
        {showsName && (
          <Animated.View entering={FadeIn}>
            <Pressable
              role="button"
              accessibilityHint={t('channel.scrollToTop')}
              onPress={() => onNamePress()}
              className="min-h-11 justify-center px-1 active:opacity-60"
            >
              <Text variant="section" numberOfLines={1}>
                {channel.name}
              </Text>
            </Pressable>
          </Animated.View>
        )}
      </View>
      {shareChannel && (
        <IconButton
          icon="ios-share"
          variant="overlay"
          accessibilityLabel={t('channel.share')}
          onPress={shareChannel}
        />
      )}
      <IconButton
        icon="more-horiz"
        variant="overlay"
        accessibilityLabel={t('settings.title')}
        onPress={() => navigation.navigate('ChannelSettings', { channelId: channel.id })}
      />
    </View>
  );
}
