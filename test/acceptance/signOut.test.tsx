import { screen, waitFor } from '@testing-library/react-native';

import { enterText, openTab, pressButton, pressDialogButton } from '../app/interactions';
import { launchTestApp } from '../app/testDevice';
import { setUpTestBackend } from '../backend/testBackend';
import { createTestChat } from '../factories/chats';
import { addTestEmail, createTestUser, signInTestUser } from '../factories/users';

const EMAIL = 'mira@example.com';
const backend = setUpTestBackend();

async function createUserWithEmail() {
  const user = await createTestUser(backend, 'mira');
  await addTestEmail(backend, user, EMAIL);
  return user;
}

async function confirmSignOut() {
  await pressButton('Sign out');
  await pressDialogButton('Sign out');
}

function findWelcomeScreen() {
  return screen.findByRole('button', { name: 'I have an account' });
}

it('check 8: blocks sign-out without an email and asks for one', async () => {
  const user = await createTestUser(backend);
  await launchTestApp(backend, user, '/profile');

  await pressButton('Sign out');

  expect(await screen.findByText('Add email or lose access')).toBeOnTheScreen();
  await pressDialogButton('Add email');
  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  expect((await user.get('/me')).status).toBe(200);
});

it('revokes the session on sign-out', async () => {
  const user = await createUserWithEmail();
  await launchTestApp(backend, user, '/profile');

  await confirmSignOut();

  await findWelcomeScreen();
  expect((await user.get('/me')).status).toBe(401);
});

it('clears the device on sign-out', async () => {
  const device = await launchTestApp(backend, await createUserWithEmail(), '/profile');

  await confirmSignOut();

  await findWelcomeScreen();
  expect([...device.storage.items.keys()]).toEqual([]);
});

it('stays signed in when the sign-out cannot reach the server', async () => {
  const device = await launchTestApp(backend, await createUserWithEmail(), '/profile');
  await screen.findByText('Find chats and channels');
  await device.setOnline(false);

  await confirmSignOut();

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  expect(screen.getByText('mira')).toBeOnTheScreen();
});

it('lets a suspended user sign out', async () => {
  const user = await createUserWithEmail();
  await backend.context.repositories.accounts.setSuspendedAt(user.id, new Date());
  await launchTestApp(backend, user, '/profile');
  await screen.findByText(/account is suspended/);

  await confirmSignOut();

  expect(await findWelcomeScreen()).toBeOnTheScreen();
});

it("shows the next account nothing of the previous one's profile", async () => {
  const user = await createUserWithEmail();
  const chat = await createTestChat(user);
  const device = await launchTestApp(backend, user, '/profile');
  await screen.findByText(chat.name);
  await confirmSignOut();
  await pressButton('Start');
  await enterText('Username', 'sky_fan');
  await pressButton('Continue');
  await screen.findByRole('tab', { name: 'Camera' });
  await device.setOnline(false);

  await openTab('Profile');

  expect(await screen.findByText('sky_fan')).toBeOnTheScreen();
  expect(screen.queryByText(chat.name)).toBeNull();
});

it('signs out another device from the device list', async () => {
  const user = await createUserWithEmail();
  const browser = await signInTestUser(backend, EMAIL, 'Firefox on Linux');
  await launchTestApp(backend, user, '/profile');
  await pressButton('Devices');

  await pressButton('Sign out Firefox on Linux');
  await pressDialogButton('Sign out');

  await waitFor(() => expect(screen.queryByText('Firefox on Linux')).not.toBeOnTheScreen());
  expect((await browser.get('/me')).status).toBe(401);
});

it('returns to Welcome when the session is revoked elsewhere', async () => {
  const user = await createUserWithEmail();
  await launchTestApp(backend, user, '/profile');

  await user.delete('/sessions/current');

  expect(await findWelcomeScreen()).toBeOnTheScreen();
});

it('deletes an account that has no email', async () => {
  const user = await createTestUser(backend);
  await launchTestApp(backend, user, '/profile');

  await pressButton('Delete account');
  await pressDialogButton('Delete forever');

  await findWelcomeScreen();
  expect(await backend.context.repositories.accounts.findUserById(user.id)).toBeNull();
});

it('keeps the account when the deletion is cancelled', async () => {
  const user = await createTestUser(backend);
  await launchTestApp(backend, user, '/profile');

  await pressButton('Delete account');
  await pressDialogButton('Cancel');

  expect((await user.get('/me')).status).toBe(200);
});
