import { setUpTestBackend, STORES } from '../../../../test/backend/testBackend';
import { uploadTestImage } from '../../../../test/factories/images';
import { createTestUser } from '../../../../test/factories/users';

describe.each(STORES)('accounts on %s', store => {
  const backend = setUpTestBackend(store);

  it('stores the username trimmed and in lowercase', async () => {
    const response = await backend.anonymous.post('/accounts', { username: ' Sky_Fan ' });

    expect(response.status).toBe(201);
    expect(response.body.user.username).toBe('sky_fan');
  });

  it('returns a token that identifies the new user', async () => {
    const user = await createTestUser(backend, 'sky_fan');

    const response = await user.get('/me');

    expect(response.body).toMatchObject({ username: 'sky_fan', email: null, profileShared: false });
  });

  it('rejects a username that differs from an existing one only by case', async () => {
    await createTestUser(backend, 'sky_fan');

    const response = await backend.anonymous.post('/accounts', { username: 'Sky_Fan' });

    expect(response.status).toBe(409);
    expect(response.body.error.code).toBe('USERNAME_TAKEN');
  });

  it('gives a username to exactly one of several concurrent requests', async () => {
    const usernames = ['sky_fan', 'Sky_Fan', 'SKY_FAN', 'sky_Fan'];

    const responses = await Promise.all(
      usernames.map(username => backend.anonymous.post('/accounts', { username })),
    );

    expect(responses.map(response => response.status).sort()).toEqual([201, 409, 409, 409]);
  });

  it.each(['ab', 'a'.repeat(21), 'sky fan', 'sky-fan', 'café', 'sky🌅'])(
    'rejects the malformed username %j',
    async username => {
      const response = await backend.anonymous.post('/accounts', { username });

      expect(response.body.error.code).toBe('INVALID_INPUT');
    },
  );

  it.each(['admin', 'Admin', '_admin_', 'samesky'])(
    'rejects the reserved username %j',
    async username => {
      const response = await backend.anonymous.post('/accounts', { username });

      expect(response.body.error.code).toBe('USERNAME_RESERVED');
    },
  );

  it.each([
    ['new_name', { available: true }],
    ['SKY_FAN', { available: false }],
    ['admin', { available: false, reason: 'reserved' }],
    ['ab', { available: false, reason: 'malformed' }],
    ['fuck_you', { available: false, reason: 'abusive' }],
  ])('reports the availability of %j as %j', async (username, expected) => {
    await createTestUser(backend, 'sky_fan');

    const response = await backend.anonymous.get(`/usernames/${username}/available`);

    expect(response.body).toEqual(expected);
  });

  it('rejects an abusive username', async () => {
    const response = await backend.anonymous.post('/accounts', { username: 'Fuck_You' });

    expect(response.body.error).toMatchObject({
      code: 'ABUSIVE_TEXT',
      details: [{ field: 'username' }],
    });
  });

  it('changes only the fields that an update names', async () => {
    const user = await createTestUser(backend);
    const image = await uploadTestImage(user);
    await user.patch('/me', { avatarImageId: image.id, profileShared: true });

    const response = await user.patch('/me', { adultConfirmed: true });

    expect(response.body).toMatchObject({
      avatarUrl: image.thumbnailUrl,
      profileShared: true,
      adultConfirmed: true,
    });
  });

  it('does not set the email through an update', async () => {
    const user = await createTestUser(backend);

    const response = await user.patch('/me', { email: 'mira@example.com', emailVerified: true });

    expect(response.body).toMatchObject({ email: null, emailVerified: false });
  });

  it('deletes the files of a removed avatar', async () => {
    const user = await createTestUser(backend);
    await user.patch('/me', { avatarImageId: (await uploadTestImage(user)).id });

    await user.patch('/me', { avatarImageId: null });

    expect(backend.imageStore.files.size).toBe(0);
  });

  it("rejects another user's image as an avatar", async () => {
    const user = await createTestUser(backend);
    const image = await uploadTestImage(await createTestUser(backend));

    const response = await user.patch('/me', { avatarImageId: image.id });

    expect(response.body.error.code).toBe('IMAGE_NOT_FOUND');
  });
});
