import type { ErrorBody } from '@samesky/contract';
import { waitFor } from '@testing-library/react-native';

import { createFakeAdapters } from '../../../../dev/fakes/app/createFakeAdapters';
import { createFakePhoto } from '../../../../dev/fakes/app/fakeImages';
import { setUpTestBackend } from '../../../../test/backend/testBackend';
import { createTestChat } from '../../../../test/factories/chats';
import { storeMessages } from '../../../../test/factories/storeMessages';
import { createTestUser } from '../../../../test/factories/users';
import { buildMessage, buildTexts } from '../../../../test/fake-socket-server/eventPayloads';
import { startFakeSocketServer } from '../../../../test/fake-socket-server/fakeSocketServer';
import { startMessagingClient } from '../../../../test/fake-socket-server/messagingClient';

const READ_ONLY: ErrorBody = { code: 'READ_ONLY', message: 'A subscriber cannot post' };
const RATE_LIMITED: ErrorBody = { code: 'RATE_LIMITED', message: 'Rate limit exceeded' };

const backend = setUpTestBackend('memory', { rateLimitMultiplier: 1 });

async function openChat(serverUrl: string) {
  const user = await createTestUser(backend);
  const chat = await createTestChat(user);
  const adapters = createFakeAdapters(serverUrl);
  const client = await startMessagingClient(adapters, user, chat);

  async function fetchStoredTexts() {
    const { body } = await user.get(`/chats/${chat.id}/messages`, { limit: 100 });
    return body.items.map((message: { text: string }) => message.text).reverse();
  }

  function getOutboxKeys() {
    return [...adapters.storage.items.keys()].filter(key => key.includes(':outbox:'));
  }

  function waitUntilDrained() {
    return waitFor(() => expect(getOutboxKeys()).toEqual([]));
  }

  return { user, chat, adapters, client, fetchStoredTexts, getOutboxKeys, waitUntilDrained };
}

async function openChatOnFakeServer() {
  const server = await startFakeSocketServer(backend);
  return { server, ...(await openChat(server.url)) };
}

async function createLocalImage() {
  return { uri: await createFakePhoto(), width: 64, height: 48 };
}

describe('with replayed events', () => {
  it('shows one sent row when the broadcast arrives before the acknowledgement', async () => {
    const { server, client, user, chat } = await openChatOnFakeServer();
    await client.sendMessage('Hello');
    const { clientMessageId } = await server.waitForEvent('message.send');

    const message = buildMessage({ chatId: chat.id, senderId: user.id, clientMessageId });
    server.replayEvent('message.new', { chatId: chat.id, messages: [message] });

    await waitFor(() => expect(client.getStatuses()).toEqual(['sent']));
  });

  it('repeats a send whose acknowledgement was lost, with the same client id', async () => {
    const { server, client } = await openChatOnFakeServer();
    await client.sendMessage('Hello');
    const firstSend = await server.waitForEvent('message.send');

    server.dropConnections();

    expect(await server.waitForEvent('message.send', 1)).toEqual(firstSend);
  });

  it('shows one sent row when a repeat is acknowledged without a broadcast', async () => {
    const { server, client, user, chat } = await openChatOnFakeServer();
    await client.sendMessage('Hello');
    const { clientMessageId } = await server.waitForEvent('message.send');
    const [messageId] = await storeMessages(user, chat, ['Hello'], { clientMessageId });

    server.replayEvent('message.status', { clientMessageId, status: 'sent', messageId });

    await waitFor(() => expect(client.getRows()).toMatchObject([{ id: messageId }]));
  });

  it("keeps an entry whose client id appears in another user's message", async () => {
    const { server, client, chat } = await openChatOnFakeServer();
    await client.sendMessage('Hello');
    const { clientMessageId } = await server.waitForEvent('message.send');

    server.replayEvent('message.new', {
      chatId: chat.id,
      messages: [buildMessage({ clientMessageId })],
    });

    await waitFor(() => expect(client.getStatuses()).toEqual(['sent', 'queued']));
  });

  it('sends a rate-limited message again before the ones behind it', async () => {
    const { server, client } = await openChatOnFakeServer();
    await client.sendMessage('First');
    await client.sendMessage('Second');
    const { clientMessageId } = await server.waitForEvent('message.send');

    server.replayEvent('message.status', {
      clientMessageId,
      status: 'failed',
      error: RATE_LIMITED,
      retryAfterMs: 20,
    });

    expect(await server.waitForEvent('message.send', 1)).toMatchObject({ text: 'First' });
    expect(client.getStatuses()).toEqual(['queued', 'queued']);
  });

  it('sends the next message after a refusal', async () => {
    const { server, client } = await openChatOnFakeServer();
    await client.sendMessage('First');
    await client.sendMessage('Second');
    const { clientMessageId } = await server.waitForEvent('message.send');

    server.replayEvent('message.status', { clientMessageId, status: 'failed', error: READ_ONLY });

    expect(await server.waitForEvent('message.send', 1)).toMatchObject({ text: 'Second' });
  });

  it('keeps the text and the reason of a refused message across a restart', async () => {
    const { server, client, adapters, user, chat } = await openChatOnFakeServer();
    await client.sendMessage('Hello');
    const { clientMessageId } = await server.waitForEvent('message.send');
    server.replayEvent('message.status', { clientMessageId, status: 'failed', error: READ_ONLY });
    await waitFor(() => expect(client.getStatuses()).toEqual(['failed']));

    client.unmount();
    const restartedClient = await startMessagingClient(adapters, user, chat);

    expect(restartedClient.getRows()).toMatchObject([
      { text: 'Hello', status: 'failed', errorCode: 'READ_ONLY' },
    ]);
  });

  it('does not let an unanswered message delay another chat', async () => {
    const { server, client } = await openChatOnFakeServer();
    await client.sendMessage('Unanswered');

    await client.sendMessage('Elsewhere', { chatId: crypto.randomUUID() });

    expect(await server.waitForEvent('message.send', 1)).toMatchObject({ text: 'Elsewhere' });
  });

  it('fails a message that cannot be persisted, and does not send it', async () => {
    const { server, client, adapters } = await openChatOnFakeServer();
    const { setItem } = adapters.storage;
    adapters.storage.setItem = () => Promise.reject(new Error('Storage is full'));

    await client.sendMessage('Not persisted');
    adapters.storage.setItem = setItem;
    await client.sendMessage('Persisted');

    expect(await server.waitForEvent('message.send')).toMatchObject({ text: 'Persisted' });
    expect(client.getStatuses()).toEqual(['failed', 'queued']);
  });
});

