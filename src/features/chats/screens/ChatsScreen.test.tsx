import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';

import { enterText, pressButton, pressControl } from '../../../../test/app/interactions';
import { launchTestApp } from '../../../../test/app/testDevice';
import { setUpTestBackend } from '../../../../test/backend/testBackend';
import { connectTestSocket } from '../../../../test/backend/testSocket';
import { createTestChannel } from '../../../../test/factories/channels';
import { createTestChat, createTestGroup } from '../../../../test/factories/chats';
import { createTestDm } from '../../../../test/factories/dmRequests';
import { sendTestMessage } from '../../../../test/factories/messages';
import { createTestUser } from '../../../../test/factories/users';

const backend = setUpTestBackend();

function waitForTabBadge(expectedHint: string | undefined) {
  return waitFor(() =>
    expect(screen.getByRole('tab', { name: 'Chats' }).props.accessibilityHint).toBe(expectedHint),
  );
}

/** Launches the app of a member who has one unread message, "Look west" from mira. */
async function launchWithUnreadMessage(path: string | undefined) {
  const { admin, chat, member } = await createTestGroup(backend);
  const adminSocket = await connectTestSocket(admin);
  const messageId = await sendTestMessage(adminSocket, { chatId: chat.id, text: 'Look west' });
  const device = await launchTestApp(backend, member, path);
  await waitFor(() => expect(backend.context.io.sockets.sockets.size).toBe(2));
  await waitForTabBadge('1 unread');
  return { admin, adminSocket, chatId: chat.id, device, member, messageId };
}

it('leads from the empty state to the camera', async () => {
  await launchTestApp(backend, await createTestUser(backend), '/chats');

  await pressButton('Open the camera');

  expect(screen.getByRole('tab', { name: 'Camera' })).toBeSelected();
});

it('filters the merged list of groups, channels and DMs', async () => {
  const { admin, member } = await createTestGroup(backend);
  await createTestChannel(admin);
  await createTestDm(admin, member);
  await launchTestApp(backend, admin, '/chats');
  await screen.findByText('Chasing Light');

  const namesByFilter: Record<string, string[]> = {};
  for (const filter of ['Groups', 'Channels', 'Direct', 'All']) {
    await pressControl('radio', filter);
    const titles = await screen.findAllByText(/^(Harbour sunsets|Chasing Light|tomas_k)$/);
    namesByFilter[filter] = titles.map(title => title.props.children);
  }

  expect(namesByFilter).toEqual({
    Groups: ['Harbour sunsets'],
    Channels: ['Chasing Light'],
    Direct: ['tomas_k'],
    All: ['tomas_k', 'Chasing Light', 'Harbour sunsets'],
  });
});

it('finds the oldest of 200 chats', async () => {
  const user = await createTestUser(backend);
  await createTestChat(user, { name: 'Café Lisboa' });
  await Promise.all(range(199).map(() => createTestChat(user, { privacy: 'private' })));
  await launchTestApp(backend, user, '/chats');

  await enterText('Search your chats', ' CAFE ');

  expect(await screen.findByText('Café Lisboa')).toBeOnTheScreen();
});

it('shows a new message while the server answers no list request', async () => {
  const { adminSocket, chatId } = await launchWithUnreadMessage('/chats');
  jest
    .spyOn(backend.context.repositories.chatList, 'listChats')
    .mockRejectedValue(new Error('Unavailable'));

  await sendTestMessage(adminSocket, { chatId, text: 'Ten more minutes' });

  expect(await screen.findByText('mira: Ten more minutes')).toBeOnTheScreen();
  await waitForTabBadge('2 unread');
});

it('keeps a message that overtakes a list response', async () => {
  const { admin, adminSocket, chatId } = await launchWithUnreadMessage('/chats');
  const { chatList } = backend.context.repositories;
  const { listChats } = chatList;
  jest.spyOn(chatList, 'listChats').mockImplementationOnce(async (...parameters) => {
    const staleChats = await listChats(...parameters);
    await sendTestMessage(adminSocket, { chatId, text: 'Ten more minutes' });
    return staleChats;
  });

  await admin.patch(`/chats/${chatId}`, { name: 'Pier' });

  expect(await screen.findByRole('button', { name: 'Pier' })).toHaveTextContent(/Ten more minutes/);
});

describe('the unread count', () => {
  it('clears when the chat is opened', async () => {
    await launchWithUnreadMessage('/chats');

    await pressButton(/Harbour sunsets/);
    await screen.findByText('Look west', { exact: false });
    await pressButton('Back');

    await waitForTabBadge(undefined);
  });

  it('clears when another device reads the chat', async () => {
    const { chatId, member, messageId } = await launchWithUnreadMessage('/chats');
    const otherDevice = await connectTestSocket(member);

    otherDevice.socket.emit('message.read', { chatId, messageId });

    await waitForTabBadge(undefined);
  });

  it('drops when an unread message is deleted', async () => {
    const { admin, messageId } = await launchWithUnreadMessage('/chats');

    await admin.delete(`/messages/${messageId}`);

    await waitForTabBadge(undefined);
  });

  it("drops when the sender's account is deleted", async () => {
    const { admin } = await launchWithUnreadMessage('/chats');

    await admin.delete('/me').expect(204);

    await waitForTabBadge(undefined);
  });

  it('drops when the chat is deleted while another tab is open', async () => {
    const { admin, chatId } = await launchWithUnreadMessage(undefined);

    await admin.delete(`/chats/${chatId}`);

    await waitForTabBadge(undefined);
  });

  it('of a muted chat stays on its row but leaves the tab badge', async () => {
    const { chatId, member } = await launchWithUnreadMessage('/chats');

    await member.put(`/chats/${chatId}/mute`);

    await waitForTabBadge(undefined);
    expect(screen.getByLabelText('1 unread')).toBeOnTheScreen();
  });
});

it('hides the preview once its author is blocked', async () => {
  const { admin, member } = await launchWithUnreadMessage('/chats');

  await member.put(`/blocks/${admin.id}`);

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

describe('after a cold start with no network', () => {
  async function restartOffline() {
    const { device } = await launchWithUnreadMessage('/chats');
    await waitFor(() => expect([...device.storage.items.values()].join()).toContain('Look west'));
    await device.setOnline(false);
    await device.restartApp('/chats');
  }

  it('shows the cached list under the offline banner', async () => {
    await restartOffline();

    expect(await screen.findByText('mira: Look west')).toBeOnTheScreen();
    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  it('offers the composer of a chat that was never opened', async () => {
    await restartOffline();

    await pressButton(/Harbour sunsets/);

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });
});
