import type { LifecycleAdapter } from '../../src/platform/adapters';

function isInForeground(): boolean {
  return document.visibilityState === 'visible';
}

export function createLifecycleAdapter(): LifecycleAdapter {
  return {
    isInForeground,
    subscribeToForeground(listener) {
      const notifyListener = (): void => listener(isInForeground());
      document.addEventListener('visibilitychange', notifyListener);
      return () => document.removeEventListener('visibilitychange', notifyListener);
    },
  };
}
