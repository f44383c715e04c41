import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { getLocales, uses24HourClock } from 'react-native-localize';

import type { DeviceAdapter } from '../adapters';

function getDeviceName(): string {
  if (Platform.OS === 'android') return Platform.constants.Model;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export function createDeviceAdapter(): DeviceAdapter {
  return {
    name: getDeviceName(),
    locale: getLocales()[0]?.languageTag ?? 'en',
    uses24HourClock: uses24HourClock(),
    createUuid: randomUUID,
  };
}
