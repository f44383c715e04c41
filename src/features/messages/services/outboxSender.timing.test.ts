import { EventEmitter } from 'node:events';

import { REQUEST_TIMEOUT_MS, type SendMessagePayload } from '@samesky/contract';
import { QueryClient } from '@tanstack/react-query';
import axios from 'axios';

import { createFakeImageAdapter } from '../../../../dev/fakes/app/fakeImages';
import { createFakeStorage } from '../../../../dev/fakes/app/fakeSystem';
import type { AppSocket } from '../../../shared/api/socketClient';
import { createMessageCache } from '../store/messageCache';
import { createOutboxStorage } from '../store/outboxStorage';
import { createOutboxStore } from '../store/outboxStore';
import { startOutboxSender } from './outboxSender';

const CLIENT_MESSAGE_ID = crypto.randomUUID();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Sends one message on an event emitter that stands in for a connected socket. */
async function sendOneMessage() {
  const socket = Object.assign(new EventEmitter(), { connected: true });
  const sends: SendMessagePayload[] = [];
  socket.on('message.send', payload => sends.push(payload));
  const images = createFakeImageAdapter();
  const outbox = createOutboxStore(
    createOutboxStorage(createFakeStorage(), images),
    () => CLIENT_MESSAGE_ID,
  );
  startOutboxSender({
    cache: createMessageCache(new QueryClient()),
    http: axios.create(),
    images,
    outbox,
    socket: socket as unknown as AppSocket,
    reportError: console.error,
  });
  await outbox.getState().restoreEntries();
  await outbox
    .getState()
    .enqueueMessage({ chatId: crypto.randomUUID(), parentId: null, text: 'Hello', image: null });
  return { socket, sends };
}

it('sends again when no acknowledgement arrives within the timeout', async () => {
  const { sends } = await sendOneMessage();

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
  expect(sends).toHaveLength(1);

  await jest.advanceTimersByTimeAsync(1);
  expect(sends).toEqual([sends[0], sends[0]]);
});

it('waits for retryAfterMs before it sends again', async () => {
  const { socket, sends } = await sendOneMessage();
  socket.emit('message.status', {
    clientMessageId: CLIENT_MESSAGE_ID,
    status: 'failed',
    error: { code: 'RATE_LIMITED', message: 'Rate limit exceeded' },
    retryAfterMs: 40_000,
  });

  await jest.advanceTimersByTimeAsync(39_999);
  expect(sends).toHaveLength(1);

  await jest.advanceTimersByTimeAsync(1);
  expect(sends).toHaveLength(2);
});
