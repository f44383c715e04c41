import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetworkAdapter } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkAdapter().subscribeToStatus(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('disables the reachability probe', () => {
  createNetworkAdapter();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});
