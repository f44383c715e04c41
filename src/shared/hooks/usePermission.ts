import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { PermissionStatus } from '../../platform/adapters';
import { useAdapters } from '../../platform/AdaptersContext';

interface Permission {
  /** Undefined until it has been read. */
  status: PermissionStatus | undefined;
  requestPermission(): Promise<PermissionStatus>;
}

/** Reads the status again on each return to the foreground, such as from the system settings. */
export function usePermission(adapterName: 'camera' | 'location' | 'notifications'): Permission {
  const adapter = useAdapters()[adapterName];
  const queryClient = useQueryClient();
  const queryKey = ['permission', adapterName];
  const { data: status } = useQuery({
    queryKey,
    queryFn: () => adapter.getPermission(),
    refetchOnWindowFocus: 'always',
  });

  async function requestPermission(): Promise<PermissionStatus> {
    const newStatus = await adapter.requestPermission();
    queryClient.setQueryData(queryKey, newStatus);
    return newStatus;
  }

  return { status, requestPermission };
}
