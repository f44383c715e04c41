import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useBottomInset } from '../navigation/insets';
import { colors, SCREEN_MARGIN } from '../theme/tokens';
import { Button } from './Button';
import { QueryView } from './QueryView';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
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

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <QueryView query={query}>
      {items => (
        <FlashList
          data={items}
          onEndReached={loadNextPage}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: bottomInset }}
          ListFooterComponent={<NextPageStatus query={query} />}
          {...listProps}
        />
      )}
    </QueryView>
  );
}
