import type { Chat } from '@samesky/contract';
import { screen, waitFor } from '@testing-library/react-native';

import {
  enterText,
  pressButton,
  pressControl,
  pressDialogButton,
} from '../../../../test/app/interactions';
import { launchTestApp } from '../../../../test/app/testDevice';
import { setUpTestBackend } from '../../../../test/backend/testBackend';
import {
  createTestChat,
  createTestGroup,
  createTestMember,
} from '../../../../test/factories/chats';
import { createTestUser, type TestUser } from '../../../../test/factories/users';

const backend = setUpTestBackend();

async function fetchRole(user: TestUser, chat: Chat) {
  return (await user.get(`/chats/${chat.id}`).expect(200)).body.role;
}

describe('ChatEditor', () => {
  it('creates a chat from the Chats tab and opens it', async () => {
    const user = await createTestUser(backend);
    await launchTestApp(backend, user, '/chats');

    await pressButton('New chat or channel');
    await pressButton('New chat');
    await enterText('Name', 'Ask a film editor');
    await pressControl('radio', 'Private');
    await pressControl('radio', 'Interview');
    await pressButton('Create chat');

    expect(await screen.findByText('Interview · 1 member')).toBeOnTheScreen();
    expect((await user.get('/chats')).body.items).toMatchObject([
      { name: 'Ask a film editor', privacy: 'private' },
    ]);
  });

  it('creates a prefilled chat with one tap', async () => {
    const user = await createTestUser(backend);
    await launchTestApp(backend, user, '/chat-editor?topic=sunset&lat=38.71&lng=-9.14');

    await pressButton('Create chat');

    await screen.findByText('1 member');
    expect((await user.get('/chats')).body.items).toMatchObject([
      { name: 'Sunset', topicLabels: ['sunset'], privacy: 'public', lat: 38.71, lng: -9.14 },
    ]);
  });

  it('asks for a name', async () => {
    await launchTestApp(backend, await createTestUser(backend), '/chat-editor');

    await pressButton('Create chat');

    expect(await screen.findByText("This can't be empty")).toBeOnTheScreen();
  });

  it('keeps the input when the request fails', async () => {
    const device = await launchTestApp(backend, await createTestUser(backend), '/chat-editor');
    await enterText('Name', 'Pier');
    await device.setOnline(false);

    await pressButton('Create chat');

    expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Pier')).toBeOnTheScreen();
  });

  it('asks before it publishes a private chat, then shows the change', async () => {
    const { admin, chat } = await createTestGroup(backend, { privacy: 'private' });
    await launchTestApp(backend, admin, `/chat/${chat.id}/settings`);

    await pressButton('Edit chat');
    await pressControl('radio', 'Public');
    await pressButton('Save');
    await pressDialogButton('Make public');

    await screen.findByRole('heading', { name: 'Chat settings' });
    expect(screen.getByText('Public')).toBeOnTheScreen();
  });
});

describe('Chat', () => {
  it('replaces the Join bar with the composer after joining', async () => {
    const { chat } = await createTestGroup(backend);
    await launchTestApp(backend, await createTestUser(backend), `/chat/${chat.id}`);

    await pressButton('Join chat');

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });

  it('counts a member who joins while it is open', async () => {
    const { chat, member } = await createTestGroup(backend);
    await launchTestApp(backend, member, `/chat/${chat.id}`);
    await screen.findByText('2 members');

    await createTestMember(backend, chat);

    expect(await screen.findByText('3 members')).toBeOnTheScreen();
  });

  it("closes all of the chat's screens for a removed member, and says why", async () => {
    const { admin, chat, member } = await createTestGroup(backend);
    await launchTestApp(backend, member, `/chat/${chat.id}`);
    await pressButton('Chat settings');
    await pressButton('Members');
    await waitFor(() => expect(backend.context.io.sockets.sockets.size).toBe(1));

    await admin.delete(`/chats/${chat.id}/members/${member.id}`);

    expect(await screen.findByText('An admin removed you from this chat')).toBeOnTheScreen();
    expect(await screen.findByRole('tab', { name: 'Chats' })).toBeOnTheScreen();
  });
});

