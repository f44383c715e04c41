import { screen, waitFor } from '@testing-library/react-native';

import { openTab, pressButton, pressControl, pressDialogButton } from '../app/interactions';
import { launchTestApp } from '../app/testDevice';
import { setUpTestBackend } from '../backend/testBackend';
import { createTestChannel } from '../factories/channels';
import { createTestChat } from '../factories/chats';
import { uploadTestImage } from '../factories/images';
import { createTestUser, type TestUser } from '../factories/users';

const backend = setUpTestBackend();
let owner: TestUser;

beforeEach(async () => {
  owner = await createTestUser(backend, 'mira');
});

it('check 12: lists only the public chat on a shared profile', async () => {
  await createTestChat(owner, { name: 'Harbour sunsets' });
  await createTestChat(owner, { name: 'Family', privacy: 'private' });
  await owner.patch('/me', { profileShared: true });

  await launchTestApp(backend, await createTestUser(backend), '/u/mira');

  expect(await screen.findByText('Harbour sunsets')).toBeOnTheScreen();
  expect(screen.queryByText('Family')).toBeNull();
});

it('opens a shared profile without an account', async () => {
  const channel = await createTestChannel(owner);
  await owner.patch('/me', { profileShared: true });

  await launchTestApp(backend, undefined, '/u/mira');

  expect(await screen.findByText(channel.name)).toBeOnTheScreen();
});

it('shows no profile until its owner shares it', async () => {
  await launchTestApp(backend, undefined, '/u/mira');

  expect(await screen.findByText("This profile isn't shared")).toBeOnTheScreen();
});

it('turns sharing on before it shares the link', async () => {
  const device = await launchTestApp(backend, owner, '/profile');

  await pressButton('Share profile');
  await pressDialogButton('Turn on and share');

  await waitFor(() =>
    expect(device.recorded.sharedUrls).toEqual([expect.stringMatching(/\/u\/mira$/)]),
  );
  expect((await backend.anonymous.get('/profiles/mira')).status).toBe(200);
});

it('stops sharing with the switch', async () => {
  await owner.patch('/me', { profileShared: true });
  await launchTestApp(backend, owner, '/profile');
  await screen.findByRole('switch', { name: 'Shared profile', checked: true });

  await pressControl('switch', 'Shared profile');

  await waitFor(() => backend.anonymous.get('/profiles/mira').expect(404));
});

it('shows a chat that was joined since the Profile tab was last open', async () => {
  await launchTestApp(backend, owner, '/profile');
  await pressButton('Find chats and channels');
  await createTestChat(owner);

  await openTab('Profile');

  expect(await screen.findByText('Public chats')).toBeOnTheScreen();
});

it('sets the avatar from the gallery', async () => {
  await launchTestApp(backend, owner, '/profile');

  await pressButton('Add profile photo');

  await screen.findByRole('button', { name: 'Change profile photo' });
  expect((await owner.get('/me')).body.avatarUrl).toEqual(expect.any(String));
});

it('removes the avatar', async () => {
  await owner.patch('/me', { avatarImageId: (await uploadTestImage(owner)).id });
  await launchTestApp(backend, owner, '/profile');

  await pressButton('Change profile photo');
  await pressButton('Remove photo');

  await screen.findByRole('button', { name: 'Add profile photo' });
  expect((await owner.get('/me')).body.avatarUrl).toBeNull();
});

it('names the cause when an avatar is refused', async () => {
  backend.labeler.nudityScore = 1;
  await launchTestApp(backend, owner, '/profile');

  await pressButton('Add profile photo');

  expect(await screen.findByText(/looks explicit/)).toBeOnTheScreen();
});
