import type { ReactNode } from 'react';

import { isTransientError } from '../api/apiError';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch(): unknown };
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Cached data stays visible while the server is unreachable, but not once it has refused. */
export function QueryView<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { data, error, refetch } = query;
  if (error && (data === undefined || !isTransientError(error))) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  return data === undefined ? skeleton : children(data);
}
