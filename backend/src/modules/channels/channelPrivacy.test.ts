import type { Post } from '@samesky/contract';

import { setUpTestBackend, STORES } from '../../../../test/backend/testBackend';
import { connectTestSocket, type TestSocket } from '../../../../test/backend/testSocket';
import {
  createFollowedChannel,
  createTestComment,
  createTestPost,
  followTestChannel,
} from '../../../../test/factories/channels';
import { trySendMessage } from '../../../../test/factories/messages';
import { createTestUser } from '../../../../test/factories/users';

function subscribeToPost({ socket }: TestSocket, post: Post) {
  return Promise.all([
    socket.emitWithAck('channel.subscribe', { channelId: post.channelId }),
    socket.emitWithAck('chat.subscribe', { chatId: post.discussionChatId }),
  ]);
}

describe.each(STORES)('channel privacy on %s', store => {
  const backend = setUpTestBackend(store);

  /** A channel with a post, and a connected user who does not follow it. */
  async function createScenario(privacy: 'public' | 'private') {
    const { owner, follower, channel } = await createFollowedChannel(backend, { privacy });
    const post = await createTestPost(owner, channel);
    const user = await createTestUser(backend);
    return { owner, follower, channel, post, user, userSocket: await connectTestSocket(user) };
  }

  async function createNonFollower() {
    const scenario = await createScenario('private');
    await subscribeToPost(scenario.userSocket, scenario.post);
    return scenario;
  }

  async function createRemovedFollower() {
    const scenario = await createScenario('private');
    const { owner, channel, post, user, userSocket } = scenario;
    await followTestChannel(user, channel);
    await subscribeToPost(userSocket, post);
    await owner.delete(`/channels/${channel.id}/followers/${user.id}`).expect(204);
    return scenario;
  }

  async function createFormerFollower() {
    const scenario = await createScenario('private');
    const { channel, post, user, userSocket } = scenario;
    await followTestChannel(user, channel);
    await subscribeToPost(userSocket, post);
    await user.delete(`/channels/${channel.id}/follow`).expect(204);
    return scenario;
  }

  async function createStaleLinkHolder() {
    const scenario = await createScenario('private');
    const { owner, channel, post, user, userSocket } = scenario;
    await owner.post(`/channels/${channel.id}/invite-token`).expect(200);
    await user
      .post(`/channels/${channel.id}/follow`, { inviteToken: channel.inviteToken })
      .expect(403);
    await subscribeToPost(userSocket, post);
    return scenario;
  }

  async function createFormerReader() {
    const scenario = await createScenario('public');
    await subscribeToPost(scenario.userSocket, scenario.post);
    await scenario.owner
      .patch(`/channels/${scenario.channel.id}`, { privacy: 'private' })
      .expect(200);
    return scenario;
  }

  describe.each([
    ['a non-follower', createNonFollower],
    ['a removed follower', createRemovedFollower],
    ['a user who unfollowed', createFormerFollower],
    ['the holder of a stale link', createStaleLinkHolder],
    ['a reader from before the channel turned private', createFormerReader],
  ])('%s', (_title, createOutsider) => {
    it('can fetch nothing', async () => {
      const { channel, post, user } = await createOutsider();

      for (const path of [
        `/channels/${channel.id}`,
        `/channels/${channel.id}/posts`,
        `/channels/${channel.id}/followers`,
        `/channels/${channel.id}/bans`,
        `/posts/${post.id}`,
        `/chats/${post.discussionChatId}`,
        `/chats/${post.discussionChatId}/messages`,
      ]) {
        await user.get(path).expect(404);
      }
      expect((await user.get('/channels')).body.items).toEqual([]);
    });

    it('has every socket request refused', async () => {
      const { post, userSocket } = await createOutsider();

      const answers = await subscribeToPost(userSocket, post);
      const status = await trySendMessage(userSocket, { chatId: post.discussionChatId });

      expect([...answers, status]).toMatchObject([
        { error: { code: 'CHANNEL_NOT_FOUND' } },
        { error: { code: 'CHAT_NOT_FOUND' } },
        { error: { code: 'CHAT_NOT_FOUND' } },
      ]);
    });

    it('receives no event', async () => {
      const { owner, follower, channel, post, userSocket } = await createOutsider();
      await backend.advanceTime(0);
      await userSocket.flushEvents();
      const eventNames: string[] = [];
      userSocket.socket.onAny(eventName => eventNames.push(eventName));

      await createTestPost(owner, channel);
      await createTestComment(follower, post);
      await owner.patch(`/channels/${channel.id}`, { name: 'Slow Walks' }).expect(200);
      await owner.patch(`/posts/${post.id}`, { text: 'Edited' }).expect(200);
      await owner.put(`/posts/${post.id}/pin`).expect(204);
      await backend.advanceTime(60_000);
      await owner.delete(`/posts/${post.id}`).expect(204);
      await userSocket.flushEvents();

      expect(eventNames).toEqual([]);
    });
  });

  it('hides the invite token of a private channel from its followers', async () => {
    const { follower, channel } = await createScenario('private');

    const response = await follower.get(`/channels/${channel.id}`);

    expect(response.body).toMatchObject({ id: channel.id, inviteToken: null });
  });

  it('invalidates the public invite token when a channel turns private', async () => {
    const { channel, user } = await createFormerReader();

    const response = await user.post(`/channels/${channel.id}/follow`, {
      inviteToken: channel.inviteToken,
    });

    expect(response.body.error.code).toBe('INVALID_INVITE');
  });

  it('tells a reader that the channel and its discussion turned private', async () => {
    const { userSocket } = await createFormerReader();

    expect(await userSocket.waitForEvent('channel.closed')).toMatchObject({
      reason: 'madePrivate',
    });
    expect(await userSocket.waitForEvent('chat.closed')).toMatchObject({ reason: 'madePrivate' });
  });

  it("keeps a follower's subscriptions when a channel turns private", async () => {
    const { owner, follower, channel, post } = await createScenario('public');
    const followerSocket = await connectTestSocket(follower);
    await subscribeToPost(followerSocket, post);

    await owner.patch(`/channels/${channel.id}`, { privacy: 'private' });
    await createTestComment(owner, post);

    expect(await followerSocket.waitForEvent('message.new')).toMatchObject({
      chatId: post.discussionChatId,
    });
    expect(await followerSocket.waitForEvent('discussion.updated')).toMatchObject({
      postId: post.id,
    });
  });
});
