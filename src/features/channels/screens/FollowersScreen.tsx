import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../../shared/components/Chip';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { BannedUserList } from '../components/BannedUserList';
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
            <View role="radiogroup" className="flex-row gap-2 px-5 pb-1">
              {FILTERS.map(filter => (
                <Chip
                  key={filter}
                  role="radio"
                  label={t(`followers.${filter}`)}
                  isChecked={filter === selectedFilter}
                  variant={filter === selectedFilter ? 'selected' : 'neutral'}
                  onPress={() => setSelectedFilter(filter)}
                />
              ))}
            </View>
            {selectedFilter === 'following' ? (
              <FollowerList channel={channel} />
            ) : (
              <BannedUserList channelId={channelId} />
            )}
          </>
        )}
      </OwnedChannelView>
    </Screen>
  );
}
