import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { FilterChips } from '../../../shared/components/FilterChips';
import { QueryView } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { SearchField } from '../../../shared/components/SearchField';
import { TabHeader } from '../../../shared/components/TabHeader';
import { usePullToRefresh } from '../../../shared/hooks/usePullToRefresh';
import { useToday } from '../../../shared/hooks/useToday';
import { useTabBarClearance } from '../../../shared/navigation/insets';
import { ConversationRow } from '../components/ConversationRow';
import { CreateButton } from '../components/CreateButton';
import { DmRequestsRow } from '../components/DmRequestsRow';
import { NoConversations } from '../components/NoConversations';
import { useConversations } from '../hooks/useConversations';
import {
  CONVERSATION_FILTERS,
  selectConversations,
  type ConversationFilter,
} from '../services/conversations';

/** A shorter list is quicker to scan than to search. */
const SEARCHABLE_MIN_COUNT = 15;

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation('chats');
  const [filter, setFilter] = useState<ConversationFilter>('all');
  const [searchText, setSearchText] = useState('');
  const conversationsQuery = useConversations();
  const refreshControl = usePullToRefresh(conversationsQuery.refetch);
  const tabBarClearance = useTabBarClearance();
  const today = useToday();
  const isSearching = searchText !== '';
  const isSearchable = (conversationsQuery.data?.length ?? 0) >= SEARCHABLE_MIN_COUNT;

  return (
    <Screen>
      <TabHeader title={t('list.title')} actions={<CreateButton />} />
      {(isSearchable || isSearching) && (
        <View className="px-5 pb-2">
          <SearchField
            value={searchText}
            placeholder={t('list.search')}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <FilterChips
        options={CONVERSATION_FILTERS.map(value => ({ value, label: t(`list.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      <QueryView query={conversationsQuery}>
        {conversations => (
          <FlatList
            // Each filter starts at the top of its list.
            key={filter}
            data={selectConversations(conversations, filter, searchText)}
            keyExtractor={conversation => conversation.id}
            renderItem={({ item }) => <ConversationRow conversation={item} today={today} />}
            ListHeaderComponent={<DmRequestsRow filter={filter} />}
            ListEmptyComponent={<NoConversations filter={filter} isSearching={isSearching} />}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={{ flexGrow: 1, paddingBottom: tabBarClearance }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
