import { waitFor } from '@testing-library/react-native';

import { createFakeAdapters } from '../../../../dev/fakes/app/createFakeAdapters';
import { setUpTestBackend } from '../../../../test/backend/testBackend';
import { createTestGroup } from '../../../../test/factories/chats';
import { storeMessages } from '../../../../test/factories/storeMessages';
import { addTestEmail, createTestUser, signInTestUser } from '../../../../test/factories/users';
import { buildMessage, buildTexts } from '../../../../test/fake-socket-server/eventPayloads';
import { startFakeSocketServer } from '../../../../test/fake-socket-server/fakeSocketServer';
import {
  startMessagingClient,
  type MessagingClient,
} from '../../../../test/fake-socket-server/messagingClient';
import { HISTORY_PAGE_SIZE } from '../store/history';

const HOUR_MS = 3_600_000;

const backend = setUpTestBackend('memory');

async function openChat({ texts = [] as string[], isGuest = false } = {}) {
  const { admin, chat, member } = await createTestGroup(backend);
  const messageIds = await storeMessages(admin, chat, texts);
  const reader = isGuest ? await createTestUser(backend) : member;
  const server = await startFakeSocketServer(backend);
  const { body: readerChat } = await reader.get(`/chats/${chat.id}`);
  const adapters = createFakeAdapters(server.url);
  const client = await startMessagingClient(adapters, reader, readerChat);

  function replayMessage(sequence: number) {
    server.replayEvent('message.new', { chatId: chat.id, messages: [buildMessage({ sequence })] });
  }

  return { adapters, admin, chat, client, messageIds, reader, replayMessage, server };
}

async function reconnectClient(client: MessagingClient) {
  client.socket.disconnect().connect();
  await client.waitUntilSynced();
}

async function loadAllPages(client: MessagingClient) {
  let result = await client.getHistory().fetchNextPage();
  while (result.hasNextPage) result = await result.fetchNextPage();
}

describe('event order', () => {
  it('orders messages by sequence when their frames arrive out of order', async () => {
    const { client, replayMessage } = await openChat();

    [3, 1, 2].forEach(replayMessage);

    await waitFor(() => expect(client.getTexts()).toEqual(buildTexts(3)));
  });

  it('fetches a message whose frame was lost', async () => {
    const { admin, chat, client, replayMessage } = await openChat();
    await storeMessages(admin, chat, buildTexts(2));

    replayMessage(2);

    await waitFor(() => expect(client.getTexts()).toEqual(buildTexts(2)));
  });

  it('hides a message whose deletion arrived before it', async () => {
    const { chat, client, replayMessage, server } = await openChat();
    const message = buildMessage({ sequence: 1 });

    server.replayEvent('message.deleted', {
      chatId: chat.id,
      messageId: message.id,
      parentId: null,
    });
    server.replayEvent('message.new', { chatId: chat.id, messages: [message] });
    replayMessage(2);

    await waitFor(() => expect(client.getTexts()).toEqual(['Message 2']));
  });

  it('keeps a message that arrives while the newest page is being fetched', async () => {
    const { client, replayMessage, server } = await openChat({ texts: buildTexts(1) });
    server.history.mode = 'hold';
    void client.getHistory().refetch();
    await waitFor(() => expect(server.history.heldResponses).toHaveLength(1));

    replayMessage(2);
    await waitFor(() => expect(client.getTexts()).toContain('Message 2'));
    server.history.releaseResponses();

    await waitFor(() => expect(client.getHistory().isFetching).toBe(false));
    expect(client.getTexts()).toEqual(buildTexts(2));
  });

  it('keeps a message that arrives while an older page is being fetched', async () => {
    const { client, replayMessage, server } = await openChat({ texts: buildTexts(60) });
    server.history.mode = 'hold';
    void client.getHistory().fetchNextPage();
    await waitFor(() => expect(server.history.heldResponses).toHaveLength(1));

    replayMessage(61);
    await waitFor(() => expect(client.getTexts()).toContain('Message 61'));
    server.history.releaseResponses();

    await waitFor(() => expect(client.getTexts()).toEqual(buildTexts(61)));
  });
});

