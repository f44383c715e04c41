import type { DiscoverChannel } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { IconButton } from '../../../shared/components/IconButton';
import { PagedList } from '../../../shared/components/PagedList';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { ChannelRow } from '../components/ChannelRow';
import { usePublicChannels } from '../hooks/usePublicChannels';

function renderChannel({ item }: { item: DiscoverChannel }): ReactElement {
  return (
    <View className="py-1.5">
      <ChannelRow channel={item} footerText={item.description} />
    </View>
  );
}

export function AllChannelsScreen(): ReactElement {
  const { t } = useTranslation('discover');
  const navigation = useAppNavigation();
  const channels = usePublicChannels();
  const openEditor = (): void => navigation.navigate('ChannelEditor');

  return (
    <Screen>
      <ScreenHeader
        title={t('sections.channels')}
        actions={
          <IconButton icon="add" accessibilityLabel={t('channels.create')} onPress={openEditor} />
        }
      />
      <PagedList
        query={channels}
        keyExtractor={channel => channel.id}
        renderItem={renderChannel}
        ListEmptyComponent={
          <EmptyState
            icon="campaign"
            title={t('channels.emptyTitle')}
            message={t('channels.emptyMessage')}
          >
            <Button label={t('channels.create')} icon="add" size="medium" onPress={openEditor} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