describe('Chat Settings', () => {
  it("offers a private chat's member no admin action and no invite link", async () => {
    const { chat, member } = await createTestGroup(backend, { privacy: 'private' });

    await launchTestApp(backend, member, `/chat/${chat.id}/settings`);

    await screen.findByText(/Only its admins can invite people/);
    expect(screen.queryByRole('button', { name: /Edit chat|Delete chat|invite link/ })).toBeNull();
  });

  it('reports the chat', async () => {
    const { chat, member } = await createTestGroup(backend);
    await launchTestApp(backend, member, `/chat/${chat.id}/settings`);

    await pressButton('Report chat');
    await pressButton('Spam or scam');

    expect(await screen.findByText('Report sent. Thank you.')).toBeOnTheScreen();
  });

  it('lets a member leave', async () => {
    const { chat, member } = await createTestGroup(backend);
    await launchTestApp(backend, member, `/chat/${chat.id}/settings`);

    await pressButton('Leave chat');
    await pressDialogButton('Leave');

    await screen.findByText('You left the chat');
    expect(await fetchRole(member, chat)).toBeNull();
  });

  it('lets the last admin leave after picking a successor', async () => {
    const { admin, chat, member } = await createTestGroup(backend);
    await launchTestApp(backend, admin, `/chat/${chat.id}/settings`);

    await pressButton('Leave chat');
    await pressDialogButton('Leave');
    await pressButton(/tomas_k/);
    await pressDialogButton('Make admin and leave');

    await screen.findByText('You left the chat');
    expect(await fetchRole(member, chat)).toBe('admin');
  });

  it('offers deletion to the only member who tries to leave', async () => {
    const admin = await createTestUser(backend);
    const chat = await createTestChat(admin);
    await launchTestApp(backend, admin, `/chat/${chat.id}/settings`);

    await pressButton('Leave chat');
    await pressDialogButton('Delete for everyone');

    await screen.findByText('This chat was deleted');
    await admin.get(`/chats/${chat.id}`).expect(404);
  });
});

describe('Members', () => {
  it('changes the role of a member who is found by search', async () => {
    const { admin, chat } = await createTestGroup(backend);
    await launchTestApp(backend, admin, `/chat/${chat.id}/members`);
    await enterText('Search members', 'nobody');
    await screen.findByText('Nobody by that name');

    await enterText('Search members', '@Tom');
    await pressButton(/tomas_k/);
    await pressControl('radio', 'Subscriber');

    expect(await screen.findByRole('button', { name: 'Subscriber' })).toHaveTextContent(/tomas_k/);
  });

  it('lets the last admin step down after picking a successor', async () => {
    const { admin, chat } = await createTestGroup(backend);
    await launchTestApp(backend, admin, `/chat/${chat.id}/members`);

    await pressButton(/mira/);
    await pressControl('radio', 'Publisher');
    await pressDialogButton('Step down');
    await screen.findByText('Choose the next admin');
    await pressButton(/tomas_k/);
    await pressDialogButton('Make admin and step down');

    await screen.findByText('tomas_k is now an admin');
    expect(await fetchRole(admin, chat)).toBe('publisher');
  });

  it('offers a new invite link after a removal from a private chat', async () => {
    const { admin, chat } = await createTestGroup(backend, { privacy: 'private' });
    await launchTestApp(backend, admin, `/chat/${chat.id}/members`);

    await pressButton(/tomas_k/);
    await pressButton('Remove from chat');
    await pressDialogButton('Remove');

    expect(await screen.findByText('Make a new link?')).toBeOnTheScreen();
  });

  it('lists a banned member until the ban is lifted', async () => {
    const { admin, chat } = await createTestGroup(backend);
    await launchTestApp(backend, admin, `/chat/${chat.id}/members`);
    await pressButton(/tomas_k/);
    await pressButton('Remove and ban');
    await pressDialogButton('Remove and ban');
    await screen.findByText('tomas_k was banned');

    await pressControl('radio', 'Banned');
    await pressButton('Lift the ban on tomas_k');

    expect(await screen.findByText('Nobody is banned')).toBeOnTheScreen();
  });
});
