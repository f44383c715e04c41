import { setTimeout as delay } from 'node:timers/promises';

import type { ClientEvents, Message, Page, ServerEvents } from '@samesky/contract';
import { range, retry, sortBy } from 'es-toolkit';
import { io, type Socket } from 'socket.io-client';

import { addCleanup } from '../../bench/support/cleanups';
import { createTestChat, createTestMember } from '../factories/chats';
import { createTestUser, type TestUser } from '../factories/users';
import { waitUntil } from './waitUntil';

const CLIENTS_PER_SERVER = 4;
const SEND_INTERVAL_MS = 20;
const PROGRESS_MESSAGE_COUNT = 10;

async function fetchHistory(user: TestUser, chatId: string): Promise<Message[]> {
  const messages: Message[] = [];
  let cursor: string | undefined;
  do {
    const response = await user
      .get(`/chats/${chatId}/messages`, { cursor, limit: 100 })
      .expect(200);
    const page: Page<Message> = response.body;
    messages.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return messages;
}

/**
 * Sends like the app's outbox, and refetches after a reconnect or `history.changed`. Unlike the
 * app it does not look for sequence gaps, so it converges only if the server makes it.
 */
function startChatClient(user: TestUser, chatId: string) {
  const socket: Socket<ServerEvents, ClientEvents> = io(user.serverUrl, {
    auth: { token: user.token },
    forceNew: true,
    reconnectionDelay: 100,
    reconnectionDelayMax: 500,
    transports: ['websocket'],
  });
  const lifetime = new AbortController();
  const messagesById = new Map<string, Message>();
  const acknowledgedIds: string[] = [];
  let isSending = true;

  function addMessages(messages: Message[]) {
    for (const message of messages) messagesById.set(message.id, message);
  }

  async function refetchHistory() {
    const options = { delay: 200, signal: lifetime.signal };
    // Only the end of the test stops the retries.
    addMessages(await retry(() => fetchHistory(user, chatId), options).catch(() => []));
  }

  function sendUntilAcknowledged() {
    const payload = { chatId, clientMessageId: crypto.randomUUID(), text: 'Goal' };
    const emitMessage = () => socket.connected && socket.emit('message.send', payload);
    return new Promise<string>((resolve, reject) => {
      socket.on('connect', emitMessage).on('message.status', status => {
        if (status.clientMessageId !== payload.clientMessageId) return;
        if (status.status === 'sent') resolve(status.messageId);
        else if (status.retryAfterMs) setTimeout(emitMessage, status.retryAfterMs);
        else reject(new Error(`message.send failed: ${status.error.message}`));
      });
      emitMessage();
    }).finally(() => socket.off('connect', emitMessage).off('message.status'));
  }

  async function sendContinuously() {
    while (isSending) {
      acknowledgedIds.push(await sendUntilAcknowledged());
      await delay(SEND_INTERVAL_MS);
    }
  }

  socket
    .on('connect', refetchHistory)
    .on('history.changed', refetchHistory)
    .on('message.new', event => addMessages(event.messages));
  addCleanup(() => {
    lifetime.abort();
    socket.disconnect();
  });
  const sending = sendContinuously();

  return {
    userId: user.id,
    acknowledgedIds,
    listKnownIds: () => sortBy([...messagesById.values()], ['sequence']).map(({ id }) => id),
    stopSending() {
      isSending = false;
      return sending;
    },
  };
}

/** Members of one chat, spread over `servers`, who keep sending. Resolves once all are sending. */
export async function startChatLoad(servers: [{ url: string }, { url: string }]) {
  const chat = await createTestChat(await createTestUser(servers[0]));
  const members = await Promise.all(
    servers.flatMap(server => range(CLIENTS_PER_SERVER).map(() => createTestMember(server, chat))),
  );
  const clients = members.map(member => startChatClient(member, chat.id));

  function waitForProgress() {
    return Promise.all(
      clients.map(({ acknowledgedIds }) => {
        const expectedCount = acknowledgedIds.length + PROGRESS_MESSAGE_COUNT;
        return waitUntil(() => expect(acknowledgedIds.length).toBeGreaterThan(expectedCount));
      }),
    );
  }

  await waitForProgress();
  return {
    clients,
    /** Waits until every client sends successfully again, then lets the outboxes drain. */
    async finish() {
      await waitForProgress();
      await Promise.all(clients.map(client => client.stopSending()));
    },
  };
}

export type ChatLoad = Awaited<ReturnType<typeof startChatLoad>>;
