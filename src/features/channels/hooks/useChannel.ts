import type { Channel } from '@samesky/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '../../../shared/api/queryKeys';
import { useHttp } from '../../../shared/session/AccountContext';
import { fetchChannel } from '../services/channelService';

export function useChannel(channelId: string): UseQueryResult<Channel> {
  const http = useHttp();
  return useQuery({
    queryKey: queryKeys.channel(channelId),
    queryFn: () => fetchChannel(http, channelId),
    meta: { offlineCache: 'recent' },
  });
}
