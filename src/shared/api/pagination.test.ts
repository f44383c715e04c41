import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';

import { cursorPagination, flattenPages, loadNextPage } from './pagination';

it('loads the next page after a refetch that was running', async () => {
  const observer = new InfiniteQueryObserver(new QueryClient(), {
    ...cursorPagination,
    queryKey: ['items'],
    queryFn: async ({ pageParam }) =>
      pageParam ? { items: [2], nextCursor: null } : { items: [1], nextCursor: 'second' },
    select: flattenPages<number>,
  });
  await observer.refetch();
  const unsubscribe = observer.subscribe(() => {});
  void observer.refetch();

  await loadNextPage(observer.getCurrentResult());

  expect(observer.getCurrentResult().data).toEqual([1, 2]);
  unsubscribe();
});
