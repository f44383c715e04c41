import { range } from 'es-toolkit';

import { countQueries } from '../../../../test/backend/countQueries';
import { setUpTestBackend, STORES } from '../../../../test/backend/testBackend';
import { connectTestSocket } from '../../../../test/backend/testSocket';
import {
  createTestChannel,
  createTestPost,
  followTestChannel,
} from '../../../../test/factories/channels';
import { createTestDm } from '../../../../test/factories/dmRequests';
import { createTestConversation, sendTestMessage } from '../../../../test/factories/messages';
import {
  addTestEmail,
  createTestUser,
  signInTestUser,
  type TestUser,
} from '../../../../test/factories/users';

function registerDevice(user: TestUser) {
  return user.put('/push-token', { token: crypto.randomUUID() }).expect(204);
}

describe.each(STORES)('notifications on %s', store => {
  const backend = setUpTestBackend(store);

  async function takeNotifications(user: TestUser) {
    await backend.advanceTime(1000);
    return (await user.get('/notifications').expect(200)).body.items;
  }

  async function createDm() {
    const sender = await createTestUser(backend, 'mira');
    const recipient = await createTestUser(backend);
    const chatId = await createTestDm(sender, recipient);
    await registerDevice(recipient);
    const senderSocket = await connectTestSocket(sender);
    const sendText = (text: string) => sendTestMessage(senderSocket, { chatId, text });
    return { sender, recipient, chatId, sendText };
  }

  async function createFollowedChannel() {
    const owner = await createTestUser(backend);
    const follower = await createTestUser(backend);
    const channel = await createTestChannel(owner, { name: 'Chasing Light' });
    await followTestChannel(follower, channel);
    await registerDevice(follower);
    return { owner, follower, channel };
  }

  it('keeps the latest direct message for a disconnected device', async () => {
    const { recipient, chatId, sendText } = await createDm();

    await sendText('First');
    await sendText('Second');

    expect(await takeNotifications(recipient)).toMatchObject([
      { type: 'directMessage', sourceName: 'mira', preview: 'Second', path: `/chat/${chatId}` },
    ]);
  });

  it('returns a notification to a device once', async () => {
    const { recipient, sendText } = await createDm();
    await sendText('Hello');

    await takeNotifications(recipient);

    expect(await takeNotifications(recipient)).toEqual([]);
  });

  it('keeps a notification for the devices that have not received it', async () => {
    const { recipient, sendText } = await createDm();
    await addTestEmail(backend, recipient, 'recipient@samesky.test');
    const secondDevice = await signInTestUser(backend, 'recipient@samesky.test');
    await registerDevice(secondDevice);
    await sendText('Hello');

    await takeNotifications(recipient);

    expect(await takeNotifications(secondDevice)).toHaveLength(1);
  });

  it('does not repeat a notification that the socket confirmed', async () => {
    const { recipient, sendText } = await createDm();
    const recipientSocket = await connectTestSocket(recipient);
    await sendText('Hello');
    const { id } = await recipientSocket.waitForEvent('notification.new');

    await recipientSocket.socket.emitWithAck('notification.received', { notificationId: id });

    expect(await takeNotifications(recipient)).toEqual([]);
  });

  it('withdraws the notification of a deleted message', async () => {
    const { sender, recipient, sendText } = await createDm();

    await sender.delete(`/messages/${await sendText('Hello')}`).expect(204);

    expect(await takeNotifications(recipient)).toEqual([]);
  });

  it('withdraws the notifications of a blocked user', async () => {
    const { sender, recipient, sendText } = await createDm();
    await sendText('Hello');

    await recipient.put(`/blocks/${sender.id}`).expect(204);

    expect(await takeNotifications(recipient)).toEqual([]);
  });

  it('sends nothing for a muted chat', async () => {
    const { recipient, chatId, sendText } = await createDm();
    await recipient.put(`/chats/${chatId}/mute`);

    await sendText('Hello');

    expect(await takeNotifications(recipient)).toEqual([]);
  });

  it("notifies only a root's author of a reply", async () => {
    const { admin, adminSocket, memberSocket, chatId } = await createTestConversation(backend);
    const parentId = await sendTestMessage(adminSocket, { chatId });

    await sendTestMessage(adminSocket, { chatId, parentId });
    await sendTestMessage(memberSocket, { chatId, parentId });

    await backend.context.tasks.waitUntilIdle();
    expect(backend.pushGateway.sentPushes).toMatchObject([
      { userId: admin.id, payload: { type: 'reply', path: `/chat/${chatId}/thread/${parentId}` } },
    ]);
  });

  it('withdraws the notification of a reply once its private chat is unreadable', async () => {
    const { admin, member, adminSocket, memberSocket, chatId } = await createTestConversation(
      backend,
      { privacy: 'private' },
    );
    await registerDevice(member);
    const parentId = await sendTestMessage(memberSocket, { chatId });
    await sendTestMessage(adminSocket, { chatId, parentId });
    await memberSocket.waitForEvent('notification.new');

    await admin.delete(`/chats/${chatId}/members/${member.id}`).expect(204);

    expect(await takeNotifications(member)).toEqual([]);
  });

  describe.each(['author', 'recipient'])('after a block by the %s', blockerRole => {
    function createBlock(author: TestUser, recipient: TestUser) {
      return blockerRole === 'author'
        ? author.put(`/blocks/${recipient.id}`)
        : recipient.put(`/blocks/${author.id}`);
    }

    it('sends nothing for a reply', async () => {
      const { admin, member, adminSocket, memberSocket, chatId } =
        await createTestConversation(backend);
      const parentId = await sendTestMessage(memberSocket, { chatId });
      await createBlock(admin, member).expect(204);

      await sendTestMessage(adminSocket, { chatId, parentId });

      await backend.context.tasks.waitUntilIdle();
      expect(backend.pushGateway.sentPushes).toEqual([]);
    });

    it('sends nothing for a post', async () => {
      const { owner, follower, channel } = await createFollowedChannel();
      await createBlock(owner, follower).expect(204);

      await createTestPost(owner, channel);

      expect(await takeNotifications(follower)).toEqual([]);
    });
  });

  it('notifies a follower of a new post', async () => {
    const { owner, follower, channel } = await createFollowedChannel();

    await createTestPost(owner, channel, { text: 'Three spots' });

    expect(await takeNotifications(follower)).toMatchObject([
      { type: 'post', sourceName: 'Chasing Light', preview: 'Three spots' },
    ]);
  });

  it('sends nothing for a muted channel', async () => {
    const { owner, follower, channel } = await createFollowedChannel();
    await follower.put(`/channels/${channel.id}/mute`).expect(200);

    await createTestPost(owner, channel);

    expect(await takeNotifications(follower)).toEqual([]);
  });
});

describe('notifications at scale', () => {
  const backend = setUpTestBackend();

  it('notifies each of 1,200 followers once', async () => {
    const owner = await createTestUser(backend);
    const channel = await createTestChannel(owner);
    const followerIds = range(1200).map(() => crypto.randomUUID());
    await backend.pool.query(
      `WITH followers AS (
         INSERT INTO users (id, username, created_at)
         SELECT id, 'follower_' || ordinality, now() FROM unnest($1::uuid[]) WITH ORDINALITY AS id
         RETURNING id
       )
       INSERT INTO follows (channel_id, user_id, last_read_sequence, created_at)
       SELECT $2, id, 0, now() FROM followers`,
      [followerIds, channel.id],
    );

    await createTestPost(owner, channel);
    await backend.advanceTime(1000);

    expect(backend.pushGateway.sentPushes.map(push => push.userId)).toEqual(followerIds.sort());
  });

  it('lists notifications with two statements', async () => {
    const user = await createTestUser(backend);

    expect(await countQueries(() => user.get('/notifications'))).toBe(2);
  });
});
