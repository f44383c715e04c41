import type { CreateChatRequest, Message, SendMessagePayload } from '@samesky/contract';

import { connectTestSocket, type TestSocket } from '../backend/testSocket';
import { createTestChat, joinTestChat } from './chats';
import { createTestUser, type TestUser } from './users';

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

export async function listTestMessages(
  user: TestUser,
  chatId: string,
  query: object = {},
): Promise<Message[]> {
  return (await user.get(`/chats/${chatId}/messages`, query).expect(200)).body.items;
}

/** A group chat whose admin and one member are both connected. */
export async function createTestConversation(
  backend: { url: string },
  fields: Partial<CreateChatRequest> = {},
) {
  const admin = await createTestUser(backend);
  const member = await createTestUser(backend);
  const chat = await createTestChat(admin, fields);
  await joinTestChat(member, chat);
  return {
    admin,
    member,
    chatId: chat.id,
    adminSocket: await connectTestSocket(admin),
    memberSocket: await connectTestSocket(member),
  };
}
