import { linkPaths } from '@samesky/contract';
import { act, screen, waitFor } from '@testing-library/react-native';

import { sendText, waitUntilTextIsGone } from '../../../test/app/conversationInteractions';
import { launchTestApp } from '../../../test/app/testDevice';
import { setUpTestBackend } from '../../../test/backend/testBackend';
import {
  createTestGroup,
  createTestMember,
  joinTestChat,
  setTestRole,
} from '../../../test/factories/chats';
import { storeMessages } from '../../../test/factories/storeMessages';
import { SESSION_STORAGE_KEY } from '../../shared/session/sessionStore';

const RECENT_TEXT = 'From the end of the pier';

const backend = setUpTestBackend('memory');

async function openChat() {
  const { admin, chat, member } = await createTestGroup(backend);
  // The chat list stores the last message too, so `RECENT_TEXT` is not the last.
  await storeMessages(admin, chat, [RECENT_TEXT, 'Ten more minutes of this']);
  const chatPath = linkPaths.chat(chat.id);
  const device = await launchTestApp(backend, member, chatPath);
  await screen.findByText(RECENT_TEXT);

  function waitUntilCached() {
    return waitFor(() => expect([...device.storage.items.values()].join()).toContain(RECENT_TEXT));
  }

  /** Replaces the session without a sign-out, which would also clear the storage. */
  async function restartAsOtherMember() {
    const { session } = await createTestMember(backend, chat);
    await device.storage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
    await device.restartApp(chatPath);
  }

  return { admin, chat, chatPath, device, member, restartAsOtherMember, waitUntilCached };
}

it('shows a message as sending while offline, and delivers it after the reconnect', async () => {
  const { admin, chat, device } = await openChat();
  await device.setOnline(false);
  await sendText('On my way');
  await screen.findByText('Sending');

  await device.setOnline(true);

  await waitUntilTextIsGone('Sending');
  const { body } = await admin.get(`/chats/${chat.id}/messages`);
  expect(body.items[0].text).toBe('On my way');
});

it('shows recent messages and accepts a new one after a cold start without a network', async () => {
  const { chatPath, device, waitUntilCached } = await openChat();
  await waitUntilCached();
  await device.setOnline(false);

  await device.restartApp(chatPath);
  await sendText('On my way');

  expect(await screen.findByText('Sending')).toBeOnTheScreen();
  expect(await screen.findByText(RECENT_TEXT)).toBeOnTheScreen();
});

it('shows the text of a queued message with the reason why the server refused it', async () => {
  const { admin, chat, device, member } = await openChat();
  await device.setOnline(false);
  await sendText('On my way');
  await setTestRole(admin, chat, member, 'subscriber');

  await device.setOnline(true);

  expect(await screen.findByText('Only admins and publishers can post here.')).toBeOnTheScreen();
  expect(screen.getByText('On my way')).toBeOnTheScreen();
});

describe('removal from a private chat while the device was offline', () => {
  async function reconnectWithQueuedMessage() {
    const { admin, chat, member } = await createTestGroup(backend, { privacy: 'private' });
    const device = await launchTestApp(backend, member, linkPaths.chat(chat.id));
    await screen.findByLabelText('Message');
    await device.setOnline(false);
    await sendText('On my way');
    await admin.delete(`/chats/${chat.id}/members/${member.id}`).expect(204);
    await device.setOnline(true);
    return { chat, device, member };
  }

  it('tells the user that a queued message was not sent', async () => {
    await reconnectWithQueuedMessage();

    expect(await screen.findByText(/A message wasn't sent/)).toBeOnTheScreen();
  });

  it('shows the failed message once the user has joined again', async () => {
    const { chat, device, member } = await reconnectWithQueuedMessage();
    await screen.findByText(/A message wasn't sent/);

    await joinTestChat(member, chat);
    await device.restartApp(linkPaths.chat(chat.id));

    expect(await screen.findByText('On my way')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

it('sends while the system wrongly reports that the device is offline', async () => {
  const { admin, chat, device } = await openChat();
  await act(async () => device.network.reportStatus(false));

  await sendText('On my way');

  await waitFor(async () => {
    const { body } = await admin.get(`/chats/${chat.id}/messages`);
    expect(body.items[0].text).toBe('On my way');
  });
});

it('shows no cached message to the next account', async () => {
  const { device, restartAsOtherMember, waitUntilCached } = await openChat();
  await waitUntilCached();
  await device.setOnline(false);

  await restartAsOtherMember();

  expect(await screen.findByText("Couldn't load this")).toBeOnTheScreen();
  expect(screen.queryByText(RECENT_TEXT)).not.toBeOnTheScreen();
});

it('does not send a queued message from the next account', async () => {
  const { device, restartAsOtherMember } = await openChat();
  await device.setOnline(false);
  await sendText('From the first account');

  await restartAsOtherMember();
  await device.setOnline(true);
  await sendText('From the second account');

  await waitUntilTextIsGone('Sending');
  await screen.findByText(RECENT_TEXT);
  expect(screen.queryByText('From the first account')).not.toBeOnTheScreen();
});
