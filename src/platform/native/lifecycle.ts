import { AppState, type AppStateStatus } from 'react-native';

import type { LifecycleAdapter } from '../adapters';

/** iOS reports `inactive` while a system dialog covers the app, which is still visible. */
function isForegroundState(state: AppStateStatus): boolean {
  return state === 'active' || state === 'inactive';
}

export function createLifecycleAdapter(): LifecycleAdapter {
  return {
    isInForeground: () => isForegroundState(AppState.currentState),
    subscribeToForeground(listener) {
      let wasInForeground = isForegroundState(AppState.currentState);
      const subscription = AppState.addEventListener('change', state => {
        const isInForeground = isForegroundState(state);
        if (isInForeground === wasInForeground) return;
        wasInForeground = isInForeground;
        listener(isInForeground);
      });
      return () => subscription.remove();
    },
  };
}
