import type { DiscoverChannel, Page } from '@samesky/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit/array';

import { cursorPagination, flattenPages } from '../../../shared/api/pagination';
import { queryKeys } from '../../../shared/api/queryKeys';
import { useHttp } from '../../../shared/session/AccountContext';
import { usePosition } from '../../location';
import { fetchPublicChannels } from '../services/discoverService';

/** A channel that loses followers between two requests can be on both pages. */
function listUniqueChannels(data: InfiniteData<Page<DiscoverChannel>>): DiscoverChannel[] {
  return uniqBy(flattenPages(data), channel => channel.id);
}

export function usePublicChannels(): UseInfiniteQueryResult<DiscoverChannel[]> {
  const http = useHttp();
  const { position } = usePosition();

  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: [...queryKeys.discover(), 'channels', position],
    queryFn: ({ pageParam }) => fetchPublicChannels(http, { ...position, cursor: pageParam }),
    select: listUniqueChannels,
    enabled: position !== undefined,
    placeholderData: keepPreviousData,
    meta: { offlineCache: 'recent' },
  });
}
