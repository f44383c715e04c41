import { useFocusEffect } from '@react-navigation/native';
import type { Coordinates, DiscoverResults } from '@samesky/contract';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit/predicate';
import { useCallback, useEffect } from 'react';

import { queryKeys } from '../../../shared/api/queryKeys';
import { useHttp } from '../../../shared/session/AccountContext';
import { usePosition } from '../../location';
import { fetchDiscoverResults } from '../services/discoverService';

const REFRESH_INTERVAL_MS = 5 * 60_000;

/** Omits the position, so that the stored lists remain when the user moves while offline. */
const OVERVIEW_QUERY_KEY = [...queryKeys.discover(), 'overview'];

interface Overview extends DiscoverResults {
  /** The position for which the lists were fetched. */
  position: Coordinates | null;
}

/** Discover's lists without a search. */
export function useOverview(): UseQueryResult<Overview> {
  const http = useHttp();
  const queryClient = useQueryClient();
  const { position } = usePosition();
  const query = useQuery({
    queryKey: OVERVIEW_QUERY_KEY,
    queryFn: async () => ({
      ...(await fetchDiscoverResults(http, { ...position })),
      position: position ?? null,
    }),
    enabled: position !== undefined,
    refetchInterval: REFRESH_INTERVAL_MS,
    meta: { offlineCache: 'essential' },
  });

  const { data, refetch } = query;
  useEffect(() => {
    if (data && position !== undefined && !isEqual(data.position, position)) void refetch();
  }, [data, position, refetch]);

  useFocusEffect(
    useCallback(() => {
      const filters = { queryKey: OVERVIEW_QUERY_KEY, stale: true };
      void queryClient.refetchQueries(filters, { cancelRefetch: false });
    }, [queryClient]),
  );

  return query;
}
