import { setUpTestBackend, STORES } from '../../../../test/backend/testBackend';
import { connectTestSocket } from '../../../../test/backend/testSocket';
import { waitUntil } from '../../../../test/cluster/waitUntil';
import {
  createTestChat,
  createTestGroup,
  createTestMember,
  setTestRole,
} from '../../../../test/factories/chats';
import { createTestDm } from '../../../../test/factories/dmRequests';
import { fetchImage, uploadTestImage } from '../../../../test/factories/images';
import { sendTestMessage } from '../../../../test/factories/messages';
import { createTestUser } from '../../../../test/factories/users';
import { runTransaction } from '../../database/pool';

describe.each(STORES)('chats on %s', store => {
  const backend = setUpTestBackend(store);

  describe('POST /chats', () => {
    it('makes the creator the admin and only member', async () => {
      const creator = await createTestUser(backend);

      const chat = await createTestChat(creator);

      expect(chat).toMatchObject({ role: 'admin', memberCount: 1, createdBy: creator.id });
    });

    it('normalizes the name, the labels and the location', async () => {
      const chat = await createTestChat(await createTestUser(backend), {
        name: '  Derby   night ',
        topicLabels: ['#Soccer', 'football match'],
        lat: 38.71234,
        lng: -9.13987,
      });

      expect(chat).toMatchObject({
        name: 'Derby night',
        topicLabels: ['football match'],
        lat: 38.71,
        lng: -9.14,
      });
    });

    it.each([
      ['a blank name', { name: '  ' }],
      ['six labels', { topicLabels: ['a', 'b', 'c', 'd', 'e', 'f'] }],
      ['a latitude without a longitude', { lat: 38.71 }],
    ])('rejects %s', async (_description, fields) => {
      const creator = await createTestUser(backend);

      const response = await creator.post('/chats', { name: 'Pier', privacy: 'public', ...fields });

      expect(response.body.error.code).toBe('INVALID_INPUT');
    });
  });

  describe('GET /chats/:id', () => {
    it("hides a private chat's invite token from a member who is not an admin", async () => {
      const { chat, member } = await createTestGroup(backend, { privacy: 'private' });

      const response = await member.get(`/chats/${chat.id}`);

      expect(response.body.inviteToken).toBeNull();
    });

    it("lists an interview's publishers, then its admins, as speakers", async () => {
      const { admin, chat, member } = await createTestGroup(backend, { type: 'interview' });
      const guest = await createTestMember(backend, chat);
      await setTestRole(admin, chat, guest, 'publisher');

      const response = await member.get(`/chats/${chat.id}`);

      expect(response.body.speakers).toMatchObject([{ id: guest.id }, { id: admin.id }]);
    });

    it('names no member of a regular chat', async () => {
      const { chat, member } = await createTestGroup(backend);

      expect((await member.get(`/chats/${chat.id}`)).body.speakers).toEqual([]);
    });
  });

  describe('PATCH /chats/:id', () => {
    it('changes only the given fields', async () => {
      const { admin, chat } = await createTestGroup(backend, { type: 'interview', lat: 1, lng: 2 });

      const response = await admin.patch(`/chats/${chat.id}`, { name: 'Pier' });

      expect(response.body).toEqual({ ...chat, name: 'Pier', memberCount: 2 });
    });

    it('clears the location', async () => {
      const { admin, chat } = await createTestGroup(backend, { lat: 1, lng: 2 });

      const response = await admin.patch(`/chats/${chat.id}`, { lat: null, lng: null });

      expect(response.body).toMatchObject({ lat: null, lng: null });
    });

    it('tells the members', async () => {
      const { admin, chat, member } = await createTestGroup(backend);
      const socket = await connectTestSocket(member);

      await admin.patch(`/chats/${chat.id}`, { name: 'Pier' });

      expect(await socket.waitForEvent('chat.updated')).toEqual({ chatId: chat.id });
    });

    it('invalidates the public invite token when the chat turns private', async () => {
      const { admin, chat } = await createTestGroup(backend);
      const outsider = await createTestUser(backend);

      await admin.patch(`/chats/${chat.id}`, { privacy: 'private' });

      const response = await outsider.post(`/chats/${chat.id}/join`, {
        inviteToken: chat.inviteToken,
      });
      expect(response.body.error.code).toBe('INVALID_INVITE');
    });

    it('keeps the invite token of a chat that is already private', async () => {
      const { admin, chat } = await createTestGroup(backend, { privacy: 'private' });

      const response = await admin.patch(`/chats/${chat.id}`, { privacy: 'private' });

      expect(response.body.inviteToken).toBe(chat.inviteToken);
    });

    it('stops delivery to a reader who has not joined when the chat turns private', async () => {
      const { admin, chat } = await createTestGroup(backend);
      const reader = await connectTestSocket(await createTestUser(backend));
      await reader.socket.emitWithAck('chat.subscribe', { chatId: chat.id });

      await admin.patch(`/chats/${chat.id}`, { privacy: 'private' });
      await sendTestMessage(await connectTestSocket(admin), { chatId: chat.id });

      await reader.flushEvents();
      expect(reader.getEvents('chat.closed')).toEqual([{ chatId: chat.id, reason: 'madePrivate' }]);
      expect(reader.getEvents('message.new')).toEqual([]);
    });

    it('refuses to publish a private chat with an abusive name', async () => {
      const { admin, chat } = await createTestGroup(backend, {
        name: 'fuck mondays',
        privacy: 'private',
      });

      const response = await admin.patch(`/chats/${chat.id}`, { privacy: 'public' });

      expect(response.body.error.code).toBe('ABUSIVE_TEXT');
    });

    it.each([
      ['regular', 'interview', 'subscriber'],
      ['interview', 'regular', 'publisher'],
    ] as const)('from %s to %s makes every non-admin a %s', async (oldType, type, expectedRole) => {
      const { admin, chat } = await createTestGroup(backend, { type: oldType });

      await admin.patch(`/chats/${chat.id}`, { type });

      const response = await admin.get(`/chats/${chat.id}/members`);
      expect(response.body.items).toMatchObject([{ role: 'admin' }, { role: expectedRole }]);
    });

    it('keeps the roles when the type is sent unchanged', async () => {
      const { admin, chat, member } = await createTestGroup(backend, { type: 'interview' });
      await setTestRole(admin, chat, member, 'publisher');

      await admin.patch(`/chats/${chat.id}`, { type: 'interview' });

      expect((await member.get(`/chats/${chat.id}`)).body.role).toBe('publisher');
    });
  });

  describe('POST /chats/:id/invite-token', () => {
    it('replaces the token that admits a joiner', async () => {
      const { admin, chat } = await createTestGroup(backend, { privacy: 'private' });
      const outsider = await createTestUser(backend);

      const response = await admin.post(`/chats/${chat.id}/invite-token`);

      await outsider.post(`/chats/${chat.id}/join`, { inviteToken: chat.inviteToken }).expect(403);
      await outsider.post(`/chats/${chat.id}/join`, response.body).expect(200);
    });
  });

  describe('/chats/:id/mute', () => {
    it('mutes the chat for the requester only', async () => {
      const { admin, chat, member } = await createTestGroup(backend);

      const response = await member.put(`/chats/${chat.id}/mute`);

      expect(response.body.isMuted).toBe(true);
      expect((await admin.get(`/chats/${chat.id}`)).body.isMuted).toBe(false);
    });

    it('unmutes the chat', async () => {
      const { chat, member } = await createTestGroup(backend);
      await member.put(`/chats/${chat.id}/mute`);

      const response = await member.delete(`/chats/${chat.id}/mute`);

      expect(response.body.isMuted).toBe(false);
    });
  });

  describe('DELETE /chats/:id', () => {
    it('removes the messages and their images for everyone', async () => {
      const { admin, chat, member } = await createTestGroup(backend);
      const image = await uploadTestImage(member);
      await sendTestMessage(await connectTestSocket(member), {
        chatId: chat.id,
        imageId: image.id,
      });

      await admin.delete(`/chats/${chat.id}`).expect(204);

      await member.get(`/chats/${chat.id}/messages`).expect(404);
      await fetchImage(backend, image.url).expect(404);
    });

    it('tells the members', async () => {
      const { admin, chat, member } = await createTestGroup(backend);
      const socket = await connectTestSocket(member);

      await admin.delete(`/chats/${chat.id}`);

      expect(await socket.waitForEvent('chat.closed')).toEqual({
        chatId: chat.id,
        reason: 'deleted',
      });
    });

    it('refuses to delete a DM', async () => {
      const user = await createTestUser(backend);
      const chatId = await createTestDm(user, await createTestUser(backend));

      await user.delete(`/chats/${chatId}`).expect(403);
    });
  });
});

describe('deleting several chats', () => {
  const backend = setUpTestBackend();
  const LOCK_CHAT = 'SELECT FROM chats WHERE id = $1 FOR NO KEY UPDATE NOWAIT';

  async function expectBlockedStatement() {
    const { rowCount } = await backend.pool.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
    expect(rowCount).toBe(1);
  }

  it('locks them in id order, as a batch of sends does', async () => {
    const admin = await createTestUser(backend);
    const chatIds = [(await createTestChat(admin)).id, (await createTestChat(admin)).id].sort();
    // The planner now scans the small table, in which the lower id is the later row.
    await backend.pool.query('UPDATE chats SET last_sequence = 0 WHERE id = $1', [chatIds[0]]);
    await backend.pool.query('ANALYZE chats');

    const { deletion } = await runTransaction(backend.pool, async connection => {
      await connection.query(LOCK_CHAT, [chatIds[0]]);
      const pendingDeletion = backend.context.repositories.chats.deleteChats(chatIds);
      await waitUntil(expectBlockedStatement);
      await connection.query(LOCK_CHAT, [chatIds[1]]);
      return { deletion: pendingDeletion };
    });
    await deletion;

    expect((await admin.get('/chats')).body.items).toEqual([]);
  });
});