describe('reconnecting', () => {
  it('leaves no gap when 200 messages arrived while offline', async () => {
    const texts = buildTexts(205);
    const { admin, chat, client } = await openChat({ texts: texts.slice(0, 5) });
    await storeMessages(admin, chat, texts.slice(5));

    await reconnectClient(client);
    await loadAllPages(client);

    await waitFor(() => expect(client.getTexts()).toEqual(texts));
  });

  it('removes a message that was deleted while offline', async () => {
    const { admin, client, messageIds } = await openChat({ texts: buildTexts(2) });
    await admin.delete(`/messages/${messageIds[0]}`).expect(204);

    await reconnectClient(client);

    await waitFor(() => expect(client.getTexts()).toEqual(['Message 2']));
  });

  it('fetches only the newest page and drops the older ones', async () => {
    const { client, server } = await openChat({ texts: buildTexts(120) });
    await loadAllPages(client);

    await reconnectClient(client);

    await waitFor(() => expect(client.getRows()).toHaveLength(HISTORY_PAGE_SIZE));
    expect(server.history.requests.map(query => query.get('cursor'))).toEqual([null]);
  });

  it('repeats a failed catch-up, even though live messages arrive meanwhile', async () => {
    const { admin, chat, client, replayMessage, server } = await openChat();
    await storeMessages(admin, chat, buildTexts(2));
    server.history.mode = 'fail';
    client.socket.disconnect().connect();
    await waitFor(() => expect(client.getHistory().isRefetchError).toBe(true));

    replayMessage(1);
    server.history.mode = 'relay';

    await waitFor(() => expect(client.getTexts()).toEqual(buildTexts(2)));
  });

  it('skips the backoff delay when the app returns to the foreground', async () => {
    const { adapters, admin, chat, client, server } = await openChat();
    client.socket.io.reconnectionDelay(HOUR_MS).reconnectionDelayMax(HOUR_MS);
    adapters.lifecycle.setForeground(false);
    server.dropConnections();
    await waitFor(() => expect(client.socket.connected).toBe(false));
    await storeMessages(admin, chat, buildTexts(1));

    adapters.lifecycle.setForeground(true);

    await waitFor(() => expect(client.getTexts()).toEqual(buildTexts(1)));
  });

  it('uses the current token for each attempt', async () => {
    const { client, reader, server } = await openChat();
    await addTestEmail(backend, reader, 'tomas@example.com');
    const { session } = await signInTestUser(backend, 'tomas@example.com');
    await client.sessionStore.getState().saveSession(session);

    server.dropConnections();

    await waitFor(() => expect(server.handshakeTokens).toEqual([reader.token, session.token]));
  });
});

describe('subscriptions', () => {
  it("renews a guest's subscription after a reconnect", async () => {
    const { chat, client, server } = await openChat({ isGuest: true });
    await server.waitForEvent('chat.subscribe');

    await reconnectClient(client);

    expect(await server.waitForEvent('chat.subscribe', 1)).toEqual({ chatId: chat.id });
  });

  it('unsubscribes only when the last view of a chat closes', async () => {
    const { client, server } = await openChat();
    const [sharedChatId, otherChatId] = [crypto.randomUUID(), crypto.randomUUID()];
    client.subscribeToChat(sharedChatId);
    const closeThread = client.subscribeToChat(sharedChatId);
    const closeOtherChat = client.subscribeToChat(otherChatId);

    closeThread();
    closeOtherChat();

    expect(await server.waitForEvent('chat.unsubscribe')).toEqual({ chatId: otherChatId });
  });

  it('fetches the messages that were sent before the subscription began', async () => {
    const { admin, chat, client } = await openChat();
    await storeMessages(admin, chat, buildTexts(1));

    client.subscribeToChat(chat.id);

    await waitFor(() => expect(client.getTexts()).toEqual(buildTexts(1)));
  });
});

describe('bulk changes', () => {
  it("hides a user's messages after block.updated", async () => {
    const { admin, client, reader, server } = await openChat({ texts: buildTexts(1) });
    await reader.put(`/blocks/${admin.id}`).expect(204);

    server.replayEvent('block.updated', { userId: admin.id, isBlocked: true });

    await waitFor(() => expect(client.getTexts()).toEqual([]));
  });

  it("removes a deleted account's messages after history.changed", async () => {
    const { admin, chat, client, server } = await openChat({ texts: buildTexts(1) });
    await admin.delete('/me').expect(204);

    server.replayEvent('history.changed', { chatId: chat.id });

    await waitFor(() => expect(client.getTexts()).toEqual([]));
  });

  it('keeps neither the messages nor the outbox entries of a deleted chat', async () => {
    const { admin, chat, client, server } = await openChat({ texts: buildTexts(1) });
    await client.sendMessage('Unsent');
    await admin.delete(`/chats/${chat.id}`).expect(204);

    server.replayEvent('chat.closed', { chatId: chat.id, reason: 'deleted' });

    await waitFor(() => expect(client.getTexts()).toEqual([]));
  });
});
