import type { ServerInfo } from '@samesky/contract';
import { useQuery } from '@tanstack/react-query';

import { useAdapters } from '../../platform/AdaptersContext';
import { useHttp } from '../session/AccountContext';
import { queryKeys } from './queryKeys';

/** Undefined until the first response. */
export function useServerInfo(): ServerInfo | undefined {
  const http = useHttp();
  return useQuery({
    queryKey: queryKeys.serverInfo(),
    queryFn: async () => (await http.get<ServerInfo>('/server-info')).data,
    meta: { offlineCache: 'essential' },
  }).data;
}

/** The URL to share for a path from `linkPaths`. */
export function usePublicUrl(path: string): string {
  const { serverUrl } = useAdapters();
  return (useServerInfo()?.publicUrl ?? serverUrl) + path;
}
