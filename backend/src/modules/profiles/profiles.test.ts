import { countQueries } from '../../../../test/backend/countQueries';
import { setUpTestBackend, STORES, type TestBackend } from '../../../../test/backend/testBackend';
import { createTestChannel, followTestChannel } from '../../../../test/factories/channels';
import { createTestChat } from '../../../../test/factories/chats';
import { createTestDm } from '../../../../test/factories/dmRequests';
import { addTestEmail, createTestUser } from '../../../../test/factories/users';

async function createSharingUser(backend: TestBackend) {
  const user = await createTestUser(backend, 'mira');
  await user.patch('/me', { profileShared: true }).expect(200);
  return user;
}

describe.each(STORES)('profiles on %s', store => {
  const backend = setUpTestBackend(store);

  it('answers for a profile that is not shared as for a missing one', async () => {
    await createTestUser(backend, 'mira');

    const response = await backend.anonymous.get('/profiles/mira');

    expect(response.status).toBe(404);
    expect(response.body).toEqual((await backend.anonymous.get('/profiles/nobody')).body);
  });

  it('finds a shared profile whatever the case of the username', async () => {
    await createSharingUser(backend);

    expect((await backend.anonymous.get('/profiles/Mira')).body.user.username).toBe('mira');
  });

  it('hides the profile when sharing is turned off again', async () => {
    const user = await createSharingUser(backend);

    await user.patch('/me', { profileShared: false });

    expect((await backend.anonymous.get('/profiles/mira')).status).toBe(404);
  });

  it('hides the profile of a suspended user', async () => {
    const user = await createSharingUser(backend);

    await backend.context.repositories.accounts.setSuspendedAt(user.id, new Date());

    expect((await backend.anonymous.get('/profiles/mira')).status).toBe(404);
  });

  it('leaves out private chats and DMs', async () => {
    const user = await createSharingUser(backend);
    const publicChat = await createTestChat(user);
    await createTestChat(user, { privacy: 'private' });
    await createTestDm(user, await createTestUser(backend));

    const response = await backend.anonymous.get('/profiles/mira');

    expect(response.body.chats).toMatchObject([{ id: publicChat.id }]);
  });

  it('lists owned channels before followed ones', async () => {
    const user = await createSharingUser(backend);
    const ownChannel = await createTestChannel(user);
    const followedChannel = await createTestChannel(await createTestUser(backend));
    await followTestChannel(user, followedChannel);

    const response = await backend.anonymous.get('/profiles/mira');

    expect(response.body.channels).toMatchObject([
      { id: ownChannel.id },
      { id: followedChannel.id },
    ]);
  });

  it('leaves out private channels, even for a reader who is in them', async () => {
    const user = await createSharingUser(backend);
    const reader = await createTestUser(backend);
    await createTestChannel(user, { privacy: 'private' });
    await followTestChannel(user, await createTestChannel(reader, { privacy: 'private' }));

    expect((await reader.get('/profiles/mira')).body.channels).toEqual([]);
  });

  it('holds no email, invite token or coordinates', async () => {
    const user = await createSharingUser(backend);
    await addTestEmail(backend, user, 'mira@example.com');
    await createTestChat(user, { lat: 38.71, lng: -9.14 });
    await createTestChannel(user, { lat: 38.71, lng: -9.14 });

    const response = await backend.anonymous.get('/profiles/mira').expect(200);

    expect(response.text).not.toMatch(/example\.com|inviteToken|38\.71/);
  });

  it('shows owners their own profile while it is not shared', async () => {
    const user = await createTestUser(backend);
    const chat = await createTestChat(user);

    expect((await user.get('/me/profile')).body.chats).toMatchObject([{ id: chat.id }]);
  });

  it.each(['/me/profile', '/users/any/relationship'])('requires a token for %s', async path => {
    expect((await backend.anonymous.get(path)).status).toBe(401);
  });
});

describe('query count', () => {
  const backend = setUpTestBackend();

  it('reads a shared profile with three queries', async () => {
    const user = await createSharingUser(backend);
    await Promise.all([createTestChat(user), createTestChat(user), createTestChannel(user)]);

    expect(await countQueries(() => backend.anonymous.get('/profiles/mira'))).toBe(3);
  });
});
