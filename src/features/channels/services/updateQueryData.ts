import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Applies `update` to a query's data, if it has any. A response that is on its way can predate the
 * change, so `update` is applied to that response too and must be idempotent.
 */
export function updateQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): void {
  function applyUpdate(): void {
    queryClient.setQueryData<Data>(queryKey, data => data && update(data));
  }

  applyUpdate();
  const filters = { queryKey, exact: true };
  if (queryClient.isFetching(filters) > 0) {
    // Without `cancelRefetch`, this waits for the running request and starts none.
    void queryClient.refetchQueries(filters, { cancelRefetch: false }).then(applyUpdate);
  }
}
