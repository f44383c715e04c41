import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryKeys } from '../../../shared/api/queryKeys';
import { useAccountServices } from '../../../shared/session/AccountContext';
import { fetchCurrentUser } from '../services/accountService';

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
