import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '../../../../test/app/interactions';
import { launchTestApp } from '../../../../test/app/testDevice';
import { setUpTestBackend } from '../../../../test/backend/testBackend';

const backend = setUpTestBackend();

async function enterUsername(username: string) {
  const device = await launchTestApp(backend);
  await pressButton('Start');
  await enterText('Username', username);
  return device;
}

it('shows that a username is available before it is submitted', async () => {
  await enterUsername('Sky_Fan ');

  expect(await screen.findByText('@sky_fan is available')).toBeOnTheScreen();
});

it('explains which characters are allowed', async () => {
  await enterUsername('sky fan');

  expect(screen.getByText('Use 3–20 letters, digits or underscores')).toBeOnTheScreen();
});

it('refuses a reserved word', async () => {
  await enterUsername('Admin');

  expect(screen.getByText('That username is reserved')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('names the cause for an abusive username', async () => {
  await enterUsername('fuck_you');

  expect(await screen.findByText("Please choose words that aren't offensive")).toBeOnTheScreen();
});

it.each(['Community rules', 'Privacy'])('links to the support address through "%s"', async page => {
  const device = await enterUsername('');
  await pressButton(page);

  await pressButton('Contact support');

  expect(device.links.openedUrls).toEqual([`mailto:${backend.context.config.supportEmail}`]);
});

it('keeps the username when the request fails', async () => {
  const device = await enterUsername('sky_fan');
  await device.setOnline(false);

  await pressButton('Continue');

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('sky_fan')).toBeOnTheScreen();
});

it('keeps the session across a restart', async () => {
  const device = await enterUsername('sky_fan');
  await pressButton('Continue');
  await screen.findByRole('tab', { name: 'Camera' });

  await device.restartApp();

  expect(await screen.findByRole('tab', { name: 'Camera' })).toBeSelected();
});
