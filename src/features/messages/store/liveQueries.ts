import type { Query, QueryClient, QueryFilters } from '@tanstack/react-query';

import type { Unsubscribe } from '../../../platform/adapters';

interface LiveQueries {
  /** Updates every matching query. `update` must be idempotent, as it can run twice. */
  updateQueries<Data>(filters: QueryFilters, update: (data: Data) => Data): void;
  startReplayingUpdates(): Unsubscribe;
}

/**
 * Applies socket events to cached queries. A response overwrites its query and can predate the
 * events that arrived while it was in flight, so those are applied again when the fetch ends.
 */
export function createLiveQueries(queryClient: QueryClient): LiveQueries {
  const queryCache = queryClient.getQueryCache();
  const updatesDuringFetch = new WeakMap<Query, (() => void)[]>();

  function applyUpdate<Data>(query: Query, update: (data: Data) => Data): void {
    if (query.state.data === undefined) return;
    const data = update(query.state.data as Data);
    // `setQueryData` would also clear the error of a failed catch-up, and so hide a gap.
    if (data !== query.state.data) query.setState({ data });
  }

  return {
    updateQueries(filters, update) {
      for (const query of queryCache.findAll(filters)) {
        applyUpdate(query, update);
        if (query.state.fetchStatus === 'idle') continue;
        const updates = updatesDuringFetch.get(query) ?? [];
        updates.push(() => applyUpdate(query, update));
        updatesDuringFetch.set(query, updates);
      }
    },

    startReplayingUpdates: () =>
      queryCache.subscribe(({ query }) => {
        const updates = updatesDuringFetch.get(query);
        if (!updates || query.state.fetchStatus !== 'idle') return;
        updatesDuringFetch.delete(query);
        for (const replayUpdate of updates) replayUpdate();
      }),
  };
}
