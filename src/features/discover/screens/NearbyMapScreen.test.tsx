import { fireEventAsync, screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';

import { pressButton } from '../../../../test/app/interactions';
import { createTestDevice, type TestDevice } from '../../../../test/app/testDevice';
import { setUpTestBackend } from '../../../../test/backend/testBackend';
import { createTestChat } from '../../../../test/factories/chats';
import { createTestUser } from '../../../../test/factories/users';
import type { MapViewProps } from '../../../platform/adapters';

const backend = setUpTestBackend();
let device: TestDevice;

function FakeMapView({ markers, onMarkerPress }: MapViewProps) {
  return markers.map(({ id, title, lat, lng }) => (
    <Pressable
      key={id}
      role="button"
      aria-label={`${title} at ${lat}, ${lng}`}
      onPress={() => onMarkerPress?.(id)}
    />
  ));
}

beforeEach(async () => {
  const creator = await createTestUser(backend);
  await createTestChat(creator, { name: 'Derby night', lat: 38.75, lng: -9.18 });
  await createTestChat(creator, { name: 'Dog walkers', lat: 38.7, lng: -9.1 });
  device = await createTestDevice(backend, await createTestUser(backend));
  device.location.permission.status = 'granted';
});

async function openMap(): Promise<void> {
  await device.launchApp('/discover');
  await pressButton('Map of nearby chats');
}

it("narrows the list to the pressed marker of the platform's map", async () => {
  device.map.MapView = FakeMapView;
  await openMap();

  await pressButton('Derby night at 38.75, -9.18');

  expect(screen.getByText('Derby night')).toBeOnTheScreen();
  expect(screen.queryByText('Dog walkers')).not.toBeOnTheScreen();
});

it('restores the list with "Show all"', async () => {
  device.map.MapView = FakeMapView;
  await openMap();
  await pressButton('Derby night at 38.75, -9.18');

  await pressButton('Show all');

  expect(screen.getByText('Dog walkers')).toBeOnTheScreen();
});

it('draws pressable markers where the platform has no map', async () => {
  await openMap();
  await fireEventAsync(await screen.findByTestId('drawnMap'), 'layout', {
    nativeEvent: { layout: { width: 350, height: 350 } },
  });

  await fireEventAsync.press(screen.getByLabelText('Derby night'));

  expect(screen.getByText('1 chat here')).toBeOnTheScreen();
});

it('shows the map once location is turned on', async () => {
  device.location.permission.status = 'undetermined';
  await openMap();

  await pressButton('Turn on location');

  expect(await screen.findByLabelText('Your approximate location')).toBeOnTheScreen();
});
