import AsyncStorage from '@react-native-async-storage/async-storage';

import type { StorageAdapter } from '../adapters';

export function createStorageAdapter(): StorageAdapter {
  return {
    getItem: key => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    removeItem: key => AsyncStorage.removeItem(key),
    getAllKeys: () => AsyncStorage.getAllKeys(),
    // A phone runs one instance of the app, so no external change occurs.
    subscribeToExternalChanges: () => () => {},
  };
}
