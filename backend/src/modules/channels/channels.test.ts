import { channelSchema } from '@samesky/contract';

import { countQueries } from '../../../../test/backend/countQueries';
import { setUpTestBackend, STORES } from '../../../../test/backend/testBackend';
import { connectTestSocket } from '../../../../test/backend/testSocket';
import {
  createFollowedChannel,
  createTestChannel,
  createTestComment,
  createTestFollower,
  createTestPost,
} from '../../../../test/factories/channels';
import { fetchImage, uploadTestImage } from '../../../../test/factories/images';
import { createTestUser } from '../../../../test/factories/users';

describe.each(STORES)('channels on %s', store => {
  const backend = setUpTestBackend(store);

  describe('POST /channels', () => {
    it('makes the creator the owner, who is not counted as a follower', async () => {
      const owner = await createTestUser(backend);

      const channel = channelSchema.strict().parse(await createTestChannel(owner));

      expect(channel).toMatchObject({ ownerId: owner.id, role: 'owner', followerCount: 0 });
    });

    it('normalizes the name, the tag and the location', async () => {
      const fields = { name: '  North   stand ', tag: '#Soccer', lat: 38.70771, lng: -9.13659 };

      const channel = await createTestChannel(await createTestUser(backend), fields);

      expect(channel).toMatchObject({
        name: 'North stand',
        tag: 'football match',
        lat: 38.71,
        lng: -9.14,
      });
    });

    it.each([
      ['name', { name: '   ' }],
      ['description', { description: 'a'.repeat(501) }],
      ['lng', { lat: 38.71 }],
    ])('names the invalid field %s', async (field, fields) => {
      const user = await createTestUser(backend);

      const response = await user.post('/channels', {
        name: 'Notes',
        privacy: 'public',
        ...fields,
      });

      expect(response.body.error).toMatchObject({ code: 'INVALID_INPUT', details: [{ field }] });
    });

    it.each(['name', 'tag'])('refuses an abusive %s for a public channel', async field => {
      const user = await createTestUser(backend);

      const response = await user.post('/channels', {
        name: 'Notes',
        privacy: 'public',
        [field]: 'fuck this',
      });

      expect(response.body.error).toMatchObject({ code: 'ABUSIVE_TEXT', details: [{ field }] });
    });

    it.each(['', '  ', '#'])('treats the tag %j as none', async tag => {
      const channel = await createTestChannel(await createTestUser(backend), { tag });

      expect(channel.tag).toBeNull();
    });

    it("refuses another user's upload as the picture", async () => {
      const image = await uploadTestImage(await createTestUser(backend));
      const user = await createTestUser(backend);

      const response = await user.post('/channels', {
        name: 'Notes',
        privacy: 'public',
        imageId: image.id,
      });

      expect(response.body.error.code).toBe('IMAGE_NOT_FOUND');
    });
  });

  describe('PATCH /channels/:id', () => {
    it('keeps the omitted fields', async () => {
      const owner = await createTestUser(backend);
      const channel = await createTestChannel(owner, { lat: 38.71, lng: -9.14 });

      const response = await owner.patch(`/channels/${channel.id}`, { name: 'Slow Walks' });

      expect(response.body).toEqual({ ...channel, name: 'Slow Walks' });
    });

    it('clears the fields that are null', async () => {
      const { owner, channel } = await createFollowedChannel(backend, { lat: 38.71, lng: -9.14 });
      const changes = { tag: null, lat: null, lng: null };

      const response = await owner.patch(`/channels/${channel.id}`, changes);

      expect(response.body).toMatchObject(changes);
    });

    it('deletes a replaced picture', async () => {
      const owner = await createTestUser(backend);
      const oldImage = await uploadTestImage(owner);
      const channel = await createTestChannel(owner, { imageId: oldImage.id });
      const newImage = await uploadTestImage(owner);

      const response = await owner.patch(`/channels/${channel.id}`, { imageId: newImage.id });

      expect(response.body.imageUrl).toBe(newImage.thumbnailUrl);
      await fetchImage(backend, oldImage.url).expect(404);
    });

    it('refuses to make a channel with an abusive name public', async () => {
      const { owner, channel } = await createFollowedChannel(backend, {
        name: 'fuck this',
        privacy: 'private',
      });

      const response = await owner.patch(`/channels/${channel.id}`, { privacy: 'public' });

      expect(response.body.error.code).toBe('ABUSIVE_TEXT');
    });

    it('tells connected followers', async () => {
      const { owner, follower, channel } = await createFollowedChannel(backend);
      const followerSocket = await connectTestSocket(follower);

      await owner.patch(`/channels/${channel.id}`, { name: 'Slow Walks' });

      expect(await followerSocket.waitForEvent('channel.updated')).toEqual({
        channelId: channel.id,
      });
    });
  });

  describe('DELETE /channels/:id', () => {
    it('deletes the posts and their discussions', async () => {
      const { owner, channel } = await createFollowedChannel(backend);
      const post = await createTestPost(owner, channel);

      await owner.delete(`/channels/${channel.id}`).expect(204);

      await owner.get(`/channels/${channel.id}`).expect(404);
      await owner.get(`/posts/${post.id}`).expect(404);
      await owner.get(`/chats/${post.discussionChatId}`).expect(404);
    });

    it('deletes the images of the channel, its posts and their comments', async () => {
      const owner = await createTestUser(backend);
      const images = await Promise.all([
        uploadTestImage(owner),
        uploadTestImage(owner),
        uploadTestImage(owner),
      ]);
      const channel = await createTestChannel(owner, { imageId: images[0].id });
      const post = await createTestPost(owner, channel, { imageId: images[1].id });
      await createTestComment(owner, post, { imageId: images[2].id });

      await owner.delete(`/channels/${channel.id}`);

      for (const image of images) await fetchImage(backend, image.url).expect(404);
    });

    it('closes the channel and its open discussions for a follower', async () => {
      const { owner, follower, channel } = await createFollowedChannel(backend);
      const { discussionChatId: chatId } = await createTestPost(owner, channel);
      const { socket, waitForEvent } = await connectTestSocket(follower);
      await socket.emitWithAck('chat.subscribe', { chatId });

      await owner.delete(`/channels/${channel.id}`);

      expect(await waitForEvent('channel.closed')).toEqual({
        channelId: channel.id,
        reason: 'deleted',
      });
      expect(await waitForEvent('chat.closed')).toEqual({ chatId, reason: 'deleted' });
    });
  });

  it.each([
    ['patch', ''],
    ['delete', ''],
    ['post', '/invite-token'],
    ['post', '/posts'],
    ['get', '/followers'],
    ['get', '/bans'],
  ] as const)('refuses %s /channels/:id%s from a follower', async (method, path) => {
    const { follower, channel } = await createFollowedChannel(backend);

    const response = await follower[method](`/channels/${channel.id}${path}`, { text: 'Hello' });

    expect(response.body.error.code).toBe('OWNER_REQUIRED');
  });

  describe('GET /channels', () => {
    it('lists only owned and followed channels', async () => {
      const { owner, follower, channel } = await createFollowedChannel(backend);
      const ownChannel = await createTestChannel(follower);
      await createTestChannel(owner);

      const response = await follower.get('/channels');

      expect(response.body.items).toMatchObject([
        { id: ownChannel.id, role: 'owner' },
        { id: channel.id, role: 'follower' },
      ]);
    });

    it('pages by the time of the latest post', async () => {
      const { owner, channel: olderChannel } = await createFollowedChannel(backend);
      const newerChannel = await createTestChannel(owner);
      await createTestPost(owner, olderChannel);

      const firstPage = (await owner.get('/channels', { limit: 1 })).body;
      const secondPage = (await owner.get('/channels', { cursor: firstPage.nextCursor })).body;

      expect(firstPage.items).toMatchObject([{ id: olderChannel.id }]);
      expect(secondPage).toMatchObject({ items: [{ id: newerChannel.id }], nextCursor: null });
    });

    it('previews the latest post on one line', async () => {
      const { owner, follower, channel } = await createFollowedChannel(backend);
      await createTestPost(owner, channel);
      await createTestPost(owner, channel, { text: 'First\n\nSecond' });

      const response = await follower.get('/channels');

      expect(response.body.items[0].lastPost).toMatchObject({
        text: 'First Second',
        hasImage: false,
      });
    });

    it('counts only the posts since the follow as unread', async () => {
      const { owner, channel } = await createFollowedChannel(backend);
      await createTestPost(owner, channel);
      const newFollower = await createTestFollower(backend, channel);
      await createTestPost(owner, channel);

      const response = await newFollower.get('/channels');

      expect(response.body.items[0].unreadCount).toBe(1);
    });

    it('does not count a deleted post as unread', async () => {
      const { owner, follower, channel } = await createFollowedChannel(backend);
      const post = await createTestPost(owner, channel);
      await owner.delete(`/posts/${post.id}`);

      const response = await follower.get('/channels');

      expect(response.body.items[0].unreadCount).toBe(0);
    });

    it("does not count the owner's posts as unread for the owner", async () => {
      const { owner, channel } = await createFollowedChannel(backend);
      await createTestPost(owner, channel);

      const response = await owner.get('/channels');

      expect(response.body.items[0].unreadCount).toBe(0);
    });
  });
});

describe('channels on postgres only', () => {
  const backend = setUpTestBackend();

  it('lists channels with one query besides the session lookup', async () => {
    const owner = await createTestUser(backend);
    await createTestPost(owner, await createTestChannel(owner));
    await createTestPost(owner, await createTestChannel(owner));

    expect(await countQueries(() => owner.get('/channels').expect(200))).toBe(2);
  });
});
