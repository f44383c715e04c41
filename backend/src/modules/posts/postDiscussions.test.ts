import type { Post } from '@samesky/contract';

import { setUpTestBackend, STORES } from '../../../../test/backend/testBackend';
import { connectTestSocket } from '../../../../test/backend/testSocket';
import {
  createFollowedChannel,
  createTestComment,
  createTestFollower,
  createTestPost,
} from '../../../../test/factories/channels';
import { trySendMessage } from '../../../../test/factories/messages';
import { createTestUser, type TestUser } from '../../../../test/factories/users';

async function fetchPost(user: TestUser, { id }: Post): Promise<Post> {
  return (await user.get(`/posts/${id}`).expect(200)).body;
}

async function connectViewer(user: TestUser, { channelId }: Post) {
  const viewer = await connectTestSocket(user);
  await viewer.socket.emitWithAck('channel.subscribe', { channelId });
  return viewer;
}

describe.each(STORES)('post discussions on %s', store => {
  const backend = setUpTestBackend(store);

  async function createDiscussion() {
    const { owner, follower, channel } = await createFollowedChannel(backend);
    return { owner, follower, channel, post: await createTestPost(owner, channel) };
  }

  it('refuses a comment from a non-follower', async () => {
    const { post } = await createDiscussion();
    const readerSocket = await connectTestSocket(await createTestUser(backend));

    const status = await trySendMessage(readerSocket, { chatId: post.discussionChatId });

    expect(status).toMatchObject({ error: { code: 'NOT_A_FOLLOWER' } });
  });

  it('lists the three most recent distinct commenters', async () => {
    const { owner, follower, channel, post } = await createDiscussion();
    const ana = await createTestFollower(backend, channel, 'ana');
    const tomas = await createTestFollower(backend, channel, 'tomas');
    for (const commenter of [follower, tomas, ana, owner, tomas])
      await createTestComment(commenter, post);

    const { recentCommenters } = await fetchPost(owner, post);

    expect(recentCommenters.map(user => user.username)).toEqual(['tomas', 'ines', 'ana']);
  });

  it('sends the new count and commenters to viewers of the channel', async () => {
    const { owner, follower, post } = await createDiscussion();
    const viewer = await connectViewer(owner, post);

    await createTestComment(follower, post);

    expect(await viewer.waitForEvent('discussion.updated')).toMatchObject({
      postId: post.id,
      commentCount: 1,
      recentCommenters: [{ username: 'mira' }],
    });
  });

  it("sends a later version when the owner deletes a follower's comment", async () => {
    const { owner, follower, post } = await createDiscussion();
    const viewer = await connectViewer(follower, post);
    const commentId = await createTestComment(follower, post);
    const firstEvent = await viewer.waitForEvent('discussion.updated');

    await owner.delete(`/messages/${commentId}`).expect(204);

    const secondEvent = await viewer.waitForEvent(
      'discussion.updated',
      event => event.commentCount === 0,
    );
    expect(secondEvent.discussionVersion).toBeGreaterThan(firstEvent.discussionVersion);
  });

  it('withholds a blocked commenter from the event', async () => {
    const { owner, follower, post } = await createDiscussion();
    await owner.put(`/blocks/${follower.id}`).expect(204);
    const viewer = await connectViewer(owner, post);

    await createTestComment(follower, post);

    expect(await viewer.waitForEvent('discussion.updated')).not.toHaveProperty('recentCommenters');
  });

  it('omits a blocked commenter from a fetched post', async () => {
    const { owner, follower, post } = await createDiscussion();
    await createTestComment(follower, post);

    await owner.put(`/blocks/${follower.id}`).expect(204);

    expect(await fetchPost(owner, post)).toMatchObject({
      recentCommenters: [],
      unreadCommentCount: 0,
    });
  });

  describe('unreadCommentCount', () => {
    it('covers the top-level comments for the owner', async () => {
      const { owner, follower, post } = await createDiscussion();

      const parentId = await createTestComment(follower, post);
      await createTestComment(follower, post, { parentId });

      expect(await fetchPost(owner, post)).toMatchObject({
        commentCount: 2,
        unreadCommentCount: 1,
      });
    });

    it("covers the comments after a commenter's own", async () => {
      const { owner, follower, post } = await createDiscussion();

      for (const commenter of [owner, follower, owner]) await createTestComment(commenter, post);

      expect(await fetchPost(follower, post)).toMatchObject({ unreadCommentCount: 1 });
    });

    it('is null for a follower who has not commented', async () => {
      const { owner, follower, post } = await createDiscussion();

      await createTestComment(owner, post);

      expect(await fetchPost(follower, post)).toMatchObject({ unreadCommentCount: null });
    });

    it('drops to 0 once the comments are read', async () => {
      const { owner, follower, post } = await createDiscussion();
      const messageId = await createTestComment(follower, post);
      const { socket } = await connectTestSocket(owner);

      await socket.emitWithAck('message.read', { chatId: post.discussionChatId, messageId });

      expect(await fetchPost(owner, post)).toMatchObject({ unreadCommentCount: 0 });
    });
  });
});
