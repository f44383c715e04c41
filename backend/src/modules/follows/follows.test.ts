import { countQueries } from '../../../../test/backend/countQueries';
import { setUpTestBackend, STORES } from '../../../../test/backend/testBackend';
import { connectTestSocket } from '../../../../test/backend/testSocket';
import {
  createFollowedChannel,
  createTestComment,
  createTestFollower,
  createTestPost,
  followTestChannel,
} from '../../../../test/factories/channels';
import { createTestUser } from '../../../../test/factories/users';

describe.each(STORES)('follows on %s', store => {
  const backend = setUpTestBackend(store);

  it('counts a repeated follow once', async () => {
    const { follower, channel } = await createFollowedChannel(backend);

    const response = await follower.post(`/channels/${channel.id}/follow`);

    expect(response.body).toMatchObject({ role: 'follower', followerCount: 1 });
  });

  it('refuses to follow a private channel without its token', async () => {
    const { channel } = await createFollowedChannel(backend, { privacy: 'private' });
    const user = await createTestUser(backend);

    const response = await user.post(`/channels/${channel.id}/follow`).expect(403);

    expect(response.body.error.code).toBe('INVALID_INVITE');
  });

  it('starts the delivery of posts to a socket that is already connected', async () => {
    const { owner, channel } = await createFollowedChannel(backend);
    const user = await createTestUser(backend);
    const userSocket = await connectTestSocket(user);

    await followTestChannel(user, channel);
    const post = await createTestPost(owner, channel);

    expect(await userSocket.waitForEvent('post.new')).toEqual({
      ...post,
      unreadCommentCount: null,
    });
  });

  it('counts a repeated unfollow once', async () => {
    const { follower, channel } = await createFollowedChannel(backend);

    await follower.delete(`/channels/${channel.id}/follow`).expect(204);
    await follower.delete(`/channels/${channel.id}/follow`).expect(204);

    const response = await follower.get(`/channels/${channel.id}`);
    expect(response.body).toMatchObject({ role: null, followerCount: 0 });
  });

  it('ends the delivery of posts and comments on an unfollow', async () => {
    const { owner, follower, channel } = await createFollowedChannel(backend);
    const post = await createTestPost(owner, channel);
    const { socket, flushEvents, getEvents } = await connectTestSocket(follower);
    await socket.emitWithAck('chat.subscribe', { chatId: post.discussionChatId });

    await follower.delete(`/channels/${channel.id}/follow`);
    await createTestComment(owner, post);
    await createTestPost(owner, channel);
    await flushEvents();

    expect([...getEvents('post.new'), ...getEvents('message.new')]).toEqual([]);
  });

  it('refuses an unfollow from the owner', async () => {
    const { owner, channel } = await createFollowedChannel(backend);

    const response = await owner.delete(`/channels/${channel.id}/follow`);

    expect(response.body.error.code).toBe('OWNER_CANNOT_UNFOLLOW');
  });

  it('mutes the channel for a follower', async () => {
    const { follower, channel } = await createFollowedChannel(backend);

    await follower.put(`/channels/${channel.id}/mute`).expect(200);

    expect((await follower.get('/channels')).body.items).toMatchObject([{ isMuted: true }]);
  });

  it('unmutes the channel', async () => {
    const { follower, channel } = await createFollowedChannel(backend);
    await follower.put(`/channels/${channel.id}/mute`).expect(200);

    await follower.delete(`/channels/${channel.id}/mute`).expect(200);

    expect((await follower.get('/channels')).body.items).toMatchObject([{ isMuted: false }]);
  });

  it('refuses a mute setting from a non-follower', async () => {
    const { channel } = await createFollowedChannel(backend);
    const user = await createTestUser(backend);

    const response = await user.put(`/channels/${channel.id}/mute`);

    expect(response.body.error.code).toBe('NOT_A_FOLLOWER');
  });

  describe('read cursor', () => {
    it("reaches the follower's other devices", async () => {
      const { owner, follower, channel } = await createFollowedChannel(backend);
      const { sequence } = await createTestPost(owner, channel);
      const otherDevice = await connectTestSocket(follower);

      await follower.post(`/channels/${channel.id}/read`, { sequence }).expect(204);

      expect(await otherDevice.waitForEvent('channel.read')).toEqual({
        channelId: channel.id,
        lastReadSequence: sequence,
      });
    });

    it('never moves back', async () => {
      const { owner, follower, channel } = await createFollowedChannel(backend);
      const { sequence } = await createTestPost(owner, channel);

      await follower.post(`/channels/${channel.id}/read`, { sequence });
      await follower.post(`/channels/${channel.id}/read`, { sequence: 0 });

      expect((await follower.get('/channels')).body.items[0].unreadCount).toBe(0);
    });

    it('never passes the latest post', async () => {
      const { owner, follower, channel } = await createFollowedChannel(backend);

      await follower.post(`/channels/${channel.id}/read`, { sequence: 1000 });
      await createTestPost(owner, channel);

      expect((await follower.get('/channels')).body.items[0].unreadCount).toBe(1);
    });
  });

  describe('follower management', () => {
    async function createChannelWithBan() {
      const { owner, follower, channel } = await createFollowedChannel(backend);
      await owner.delete(`/channels/${channel.id}/followers/${follower.id}?ban=true`).expect(204);
      return { owner, channel, bannedUser: follower };
    }

    it('pages the followers, newest first', async () => {
      const { owner, channel } = await createFollowedChannel(backend);
      await createTestFollower(backend, channel, 'tomas');
      const path = `/channels/${channel.id}/followers`;

      const firstPage = (await owner.get(path, { limit: 1 })).body;
      const secondPage = (await owner.get(path, { cursor: firstPage.nextCursor })).body;

      expect(firstPage.items).toMatchObject([{ user: { username: 'tomas' } }]);
      expect(secondPage).toMatchObject({
        items: [{ user: { username: 'mira' } }],
        nextCursor: null,
      });
    });

    it('lets a removed follower follow again', async () => {
      const { owner, follower, channel } = await createFollowedChannel(backend);

      await owner.delete(`/channels/${channel.id}/followers/${follower.id}`).expect(204);

      expect(await followTestChannel(follower, channel)).toMatchObject({
        role: 'follower',
        followerCount: 1,
      });
    });

    it.each(['followers', 'bans'])(
      'refuses a follower who deletes an entry of %s',
      async listName => {
        const { follower, channel } = await createFollowedChannel(backend);
        const otherFollower = await createTestFollower(backend, channel);

        const response = await follower.delete(
          `/channels/${channel.id}/${listName}/${otherFollower.id}`,
        );

        expect(response.body.error.code).toBe('OWNER_REQUIRED');
      },
    );

    it('refuses to ban the owner', async () => {
      const { owner, channel } = await createFollowedChannel(backend);

      const response = await owner.delete(`/channels/${channel.id}/followers/${owner.id}?ban=true`);

      expect(response.body.error.code).toBe('OWNER_CANNOT_UNFOLLOW');
    });

    it('refuses a follow from a banned user who holds the invite token', async () => {
      const { bannedUser, channel } = await createChannelWithBan();

      const response = await bannedUser.post(`/channels/${channel.id}/follow`, {
        inviteToken: channel.inviteToken,
      });

      expect(response.body.error.code).toBe('BANNED');
    });

    it("hides a public channel's posts from a banned user", async () => {
      const { bannedUser, channel } = await createChannelWithBan();

      const response = await bannedUser.get(`/channels/${channel.id}/posts`);

      expect(response.body.error.code).toBe('BANNED');
    });

    it('bans a user who has already unfollowed', async () => {
      const { owner, follower, channel } = await createFollowedChannel(backend);
      await follower.delete(`/channels/${channel.id}/follow`);

      await owner.delete(`/channels/${channel.id}/followers/${follower.id}?ban=true`).expect(204);

      await follower.post(`/channels/${channel.id}/follow`).expect(403);
    });

    it('pages the banned users by username', async () => {
      const { owner, channel } = await createChannelWithBan();
      const secondUser = await createTestFollower(backend, channel, 'ana');
      await owner.delete(`/channels/${channel.id}/followers/${secondUser.id}?ban=true`);
      const path = `/channels/${channel.id}/bans`;

      const firstPage = (await owner.get(path, { limit: 1 })).body;
      const secondPage = (await owner.get(path, { cursor: firstPage.nextCursor })).body;

      expect(firstPage.items).toMatchObject([{ username: 'ana' }]);
      expect(secondPage).toMatchObject({ items: [{ username: 'mira' }], nextCursor: null });
    });

    it('lets a user follow again once the ban is lifted', async () => {
      const { owner, bannedUser, channel } = await createChannelWithBan();

      await owner.delete(`/channels/${channel.id}/bans/${bannedUser.id}`).expect(204);

      expect(await followTestChannel(bannedUser, channel)).toMatchObject({ role: 'follower' });
    });
  });
});

describe('follows on postgres only', () => {
  const backend = setUpTestBackend();

  it('keeps the follower count exact under concurrent follows and unfollows', async () => {
    const { owner, channel } = await createFollowedChannel(backend);
    const users = await Promise.all(Array.from({ length: 10 }, () => createTestUser(backend)));
    const path = `/channels/${channel.id}/follow`;

    await Promise.all(
      users.flatMap(user => [
        user.post(path).expect(200),
        user.delete(path).expect(204),
        user.post(path).expect(200),
      ]),
    );

    const { followerCount } = (await owner.get(`/channels/${channel.id}`)).body;
    expect((await owner.get(`/channels/${channel.id}/followers`)).body.items).toHaveLength(
      followerCount,
    );
  });

  it.each(['followers', 'bans'])(
    'lists %s with two queries besides the session lookup',
    async listName => {
      const { owner, follower, channel } = await createFollowedChannel(backend);
      await Promise.all([
        createTestFollower(backend, channel),
        createTestFollower(backend, channel),
      ]);
      await owner.delete(`/channels/${channel.id}/followers/${follower.id}?ban=true`);

      expect(
        await countQueries(() => owner.get(`/channels/${channel.id}/${listName}`).expect(200)),
      ).toBe(3);
    },
  );
});
