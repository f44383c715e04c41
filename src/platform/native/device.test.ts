import { Platform } from 'react-native';

import { createDeviceAdapter } from './device';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'pt-PT' }, { languageTag: 'en-GB' }],
  uses24HourClock: () => true,
}));

afterEach(() => jest.restoreAllMocks());

test('uses the first preferred locale', () => {
  expect(createDeviceAdapter().locale).toBe('pt-PT');
});

test('names an iOS device by its type', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(createDeviceAdapter().name).toBe('iPhone');
});

test('names an Android device by its model', () => {
  const constants = { ...Platform.constants, Model: 'Pixel 9' };
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'constants', 'get').mockReturnValue(constants);

  expect(createDeviceAdapter().name).toBe('Pixel 9');
});
