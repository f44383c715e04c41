import type { Page } from '@samesky/contract';
import type { InfiniteData } from '@tanstack/react-query';

/** The `useInfiniteQuery` options for any route that returns a `Page`. */
export const cursorPagination = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

export function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap(page => page.items);
}
