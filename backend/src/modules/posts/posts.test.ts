import { postSchema } from '@samesky/contract';

import { countQueries } from '../../../../test/backend/countQueries';
import { setUpTestBackend, STORES } from '../../../../test/backend/testBackend';
import { connectTestSocket } from '../../../../test/backend/testSocket';
import {
  createFollowedChannel,
  createTestComment,
  createTestPost,
} from '../../../../test/factories/channels';
import { fetchImage, uploadTestImage } from '../../../../test/factories/images';
import { createTestUser } from '../../../../test/factories/users';

describe.each(STORES)('posts on %s', store => {
  const backend = setUpTestBackend(store);

  describe('publishing', () => {
    it('keeps paragraphs', async () => {
      const { owner, channel } = await createFollowedChannel(backend);

      const post = await createTestPost(owner, channel, { text: ' First\r\n\r\nSecond\n' });

      expect(postSchema.strict().parse(post).text).toBe('First\n\nSecond');
    });

    it.each([
      ['5,000 emoji', '🌅'.repeat(5000), 201],
      ['5,001 characters', 'a'.repeat(5001), 400],
      ['only whitespace', ' \n ', 400],
    ])('checks the length of a text of %s', async (_title, text, expectedStatus) => {
      const { owner, channel } = await createFollowedChannel(backend);

      const response = await owner.post(`/channels/${channel.id}/posts`, { text });

      expect(response.status).toBe(expectedStatus);
    });

    it.each(['', undefined])('accepts an image with the text %j', async text => {
      const { owner, channel } = await createFollowedChannel(backend);
      const image = await uploadTestImage(owner);

      const post = await createTestPost(owner, channel, { text, imageId: image.id });

      expect(post).toMatchObject({ text: '', image, imageUrl: image.url });
    });

    it("refuses another user's upload", async () => {
      const { owner, follower, channel } = await createFollowedChannel(backend);
      const image = await uploadTestImage(follower);

      const response = await owner.post(`/channels/${channel.id}/posts`, {
        text: 'Hello',
        imageId: image.id,
      });

      expect(response.body.error.code).toBe('IMAGE_NOT_FOUND');
    });

    it('recognizes a repeated clientPostId that is not a UUID', async () => {
      const { owner, channel } = await createFollowedChannel(backend);
      const post = await createTestPost(owner, channel, { clientPostId: 'draft-1' });

      const repeatedPost = await createTestPost(owner, channel, { clientPostId: 'draft-1' });

      expect(repeatedPost).toMatchObject({ id: post.id, clientPostId: 'draft-1' });
    });

    it.each(['', null])('treats the clientPostId %j as omitted', async clientPostId => {
      const { owner, channel } = await createFollowedChannel(backend);
      const firstPost = await createTestPost(owner, channel, { clientPostId });

      const secondPost = await createTestPost(owner, channel, { clientPostId });

      expect(secondPost.id).not.toBe(firstPost.id);
    });

    it('stores and announces concurrent repeats of a clientPostId once', async () => {
      const { owner, follower, channel } = await createFollowedChannel(backend);
      const followerSocket = await connectTestSocket(follower);
      const fields = { clientPostId: crypto.randomUUID() };

      const posts = await Promise.all([
        createTestPost(owner, channel, fields),
        createTestPost(owner, channel, fields),
      ]);
      await followerSocket.flushEvents();

      expect(posts[1]).toEqual(posts[0]);
      expect(followerSocket.getEvents('post.new')).toHaveLength(1);
    });

    it('does not reach a reader who unsubscribes while still subscribing', async () => {
      const { owner, channel } = await createFollowedChannel(backend);
      const readerSocket = await connectTestSocket(await createTestUser(backend));

      await Promise.all([
        readerSocket.socket.emitWithAck('channel.subscribe', { channelId: channel.id }),
        readerSocket.socket.emitWithAck('channel.unsubscribe', { channelId: channel.id }),
      ]);
      await createTestPost(owner, channel);

      await readerSocket.flushEvents();
      expect(readerSocket.getEvents('post.new')).toEqual([]);
    });

    it('reaches a non-follower only between subscribing and unsubscribing', async () => {
      const { owner, channel } = await createFollowedChannel(backend);
      const { socket, flushEvents, getEvents } = await connectTestSocket(
        await createTestUser(backend),
      );

      await socket.emitWithAck('channel.subscribe', { channelId: channel.id });
      await createTestPost(owner, channel, { text: 'During' });
      await socket.emitWithAck('channel.unsubscribe', { channelId: channel.id });
      await createTestPost(owner, channel, { text: 'After' });
      await flushEvents();

      expect(getEvents('post.new')).toMatchObject([{ text: 'During' }]);
    });
  });

  it('pages newest first, unaffected by a post that arrives between pages', async () => {
    const { owner, channel } = await createFollowedChannel(backend);
    for (const text of ['1', '2', '3']) await createTestPost(owner, channel, { text });
    const reader = await createTestUser(backend);
    const path = `/channels/${channel.id}/posts`;

    const firstPage = (await reader.get(path, { limit: 2 })).body;
    await createTestPost(owner, channel, { text: '4' });
    const secondPage = (await reader.get(path, { cursor: firstPage.nextCursor })).body;

    expect(firstPage.items).toMatchObject([{ text: '3' }, { text: '2' }]);
    expect(secondPage).toMatchObject({ items: [{ text: '1' }], nextCursor: null });
  });

  it.each([
    ['patch', ''],
    ['delete', ''],
    ['put', '/pin'],
    ['delete', '/pin'],
  ] as const)('refuses %s /posts/:id%s from a follower', async (method, path) => {
    const { owner, follower, channel } = await createFollowedChannel(backend);
    const post = await createTestPost(owner, channel);

    const response = await follower[method](`/posts/${post.id}${path}`, { text: 'Hello' });

    expect(response.body.error.code).toBe('OWNER_REQUIRED');
  });

  describe('editing', () => {
    it('sends followers the new text, marked as edited', async () => {
      const { owner, follower, channel } = await createFollowedChannel(backend);
      const post = await createTestPost(owner, channel);
      const followerSocket = await connectTestSocket(follower);

      await owner.patch(`/posts/${post.id}`, { text: 'Four spots' }).expect(200);

      expect(await followerSocket.waitForEvent('post.updated')).toMatchObject({
        id: post.id,
        text: 'Four spots',
        editedAt: expect.any(String),
      });
    });

    it('does not mark an unchanged post as edited', async () => {
      const { owner, channel } = await createFollowedChannel(backend);
      const post = await createTestPost(owner, channel);

      const response = await owner.patch(`/posts/${post.id}`, { text: post.text });

      expect(response.body.editedAt).toBeNull();
    });

    it('keeps the image when imageId is omitted', async () => {
      const { owner, channel } = await createFollowedChannel(backend);
      const image = await uploadTestImage(owner);
      const post = await createTestPost(owner, channel, { imageId: image.id });

      const response = await owner.patch(`/posts/${post.id}`, { text: 'Four spots' });

      expect(response.body.image).toEqual(image);
    });

    it('deletes a removed image', async () => {
      const { owner, channel } = await createFollowedChannel(backend);
      const image = await uploadTestImage(owner);
      const post = await createTestPost(owner, channel, { imageId: image.id });

      await owner.patch(`/posts/${post.id}`, { imageId: null }).expect(200);

      await fetchImage(backend, image.url).expect(404);
    });

    it('refuses to leave a post empty', async () => {
      const { owner, channel } = await createFollowedChannel(backend);
      const post = await createTestPost(owner, channel);

      const response = await owner.patch(`/posts/${post.id}`, { text: '' });

      expect(response.body.error).toMatchObject({
        code: 'INVALID_INPUT',
        details: [{ field: 'text' }],
      });
    });
  });

  describe('pinning', () => {
    async function createPinnedPost() {
      const { owner, channel } = await createFollowedChannel(backend);
      const post = await createTestPost(owner, channel);
      await owner.put(`/posts/${post.id}/pin`).expect(204);
      const fetchPinnedPostId = async () =>
        (await owner.get(`/channels/${channel.id}`)).body.pinnedPostId;
      return { owner, channel, post, fetchPinnedPostId };
    }

    it('replaces the previous pinned post', async () => {
      const { owner, channel, fetchPinnedPostId } = await createPinnedPost();
      const secondPost = await createTestPost(owner, channel);

      await owner.put(`/posts/${secondPost.id}/pin`);

      expect(await fetchPinnedPostId()).toBe(secondPost.id);
    });

    it.each([
      ['unpinned', '/pin'],
      ['deleted', ''],
    ])('ends when the post is %s', async (_title, path) => {
      const { owner, post, fetchPinnedPostId } = await createPinnedPost();

      await owner.delete(`/posts/${post.id}${path}`);

      expect(await fetchPinnedPostId()).toBeNull();
    });
  });

  describe('deleting', () => {
    it('removes the discussion and the images of the post and its comments', async () => {
      const { owner, follower, channel } = await createFollowedChannel(backend);
      const [postImage, commentImage] = await Promise.all([
        uploadTestImage(owner),
        uploadTestImage(follower),
      ]);
      const post = await createTestPost(owner, channel, { imageId: postImage.id });
      await createTestComment(follower, post, { imageId: commentImage.id });

      await owner.delete(`/posts/${post.id}`).expect(204);

      await follower.get(`/chats/${post.discussionChatId}/messages`).expect(404);
      await fetchImage(backend, postImage.url).expect(404);
      await fetchImage(backend, commentImage.url).expect(404);
    });

    it('tells a non-follower who is inside the discussion', async () => {
      const { owner, channel } = await createFollowedChannel(backend);
      const post = await createTestPost(owner, channel);
      const { socket, waitForEvent } = await connectTestSocket(await createTestUser(backend));
      await socket.emitWithAck('chat.subscribe', { chatId: post.discussionChatId });

      await owner.delete(`/posts/${post.id}`);

      expect(await waitForEvent('post.deleted')).toEqual({
        channelId: channel.id,
        postId: post.id,
      });
    });
  });
});

describe('posts on postgres only', () => {
  const backend = setUpTestBackend();

  it('lists posts with two queries besides the session lookup', async () => {
    const { owner, follower, channel } = await createFollowedChannel(backend);
    await createTestComment(follower, await createTestPost(owner, channel));
    await createTestComment(follower, await createTestPost(owner, channel));
    await backend.context.tasks.waitUntilIdle();

    expect(await countQueries(() => owner.get(`/channels/${channel.id}/posts`).expect(200))).toBe(
      3,
    );
  });
});
