import { roundCoordinates, type Coordinates } from '@samesky/contract';

import type { LocationAdapter } from '../../platform/adapters';

const POSITION_TIMEOUT_MS = 10_000;

/** The only way in which features read the position, so that an exact one never leaves the device. */
export async function findCoarsePosition(location: LocationAdapter): Promise<Coordinates | null> {
  try {
    return roundCoordinates(await location.getPosition(POSITION_TIMEOUT_MS));
  } catch {
    return null;
  }
}
