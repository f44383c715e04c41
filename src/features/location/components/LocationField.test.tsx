import type { Coordinates } from '@samesky/contract';
import { act, screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl } from '../../../../test/app/interactions';
import { launchTestApp, type TestDevice } from '../../../../test/app/testDevice';
import { setUpTestBackend } from '../../../../test/backend/testBackend';
import { createTestUser, type TestUser } from '../../../../test/factories/users';

const SWITCH_NAME = 'Add my location';

const backend = setUpTestBackend();
let user: TestUser;
let device: TestDevice;

beforeEach(async () => {
  user = await createTestUser(backend);
  device = await launchTestApp(backend, user, '/discover');
  await pressButton('Start a chat');
});

it('previews and saves the rounded position', async () => {
  await enterText('Name', 'Old Town');

  await pressControl('switch', SWITCH_NAME);
  await screen.findByText('38.71° N, 9.14° W');
  await pressButton('Create chat');

  await screen.findByLabelText('Message');
  expect((await user.get('/discover')).body.chats).toMatchObject([{ lat: 38.71, lng: -9.14 }]);
});

it('stays off and says why when the permission is denied', async () => {
  device.location.permission.answer = 'denied';

  await pressControl('switch', SWITCH_NAME);

  expect(await screen.findByText(/needs your permission/)).toBeOnTheScreen();
  expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
});

it('stays off and says why when no position is available', async () => {
  device.location.position = null;

  await pressControl('switch', SWITCH_NAME);

  expect(await screen.findByText(/Couldn't find your location/)).toBeOnTheScreen();
  expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
});

it('discards a position that arrives after the switch is turned off', async () => {
  let resolvePosition: (position: Coordinates) => void;
  device.location.getPosition = () => new Promise(resolve => (resolvePosition = resolve));
  await enterText('Name', 'Old Town');
  await pressControl('switch', SWITCH_NAME);
  await screen.findByText('Finding your location…');

  await pressControl('switch', SWITCH_NAME);
  await act(async () => resolvePosition({ lat: 38.71, lng: -9.14 }));
  await pressButton('Create chat');

  await screen.findByLabelText('Message');
  expect((await user.get('/discover')).body.chats).toMatchObject([{ lat: null, lng: null }]);
});
