import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips } from '../../../shared/components/FilterChips';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { BanList } from '../../moderation';
import { openUserSheet } from '../../profile';
import { FollowerList } from '../components/FollowerList';
import { OwnedChannelView } from '../components/OwnedChannelView';
import { useChannel } from '../hooks/useChannel';

const FILTERS = ['following', 'banned'] as const;

export function FollowersScreen({ route }: ScreenProps<'Followers'>): ReactElement {
  const { channelId } = route.params;
  const { t } = useTranslation('channels');
  const channelName = useChannel(channelId).data?.name;
  const [selectedFilter, setSelectedFilter] = useState<(typeof FILTERS)[number]>('following');

  return (
    <Screen>
      <ScreenHeader title={t('followers.title')} subtitle={channelName} />
      <OwnedChannelView channelId={channelId}>
        {channel => (
          <>
            <FilterChips
              options={FILTERS.map(value => ({ value, label: t(`followers.${value}`) }))}
              value={selectedFilter}
              onChange={setSelectedFilter}
            />
            {selectedFilter === 'following' ? (
              <FollowerList channel={channel} />
            ) : (
              <BanList scope={{ kind: 'channel', id: channelId }} onSelect={openUserSheet} />
            )}
          </>
        )}
      </OwnedChannelView>
    </Screen>
  );
}
