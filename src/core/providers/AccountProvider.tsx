import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { useAdapters } from '../../platform/AdaptersContext';
import { serializeOfflineCache, shouldStoreQuery } from '../../shared/api/offlineCache';
import { AccountContext } from '../../shared/session/AccountContext';
import type { SessionStore } from '../../shared/session/sessionStore';
import { createAccountServices } from './createAccountServices';
import { createQueryClient } from './createQueryClient';

/** Change this when a cached response changes shape. The cache is then fetched anew. */
const OFFLINE_CACHE_VERSION = '1';

interface AccountProviderProps {
  userId: string | null;
  sessionStore: SessionStore;
  children: ReactNode;
}

export function AccountProvider({
  userId,
  sessionStore,
  children,
}: AccountProviderProps): ReactElement {
  const adapters = useAdapters();
  const [services] = useState(() => createAccountServices(adapters, sessionStore, userId));
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => ({
    persister: createAsyncStoragePersister({
      storage: services.accountStorage,
      key: 'offlineCache',
      serialize: serializeOfflineCache,
    }),
    buster: OFFLINE_CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: shouldStoreQuery },
  }));

  useEffect(
    () =>
      adapters.lifecycle.subscribeToForeground(isInForeground =>
        focusManager.setFocused(isInForeground),
      ),
    [adapters],
  );

  return (
    <AccountContext value={services}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        {children}
      </PersistQueryClientProvider>
    </AccountContext>
  );
}
