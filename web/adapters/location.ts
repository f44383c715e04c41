import { roundCoordinates } from '@samesky/contract';

import type { LocationAdapter } from '../../src/platform/adapters';
import { createPermissionAdapter } from './permissions';

const MAX_POSITION_AGE_MS = 5 * 60_000;

function getCurrentPosition(timeoutMs: number): Promise<GeolocationPosition> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(resolve, reject, {
      timeout: timeoutMs,
      maximumAge: MAX_POSITION_AGE_MS,
    });
  });
}

async function requestLocationAccess(): Promise<boolean> {
  try {
    // The timeout starts after the user answers the prompt, and only the answer is needed.
    await getCurrentPosition(1);
    return true;
  } catch (error) {
    return error instanceof GeolocationPositionError && error.code !== error.PERMISSION_DENIED;
  }
}

export function createLocationAdapter(): LocationAdapter {
  return {
    ...createPermissionAdapter('geolocation', requestLocationAccess),
    async getPosition(timeoutMs) {
      const { coords } = await getCurrentPosition(timeoutMs);
      return roundCoordinates({ lat: coords.latitude, lng: coords.longitude });
    },
  };
}
