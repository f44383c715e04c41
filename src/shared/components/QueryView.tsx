import type { ReactNode } from 'react';

import { isTransientError } from '../api/apiError';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';

interface QueryResult<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): unknown;
}

interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Cached data stays visible while the server is unreachable, but not once it has refused. */
export function getShownData<Data>({ data, error }: QueryResult<Data>): Data | undefined {
  return error && !isTransientError(error) ? undefined : data;
}

export function QueryView<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryViewProps<Data>): ReactNode {
  const data = getShownData(query);
  if (data !== undefined) return children(data);
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}
