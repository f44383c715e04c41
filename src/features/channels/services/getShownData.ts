import { isTransientError } from '../../../shared/api/apiError';

/** The data that `QueryView` shows: none once the server has refused the query. */
export function getShownData<Data>({
  data,
  error,
}: {
  data: Data | undefined;
  error: Error | null;
}): Data | undefined {
  return error && !isTransientError(error) ? undefined : data;
}
