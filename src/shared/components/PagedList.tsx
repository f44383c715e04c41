import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, type FlatListProps } from 'react-native';

import { loadNextPage } from '../api/pagination';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useBottomInset } from '../navigation/insets';
import { colors, SCREEN_MARGIN } from '../theme/tokens';
import { Button } from './Button';
import { QueryView } from './QueryView';

interface PagedListProps<Item> extends Omit<FlatListProps<Item>, 'data'> {
  /** An infinite query with `select: flattenPages`. */
  query: UseInfiniteQueryResult<Item[]>;
}

export function NextPageStatus({ query }: { query: UseInfiniteQueryResult }): ReactElement | null {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label={t('loading')} color={colors.primary} className="py-4" />;
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <Button label={t('loadMore')} variant="plain" size="medium" onPress={query.fetchNextPage} />
  );
}

export function PagedList<Item>({ query, ...listProps }: PagedListProps<Item>): ReactElement {
  const refreshControl = usePullToRefresh(query.refetch);
  const bottomInset = useBottomInset();

  return (
    <QueryView query={query}>
      {items => (
        // In a browser, FlashList can throw when its last row is removed while it is measured.
        <FlatList
          data={items}
          onEndReached={() => loadNextPage(query)}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{
            flexGrow: 1,
            paddingHorizontal: SCREEN_MARGIN,
            paddingBottom: bottomInset,
          }}
          ListFooterComponent={<NextPageStatus query={query} />}
          {...listProps}
        />
      )}
    </QueryView>
  );
}
