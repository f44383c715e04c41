import type { StorageAdapter } from '../../platform/adapters';

/**
 * The part of the device's storage that belongs to one account. It drops writes once
 * `isAccountCurrent` is false, so that a delayed write cannot outlive a sign-out.
 */
export function createAccountStorage(
  storage: StorageAdapter,
  userId: string,
  isAccountCurrent: () => boolean,
): StorageAdapter {
  const prefix = `account:${userId}:`;
  return {
    getItem: key => storage.getItem(prefix + key),
    async setItem(key, value) {
      if (isAccountCurrent()) await storage.setItem(prefix + key, value);
    },
    removeItem: key => storage.removeItem(prefix + key),
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
    },
    subscribeToExternalChanges: listener =>
      storage.subscribeToExternalChanges(key => {
        if (key.startsWith(prefix)) listener(key.slice(prefix.length));
      }),
  };
}
