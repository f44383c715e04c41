import { chatSubscriptionSchema, readMessagePayloadSchema } from '@samesky/contract';

import { createBatcher } from '../../batcher';
import type { AppContext } from '../../context';
import { createKeyedQueue } from '../../keyedQueue';
import { handleEvent } from '../../realtime/handleEvent';
import { createMessageNotFoundError } from './messages.service';
import { registerSendEvent } from './messageSending.socket';
import { markChatsRead, type ReadReceipt } from './readReceipts.service';
import {
  revokeLocalSubscriptions,
  subscribeToChat,
  unsubscribeFromChat,
} from './subscriptions.service';

const MAX_RECEIPT_BATCH_SIZE = 500;

export function registerMessageEvents(context: AppContext): void {
  const queueReceipt = createBatcher(MAX_RECEIPT_BATCH_SIZE, (receipts: ReadReceipt[]) =>
    markChatsRead(context, receipts),
  );

  async function handleReceipt(receipt: ReadReceipt): Promise<void> {
    const refusedReceipts = await queueReceipt(receipt);
    if (refusedReceipts.has(receipt)) throw createMessageNotFoundError(receipt.messageId);
  }

  registerSendEvent(context);
  context.io.on('connection', socket => {
    // Unsubscribing needs no query, so it would overtake the subscription that it cancels.
    const runInOrder = createKeyedQueue();

    handleEvent(context, socket, 'message.read', readMessagePayloadSchema, payload =>
      handleReceipt({ ...payload, userId: socket.data.userId }),
    );
    handleEvent(context, socket, 'chat.subscribe', chatSubscriptionSchema, ({ chatId }) =>
      runInOrder(chatId, () => subscribeToChat(context, socket, chatId)),
    );
    handleEvent(context, socket, 'chat.unsubscribe', chatSubscriptionSchema, ({ chatId }) =>
      runInOrder(chatId, () => unsubscribeFromChat(socket, chatId)),
    );
  });
  context.io.on('subscriptions.revoke', (revocation, acknowledge) =>
    context.tasks.startTask('subscriptions.revoke', () =>
      revokeLocalSubscriptions(context, revocation).finally(() => acknowledge(true)),
    ),
  );
}
