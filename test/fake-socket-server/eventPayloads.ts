import type { Message } from '@samesky/contract';

const SENDER = { id: crypto.randomUUID(), username: 'ana_b', avatarUrl: null };

/** A message as the server would broadcast it. No backend stores it. */
export function buildMessage(fields: Partial<Message> = {}): Message {
  const sequence = fields.sequence ?? 1;
  return {
    id: crypto.randomUUID(),
    chatId: crypto.randomUUID(),
    sequence,
    clientMessageId: crypto.randomUUID(),
    senderId: SENDER.id,
    sender: SENDER,
    text: `Message ${sequence}`,
    imageUrl: null,
    image: null,
    parentId: null,
    replyCount: 0,
    threadVersion: 0,
    reactions: [],
    reactionVersion: 0,
    status: 'sent',
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

/** "Message 1" to "Message <count>". */
export function buildTexts(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `Message ${index + 1}`);
}
