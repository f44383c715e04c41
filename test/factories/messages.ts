import type { SendMessagePayload } from '@samesky/contract';

import type { TestSocket } from '../backend/testSocket';

type MessageFields = Partial<SendMessagePayload> & { chatId: string };

/** Resolves to the `message.status` event, whether the message was sent or refused. */
export function trySendMessage(sender: TestSocket, fields: MessageFields) {
  const payload = { clientMessageId: crypto.randomUUID(), text: 'Hello', ...fields };
  const earlierStatuses = new Set(sender.getEvents('message.status'));
  sender.socket.emit('message.send', payload);
  return sender.waitForEvent(
    'message.status',
    status => status.clientMessageId === payload.clientMessageId && !earlierStatuses.has(status),
  );
}

/** Resolves to the id of the stored message. */
export async function sendTestMessage(sender: TestSocket, fields: MessageFields): Promise<string> {
  const status = await trySendMessage(sender, fields);
  if (status.status === 'failed') throw new Error(`message.send failed: ${status.error.message}`);
  return status.messageId;
}
