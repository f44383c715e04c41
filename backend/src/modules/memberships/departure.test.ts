import { range } from 'es-toolkit';

import { setUpTestBackend, STORES } from '../../../../test/backend/testBackend';
import { connectTestSocket } from '../../../../test/backend/testSocket';
import {
  createTestChat,
  createTestGroup,
  createTestMember,
  joinTestChat,
  setTestRole,
} from '../../../../test/factories/chats';
import { createTestDm } from '../../../../test/factories/dmRequests';
import { createTestConversation, sendTestMessage } from '../../../../test/factories/messages';
import { createTestUser } from '../../../../test/factories/users';
import { leaveAllChats } from './departure.service';

describe.each(STORES)('departures on %s', store => {
  const backend = setUpTestBackend(store);

  describe('leaving', () => {
    it.each(['admin', 'publisher', 'subscriber'] as const)(
      'ends a membership with the role %s',
      async role => {
        const { admin, chat, member } = await createTestGroup(backend);
        await setTestRole(admin, chat, member, role);

        await member.delete(`/chats/${chat.id}/members/${member.id}`).expect(204);

        expect((await member.get(`/chats/${chat.id}`)).body).toMatchObject({
          role: null,
          memberCount: 1,
        });
      },
    );

    it('is refused for the last admin', async () => {
      const { admin, chat } = await createTestGroup(backend);

      const response = await admin.delete(`/chats/${chat.id}/members/${admin.id}`).expect(409);

      expect(response.body.error.code).toBe('LAST_ADMIN');
    });

    it('is refused in a DM', async () => {
      const user = await createTestUser(backend);
      const chatId = await createTestDm(user, await createTestUser(backend));

      await user.delete(`/chats/${chatId}/members/${user.id}`).expect(403);
    });
  });

  describe('removal', () => {
    it('ends delivery to the member at once', async () => {
      const { admin, member, chatId, adminSocket, memberSocket } =
        await createTestConversation(backend);

      await admin.delete(`/chats/${chatId}/members/${member.id}`).expect(204);
      await sendTestMessage(adminSocket, { chatId });

      await memberSocket.flushEvents();
      expect(memberSocket.getEvents('chat.closed')).toEqual([{ chatId, reason: 'removed' }]);
      expect(memberSocket.getEvents('message.new')).toEqual([]);
    });

    it('lets the member join again', async () => {
      const { admin, chat, member } = await createTestGroup(backend);

      await admin.delete(`/chats/${chat.id}/members/${member.id}`);

      await member.post(`/chats/${chat.id}/join`).expect(200);
    });

    it('with a ban keeps out a user who has already left', async () => {
      const { admin, chat, member } = await createTestGroup(backend);
      await member.delete(`/chats/${chat.id}/members/${member.id}`).expect(204);

      await admin.delete(`/chats/${chat.id}/members/${member.id}?ban=true`).expect(204);

      await member.post(`/chats/${chat.id}/join`).expect(403);
    });

    it('with a ban ends the subscription of a reader who is not a member', async () => {
      const { admin, chatId, adminSocket } = await createTestConversation(backend);
      const reader = await createTestUser(backend);
      const readerSocket = await connectTestSocket(reader);
      await readerSocket.socket.emitWithAck('chat.subscribe', { chatId });

      await admin.delete(`/chats/${chatId}/members/${reader.id}?ban=true`).expect(204);
      await sendTestMessage(adminSocket, { chatId });

      await readerSocket.flushEvents();
      expect(readerSocket.getEvents('message.new')).toEqual([]);
    });

    it('with a ban keeps the member out, even with a valid invite token', async () => {
      const { admin, chat, member } = await createTestGroup(backend, { privacy: 'private' });

      await admin.delete(`/chats/${chat.id}/members/${member.id}?ban=true`);

      const response = await member.post(`/chats/${chat.id}/join`, {
        inviteToken: chat.inviteToken,
      });
      expect(response.body.error.code).toBe('BANNED');
    });
  });

  describe('leaveAllChats', () => {
    it('hands a group to its highest-ranking member', async () => {
      const { admin, chat, member } = await createTestGroup(backend, { type: 'interview' });
      const speaker = await createTestMember(backend, chat);
      await setTestRole(admin, chat, speaker, 'publisher');

      await leaveAllChats(backend.context, admin.id);

      expect((await member.get(`/chats/${chat.id}/members`)).body.items).toMatchObject([
        { userId: speaker.id, role: 'admin' },
        { userId: member.id, role: 'subscriber' },
      ]);
    });

    it('promotes nobody while another admin remains', async () => {
      const { admin, chat, member } = await createTestGroup(backend);
      await setTestRole(admin, chat, await createTestMember(backend, chat), 'admin');

      await leaveAllChats(backend.context, admin.id);

      expect((await member.get(`/chats/${chat.id}`)).body).toMatchObject({
        role: 'publisher',
        memberCount: 2,
      });
    });

    it('deletes a group that becomes empty', async () => {
      const admin = await createTestUser(backend);
      const chat = await createTestChat(admin);

      await leaveAllChats(backend.context, admin.id);

      await admin.get(`/chats/${chat.id}`).expect(404);
    });

    it("deletes the user's DMs for the partner too", async () => {
      const user = await createTestUser(backend);
      const partner = await createTestUser(backend);
      await createTestDm(user, partner);

      await leaveAllChats(backend.context, user.id);

      expect((await partner.get('/chats')).body.items).toEqual([]);
    });
  });
});

describe('under concurrency', () => {
  const backend = setUpTestBackend();

  async function createGroupWithTwoAdmins() {
    const { admin, chat, member } = await createTestGroup(backend);
    await setTestRole(admin, chat, member, 'admin');
    return { membersPath: `/chats/${chat.id}/members`, first: admin, second: member };
  }

  it('lets only one of two admins leave', async () => {
    const { membersPath, first, second } = await createGroupWithTwoAdmins();

    const responses = await Promise.all(
      [first, second].map(admin => admin.delete(`${membersPath}/${admin.id}`)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  it('lets only one of two admins demote themselves', async () => {
    const { membersPath, first, second } = await createGroupWithTwoAdmins();

    const responses = await Promise.all(
      [first, second].map(admin =>
        admin.patch(`${membersPath}/${admin.id}`, { role: 'publisher' }),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('lets only one of two admins remove the other', async () => {
    const { membersPath, first, second } = await createGroupWithTwoAdmins();

    const responses = await Promise.all([
      first.delete(`${membersPath}/${second.id}`),
      second.delete(`${membersPath}/${first.id}`),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 403]);
  });

  it('keeps the member count exact through repeated joins and leaves', async () => {
    const { admin, chat } = await createTestGroup(backend);
    const leavers = await Promise.all(range(10).map(() => createTestMember(backend, chat)));
    const joiners = await Promise.all(range(15).map(() => createTestUser(backend)));

    await Promise.all([
      ...[...joiners, ...joiners].map(user => joinTestChat(user, chat)),
      ...[...leavers, ...leavers].map(user => user.delete(`/chats/${chat.id}/members/${user.id}`)),
    ]);

    expect((await admin.get(`/chats/${chat.id}`)).body.memberCount).toBe(17);
    expect((await admin.get(`/chats/${chat.id}/members`)).body.items).toHaveLength(17);
  });
});
