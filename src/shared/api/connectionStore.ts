import { createStore, type StoreApi } from 'zustand';

/**
 * `isOffline` follows the latest evidence: a request's outcome, the socket or the system. It
 * drives the banner only. Requests are attempted whatever it says.
 */
export type ConnectionStore = StoreApi<{ isOffline: boolean }>;

export function createConnectionStore(): ConnectionStore {
  return createStore<{ isOffline: boolean }>(() => ({ isOffline: false }));
}
