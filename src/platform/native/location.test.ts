import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { check, request } from 'react-native-permissions';

import { createLocationAdapter } from './location';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
}));

const COARSE_PERMISSION = 'android.permission.ACCESS_COARSE_LOCATION';
const getCurrentPosition = jest.mocked(Geolocation.getCurrentPosition);

test('treats approximate-only location on Android as granted', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .mocked(check)
    .mockImplementation(async name => (name === COARSE_PERMISSION ? 'granted' : 'denied'));

  expect(await createLocationAdapter().getPermission()).toBe('granted');
});

test.each([
  ['android', COARSE_PERMISSION],
  ['ios', 'ios.permission.LOCATION_WHEN_IN_USE'],
] as const)('on %s, requests %s', async (platform, expectedPermission) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createLocationAdapter().requestPermission();

  expect(request).toHaveBeenLastCalledWith(expectedPermission);
});

test('rounds the position to 0.01 degrees', async () => {
  const response = { coords: { latitude: 38.72231, longitude: -9.13934 } } as GeolocationResponse;
  getCurrentPosition.mockImplementation(onSuccess => onSuccess(response));

  expect(await createLocationAdapter().getPosition(5000)).toEqual({ lat: 38.72, lng: -9.14 });
});

test('rejects when timeoutMs elapses', async () => {
  getCurrentPosition.mockImplementation((_onSuccess, onError, options) =>
    onError?.({ message: `timed out after ${options?.timeout} ms` } as GeolocationError),
  );

  await expect(createLocationAdapter().getPosition(5000)).rejects.toThrow('after 5000 ms');
});
