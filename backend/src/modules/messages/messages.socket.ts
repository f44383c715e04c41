import { randomUUID } from 'node:crypto';

import {
  chatSubscriptionSchema,
  ERROR_STATUSES,
  readMessagePayloadSchema,
  sendMessagePayloadSchema,
  type MessageStatusEvent,
} from '@samesky/contract';
import { zip } from 'es-toolkit';
import { z } from 'zod';

import { AppError } from '../../appError';
import { createBatcher } from '../../batcher';
import type { AppContext } from '../../context';
import { isRowError, reportError, toErrorBody } from '../../errorMapping';
import { handleEvent } from '../../realtime/handleEvent';
import type { UserSocket } from '../../realtime/socketServer';
import { markChatRead } from './messages.service';
import { sendMessages, type NewMessage, type SendOutcome } from './messageSending.service';
import { subscribeToChat, unsubscribeFromChat } from './subscriptions.service';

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

async function sendBatch(context: AppContext, sends: QueuedSend[]): Promise<void> {
  let outcomes: SendOutcome[];
  try {
    outcomes = await sendMessages(
      context,
      sends.map(send => send.message),
    );
  } catch (error) {
    if (sends.length > 1 && isRowError(error)) {
      // One message, such as a repeat that another instance just stored, must not fail the others.
      for (const send of sends) await sendBatch(context, [send]);
      return;
    }
    const appError = reportError(context.logger, error);
    outcomes = sends.map(() => appError);
  }
  for (const [{ socket, message }, outcome] of zip(sends, outcomes)) {
    socket.emit('message.status', toStatusEvent(message.clientMessageId, outcome));
  }
}

export function registerMessageEvents(context: AppContext): void {
  const queueSend = createBatcher<QueuedSend>(MAX_BATCH_SIZE, sends => sendBatch(context, sends));
  let queuedSendCount = 0;

  async function handleSend(socket: UserSocket, payload: unknown): Promise<void> {
    queuedSendCount += 1;
    try {
      if (queuedSendCount > MAX_QUEUED_SENDS) {
        throw new AppError('SERVER_BUSY', `More than ${MAX_QUEUED_SENDS} messages are queued`);
      }
      await context.rateLimiter.enforceLimit('messagesPerUser', socket.data.userId);
      await queueSend({ socket, message: parseMessage(socket.data.userId, payload) });
    } catch (error) {
      const { clientMessageId } = echoedIdSchema.parse(payload);
      socket.emit(
        'message.status',
        toStatusEvent(clientMessageId, reportError(context.logger, error)),
      );
    } finally {
      queuedSendCount -= 1;
    }
  }

  context.io.on('connection', socket => {
    socket.on('message.send', payload =>
      context.tasks.startTask('message.send', () => handleSend(socket, payload)),
    );
    handleEvent(context, socket, 'message.read', readMessagePayloadSchema, payload =>
      markChatRead(context, socket.data.userId, payload),
    );
    handleEvent(context, socket, 'chat.subscribe', chatSubscriptionSchema, ({ chatId }) =>
      subscribeToChat(context, socket, chatId),
    );
    handleEvent(context, socket, 'chat.unsubscribe', chatSubscriptionSchema, ({ chatId }) =>
      unsubscribeFromChat(socket, chatId),
    );
  });
}
