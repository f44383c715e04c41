import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';

import { range } from 'es-toolkit';

import { connectRawSocket, formatHandshake, openRawSocket } from '../../../test/backend/rawSocket';
import { setUpTestBackend } from '../../../test/backend/testBackend';
import { connectTestSocket } from '../../../test/backend/testSocket';
import { createTestConversation, trySendMessage } from '../../../test/factories/messages';
import { createTestUser } from '../../../test/factories/users';
import { RATE_LIMITS } from '../rateLimiter';
import { MAX_SOCKETS_PER_USER } from './acceptConnections';
import { MAX_UNSENT_CHARACTERS } from './connections';
import { MAX_FRAME_BYTES } from './socketServer';

const backend = setUpTestBackend('memory', { rateLimitMultiplier: 1, trustProxy: 1 });

describe('outgoing data', () => {
  /** Sends enough to fill the operating system's buffers as well as the server's. */
  async function broadcastLargeEvents(waitBetweenEvents: () => Promise<unknown>) {
    const chatId = 'x'.repeat(MAX_UNSENT_CHARACTERS / 8);
    for (let eventCount = 0; eventCount < 100; eventCount++) {
      backend.context.io.emit('history.changed', { chatId });
      await waitBetweenEvents();
    }
  }

  it('disconnects a client that stops reading', async () => {
    const webSocket = await connectRawSocket(await createTestUser(backend));
    webSocket.pause();

    await broadcastLargeEvents(setImmediate);

    expect(backend.context.io.sockets.sockets.size).toBe(0);
    webSocket.terminate();
  });

  it('keeps a client that reads the same amount', async () => {
    const webSocket = await connectRawSocket(await createTestUser(backend));

    await broadcastLargeEvents(() => once(webSocket, 'message'));

    expect(backend.context.io.sockets.sockets.size).toBe(1);
  });
});

describe('incoming data', () => {
  it('gives an oversized message a failed status', async () => {
    const { adminSocket, chatId } = await createTestConversation(backend);

    const status = await trySendMessage(adminSocket, { chatId, text: 'x'.repeat(1_000_000) });

    expect(status).toMatchObject({ status: 'failed', error: { code: 'INVALID_INPUT' } });
  });

  it('closes a connection whose frame exceeds the maximum size', async () => {
    const webSocket = await connectRawSocket(await createTestUser(backend));

    webSocket.send('x'.repeat(MAX_FRAME_BYTES + 1));

    const [closeCode] = await once(webSocket, 'close');
    expect(closeCode).toBe(1009);
  });
});

describe('handshakes', () => {
  async function exhaustHandshakeLimit(ip: string) {
    const { rateLimiter } = backend.context;
    await Promise.all(
      range(RATE_LIMITS.handshakesPerIp.count).map(() =>
        rateLimiter.enforceLimit('handshakesPerIp', ip),
      ),
    );
  }

  it('refuses the upgrade for an address over its limit', async () => {
    await exhaustHandshakeLimit('127.0.0.2');

    const connection = openRawSocket(backend.url, { 'X-Forwarded-For': '127.0.0.2' });

    await expect(connection).rejects.toThrow('Unexpected server response: 400');
  });

  it('accepts another address behind the same proxy', async () => {
    await exhaustHandshakeLimit('127.0.0.1');

    const webSocket = await openRawSocket(backend.url, { 'X-Forwarded-For': '127.0.0.2' });

    expect(webSocket.readyState).toBe(webSocket.OPEN);
  });

  it('looks up one token however many handshakes a connection sends', async () => {
    const lookupSpy = jest.spyOn(backend.context.repositories.sessions, 'findSessionByTokenHash');
    const webSocket = await openRawSocket(backend.url);

    for (const index of range(50)) webSocket.send(formatHandshake(`unknown_${index}`));
    await once(webSocket, 'close');

    expect(lookupSpy).toHaveBeenCalledTimes(1);
  });

  it("refuses a socket beyond a user's maximum", async () => {
    const user = await createTestUser(backend);
    await Promise.all(range(MAX_SOCKETS_PER_USER).map(() => connectTestSocket(user)));

    await expect(connectTestSocket(user)).rejects.toMatchObject({ data: { code: 'RATE_LIMITED' } });
  });

  it('keeps no token in the handshake, which other instances can fetch', async () => {
    const user = await createTestUser(backend);
    await connectTestSocket(user);

    const [socket] = await backend.context.io.fetchSockets();

    expect(JSON.stringify(socket?.handshake)).not.toContain(user.token);
  });
});

describe('shutdown', () => {
  it('acknowledges the sends that are in flight', async () => {
    const { adminSocket, chatId } = await createTestConversation(backend);
    const { messageSending } = backend.context.repositories;
    const { insertMessages } = messageSending;
    jest.spyOn(messageSending, 'insertMessages').mockImplementationOnce(async (...parameters) => {
      void backend.close();
      await setImmediate();
      return insertMessages(...parameters);
    });

    const status = await trySendMessage(adminSocket, { chatId });

    expect(status.status).toBe('sent');
  });

  it('closes sockets in a way that makes clients reconnect', async () => {
    const socket = await connectTestSocket(await createTestUser(backend));

    await backend.close();

    expect(await socket.waitForDisconnect()).toBe('transport close');
  });
});
