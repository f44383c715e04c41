import type { ChannelListItem } from '@samesky/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '../../../shared/api/queryKeys';
import { useHttp } from '../../../shared/session/AccountContext';
import { fetchChannelList } from '../services/channelService';

/** All owned and followed channels, in no fixed order, kept live and cached offline. */
export function useChannelList(): UseQueryResult<ChannelListItem[]> {
  const http = useHttp();
  return useQuery({
    queryKey: queryKeys.channelList(),
    queryFn: () => fetchChannelList(http),
    meta: { offlineCache: 'essential' },
  });
}
