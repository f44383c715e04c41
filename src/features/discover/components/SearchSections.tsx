import { labelSchema } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { QueryView } from '../../../shared/components/QueryView';
import { SectionTitle } from '../../../shared/components/SectionTitle';
import { useTabBarClearance } from '../../../shared/navigation/insets';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSearchResults } from '../hooks/useSearchResults';
import { ChannelRow } from './ChannelRow';
import { ChatSection } from './ChatSection';
import { SectionScrollView } from './SectionScrollView';

function NoResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation('discover');
  const navigation = useAppNavigation();
  const topic = labelSchema.safeParse(query).data;

  return (
    <EmptyState
      icon="search"
      title={t('search.emptyTitle', { query })}
      message={t('search.emptyMessage')}
    >
      <Button
        label={t('createChat')}
        icon="add"
        size="medium"
        onPress={() => navigation.navigate('ChatEditor', { topic })}
      />
    </EmptyState>
  );
}

export function SearchSections({ searchText }: { searchText: string }): ReactElement {
  const { t } = useTranslation('discover');
  const results = useSearchResults(searchText);
  const bottomInset = useTabBarClearance();

  // The key resets the scroll position for each new list of results.
  return (
    <SectionScrollView
      key={results.data?.query}
      bottomInset={bottomInset}
      refetch={results.refetch}
    >
      <QueryView query={results}>
        {({ query, chats, channels }) => (
          <>
            {chats.length === 0 && channels.length === 0 && <NoResults query={query} />}
            <ChatSection title={t('sections.chats')} chats={chats} />
            {channels.length > 0 && (
              <View className="px-5">
                <SectionTitle title={t('sections.channels')} />
                <View className="gap-3">
                  {channels.map(channel => (
                    <ChannelRow
                      key={channel.id}
                      channel={channel}
                      footerText={channel.description}
                    />
                  ))}
                </View>
              </View>
            )}
          </>
        )}
      </QueryView>
    </SectionScrollView>
  );
}
