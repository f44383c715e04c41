import { screen } from '@testing-library/react-native';

import { enterText, openTab, pressButton } from '../app/interactions';
import { launchTestApp } from '../app/testDevice';
import { setUpTestBackend } from '../backend/testBackend';
import { createTestUser } from '../factories/users';

const backend = setUpTestBackend();

it('check 1: opens the camera after sign-up and shows the username on Profile', async () => {
  await launchTestApp(backend);

  await pressButton('Start');
  await enterText('Username', 'sky_fan');
  await pressButton('Continue');

  expect(await screen.findByRole('tab', { name: 'Camera' })).toBeSelected();
  await openTab('Profile');
  expect(await screen.findByText('sky_fan')).toBeOnTheScreen();
});

it('check 2: shows "Username taken" for an existing name in another case', async () => {
  await createTestUser(backend, 'sky_fan');
  await launchTestApp(backend);

  await pressButton('Start');
  await enterText('Username', 'Sky_Fan');

  expect(await screen.findByText('Username taken')).toBeOnTheScreen();
});
