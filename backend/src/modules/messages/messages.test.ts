import { countQueries } from '../../../../test/backend/countQueries';
import { setUpTestBackend, STORES } from '../../../../test/backend/testBackend';
import { connectTestSocket } from '../../../../test/backend/testSocket';
import { fetchImage, uploadTestImage } from '../../../../test/factories/images';
import {
  createTestConversation,
  listTestMessages,
  sendTestMessage,
} from '../../../../test/factories/messages';
import { createTestUser } from '../../../../test/factories/users';
import { markChatsRead } from './readReceipts.service';

describe.each(STORES)('messages on %s', store => {
  const backend = setUpTestBackend(store);

  async function createTestThread() {
    const conversation = await createTestConversation(backend);
    const { adminSocket, memberSocket, chatId } = conversation;
    const rootId = await sendTestMessage(adminSocket, { chatId, text: 'Root' });
    const replyId = await sendTestMessage(memberSocket, {
      chatId,
      text: 'Reply',
      parentId: rootId,
    });
    return { ...conversation, rootId, replyId };
  }

  describe('history', () => {
    it('pages from the newest message to the oldest', async () => {
      const { admin, adminSocket, chatId } = await createTestConversation(backend);
      for (const text of ['1', '2', '3']) await sendTestMessage(adminSocket, { chatId, text });

      const { body: firstPage } = await admin.get(`/chats/${chatId}/messages`, { limit: 2 });
      const { body: lastPage } = await admin.get(`/chats/${chatId}/messages`, {
        cursor: firstPage.nextCursor,
      });

      expect(firstPage.items).toMatchObject([{ text: '3' }, { text: '2' }]);
      expect(lastPage).toMatchObject({ items: [{ text: '1' }], nextCursor: null });
    });

    it('lists roots with their reply count and without their replies', async () => {
      const { admin, chatId } = await createTestThread();

      expect(await listTestMessages(admin, chatId)).toMatchObject([
        { text: 'Root', replyCount: 1 },
      ]);
    });

    it('lists the replies of a thread', async () => {
      const { admin, chatId, rootId } = await createTestThread();

      expect(await listTestMessages(admin, chatId, { parentId: rootId })).toMatchObject([
        { text: 'Reply' },
      ]);
    });

    it('rejects a malformed cursor', async () => {
      const { admin, chatId } = await createTestConversation(backend);

      const response = await admin.get(`/chats/${chatId}/messages`, { cursor: 'malformed' });

      expect(response.status).toBe(400);
    });

    it('hides a message of a private chat from a non-member', async () => {
      const { adminSocket, chatId } = await createTestConversation(backend, { privacy: 'private' });
      const messageId = await sendTestMessage(adminSocket, { chatId });
      const outsider = await createTestUser(backend);

      const response = await outsider.get(`/messages/${messageId}`);

      expect(response.status).toBe(404);
    });
  });

  describe('deletion', () => {
    it('tells the other members', async () => {
      const { admin, adminSocket, memberSocket, chatId } = await createTestConversation(backend);
      const messageId = await sendTestMessage(adminSocket, { chatId });

      await admin.delete(`/messages/${messageId}`).expect(204);

      expect(await memberSocket.waitForEvent('message.deleted')).toMatchObject({ messageId });
    });

    it('keeps a root with replies as a placeholder with the same reply count', async () => {
      const { admin, chatId, rootId } = await createTestThread();

      await admin.delete(`/messages/${rootId}`);

      expect(await listTestMessages(admin, chatId)).toMatchObject([
        { status: 'deleted', text: null, replyCount: 1 },
      ]);
    });

    it('removes the placeholder with its last reply', async () => {
      const { admin, chatId, rootId, replyId } = await createTestThread();

      await admin.delete(`/messages/${rootId}`);
      await admin.delete(`/messages/${replyId}`);

      expect(await listTestMessages(admin, chatId)).toEqual([]);
    });

    it('lowers the reply count once when two users delete a reply at once', async () => {
      const { admin, member, chatId, replyId } = await createTestThread();

      await Promise.all(
        [admin, member].map(user => user.delete(`/messages/${replyId}`).expect(204)),
      );

      expect(await listTestMessages(admin, chatId)).toMatchObject([{ replyCount: 0 }]);
    });

    it('deletes the image', async () => {
      const { admin, adminSocket, chatId } = await createTestConversation(backend);
      const image = await uploadTestImage(admin);
      const messageId = await sendTestMessage(adminSocket, { chatId, imageId: image.id });

      await admin.delete(`/messages/${messageId}`);

      expect((await fetchImage(backend, image.url)).status).toBe(404);
      expect(backend.imageStore.files.size).toBe(0);
    });

    it('does not restore a message when its send is repeated', async () => {
      const { admin, adminSocket, chatId } = await createTestConversation(backend);
      const payload = { chatId, clientMessageId: crypto.randomUUID() };
      await admin.delete(`/messages/${await sendTestMessage(adminSocket, payload)}`);

      await sendTestMessage(adminSocket, payload);

      expect(await listTestMessages(admin, chatId)).toEqual([]);
    });
  });

  describe('after a block', () => {
    it("does not deliver the blocked user's messages to the blocker", async () => {
      const { admin, member, adminSocket, memberSocket, chatId } =
        await createTestConversation(backend);
      await admin.put(`/blocks/${member.id}`).expect(204);

      await sendTestMessage(memberSocket, { chatId });

      await adminSocket.flushEvents();
      expect(adminSocket.getEvents('message.new')).toEqual([]);
    });

    it("omits the blocked user's messages from the blocker's history", async () => {
      const { admin, member, memberSocket, chatId } = await createTestConversation(backend);
      await sendTestMessage(memberSocket, { chatId });

      await admin.put(`/blocks/${member.id}`).expect(204);

      expect(await listTestMessages(admin, chatId)).toEqual([]);
    });
  });

  describe('message.read', () => {
    it('never moves the read cursor back', async () => {
      const { member, adminSocket, memberSocket, chatId } = await createTestConversation(backend);
      const firstId = await sendTestMessage(adminSocket, { chatId });
      const secondId = await sendTestMessage(adminSocket, { chatId });

      await memberSocket.socket.emitWithAck('message.read', { chatId, messageId: secondId });
      await memberSocket.socket.emitWithAck('message.read', { chatId, messageId: firstId });

      expect((await member.get(`/chats/${chatId}`)).body.lastReadSequence).toBe(2);
    });

    it('applies the furthest of the receipts that share a commit', async () => {
      const { member, adminSocket, chatId } = await createTestConversation(backend);
      const firstId = await sendTestMessage(adminSocket, { chatId });
      const secondId = await sendTestMessage(adminSocket, { chatId });
      const receipts = [firstId, secondId, firstId].map(messageId => ({
        chatId,
        messageId,
        userId: member.id,
      }));

      await markChatsRead(backend.context, receipts);

      expect((await member.get(`/chats/${chatId}`)).body.lastReadSequence).toBe(2);
    });

    it("refuses only an outsider's receipt among those that share a commit", async () => {
      const { member, adminSocket, chatId } = await createTestConversation(backend, {
        privacy: 'private',
      });
      const messageId = await sendTestMessage(adminSocket, { chatId });
      const outsider = await createTestUser(backend);
      const receipts = [member, outsider].map(({ id }) => ({ chatId, messageId, userId: id }));

      const refusedReceipts = await markChatsRead(backend.context, receipts);

      expect([...refusedReceipts]).toMatchObject([{ userId: outsider.id }]);
    });

    it("tells the reader's other sockets", async () => {
      const { member, adminSocket, memberSocket, chatId } = await createTestConversation(backend);
      const otherSocket = await connectTestSocket(member);
      const messageId = await sendTestMessage(adminSocket, { chatId });

      memberSocket.socket.emit('message.read', { chatId, messageId });

      expect(await otherSocket.waitForEvent('chat.read')).toEqual({ chatId, lastReadSequence: 1 });
    });
  });

  describe('chat.subscribe', () => {
    async function subscribeOutsider(chatId: string) {
      const outsiderSocket = await connectTestSocket(await createTestUser(backend));
      const acknowledgement = await outsiderSocket.socket.emitWithAck('chat.subscribe', { chatId });
      return { outsiderSocket, acknowledgement };
    }

    it('delivers a public chat to a non-member', async () => {
      const { adminSocket, chatId } = await createTestConversation(backend);
      const { outsiderSocket } = await subscribeOutsider(chatId);

      await sendTestMessage(adminSocket, { chatId });

      expect(await outsiderSocket.waitForEvent('message.new')).toMatchObject({ chatId });
    });

    it('refuses a private chat', async () => {
      const { chatId } = await createTestConversation(backend, { privacy: 'private' });

      const { acknowledgement } = await subscribeOutsider(chatId);

      expect(acknowledgement).toMatchObject({ ok: false, error: { code: 'CHAT_NOT_FOUND' } });
    });

    it('ends with chat.unsubscribe', async () => {
      const { adminSocket, chatId } = await createTestConversation(backend);
      const { outsiderSocket } = await subscribeOutsider(chatId);

      await outsiderSocket.socket.emitWithAck('chat.unsubscribe', { chatId });
      await sendTestMessage(adminSocket, { chatId });

      await outsiderSocket.flushEvents();
      expect(outsiderSocket.getEvents('message.new')).toEqual([]);
    });

    it('ends with a chat.unsubscribe that arrives while it is still running', async () => {
      const { adminSocket, chatId } = await createTestConversation(backend);
      const outsiderSocket = await connectTestSocket(await createTestUser(backend));

      await Promise.all([
        outsiderSocket.socket.emitWithAck('chat.subscribe', { chatId }),
        outsiderSocket.socket.emitWithAck('chat.unsubscribe', { chatId }),
      ]);
      await sendTestMessage(adminSocket, { chatId });

      await outsiderSocket.flushEvents();
      expect(outsiderSocket.getEvents('message.new')).toEqual([]);
    });

    it('keeps delivering to a member after chat.unsubscribe', async () => {
      const { adminSocket, memberSocket, chatId } = await createTestConversation(backend);

      await memberSocket.socket.emitWithAck('chat.unsubscribe', { chatId });
      await sendTestMessage(adminSocket, { chatId });

      expect(await memberSocket.waitForEvent('message.new')).toMatchObject({ chatId });
    });
  });
});

describe('query count', () => {
  const backend = setUpTestBackend();

  it('loads a page of messages with three statements', async () => {
    const { admin, adminSocket, memberSocket, chatId } = await createTestConversation(backend);
    await sendTestMessage(adminSocket, { chatId });
    await sendTestMessage(memberSocket, { chatId });
    await backend.context.tasks.waitUntilIdle();

    expect(await countQueries(() => listTestMessages(admin, chatId))).toBe(3);
  });
});
