import { setUpTestBackend, STORES } from '../../../../test/backend/testBackend';
import { connectTestSocket } from '../../../../test/backend/testSocket';
import { createTestCapture } from '../../../../test/factories/captures';
import {
  createTestChannel,
  createTestPost,
  followTestChannel,
} from '../../../../test/factories/channels';
import { createTestChat, joinTestChat } from '../../../../test/factories/chats';
import { createTestDm } from '../../../../test/factories/dmRequests';
import { sendTestMessage } from '../../../../test/factories/messages';
import { createAdultUser, createTestMatch } from '../../../../test/factories/selfie';
import type { TestUser } from '../../../../test/factories/users';

const POSITION = { lat: 38.71, lng: -9.14 };

/** The ids in any list of suggestions, Discover or search. */
async function fetchListedIds(user: TestUser): Promise<string[]> {
  const capture = await createTestCapture(user, POSITION);
  const responses = await Promise.all([
    user.get('/suggestions', { captureId: capture.id }).expect(200),
    user.get('/discover').expect(200),
    user.get('/discover', POSITION).expect(200),
    user.get('/discover', { query: 'sunset' }).expect(200),
    user.get('/discover', { query: 'sunest' }).expect(200),
    user.get('/discover/channels').expect(200),
  ]);
  const items = responses.flatMap(
    ({ body }) => body.items ?? [...body.chats, ...body.channels, ...body.popularChats],
  );
  return [...new Set(items.map(item => item.id))];
}

describe.each(STORES)('suggestions, Discover and search on %s', store => {
  const backend = setUpTestBackend(store);
  let creator: TestUser;
  let viewer: TestUser;

  beforeEach(async () => {
    creator = await createAdultUser(backend, 'sunset');
    viewer = await createAdultUser(backend);
  });

  describe.each([
    { kind: 'chat', createResource: createTestChat },
    { kind: 'channel', createResource: createTestChannel },
  ])('for a $kind', ({ kind, createResource }) => {
    it('hide a private one, also from its creator', async () => {
      await createResource(creator, { privacy: 'private', ...POSITION });

      expect(await fetchListedIds(viewer)).toEqual([]);
      expect(await fetchListedIds(creator)).toEqual([]);
    });

    it('hide one that turns private', async () => {
      const { id } = await createResource(creator, POSITION);

      await creator.patch(`/${kind}s/${id}`, { privacy: 'private' }).expect(200);

      expect(await fetchListedIds(viewer)).toEqual([]);
    });

    it('show one that turns public', async () => {
      const { id } = await createResource(creator, { privacy: 'private', ...POSITION });

      await creator.patch(`/${kind}s/${id}`, { privacy: 'public' }).expect(200);

      expect(await fetchListedIds(viewer)).toEqual([id]);
    });

    it('hide a deleted one', async () => {
      const { id } = await createResource(creator, POSITION);

      await creator.delete(`/${kind}s/${id}`).expect(204);

      expect(await fetchListedIds(viewer)).toEqual([]);
    });
  });

  it('hide a chat from a banned user only', async () => {
    const { id } = await joinTestChat(viewer, await createTestChat(creator, POSITION));

    await creator.delete(`/chats/${id}/members/${viewer.id}?ban=true`).expect(204);

    expect(await fetchListedIds(viewer)).toEqual([]);
    expect(await fetchListedIds(creator)).toEqual([id]);
  });

  it('hide a channel from a banned user only', async () => {
    const { id } = await followTestChannel(viewer, await createTestChannel(creator, POSITION));

    await creator.delete(`/channels/${id}/followers/${viewer.id}?ban=true`).expect(204);

    expect(await fetchListedIds(viewer)).toEqual([]);
    expect(await fetchListedIds(creator)).toEqual([id]);
  });

  it('hide an active DM', async () => {
    const chatId = await createTestDm(creator, viewer);
    await sendTestMessage(await connectTestSocket(creator), { chatId });
    await backend.advanceTime(5 * 60_000);

    expect(await fetchListedIds(viewer)).toEqual([]);
  });

  it('hide a selfie room', async () => {
    await createTestMatch(creator, viewer);

    expect(await fetchListedIds(viewer)).toEqual([]);
  });

  it("hide the discussions of a public channel's posts", async () => {
    const channel = await createTestChannel(creator, POSITION);
    const post = await createTestPost(creator, channel, { text: 'sunset' });
    await sendTestMessage(await connectTestSocket(creator), { chatId: post.discussionChatId });
    await backend.advanceTime(5 * 60_000);

    expect(await fetchListedIds(viewer)).toEqual([channel.id]);
  });
});
