import { countQueries } from '../../../../test/backend/countQueries';
import { setUpTestBackend, STORES, type TestBackend } from '../../../../test/backend/testBackend';
import { connectTestSocket } from '../../../../test/backend/testSocket';
import {
  addTestEmail,
  createTestUser,
  signInTestUser,
  type TestUser,
} from '../../../../test/factories/users';

async function signInOnTwoDevices(backend: TestBackend) {
  const phone = await createTestUser(backend);
  await addTestEmail(backend, phone, 'mira@example.com');
  const browser = await signInTestUser(backend, 'mira@example.com', 'Firefox on Linux');
  return { phone, browser };
}

async function getNewestSessionId(user: TestUser): Promise<string> {
  return (await user.get('/sessions')).body.items[0].id;
}

describe.each(STORES)('sessions on %s', store => {
  const backend = setUpTestBackend(store);

  it('refuses to sign out an account without an email', async () => {
    const user = await createTestUser(backend);

    const response = await user.delete('/sessions/current');

    expect(response.status).toBe(409);
    expect(response.body.error.code).toBe('EMAIL_REQUIRED');
  });

  it('requires the email also when the current session is named by its id', async () => {
    const user = await createTestUser(backend);

    const response = await user.delete(`/sessions/${await getNewestSessionId(user)}`);

    expect(response.body.error.code).toBe('EMAIL_REQUIRED');
  });

  it('revokes only the token that signs out', async () => {
    const { phone, browser } = await signInOnTwoDevices(backend);

    await phone.delete('/sessions/current').expect(204);

    expect((await phone.get('/me')).status).toBe(401);
    expect((await browser.get('/me')).status).toBe(200);
  });

  it('closes only the sockets of the revoked session', async () => {
    const { phone, browser } = await signInOnTwoDevices(backend);
    const phoneSocket = await connectTestSocket(phone);
    const browserSocket = await connectTestSocket(browser);

    await phone.delete('/sessions/current');

    expect(await phoneSocket.waitForDisconnect()).toBe('io server disconnect');
    await browserSocket.flushEvents();
    expect(browserSocket.socket.connected).toBe(true);
  });

  it('lists the devices newest first, in pages', async () => {
    const { phone } = await signInOnTwoDevices(backend);

    const firstPage = (await phone.get('/sessions', { limit: 1 })).body;
    const secondPage = (await phone.get('/sessions', { cursor: firstPage.nextCursor })).body;

    expect(firstPage.items).toEqual([
      {
        id: expect.any(String),
        deviceName: 'Firefox on Linux',
        isCurrent: false,
        createdAt: expect.any(String),
      },
    ]);
    expect(secondPage).toMatchObject({ items: [{ isCurrent: true }], nextCursor: null });
  });

  it('signs out another device', async () => {
    const { phone, browser } = await signInOnTwoDevices(backend);

    await phone.delete(`/sessions/${await getNewestSessionId(phone)}`).expect(204);

    expect((await browser.get('/me')).status).toBe(401);
  });

  it("does not revoke another user's session", async () => {
    const { phone } = await signInOnTwoDevices(backend);
    const otherUser = await createTestUser(backend);

    const response = await phone.delete(`/sessions/${await getNewestSessionId(otherUser)}`);

    expect(response.body.error.code).toBe('SESSION_NOT_FOUND');
    expect((await otherUser.get('/me')).status).toBe(200);
  });
});

describe('query count', () => {
  const backend = setUpTestBackend();

  it('lists the devices with two queries', async () => {
    const { phone } = await signInOnTwoDevices(backend);

    expect(await countQueries(() => phone.get('/sessions'))).toBe(2);
  });
});
