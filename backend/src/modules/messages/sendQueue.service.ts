import { zip } from 'es-toolkit';

import { AppError } from '../../appError';
import { createKeyedBatcher } from '../../batcher';
import type { AppContext } from '../../context';
import { isRowError, reportError } from '../../errorMapping';
import type { LockMode } from './messageSending.repository';
import { sendMessages, type NewMessage, type SendOutcome } from './messageSending.service';

const MAX_BATCH_SIZE = 500;
/** While PostgreSQL stores one partition's batch, the main thread broadcasts the other's. */
const PARTITION_COUNT = 2;

type BatchOutcomes = Map<NewMessage, SendOutcome | undefined>;

export function getPartition(chatId: string): string {
  return String(Number.parseInt(chatId.slice(-4), 16) % PARTITION_COUNT);
}

async function sendBatch(
  context: AppContext,
  messages: NewMessage[],
  lockMode: LockMode,
): Promise<BatchOutcomes> {
  if (messages.length === 0) return new Map();
  return new Map(zip(messages, await sendMessages(context, messages, lockMode)));
}

function failBatch(context: AppContext, messages: NewMessage[], error: unknown): BatchOutcomes {
  const appError = reportError(context.logger, error);
  return new Map(messages.map(message => [message, appError]));
}

/** Gives no outcome to the messages of a locked chat, nor to any if one of them is at fault. */
async function sendSharedBatch(
  context: AppContext,
  messages: NewMessage[],
): Promise<BatchOutcomes> {
  try {
    return await sendBatch(context, messages, 'skip');
  } catch (error) {
    return isRowError(error) ? new Map() : failBatch(context, messages, error);
  }
}

async function sendChatBatch(context: AppContext, messages: NewMessage[]): Promise<BatchOutcomes> {
  try {
    return await sendBatch(context, messages, 'wait');
  } catch (error) {
    if (!isRowError(error)) return failBatch(context, messages, error);
  }

  // One message, such as a repeat that another instance just stored, must not fail the others.
  const outcomes: BatchOutcomes = new Map();
  for (const message of messages) {
    const [outcome] = await sendMessages(context, [message]).catch((error: unknown) => [
      reportError(context.logger, error),
    ]);
    outcomes.set(message, outcome);
  }
  return outcomes;
}

/**
 * Concurrent sends of many chats share one commit, which never waits for a chat's lock. A locked
 * chat's messages move to a queue of their own, and later ones follow them there to keep the order.
 */
export function createSendQueue(
  context: AppContext,
): (message: NewMessage) => Promise<SendOutcome> {
  const chatQueues = createKeyedBatcher(MAX_BATCH_SIZE, (messages: NewMessage[]) =>
    sendChatBatch(context, messages),
  );
  const sharedQueues = createKeyedBatcher(MAX_BATCH_SIZE, (messages: NewMessage[]) =>
    sendSharedBatch(
      context,
      messages.filter(message => !chatQueues.hasPendingItems(message.chatId)),
    ),
  );

  return async message =>
    (await sharedQueues.addItem(getPartition(message.chatId), message)).get(message) ??
    (await chatQueues.addItem(message.chatId, message)).get(message) ??
    new AppError('CHAT_NOT_FOUND', `Chat ${message.chatId} was deleted during the send`);
}