describe('with the backend', () => {
  it('renders exactly one row from the send until the delivery', async () => {
    const { client } = await openChat(backend.url);

    await client.sendMessage('Hello');
    await waitFor(() => expect(client.getStatuses()).toEqual(['sent']));

    const rowCounts = client.renderedRowCounts;
    expect(new Set(rowCounts.slice(rowCounts.indexOf(1)))).toEqual(new Set([1]));
  });

  it('delivers twenty offline messages once and in order after a restart', async () => {
    const { client, adapters, user, chat, fetchStoredTexts, waitUntilDrained } = await openChat(
      backend.url,
    );
    client.socket.disconnect();
    await Promise.all(buildTexts(20).map(text => client.sendMessage(text)));

    client.unmount();
    await startMessagingClient(adapters, user, chat);

    await waitUntilDrained();
    expect(await fetchStoredTexts()).toEqual(buildTexts(20));
  });

  it('drains 100 messages without a failure under the production rate limits', async () => {
    const { client, fetchStoredTexts, waitUntilDrained } = await openChat(backend.url);
    client.socket.disconnect();
    await Promise.all(buildTexts(100).map(text => client.sendMessage(text)));

    client.socket.connect();

    await waitUntilDrained();
    expect(await fetchStoredTexts()).toEqual(buildTexts(100));
  });

  it('shows a reply to a deleted thread as failed in the chat', async () => {
    const { client } = await openChat(backend.url);

    await client.sendMessage('Too late', { parentId: crypto.randomUUID() });

    await waitFor(() =>
      expect(client.getRows()).toMatchObject([
        { text: 'Too late', errorCode: 'MESSAGE_NOT_FOUND' },
      ]),
    );
  });

  it('does not let a text overtake the image before it', async () => {
    const { client, fetchStoredTexts, waitUntilDrained } = await openChat(backend.url);
    const image = await createLocalImage();

    await Promise.all([client.sendMessage('Photo', { image }), client.sendMessage('Text')]);

    await waitUntilDrained();
    expect(await fetchStoredTexts()).toEqual(['Photo', 'Text']);
  });

  it('delivers an image that was queued offline after a restart', async () => {
    const { client, adapters, user, chat } = await openChat(backend.url);
    client.socket.disconnect();
    await client.sendMessage('Photo', { image: await createLocalImage() });

    client.unmount();
    const restartedClient = await startMessagingClient(adapters, user, chat);

    await waitFor(() =>
      expect(restartedClient.getRows()).toMatchObject([{ status: 'sent', image: { width: 64 } }]),
    );
  });

  it('deletes its copy of an image once the message is delivered', async () => {
    const { client, adapters, waitUntilDrained } = await openChat(backend.url);

    await client.sendMessage('Photo', { image: await createLocalImage() });

    expect(adapters.images.storedImages.size).toBe(1);
    await waitUntilDrained();
    expect(adapters.images.storedImages.size).toBe(0);
  });

  it('delivers a message that another tab queued before it closed', async () => {
    const { client, adapters, user, chat, fetchStoredTexts, getOutboxKeys, waitUntilDrained } =
      await openChat(backend.url);
    await startMessagingClient(adapters, user, chat);
    client.socket.disconnect();
    await client.sendMessage('Hello');
    client.unmount();

    getOutboxKeys().forEach(adapters.storage.reportExternalChange);

    await waitUntilDrained();
    expect(await fetchStoredTexts()).toEqual(['Hello']);
  });

  it('delivers each message once when two tabs send the same outbox', async () => {
    const { client, adapters, user, chat, fetchStoredTexts, getOutboxKeys, waitUntilDrained } =
      await openChat(backend.url);
    const otherTab = await startMessagingClient(adapters, user, chat);
    [client, otherTab].forEach(tab => tab.socket.disconnect());
    await client.sendMessage('From tab 1');
    await otherTab.sendMessage('From tab 2');
    getOutboxKeys().forEach(adapters.storage.reportExternalChange);

    [client, otherTab].forEach(tab => tab.socket.connect());

    await waitUntilDrained();
    expect((await fetchStoredTexts()).sort()).toEqual(['From tab 1', 'From tab 2']);
  });
});
