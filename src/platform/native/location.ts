import Geolocation from '@react-native-community/geolocation';
import { type Coordinates, roundCoordinates } from '@samesky/contract';
import { Platform } from 'react-native';
import { check, PERMISSIONS, request } from 'react-native-permissions';

import type { LocationAdapter } from '../adapters';
import { createPermissionAdapter } from './permissions';

/** Android refreshes an approximate position only about every 10 minutes. */
const MAX_POSITION_AGE_MS = 15 * 60_000;

function getPosition(timeoutMs: number): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve(roundCoordinates({ lat: coords.latitude, lng: coords.longitude })),
      ({ message }) => reject(new Error(`getCurrentPosition failed: ${message}`)),
      { enableHighAccuracy: false, timeout: timeoutMs, maximumAge: MAX_POSITION_AGE_MS },
    );
  });
}

export function createLocationAdapter(): LocationAdapter {
  // The library's own request asks for precise location, and it cannot read the current status.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
    // The `playServices` provider ignores `timeout`.
    locationProvider: 'android',
  });
  const permission =
    Platform.OS === 'android'
      ? PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION
      : PERMISSIONS.IOS.LOCATION_WHEN_IN_USE;

  return {
    ...createPermissionAdapter({
      checkStatus: () => check(permission),
      requestStatus: () => request(permission),
    }),
    getPosition,
  };
}
