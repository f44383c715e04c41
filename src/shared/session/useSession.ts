import type { User } from '@samesky/contract';
import { useStore } from 'zustand';

import { useAccountServices } from './AccountContext';

/** For screens that also open while signed out. */
export function useOptionalUser(): User | null {
  return useStore(useAccountServices().sessionStore, state => state.session?.user ?? null);
}

export function useCurrentUser(): User {
  const user = useOptionalUser();
  if (!user) throw new Error('useCurrentUser was called while signed out');
  return user;
}
