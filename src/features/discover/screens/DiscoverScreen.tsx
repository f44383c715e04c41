import { SEARCH_QUERY_MAX_LENGTH } from '@samesky/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../shared/components/IconButton';
import { Screen } from '../../../shared/components/Screen';
import { SearchField } from '../../../shared/components/SearchField';
import { TabHeader } from '../../../shared/components/TabHeader';
import { useDebouncedValue } from '../../../shared/hooks/useDebouncedValue';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { OverviewSections } from '../components/OverviewSections';
import { SearchSections } from '../components/SearchSections';

export function DiscoverScreen(): ReactElement {
  const { t } = useTranslation('discover');
  const navigation = useAppNavigation();
  const [input, setInput] = useState('');
  const searchText = useDebouncedValue(input.trim());
  const isSearching = input !== '' && searchText !== '';

  return (
    <Screen>
      <TabHeader
        title={t('title')}
        actions={
          <IconButton
            icon="map"
            variant="filled"
            accessibilityLabel={t('map.open')}
            onPress={() => navigation.navigate('NearbyMap')}
          />
        }
      />
      <View className="px-5 pb-2">
        <SearchField
          value={input}
          placeholder={t('search.placeholder')}
          maxLength={SEARCH_QUERY_MAX_LENGTH}
          onChangeText={setInput}
        />
      </View>
      {isSearching ? <SearchSections searchText={searchText} /> : <OverviewSections />}
    </Screen>
  );
}
