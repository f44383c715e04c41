import { countQueries } from '../../../../test/backend/countQueries';
import { setUpTestBackend, STORES, type TestBackend } from '../../../../test/backend/testBackend';
import { connectTestSocket } from '../../../../test/backend/testSocket';
import { createTestUser, type TestUser } from '../../../../test/factories/users';

async function createBlockedUser(backend: TestBackend, blocker: TestUser, username?: string) {
  const user = await createTestUser(backend, username);
  await blocker.put(`/blocks/${user.id}`).expect(204);
  return user;
}

describe.each(STORES)('blocks on %s', store => {
  const backend = setUpTestBackend(store);
  let blocker: TestUser;

  beforeEach(async () => {
    blocker = await createTestUser(backend);
  });

  it('lists the blocked users by name, in pages', async () => {
    await createBlockedUser(backend, blocker, 'zoe');
    const ana = await createBlockedUser(backend, blocker, 'ana');

    const firstPage = (await blocker.get('/blocks', { limit: 1 })).body;
    const secondPage = (await blocker.get('/blocks', { cursor: firstPage.nextCursor })).body;

    expect(firstPage.items).toEqual([{ id: ana.id, username: 'ana', avatarUrl: null }]);
    expect(secondPage).toMatchObject({ items: [{ username: 'zoe' }], nextCursor: null });
  });

  it('stores a repeated block once', async () => {
    const user = await createBlockedUser(backend, blocker);

    await blocker.put(`/blocks/${user.id}`).expect(204);

    expect((await blocker.get('/blocks')).body.items).toHaveLength(1);
  });

  it('unblocks a user', async () => {
    const user = await createBlockedUser(backend, blocker);

    await blocker.delete(`/blocks/${user.id}`).expect(204);

    expect((await blocker.get('/blocks')).body.items).toEqual([]);
  });

  it('does not let the blocked user remove the block', async () => {
    const user = await createBlockedUser(backend, blocker);

    await user.delete(`/blocks/${blocker.id}`);

    expect((await blocker.get('/blocks')).body.items).toHaveLength(1);
  });

  it("announces each change to the blocker's devices only", async () => {
    const user = await createTestUser(backend);
    const blockerSocket = await connectTestSocket(blocker);
    const userSocket = await connectTestSocket(user);

    await blocker.put(`/blocks/${user.id}`);
    await blocker.delete(`/blocks/${user.id}`);

    await Promise.all([blockerSocket.flushEvents(), userSocket.flushEvents()]);
    expect(blockerSocket.getEvents('block.updated')).toEqual([
      { userId: user.id, isBlocked: true },
      { userId: user.id, isBlocked: false },
    ]);
    expect(userSocket.getEvents('block.updated')).toEqual([]);
  });

  it("shows the block in the blocker's relationship only", async () => {
    const user = await createBlockedUser(backend, blocker);

    expect((await blocker.get(`/users/${user.id}/relationship`)).body.isBlocked).toBe(true);
    expect((await user.get(`/users/${blocker.id}/relationship`)).body.isBlocked).toBe(false);
  });

  it('rejects a block of oneself', async () => {
    expect((await blocker.put(`/blocks/${blocker.id}`)).body.error.code).toBe('INVALID_INPUT');
  });

  it('rejects a block of an unknown user', async () => {
    const response = await blocker.put(`/blocks/${crypto.randomUUID()}`);

    expect(response.body.error.code).toBe('USER_NOT_FOUND');
  });
});

describe('query count', () => {
  const backend = setUpTestBackend();

  it('lists the blocked users with two queries', async () => {
    const blocker = await createTestUser(backend);
    await createBlockedUser(backend, blocker);
    await createBlockedUser(backend, blocker);

    expect(await countQueries(() => blocker.get('/blocks'))).toBe(2);
  });
});
