import { Platform } from 'react-native';

import type { MapAdapter } from '../adapters';
import { MarkerMap } from './MarkerMap';

/** iOS uses Apple Maps. On Android, mounting Google Maps without an API key crashes the app. */
export function createMapAdapter(googleMapsApiKey: string | undefined): MapAdapter {
  return { MapView: Platform.OS === 'android' && !googleMapsApiKey ? null : MarkerMap };
}
