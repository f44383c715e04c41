import type { AxiosInstance } from 'axios';
import { createContext, useContext } from 'react';

import type { StorageAdapter } from '../../platform/adapters';
import type { ConnectionStore } from '../api/connectionStore';
import type { AppSocket } from '../api/socketClient';
import type { Subscribe } from '../api/subscriptions';
import type { SessionStore } from './sessionStore';

/** Everything here except `sessionStore` is created anew when the signed-in account changes. */
export interface AccountServices {
  accountStorage: StorageAdapter;
  addSubscription: Subscribe;
  connectionStore: ConnectionStore;
  http: AxiosInstance;
  sessionStore: SessionStore;
  /** Never connects while signed out. */
  socket: AppSocket;
}

export const AccountContext = createContext<AccountServices | null>(null);

export function useAccountServices(): AccountServices {
  const services = useContext(AccountContext);
  if (!services) throw new Error('useAccountServices requires an AccountContext provider');
  return services;
}

export function useHttp(): AxiosInstance {
  return useAccountServices().http;
}
