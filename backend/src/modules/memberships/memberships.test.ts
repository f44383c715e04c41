import type { Chat, Membership } from '@samesky/contract';

import { countQueries } from '../../../../test/backend/countQueries';
import { setUpTestBackend, STORES } from '../../../../test/backend/testBackend';
import { connectTestSocket } from '../../../../test/backend/testSocket';
import {
  createTestGroup,
  createTestMember,
  joinTestChat,
  setTestRole,
} from '../../../../test/factories/chats';
import { createTestDm } from '../../../../test/factories/dmRequests';
import { createTestUser, type TestUser } from '../../../../test/factories/users';

async function searchUsernames(user: TestUser, chat: Chat, query: string): Promise<string[]> {
  const response = await user.get(`/chats/${chat.id}/members`, { query }).expect(200);
  return response.body.items.map((member: Membership) => member.user.username);
}

describe.each(STORES)('memberships on %s', store => {
  const backend = setUpTestBackend(store);

  describe('POST /chats/:id/join', () => {
    it.each([
      ['regular', 'publisher'],
      ['interview', 'subscriber'],
    ] as const)('gives the joiner of a %s chat the role %s', async (type, role) => {
      const { chat } = await createTestGroup(backend, { type });

      const joinedChat = await joinTestChat(await createTestUser(backend), chat);

      expect(joinedChat).toMatchObject({ role, memberCount: 3 });
    });

    it('changes nothing for a member who joins again', async () => {
      const { admin, chat } = await createTestGroup(backend);

      expect(await joinTestChat(admin, chat)).toMatchObject({ role: 'admin', memberCount: 2 });
    });

    it('refuses to join a private chat without its token', async () => {
      const { chat } = await createTestGroup(backend, { privacy: 'private' });
      const outsider = await createTestUser(backend);

      const response = await outsider.post(`/chats/${chat.id}/join`).expect(403);

      expect(response.body.error.code).toBe('INVALID_INVITE');
    });

    it('refuses to join a DM', async () => {
      const chatId = await createTestDm(
        await createTestUser(backend),
        await createTestUser(backend),
      );
      const outsider = await createTestUser(backend);

      await outsider.post(`/chats/${chatId}/join`).expect(404);
    });

    it('tells the members the new count', async () => {
      const { admin, chat } = await createTestGroup(backend);
      const socket = await connectTestSocket(admin);

      await createTestMember(backend, chat);

      expect(await socket.waitForEvent('members.changed')).toEqual({
        chatId: chat.id,
        memberCount: 3,
      });
    });
  });

  describe('GET /chats/:id/members', () => {
    it('pages through admins, then publishers, then subscribers', async () => {
      const { admin, chat, member } = await createTestGroup(backend, { type: 'interview' });
      const speaker = await createTestMember(backend, chat);
      await setTestRole(admin, chat, speaker, 'publisher');
      const path = `/chats/${chat.id}/members`;

      const firstPage = (await member.get(path, { limit: 2 })).body;
      const secondPage = (await member.get(path, { limit: 2, cursor: firstPage.nextCursor })).body;

      expect(firstPage.items).toMatchObject([{ userId: admin.id }, { userId: speaker.id }]);
      expect(secondPage).toMatchObject({ items: [{ userId: member.id }], nextCursor: null });
    });

    it.each([
      [' @ToM ', ['tomas_k']],
      ['ir', ['mira']],
      ['_', ['tomas_k']],
      ['%', []],
      ['\\', []],
    ])('searches for %j as part of a username', async (query, expectedUsernames) => {
      const { admin, chat } = await createTestGroup(backend);

      expect(await searchUsernames(admin, chat, query)).toEqual(expectedUsernames);
    });
  });

  describe('PATCH /chats/:id/members/:userId', () => {
    it('returns the membership with its new role', async () => {
      const { admin, chat, member } = await createTestGroup(backend);

      const response = await admin.patch(`/chats/${chat.id}/members/${member.id}`, {
        role: 'subscriber',
      });

      expect(response.body).toMatchObject({
        chatId: chat.id,
        userId: member.id,
        role: 'subscriber',
      });
    });

    it('tells the member', async () => {
      const { admin, chat, member } = await createTestGroup(backend);
      const socket = await connectTestSocket(member);

      await setTestRole(admin, chat, member, 'subscriber');

      expect(await socket.waitForEvent('chat.updated')).toEqual({ chatId: chat.id });
    });

    it('refuses to demote the last admin', async () => {
      const { admin, chat } = await createTestGroup(backend);

      const response = await admin
        .patch(`/chats/${chat.id}/members/${admin.id}`, { role: 'publisher' })
        .expect(409);

      expect(response.body.error.code).toBe('LAST_ADMIN');
    });

    it('refuses a user who is not a member', async () => {
      const { admin, chat } = await createTestGroup(backend);
      const outsider = await createTestUser(backend);

      const response = await admin.patch(`/chats/${chat.id}/members/${outsider.id}`, {
        role: 'admin',
      });

      expect(response.body.error.code).toBe('MEMBER_NOT_FOUND');
    });
  });

  describe('/chats/:id/bans', () => {
    it('pages through the banned users by username', async () => {
      const { admin, chat, member } = await createTestGroup(backend);
      const otherMember = await createTestMember(backend, chat, 'ana_b');
      await admin.delete(`/chats/${chat.id}/members/${member.id}?ban=true`);
      await admin.delete(`/chats/${chat.id}/members/${otherMember.id}?ban=true`);
      const path = `/chats/${chat.id}/bans`;

      const firstPage = (await admin.get(path, { limit: 1 })).body;
      const secondPage = (await admin.get(path, { limit: 1, cursor: firstPage.nextCursor })).body;

      expect(firstPage.items).toEqual([{ id: otherMember.id, username: 'ana_b', avatarUrl: null }]);
      expect(secondPage).toMatchObject({ items: [{ id: member.id }], nextCursor: null });
    });

    it('lets a user join again once the ban is lifted', async () => {
      const { admin, chat, member } = await createTestGroup(backend);
      await admin.delete(`/chats/${chat.id}/members/${member.id}?ban=true`);

      await admin.delete(`/chats/${chat.id}/bans/${member.id}`).expect(204);

      await member.post(`/chats/${chat.id}/join`).expect(200);
    });
  });
});

describe('on PostgreSQL only', () => {
  const backend = setUpTestBackend();

  it.each(['members', 'bans'])('lists %s with an access check and one query', async listName => {
    const { admin, chat } = await createTestGroup(backend);

    const queryCount = await countQueries(() =>
      admin.get(`/chats/${chat.id}/${listName}`).expect(200),
    );

    expect(queryCount).toBe(3);
  });

  it('announces only every hundredth member count of a large chat', async () => {
    const { admin, chat } = await createTestGroup(backend);
    await backend.pool.query('UPDATE chats SET member_count = 198');
    const socket = await connectTestSocket(admin);

    await createTestMember(backend, chat);
    await createTestMember(backend, chat);
    await createTestMember(backend, chat);

    await socket.flushEvents();
    expect(socket.getEvents('members.changed')).toEqual([{ chatId: chat.id, memberCount: 200 }]);
  });
});
