import type { Page } from '@samesky/contract';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

/** The `useInfiniteQuery` options for any route that returns a `Page`. */
export const cursorPagination = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

export function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap(page => page.items);
}

/** A list reports its end only once, so a request during a refetch waits instead of being dropped. */
export async function loadNextPage(query: UseInfiniteQueryResult): Promise<void> {
  if (!query.hasNextPage) return;
  // Cancelling the refetch would lose the changes that it catches up on.
  if (query.isRefetching) await query.refetch({ cancelRefetch: false });
  await query.fetchNextPage({ cancelRefetch: false });
}
