import { act, screen } from '@testing-library/react-native';

import { pressButton, pressDialogButton } from '../../../../test/app/interactions';
import { launchTestApp } from '../../../../test/app/testDevice';
import { setUpTestBackend } from '../../../../test/backend/testBackend';
import { connectTestSocket } from '../../../../test/backend/testSocket';
import { createTestChat } from '../../../../test/factories/chats';
import { createTestUser, type TestUser } from '../../../../test/factories/users';
import { openUserSheet } from './UserSheet';

const backend = setUpTestBackend();
let user: TestUser;
let author: TestUser;

beforeEach(async () => {
  user = await createTestUser(backend, 'mira');
  author = await createTestUser(backend, 'tomas_k');
});

async function launchWithSheet(subject: TestUser, chatId?: string) {
  const device = await launchTestApp(backend, user);
  await act(async () => openUserSheet(subject.session.user, chatId));
  return device;
}

it("opens the author's shared profile", async () => {
  const chat = await createTestChat(author);
  await author.patch('/me', { profileShared: true });
  await launchWithSheet(author);

  await pressButton('View profile');

  expect(await screen.findByText(chat.name)).toBeOnTheScreen();
});

it('marks a profile that is not shared', async () => {
  await launchWithSheet(author);

  expect(await screen.findByText('Not shared')).toBeOnTheScreen();
});

it('leads to the Profile tab for oneself', async () => {
  await launchWithSheet(user);

  await pressButton('View profile');

  expect(await screen.findByRole('button', { name: 'Share profile' })).toBeOnTheScreen();
});

it('sends a DM request', async () => {
  const authorSocket = await connectTestSocket(author);
  await launchWithSheet(author);

  await pressButton('Request a DM');

  expect(await authorSocket.waitForEvent('dm.request')).toMatchObject({ fromId: user.id });
});

it('blocks after a confirmation', async () => {
  await launchWithSheet(author);

  await pressButton('Block');
  await pressDialogButton('Block');

  await screen.findByText('Blocked @tomas_k');
  expect((await user.get('/blocks')).body.items).toMatchObject([{ id: author.id }]);
});

it('unblocks a blocked author', async () => {
  await user.put(`/blocks/${author.id}`);
  await launchWithSheet(author);

  await pressButton('Unblock');

  await screen.findByText('Unblocked @tomas_k');
  expect((await user.get('/blocks')).body.items).toEqual([]);
});

it('unblocks from the list of blocked people', async () => {
  await user.put(`/blocks/${author.id}`);
  await launchTestApp(backend, user, '/profile/blocked');

  await pressButton('Unblock tomas_k');

  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
});

it('reports the author with the reason and the chat', async () => {
  const chat = await createTestChat(author);
  await launchWithSheet(author, chat.id);

  await pressButton('Report');
  await pressButton('Harassment or hate');

  await screen.findByText('Report sent. Thank you.');
  expect(await backend.context.repositories.reports.listOpenReports(10)).toMatchObject([
    { targetUserId: author.id, chatId: chat.id, reason: 'harassment' },
  ]);
});

it('keeps the reasons on screen when the report fails', async () => {
  const device = await launchWithSheet(author);
  await pressButton('Report');
  await device.setOnline(false);

  await pressButton('Spam or scam');

  await screen.findByText(/No connection/, { includeHiddenElements: true });
  expect(screen.getByText('Report this person')).toBeOnTheScreen();
});
