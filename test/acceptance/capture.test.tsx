import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../app/interactions';
import { createTestDevice, launchTestApp } from '../app/testDevice';
import { setUpTestBackend } from '../backend/testBackend';
import { createTestChat } from '../factories/chats';
import { createTestUser } from '../factories/users';

const backend = setUpTestBackend();

it.each(['denied', 'blocked'] as const)(
  'check 3: shows the explanation, settings and gallery when the camera permission is %s',
  async status => {
    const device = await createTestDevice(backend, await createTestUser(backend));
    device.camera.permission.status = status;

    await device.launchApp();

    expect(await screen.findByText(/^Samesky uses your camera/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose from gallery' })).toBeOnTheScreen();
  },
);

it('check 4: lists the sunset chat within 2 km first for a sunset photo', async () => {
  const creator = await createTestUser(backend);
  await createTestChat(creator, { name: 'Sydney sunsets', lat: -33.87, lng: 151.21 });
  await createTestChat(creator, { name: 'Harbour sunsets', lat: 38.72, lng: -9.14 });
  await createTestChat(creator, { name: 'Old Town', topicLabels: [], lat: 38.71, lng: -9.14 });
  await launchTestApp(backend, await createTestUser(backend));

  await pressControl('switch', 'Use my location');
  await screen.findByRole('switch', { checked: true });
  await pressButton('Take photo');

  const [firstJoinButton] = await screen.findAllByRole('button', { name: /^Join / });
  expect(firstJoinButton).toHaveAccessibleName('Join Harbour sunsets');
});
