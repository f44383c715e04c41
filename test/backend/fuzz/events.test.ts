import { once } from 'node:events';

import { ERROR_STATUSES, type ClientEvents, type ErrorBody } from '@samesky/contract';
import { omit } from 'es-toolkit';
import fc from 'fast-check';
import type { Socket } from 'socket.io-client';

import { listErrorLines } from '../listErrorLines';
import { connectRawSocket } from '../rawSocket';
import { setUpTestBackend } from '../testBackend';
import { createFixture, type Fixture } from './fixture';
import {
  createMutationArbitrary,
  getRunParameters,
  listPaths,
  MALFORMED_VALUES,
  replaceValue,
} from './mutations';

const VALID_PAYLOADS: Record<keyof ClientEvents, (fixture: Fixture) => object> = {
  'message.send': ({ chatId, messageId }) => ({
    clientMessageId: crypto.randomUUID(),
    chatId,
    text: 'Goal',
    imageId: null,
    parentId: messageId,
  }),
  'message.read': ({ chatId, messageId }) => ({ chatId, messageId }),
  'chat.subscribe': ({ discussionChatId }) => ({ chatId: discussionChatId }),
  'chat.unsubscribe': ({ chatId }) => ({ chatId }),
  'channel.subscribe': ({ channelId }) => ({ channelId }),
  'channel.unsubscribe': ({ channelId }) => ({ channelId }),
  'notification.received': () => ({ notificationId: crypto.randomUUID() }),
  'queue.join': ({ imageId }) => ({ imageId }),
  'queue.leave': () => ({}),
};

const backend = setUpTestBackend();

/** Resolves to the HTTP status of the answer's error code, or to 200. */
async function sendEvent(socket: Socket, eventName: string, payload: unknown): Promise<number> {
  const { error } = await new Promise<{ error?: ErrorBody }>(resolve => {
    if (eventName === 'message.send')
      socket.once('message.status', resolve).emit(eventName, payload);
    else socket.emit(eventName, payload, resolve);
  });
  return error ? ERROR_STATUSES[error.code] : 200;
}

it('covers every event', async () => {
  await createFixture(backend);

  const [serverSocket] = backend.context.io.sockets.sockets.values();

  expect(serverSocket?.eventNames().sort()).toEqual(
    ['error', ...Object.keys(VALID_PAYLOADS)].sort(),
  );
});

it.each(Object.entries(omit(VALID_PAYLOADS, ['queue.leave'])))(
  '%s refuses a malformed value in any field',
  async (eventName, createPayload) => {
    const fixture = await createFixture(backend);
    const input = { payload: createPayload(fixture) };

    for (const path of listPaths(input)) {
      for (const value of [...MALFORMED_VALUES, Buffer.alloc(8)]) {
        const { payload } = replaceValue(input, path, value);
        const status = await sendEvent(fixture.socket.socket, eventName, payload);

        expect({ payload, status }).toEqual({ payload, status: 400 });
      }
    }
  },
);

it.each(Object.entries(VALID_PAYLOADS))(
  '%s survives any change to one field',
  async (eventName, createPayload) => {
    const fixture = await createFixture(backend);
    // Each run needs a new payload, because a repeated clientMessageId would not reach the insert.
    const mutations = fc.constant(null).chain(() => {
      const input = { payload: createPayload(fixture) };
      return createMutationArbitrary(input, listPaths(input), fixture.allIds);
    });

    await fc.assert(
      fc.asyncProperty(mutations, async ({ payload }) => {
        const status = await sendEvent(fixture.socket.socket, eventName, payload);

        expect(listErrorLines(backend.logLines.splice(0))).toEqual([]);
        expect(status).toBeLessThan(500);
      }),
      getRunParameters(60),
    );
  },
);

it('survives frames that break the Socket.IO protocol', async () => {
  const { user } = await createFixture(backend);
  const prefixes = fc.constantFrom(
    '',
    '2',
    '3',
    '40',
    '41',
    '42',
    '421',
    '431',
    '44',
    '451-',
    '42/other,',
  );
  const eventNames = fc.constantFrom(
    'message.send',
    'queue.leave',
    'error',
    'disconnect',
    '__proto__',
    7,
  );
  const contents = fc.oneof(
    fc.string(),
    fc.tuple(eventNames, fc.jsonValue()).map(event => JSON.stringify(event)),
    fc.constant(`["message.send",${'['.repeat(50_000)}${']'.repeat(50_000)}]`),
  );

  await fc.assert(
    fc.asyncProperty(prefixes, contents, async (prefix, content) => {
      const webSocket = await connectRawSocket(user);

      webSocket.send(prefix + content);
      webSocket.close();
      await once(webSocket, 'close');

      await backend.context.tasks.waitUntilIdle();
      expect(listErrorLines(backend.logLines.splice(0))).toEqual([]);
    }),
    getRunParameters(60),
  );
});
