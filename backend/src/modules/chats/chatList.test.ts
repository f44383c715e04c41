import {
  CHAT_PREVIEW_MAX_LENGTH,
  CHAT_UNREAD_MAX_COUNT,
  type ChatListItem,
} from '@samesky/contract';
import { range } from 'es-toolkit';

import { countQueries } from '../../../../test/backend/countQueries';
import { setUpTestBackend, STORES } from '../../../../test/backend/testBackend';
import { connectTestSocket } from '../../../../test/backend/testSocket';
import { createTestChat } from '../../../../test/factories/chats';
import { createTestDm } from '../../../../test/factories/dmRequests';
import { createTestConversation, sendTestMessage } from '../../../../test/factories/messages';
import { createTestUser, type TestUser } from '../../../../test/factories/users';
import { insertUnlistedChat } from './chats.service';

async function listChats(user: TestUser): Promise<ChatListItem[]> {
  return (await user.get('/chats').expect(200)).body.items;
}

describe.each(STORES)('GET /chats on %s', store => {
  const backend = setUpTestBackend(store);

  it('pages through the chats, most recently active first', async () => {
    const user = await createTestUser(backend);
    const activeChat = await createTestChat(user, { name: 'Active' });
    await createTestChat(user, { name: 'Older' });
    await createTestChat(user, { name: 'Newer' });
    await sendTestMessage(await connectTestSocket(user), { chatId: activeChat.id });

    const firstPage = (await user.get('/chats', { limit: 2 })).body;
    const secondPage = (await user.get('/chats', { limit: 2, cursor: firstPage.nextCursor })).body;

    expect(firstPage.items).toMatchObject([{ name: 'Active' }, { name: 'Newer' }]);
    expect(secondPage).toMatchObject({ items: [{ name: 'Older' }], nextCursor: null });
  });

  it('names a DM after the partner', async () => {
    const user = await createTestUser(backend);
    await createTestDm(user, await createTestUser(backend, 'mira'));

    expect(await listChats(user)).toMatchObject([{ kind: 'dm', name: 'mira' }]);
  });

  it('omits selfie rooms', async () => {
    const user = await createTestUser(backend);
    const partner = await createTestUser(backend);
    await insertUnlistedChat(
      backend.context.repositories,
      'selfie',
      [user.id, partner.id],
      backend.clock.now(),
    );

    expect(await listChats(user)).toEqual([]);
  });

  it('omits a DM for the blocker and marks it for the blocked user', async () => {
    const blocker = await createTestUser(backend);
    const partner = await createTestUser(backend);
    await createTestDm(blocker, partner);

    await blocker.put(`/blocks/${partner.id}`);

    expect(await listChats(blocker)).toEqual([]);
    expect(await listChats(partner)).toMatchObject([{ isBlocked: true }]);
  });

  describe('unreadCount', () => {
    it('counts the top-level messages of other users', async () => {
      const { chatId, member, adminSocket, memberSocket } = await createTestConversation(backend);
      await sendTestMessage(memberSocket, { chatId });
      const parentId = await sendTestMessage(adminSocket, { chatId });
      await sendTestMessage(adminSocket, { chatId, parentId });

      expect(await listChats(member)).toMatchObject([{ unreadCount: 1 }]);
    });

    it('counts only the messages after the read cursor', async () => {
      const { chatId, member, adminSocket, memberSocket } = await createTestConversation(backend);
      const messageId = await sendTestMessage(adminSocket, { chatId });
      await sendTestMessage(adminSocket, { chatId });

      await memberSocket.socket.emitWithAck('message.read', { chatId, messageId });

      expect(await listChats(member)).toMatchObject([{ unreadCount: 1 }]);
    });

    it('ignores the history from before the join', async () => {
      const { chatId, adminSocket } = await createTestConversation(backend);
      await sendTestMessage(adminSocket, { chatId });
      const joiner = await createTestUser(backend);

      await joiner.post(`/chats/${chatId}/join`);

      expect(await listChats(joiner)).toMatchObject([{ unreadCount: 0 }]);
    });

    it('drops when an unread message is deleted', async () => {
      const { chatId, admin, member, adminSocket } = await createTestConversation(backend);
      const messageId = await sendTestMessage(adminSocket, { chatId });
      await sendTestMessage(adminSocket, { chatId });

      await admin.delete(`/messages/${messageId}`);

      expect(await listChats(member)).toMatchObject([{ unreadCount: 1 }]);
    });

    it("drops when the sender's account is deleted", async () => {
      const { chatId, admin, member, memberSocket } = await createTestConversation(backend);
      await sendTestMessage(memberSocket, { chatId });

      await member.delete('/me').expect(204);

      expect(await listChats(admin)).toMatchObject([{ unreadCount: 0 }]);
    });

    it('ignores the messages of a blocked user', async () => {
      const { chatId, admin, member, adminSocket } = await createTestConversation(backend);
      await sendTestMessage(adminSocket, { chatId });

      await member.put(`/blocks/${admin.id}`);

      expect(await listChats(member)).toMatchObject([{ unreadCount: 0 }]);
    });

    it('stops at the bound', async () => {
      const { chatId, member, adminSocket } = await createTestConversation(backend);

      await Promise.all(
        range(CHAT_UNREAD_MAX_COUNT + 1).map(() => sendTestMessage(adminSocket, { chatId })),
      );

      expect(await listChats(member)).toMatchObject([{ unreadCount: CHAT_UNREAD_MAX_COUNT }]);
    });
  });

  describe('lastMessage', () => {
    it('skips thread replies and deleted messages', async () => {
      const { chatId, admin, member, adminSocket } = await createTestConversation(backend);
      const parentId = await sendTestMessage(adminSocket, { chatId, text: 'Root' });
      await sendTestMessage(adminSocket, { chatId, parentId });
      await admin.delete(`/messages/${await sendTestMessage(adminSocket, { chatId })}`);

      expect(await listChats(member)).toMatchObject([
        { lastMessage: { text: 'Root', sender: { id: admin.id } } },
      ]);
    });

    it('hides a last message that a blocked user wrote', async () => {
      const { chatId, admin, member, adminSocket, memberSocket } =
        await createTestConversation(backend);
      await sendTestMessage(memberSocket, { chatId, text: 'Visible' });
      await sendTestMessage(adminSocket, { chatId, text: 'Hidden' });

      await member.put(`/blocks/${admin.id}`);

      expect(await listChats(member)).toMatchObject([{ lastMessage: { text: 'Visible' } }]);
    });

    it('cuts a long text between code points', async () => {
      const { chatId, member, adminSocket } = await createTestConversation(backend);

      await sendTestMessage(adminSocket, { chatId, text: '🌅'.repeat(500) });

      expect(await listChats(member)).toMatchObject([
        { lastMessage: { text: '🌅'.repeat(CHAT_PREVIEW_MAX_LENGTH) } },
      ]);
    });
  });
});

describe('GET /chats query count', () => {
  const backend = setUpTestBackend();

  it('is one query after the session lookup', async () => {
    const user = await createTestUser(backend);
    await createTestChat(user);
    await createTestChat(user, { type: 'interview' });
    await createTestDm(user, await createTestUser(backend));

    expect(await countQueries(() => listChats(user))).toBe(2);
  });
});
