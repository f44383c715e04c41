import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BackButton } from '../../../shared/components/BackButton';
import { getShownData, QueryView } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { ChannelBackdrop } from '../components/ChannelBackdrop';
import { ChannelFeed } from '../components/ChannelFeed';
import { ChannelSkeleton } from '../components/ChannelSkeletons';
import { useChannel } from '../hooks/useChannel';
import { useChannelSubscription } from '../hooks/useChannelSubscription';
import { usePosts } from '../hooks/usePosts';

export function ChannelScreen({ route }: ScreenProps<'Channel'>): ReactElement {
  const { channelId } = route.params;
  const channelQuery = useChannel(channelId);
  const postsQuery = usePosts(channelId);
  useChannelSubscription(channelId);

  return (
    <Screen backdrop={<ChannelBackdrop />}>
      {!getShownData(channelQuery) && (
        <View className="flex-row px-5 py-2">
          <BackButton variant="overlay" />
        </View>
      )}
      <QueryView query={channelQuery} skeleton={<ChannelSkeleton />}>
        {channel => <ChannelFeed channel={channel} postsQuery={postsQuery} />}
      </QueryView>
    </Screen>
  );
}
