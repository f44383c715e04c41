import { useStore } from 'zustand';

import { useAccountServices } from '../session/AccountContext';

export function useIsOffline(): boolean {
  return useStore(useAccountServices().connectionStore, state => state.isOffline);
}
