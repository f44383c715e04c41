import { act, screen } from '@testing-library/react-native';

import { enterText, openTab, pressButton } from '../app/interactions';
import { launchTestApp } from '../app/testDevice';
import { setUpTestBackend } from '../backend/testBackend';
import { createTestChat } from '../factories/chats';
import { createTestUser } from '../factories/users';

const backend = setUpTestBackend();

it('check 5: hides a private chat from search, and joins it from its invite link', async () => {
  const admin = await createTestUser(backend);
  const chat = await createTestChat(admin, { name: 'Rooftop crew', privacy: 'private' });
  const user = await createTestUser(backend);
  const device = await launchTestApp(backend, user);

  await openTab('Discover');
  await enterText('Search chats and channels', 'Rooftop crew');

  expect(await screen.findByText('Nothing found for “Rooftop crew”')).toBeOnTheScreen();
  expect(screen.queryByText('Rooftop crew')).not.toBeOnTheScreen();

  await act(async () => device.links.receiveUrl(`samesky://invite/${chat.inviteToken}`));
  await pressButton('Join chat');

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  expect((await user.get(`/chats/${chat.id}`)).body.role).toBe('publisher');
});
