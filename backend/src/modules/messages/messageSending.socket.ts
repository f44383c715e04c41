import { randomUUID } from 'node:crypto';

import {
  ERROR_STATUSES,
  sendMessagePayloadSchema,
  type MessageStatusEvent,
} from '@samesky/contract';
import { z } from 'zod';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import { reportError, toErrorBody } from '../../errorMapping';
import { createKeyedQueue } from '../../keyedQueue';
import type { UserSocket } from '../../realtime/socketServer';
import type { NewMessage, SendOutcome } from './messageSending.service';
import { createSendQueue } from './sendQueue.service';

const MAX_QUEUED_SENDS = 20_000;
const SERVER_FAULT_RETRY_MS = 1000;

/** The status names the id exactly as the client sent it, even if the payload is invalid. */
const echoedIdSchema = z
  .object({ clientMessageId: z.string().max(100) })
  .catch({ clientMessageId: '' });

function toStatusEvent(clientMessageId: string, outcome: SendOutcome): MessageStatusEvent {
  if (!(outcome instanceof AppError))
    return { clientMessageId, status: 'sent', messageId: outcome };
  const isServerFault = ERROR_STATUSES[outcome.code] >= 500 || outcome.code === 'CONCURRENT_CHANGE';
  return {
    clientMessageId,
    status: 'failed',
    error: toErrorBody(outcome),
    retryAfterMs: isServerFault ? SERVER_FAULT_RETRY_MS : outcome.retryAfterMs,
  };
}

function emitStatus(
  { metrics }: AppContext,
  socket: UserSocket,
  clientMessageId: string,
  outcome: SendOutcome,
): void {
  metrics?.socketEvents.inc({
    event: 'message.send',
    outcome: outcome instanceof AppError ? outcome.code : 'ok',
  });
  socket.emit('message.status', toStatusEvent(clientMessageId, outcome));
}

function parseMessage(senderId: string, payload: unknown): NewMessage {
  const { chatId, clientMessageId, parentId, text, imageId } =
    sendMessagePayloadSchema.parse(payload);
  return {
    id: randomUUID(),
    chatId,
    senderId,
    clientMessageId,
    parentId: parentId ?? null,
    text: text || null,
    imageId: imageId ?? null,
  };
}

export function registerSendEvent(context: AppContext): void {
  const repositories = context.sendRepositories ?? context.repositories;
  const queueSend = createSendQueue({ ...context, repositories });
  // A limit check takes a variable time with Redis, and must not reorder one user's messages.
  const runInOrder = createKeyedQueue();
  let queuedSendCount = 0;

  async function handleSend(socket: UserSocket, payload: unknown): Promise<void> {
    const { userId } = socket.data;
    const { clientMessageId } = echoedIdSchema.parse(payload);
    const stopTimer = context.metrics?.sendDuration.startTimer();
    queuedSendCount += 1;
    try {
      if (queuedSendCount > MAX_QUEUED_SENDS) {
        throw new AppError('SERVER_BUSY', `More than ${MAX_QUEUED_SENDS} messages are queued`);
      }
      await runInOrder(userId, () => context.rateLimiter.enforceLimit('messagesPerUser', userId));
      emitStatus(context, socket, clientMessageId, await queueSend(parseMessage(userId, payload)));
    } catch (error) {
      emitStatus(context, socket, clientMessageId, reportError(context.logger, error));
    } finally {
      queuedSendCount -= 1;
      stopTimer?.();
    }
  }

  context.io.on('connection', socket => {
    socket.on('message.send', payload =>
      context.tasks.startTask('message.send', () => handleSend(socket, payload)),
    );
  });
}
