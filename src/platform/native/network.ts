import NetInfo from '@react-native-community/netinfo';

import type { NetworkAdapter } from '../adapters';

export function createNetworkAdapter(): NetworkAdapter {
  // The reachability probe polls a Google server; the socket already measures the backend.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the status is unknown.
    subscribeToStatus: listener =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
