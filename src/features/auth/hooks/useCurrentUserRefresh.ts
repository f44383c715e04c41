import type { User } from '@samesky/contract';
import { useQuery, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryKeys } from '../../../shared/api/queryKeys';
import { useAccountServices } from '../../../shared/session/AccountContext';
import { fetchCurrentUser } from '../services/accountService';

/** Cancels a running fetch first, because its older response would overwrite `user`. */
export async function storeCurrentUser(queryClient: QueryClient, user: User): Promise<void> {
  await queryClient.cancelQueries({ queryKey: queryKeys.currentUser() });
  queryClient.setQueryData(queryKeys.currentUser(), user);
}

/** Copies the data of `queryKeys.currentUser` into the stored session whenever it changes. */
export function useCurrentUserRefresh(): void {
  const { http, sessionStore } = useAccountServices();
  const { data: user } = useQuery({
    queryKey: queryKeys.currentUser(),
    queryFn: () => fetchCurrentUser(http),
  });

  useEffect(() => {
    const { session, saveSession } = sessionStore.getState();
    if (user && session?.user.id === user.id) void saveSession({ ...session, user });
  }, [sessionStore, user]);
}
