import type { NetworkAdapter } from '../../src/platform/adapters';

export function createNetworkAdapter(): NetworkAdapter {
  return {
    subscribeToStatus(listener) {
      const notifyListener = (): void => listener(navigator.onLine);
      window.addEventListener('online', notifyListener);
      window.addEventListener('offline', notifyListener);
      notifyListener();
      return () => {
        window.removeEventListener('online', notifyListener);
        window.removeEventListener('offline', notifyListener);
      };
    },
  };
}
