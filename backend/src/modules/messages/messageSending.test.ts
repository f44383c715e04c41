import { range } from 'es-toolkit';

import { countQueries } from '../../../../test/backend/countQueries';
import { setUpTestBackend, STORES } from '../../../../test/backend/testBackend';
import { connectTestSocket } from '../../../../test/backend/testSocket';
import { createTestChat } from '../../../../test/factories/chats';
import { uploadTestImage } from '../../../../test/factories/images';
import {
  createTestConversation,
  listTestMessages,
  sendTestMessage,
  trySendMessage,
} from '../../../../test/factories/messages';
import { createTestUser } from '../../../../test/factories/users';
import { sendMessages } from './messageSending.service';

describe.each(STORES)('message.send on %s', store => {
  const backend = setUpTestBackend(store);

  it('broadcasts the same message that the history returns', async () => {
    const { adminSocket, memberSocket, member, chatId } = await createTestConversation(backend);

    await sendTestMessage(adminSocket, { chatId, text: "<b>'; DROP TABLE 🌅" });

    const { messages } = await memberSocket.waitForEvent('message.new');
    expect(messages).toMatchObject([{ text: "<b>'; DROP TABLE 🌅", sequence: 1 }]);
    expect(messages).toEqual(await listTestMessages(member, chatId));
  });

  it('stores messages that are sent without waiting in their order', async () => {
    const { adminSocket, member, chatId } = await createTestConversation(backend);
    const texts = range(25).map(String);

    await Promise.all(texts.map(text => sendTestMessage(adminSocket, { chatId, text })));

    const messages = await listTestMessages(member, chatId);
    expect(messages.map(message => message.text).reverse()).toEqual(texts);
  });

  it('acknowledges a repeat with the original id and no second broadcast', async () => {
    const { adminSocket, chatId } = await createTestConversation(backend);
    const payload = { chatId, clientMessageId: crypto.randomUUID() };
    const originalId = await sendTestMessage(adminSocket, payload);

    const repeatedId = await sendTestMessage(adminSocket, payload);

    expect(repeatedId).toBe(originalId);
    expect(adminSocket.getEvents('message.new')).toHaveLength(1);
  });

  it('stores one message when two sockets send it at once', async () => {
    const { admin, adminSocket, chatId } = await createTestConversation(backend);
    const sockets = [adminSocket, await connectTestSocket(admin)];
    const payload = { chatId, clientMessageId: crypto.randomUUID() };

    await Promise.all(sockets.map(socket => sendTestMessage(socket, payload)));

    expect(await listTestMessages(admin, chatId)).toHaveLength(1);
  });

  it('lets two users use the same clientMessageId', async () => {
    const { admin, adminSocket, memberSocket, chatId } = await createTestConversation(backend);
    const payload = { chatId, clientMessageId: crypto.randomUUID() };

    await sendTestMessage(adminSocket, payload);
    await sendTestMessage(memberSocket, payload);

    expect(await listTestMessages(admin, chatId)).toHaveLength(2);
  });

  it('accepts 2,000 emoji', async () => {
    const { adminSocket, chatId } = await createTestConversation(backend);

    const status = await trySendMessage(adminSocket, { chatId, text: '🌅'.repeat(2000) });

    expect(status.status).toBe('sent');
  });

  it.each([
    ['2,001 characters', 'a'.repeat(2001)],
    ['only whitespace', ' \n '],
    ['a NUL byte', 'a\0'],
  ])('refuses text with %s, without a retry delay', async (_description, text) => {
    const { adminSocket, chatId } = await createTestConversation(backend);

    const status = await trySendMessage(adminSocket, { chatId, text });

    expect(status).toMatchObject({ error: { code: 'INVALID_INPUT' } });
    expect(status).not.toHaveProperty('retryAfterMs');
  });

  it.each([
    ['public', 'NOT_A_MEMBER'],
    ['private', 'CHAT_NOT_FOUND'],
  ] as const)('refuses a non-member of a %s chat with %s', async (privacy, code) => {
    const { chatId } = await createTestConversation(backend, { privacy });
    const outsiderSocket = await connectTestSocket(await createTestUser(backend));

    const status = await trySendMessage(outsiderSocket, { chatId });

    expect(status).toMatchObject({ error: { code } });
  });

  it('attaches an image with a caption', async () => {
    const { admin, adminSocket, chatId } = await createTestConversation(backend);
    const image = await uploadTestImage(admin);

    await sendTestMessage(adminSocket, { chatId, imageId: image.id, text: 'From the pier' });

    expect(await listTestMessages(admin, chatId)).toMatchObject([
      { image, imageUrl: image.url, text: 'From the pier' },
    ]);
  });

  it('refuses a caption of 501 characters', async () => {
    const { admin, adminSocket, chatId } = await createTestConversation(backend);
    const image = await uploadTestImage(admin);

    const status = await trySendMessage(adminSocket, {
      chatId,
      imageId: image.id,
      text: 'a'.repeat(501),
    });

    expect(status).toMatchObject({ error: { code: 'INVALID_INPUT' } });
  });

  it("refuses another user's image", async () => {
    const { admin, memberSocket, chatId } = await createTestConversation(backend);
    const image = await uploadTestImage(admin);

    const status = await trySendMessage(memberSocket, { chatId, imageId: image.id });

    expect(status).toMatchObject({ error: { code: 'IMAGE_NOT_FOUND' } });
  });

  it('announces the reply count of a thread', async () => {
    const { adminSocket, memberSocket, chatId } = await createTestConversation(backend);
    const parentId = await sendTestMessage(adminSocket, { chatId });

    await sendTestMessage(memberSocket, { chatId, parentId });

    expect(await adminSocket.waitForEvent('thread.count')).toMatchObject({
      chatId,
      messageId: parentId,
      replyCount: 1,
    });
  });

  it('refuses a reply to a reply', async () => {
    const { adminSocket, chatId } = await createTestConversation(backend);
    const rootId = await sendTestMessage(adminSocket, { chatId });
    const replyId = await sendTestMessage(adminSocket, { chatId, parentId: rootId });

    const status = await trySendMessage(adminSocket, { chatId, parentId: replyId });

    expect(status).toMatchObject({ error: { code: 'INVALID_THREAD_ROOT' } });
  });

  it('refuses a reply to a message of another chat', async () => {
    const { admin, adminSocket, chatId } = await createTestConversation(backend);
    const parentId = await sendTestMessage(adminSocket, { chatId });
    const otherChat = await createTestChat(admin);

    const status = await trySendMessage(adminSocket, { chatId: otherChat.id, parentId });

    expect(status).toMatchObject({ error: { code: 'MESSAGE_NOT_FOUND' } });
  });
});

