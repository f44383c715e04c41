import { randomUUID } from 'node:crypto';

import {
  ERROR_STATUSES,
  sendMessagePayloadSchema,
  type MessageStatusEvent,
} from '@samesky/contract';
import { zip } from 'es-toolkit';
import { z } from 'zod';

import { AppError } from '../../appError';
import { createBatcher } from '../../batcher';
import type { AppContext } from '../../context';
import { isRowError, reportError, toErrorBody } from '../../errorMapping';
import { createKeyedQueue } from '../../keyedQueue';
import type { UserSocket } from '../../realtime/socketServer';
import { sendMessages, type NewMessage, type SendOutcome } from './messageSending.service';

const MAX_BATCH_SIZE = 500;
const MAX_QUEUED_SENDS = 20_000;
const SERVER_FAULT_RETRY_MS = 1000;

/** Reads the id from a payload that is otherwise invalid, so that the refusal can name it. */
const echoedIdSchema = z
  .object({ clientMessageId: z.string().max(100) })
  .catch({ clientMessageId: '' });

interface QueuedSend {
  socket: UserSocket;
  message: NewMessage;
}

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

async function sendBatch(context: AppContext, sends: QueuedSend[], isRetry = false): Promise<void> {
  let outcomes: SendOutcome[];
  try {
    outcomes = await sendMessages(
      context,
      sends.map(send => send.message),
    );
  } catch (error) {
    if (!isRetry && isRowError(error)) {
      // One message must not fail the others. A repeat that another instance has just stored is
      // recognized on this second attempt.
      for (const send of sends) await sendBatch(context, [send], true);
      return;
    }
    const appError = reportError(context.logger, error);
    outcomes = sends.map(() => appError);
  }
  for (const [{ socket, message }, outcome] of zip(sends, outcomes)) {
    emitStatus(context, socket, message.clientMessageId, outcome);
  }
}

export function registerSendEvent(context: AppContext): void {
  const sendContext = {
    ...context,
    repositories: context.sendRepositories ?? context.repositories,
  };
  const queueSend = createBatcher<QueuedSend>(MAX_BATCH_SIZE, sends =>
    sendBatch(sendContext, sends),
  );
  // A limit check takes a variable time with Redis, and must not reorder one user's messages.
  const runInOrder = createKeyedQueue();
  let queuedSendCount = 0;

  async function handleSend(socket: UserSocket, payload: unknown): Promise<void> {
    const { userId } = socket.data;
    const stopTimer = context.metrics?.sendDuration.startTimer();
    queuedSendCount += 1;
    try {
      if (queuedSendCount > MAX_QUEUED_SENDS) {
        throw new AppError('SERVER_BUSY', `More than ${MAX_QUEUED_SENDS} messages are queued`);
      }
      await runInOrder(userId, () => context.rateLimiter.enforceLimit('messagesPerUser', userId));
      await queueSend({ socket, message: parseMessage(userId, payload) });
    } catch (error) {
      const { clientMessageId } = echoedIdSchema.parse(payload);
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
