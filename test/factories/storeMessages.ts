import type { SendMessagePayload } from '@samesky/contract';

import { connectTestSocket } from '../backend/testSocket';
import { sendTestMessage } from './messages';
import type { TestUser } from './users';

/** Sends `texts` straight to the backend, so that no fake socket server announces them. */
export async function storeMessages(
  sender: TestUser,
  chat: { id: string },
  texts: string[],
  fields: Partial<SendMessagePayload> = {},
) {
  const connection = await connectTestSocket(sender);
  const messageIds: string[] = [];
  for (const text of texts) {
    messageIds.push(await sendTestMessage(connection, { chatId: chat.id, text, ...fields }));
  }
  connection.socket.disconnect();
  return messageIds as [string, ...string[]];
}
