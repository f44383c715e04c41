import type { Query, QueryClient, QueryFilters, QueryKey } from '@tanstack/react-query';

const updatesDuringFetch = new WeakMap<Query, (() => void)[]>();

function applyUpdate<Data>(query: Query, update: (data: Data) => Data): void {
  if (query.state.data === undefined) return;
  const data = update(query.state.data as Data);
  // `setQueryData` would also clear the error of a failed catch-up, and so hide a gap.
  if (data !== query.state.data) query.setState({ data });
}

function replayAfterFetch(queryClient: QueryClient, query: Query, replayUpdate: () => void): void {
  const earlierUpdates = updatesDuringFetch.get(query);
  if (earlierUpdates) {
    earlierUpdates.push(replayUpdate);
    return;
  }

  const updates = [replayUpdate];
  updatesDuringFetch.set(query, updates);
  const unsubscribe = queryClient.getQueryCache().subscribe(() => {
    if (query.state.fetchStatus !== 'idle') return;
    unsubscribe();
    updatesDuringFetch.delete(query);
    for (const runUpdate of updates) runUpdate();
  });
}

/**
 * Applies a socket event to every matching query. A response overwrites its query and can predate
 * the event, so `update` runs again when a running fetch ends, and must be idempotent.
 */
export function updateLiveQueries<Data>(
  queryClient: QueryClient,
  filters: QueryFilters,
  update: (data: Data) => Data,
): void {
  for (const query of queryClient.getQueryCache().findAll(filters)) {
    applyUpdate(query, update);
    if (query.state.fetchStatus !== 'idle') {
      replayAfterFetch(queryClient, query, () => applyUpdate(query, update));
    }
  }
}

export function updateLiveQuery<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): void {
  updateLiveQueries(queryClient, { queryKey, exact: true }, update);
}

/** Invalidation alone would reuse a first fetch that is in flight, which can predate the change. */
export async function restartQueries(
  queryClient: QueryClient,
  filters: QueryFilters,
): Promise<void> {
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
