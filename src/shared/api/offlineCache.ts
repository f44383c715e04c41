import type { DehydratedState, InfiniteData, Query } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

declare module '@tanstack/react-query' {
  interface Register {
    /** `offlineCache` stores a query on the device. `recent` ones are evicted first. */
    queryMeta: { offlineCache?: 'essential' | 'recent' };
    /** A failed mutation shows a toast, unless its screen shows the error itself. */
    mutationMeta: { showsOwnError?: boolean };
  }
}

/** Android's AsyncStorage cannot read a row over 2 MB, and a character takes up to 3 bytes. */
export const OFFLINE_CACHE_MAX_LENGTH = 600_000;

type StoredQuery = DehydratedState['queries'][number];

export function shouldStoreQuery(query: Query): boolean {
  return query.meta?.offlineCache !== undefined && query.state.data !== undefined;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps the first page only, and drops the error of a failed refetch. */
function compactQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isInfiniteData(data)
        ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
        : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

function compareByPriority(first: StoredQuery, second: StoredQuery): number {
  if (first.meta?.offlineCache === second.meta?.offlineCache) {
    return second.state.dataUpdatedAt - first.state.dataUpdatedAt;
  }
  return first.meta?.offlineCache === 'essential' ? -1 : 1;
}

export function serializeOfflineCache(client: PersistedClient): string {
  const queries: StoredQuery[] = [];
  let totalLength = 0;
  for (const query of client.clientState.queries.map(compactQuery).sort(compareByPriority)) {
    const { length } = JSON.stringify(query);
    if (totalLength + length > OFFLINE_CACHE_MAX_LENGTH) continue;
    queries.push(query);
    totalLength += length;
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}