describe('message.send with the default rate limits', () => {
  const backend = setUpTestBackend('memory', { rateLimitMultiplier: 1 });

  it('accepts an outbox of 100 messages', async () => {
    const { adminSocket, chatId } = await createTestConversation(backend);

    const statuses = await Promise.all(
      range(100).map(() => trySendMessage(adminSocket, { chatId })),
    );

    expect(statuses.filter(({ status }) => status === 'failed')).toEqual([]);
  });

  it('answers a flood with a retry delay', async () => {
    const { adminSocket, chatId } = await createTestConversation(backend);

    const statuses = await Promise.all(
      range(130).map(() => trySendMessage(adminSocket, { chatId })),
    );

    expect(statuses.at(-1)).toMatchObject({
      error: { code: 'RATE_LIMITED' },
      retryAfterMs: expect.any(Number),
    });
  });
});

describe('group commit', () => {
  const backend = setUpTestBackend();

  it('stores a list of 50 messages with four statements', async () => {
    const admin = await createTestUser(backend);
    const chat = await createTestChat(admin);
    const content = {
      chatId: chat.id,
      senderId: admin.id,
      parentId: null,
      text: 'Goal',
      imageId: null,
    };
    const messages = range(50).map(() => ({
      ...content,
      id: crypto.randomUUID(),
      clientMessageId: crypto.randomUUID(),
    }));

    const queryCount = await countQueries(() => sendMessages(backend.context, messages));

    expect(queryCount).toBe(4);
  });

  it('asks for a retry when the database fails', async () => {
    const { adminSocket, chatId } = await createTestConversation(backend);
    jest
      .spyOn(backend.context.repositories.messageSending, 'insertMessages')
      .mockRejectedValueOnce(new Error('Connection terminated'));

    const status = await trySendMessage(adminSocket, { chatId });

    expect(status).toMatchObject({ status: 'failed', retryAfterMs: expect.any(Number) });
  });

  it('echoes an uppercase clientMessageId unchanged', async () => {
    const { adminSocket, chatId } = await createTestConversation(backend);
    const clientMessageId = crypto.randomUUID().toUpperCase();

    const status = await trySendMessage(adminSocket, { chatId, clientMessageId });

    expect(status).toMatchObject({ clientMessageId, status: 'sent' });
  });

  it('makes readers refetch when the outcome of a commit is unknown', async () => {
    const { adminSocket, chatId, memberSocket } = await createTestConversation(backend);
    jest
      .spyOn(backend.context.repositories.messageSending, 'insertMessages')
      .mockRejectedValueOnce(new Error('Connection terminated'));

    await trySendMessage(adminSocket, { chatId });

    expect(await memberSocket.waitForEvent('history.changed')).toEqual({ chatId });
  });

  it("keeps a sender's order when a rate limit check is slow", async () => {
    const { admin, adminSocket, chatId } = await createTestConversation(backend);
    jest
      .spyOn(backend.context.rateLimiter, 'enforceLimit')
      .mockImplementationOnce(adminSocket.flushEvents);

    await Promise.all(
      ['First', 'Second'].map(text => sendTestMessage(adminSocket, { chatId, text })),
    );

    expect(await listTestMessages(admin, chatId)).toMatchObject([
      { text: 'Second' },
      { text: 'First' },
    ]);
  });
});
