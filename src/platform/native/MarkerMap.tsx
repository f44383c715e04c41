import type { Coordinates } from '@samesky/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';

import type { MapViewProps } from '../adapters';
import googleMapStyle from './googleMapStyle.json';

const KM_PER_LATITUDE_DEGREE = 111;

function getRegion({ lat, lng }: Coordinates, radiusKm: number): Region {
  const latitudeDelta = (2 * radiusKm) / KM_PER_LATITUDE_DEGREE;
  const longitudeDelta = Math.min(180, latitudeDelta / Math.cos((lat * Math.PI) / 180));
  return { latitude: lat, longitude: lng, latitudeDelta, longitudeDelta };
}

export function MarkerMap({
  center,
  radiusKm,
  markers,
  isInteractive,
  onMarkerPress,
}: MapViewProps): ReactElement {
  const acceptsTouches = isInteractive || onMarkerPress !== undefined;
  return (
    <View style={StyleSheet.absoluteFill} pointerEvents={acceptsTouches ? 'auto' : 'none'}>
      <MapView
        // `initialRegion` is read once, and a controlled `region` would undo the user's panning.
        key={`${center.lat},${center.lng},${radiusKm}`}
        initialRegion={getRegion(center, radiusKm)}
        style={StyleSheet.absoluteFill}
        userInterfaceStyle="dark"
        customMapStyle={googleMapStyle}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
      >
        {markers.map(marker => (
          <Marker
            key={marker.id}
            coordinate={{ latitude: marker.lat, longitude: marker.lng }}
            title={marker.title}
            onPress={() => onMarkerPress?.(marker.id)}
          />
        ))}
      </MapView>
    </View>
  );
}
