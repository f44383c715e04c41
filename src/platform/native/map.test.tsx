import { fireEvent, render, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { createMapAdapter } from './map';
import { MarkerMap } from './MarkerMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: ({ children }: PropsWithChildren) => children,
  Marker: () => null,
}));

const MAP_PROPS = {
  center: { lat: 60, lng: 10 },
  radiusKm: 55.5,
  markers: [{ id: 'chat-1', title: 'Sunset', lat: 60.1, lng: 10.1 }],
  isInteractive: true,
};

test('has no map on Android without an API key', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(createMapAdapter(undefined).MapView).toBeNull();
});

test('has a map on Android with an API key', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(createMapAdapter('key').MapView).toBe(MarkerMap);
});

test('has a map on iOS without an API key', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(createMapAdapter(undefined).MapView).toBe(MarkerMap);
});

test('converts the radius to degrees at the latitude of the center', () => {
  render(<MarkerMap {...MAP_PROPS} />);

  expect(screen.UNSAFE_getByType(MapView).props.initialRegion).toEqual({
    latitude: 60,
    longitude: 10,
    latitudeDelta: 1,
    longitudeDelta: expect.closeTo(2),
  });
});

test('reports the id of a pressed marker', () => {
  const onMarkerPress = jest.fn();
  render(<MarkerMap {...MAP_PROPS} onMarkerPress={onMarkerPress} />);

  fireEvent.press(screen.UNSAFE_getByType(Marker));

  expect(onMarkerPress).toHaveBeenCalledWith('chat-1');
});
