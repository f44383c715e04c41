import { dehydrate, QueryClient } from '@tanstack/react-query';

import { OFFLINE_CACHE_MAX_LENGTH, serializeOfflineCache, shouldStoreQuery } from './offlineCache';

interface CachedQuery {
  name: string;
  data: unknown;
  offlineCache?: 'essential' | 'recent';
}

const LARGE_DATA = 'a'.repeat(OFFLINE_CACHE_MAX_LENGTH * 0.4);

/** Later entries of `queries` are the more recently updated ones. */
function storeQueries(queries: CachedQuery[]) {
  const queryClient = new QueryClient();
  queries.forEach(({ name, data, offlineCache }, index) => {
    queryClient.setQueryDefaults([name], { meta: { offlineCache } });
    queryClient.setQueryData([name], data, { updatedAt: index + 1 });
  });
  const clientState = dehydrate(queryClient, { shouldDehydrateQuery: shouldStoreQuery });
  const json = serializeOfflineCache({ clientState, timestamp: 0, buster: '' });
  const storedQueries: typeof clientState.queries = JSON.parse(json).clientState.queries;
  return Object.fromEntries(storedQueries.map(query => [query.queryKey[0], query.state.data]));
}

it('stores only the queries that ask for it', () => {
  const stored = storeQueries([
    { name: 'chatList', data: 1, offlineCache: 'essential' },
    { name: 'search', data: 2 },
  ]);

  expect(stored).toEqual({ chatList: 1 });
});

it('evicts the oldest recent query to stay within the size limit', () => {
  const stored = storeQueries([
    { name: 'chatList', data: LARGE_DATA, offlineCache: 'essential' },
    { name: 'olderChat', data: LARGE_DATA, offlineCache: 'recent' },
    { name: 'newerChat', data: LARGE_DATA, offlineCache: 'recent' },
  ]);

  expect(Object.keys(stored)).toEqual(['chatList', 'newerChat']);
});

it('stores only the first page of a paged query', () => {
  const data = { pages: ['first', 'second'], pageParams: [null, 'cursor'] };

  const stored = storeQueries([{ name: 'messages', data, offlineCache: 'recent' }]);

  expect(stored.messages).toEqual({ pages: ['first'], pageParams: [null] });
});
