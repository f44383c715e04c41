import type { DiscoverChannel } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { SectionTitle } from '../../../shared/components/SectionTitle';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { ChannelCard } from './ChannelCard';
import { EmptySectionCard } from './EmptySectionCard';

export function ChannelCarousel({ channels }: { channels: DiscoverChannel[] }): ReactElement {
  const { t } = useTranslation('discover');
  const navigation = useAppNavigation();

  if (channels.length === 0) {
    return (
      <View className="px-5">
        <SectionTitle title={t('sections.channels')} />
        <EmptySectionCard
          title={t('channels.emptyTitle')}
          message={t('channels.emptyMessage')}
          createLabel={t('channels.create')}
          onCreate={() => navigation.navigate('ChannelEditor')}
        />
      </View>
    );
  }

  return (
    <View>
      <View className="pl-5 pr-1">
        <SectionTitle
          title={t('sections.channels')}
          action={
            <Button
              label={t('channels.seeAll')}
              accessibilityLabel={t('channels.seeAllLabel')}
              variant="plain"
              size="small"
              onPress={() => navigation.navigate('AllChannels')}
            />
          }
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-3 px-5"
      >
        {channels.map(channel => (
          <ChannelCard key={channel.id} channel={channel} />
        ))}
      </ScrollView>
    </View>
  );
}
