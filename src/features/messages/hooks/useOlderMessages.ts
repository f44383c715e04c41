import { useEffect, useState } from 'react';

import type { HistoryQuery } from './useHistory';

/**
 * Returns a function that loads the next older page. The list reports its top only once, so a
 * request that is made during another fetch waits for that fetch instead of being dropped.
 */
export function useOlderMessages({
  fetchNextPage,
  hasNextPage,
  isFetching,
  isRefetchError,
}: HistoryQuery): () => void {
  const [isRequested, setIsRequested] = useState(false);

  useEffect(() => {
    if (!isRequested || isFetching || isRefetchError) return;
    setIsRequested(false);
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [fetchNextPage, hasNextPage, isFetching, isRefetchError, isRequested]);

  return () => setIsRequested(true);
}
