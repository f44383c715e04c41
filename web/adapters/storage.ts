import type { StorageAdapter } from '../../src/platform/adapters';

export function createStorageAdapter(): StorageAdapter {
  return {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
    getAllKeys: async () => Object.keys(localStorage),
    subscribeToExternalChanges(listener) {
      function handleStorageEvent({ key, storageArea }: StorageEvent): void {
        if (storageArea === localStorage && key !== null) listener(key);
      }

      window.addEventListener('storage', handleStorageEvent);
      return () => window.removeEventListener('storage', handleStorageEvent);
    },
  };
}
