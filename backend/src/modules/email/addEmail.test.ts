import { setUpTestBackend, STORES } from '../../../../test/backend/testBackend';
import { addTestEmail, createTestUser, getMailedCode } from '../../../../test/factories/users';

const email = 'mira@example.com';

describe.each(STORES)('adding an email on %s', store => {
  const backend = setUpTestBackend(store);

  async function createUserWithCode() {
    const user = await createTestUser(backend);
    await user.post('/email/code', { email }).expect(204);
    return { user, code: getMailedCode(backend, email) };
  }

  it('stores the address and keeps the session', async () => {
    const { user, code } = await createUserWithCode();

    const response = await user.post('/email/verify', { email, code });

    expect(response.body.token).toBe(user.token);
    expect((await user.get('/me')).body).toMatchObject({ email, emailVerified: true });
  });

  it('stores no address before it is verified', async () => {
    const { user } = await createUserWithCode();

    expect((await user.get('/me')).body.email).toBeNull();
  });

  it("rejects another user's code", async () => {
    const { code } = await createUserWithCode();
    const otherUser = await createTestUser(backend);

    const response = await otherUser.post('/email/verify', { email, code });

    expect(response.body.error.code).toBe('INVALID_CODE');
  });

  it('does not sign in with a code that was sent to add the address', async () => {
    await addTestEmail(backend, await createTestUser(backend), email);
    const { code } = await createUserWithCode();

    const response = await backend.anonymous.post('/email/verify', { email, code });

    expect(response.body.error.code).toBe('INVALID_CODE');
  });

  it("reports another account's address only after a correct code", async () => {
    await addTestEmail(backend, await createTestUser(backend), email);
    const usedCode = getMailedCode(backend, email);
    const { user, code } = await createUserWithCode();

    const wrongResponse = await user.post('/email/verify', { email, code: usedCode });
    const correctResponse = await user.post('/email/verify', { email, code });

    expect(wrongResponse.body.error.code).toBe('INVALID_CODE');
    expect(correctResponse.body.error.code).toBe('EMAIL_TAKEN');
  });

  it('locks after five tries although the rate limits are scaled up', async () => {
    const user = await createTestUser(backend);
    const guessCode = () => user.post('/email/verify', { email, code: '123456' });
    await Promise.all(Array.from({ length: 5 }, guessCode));

    expect((await guessCode()).body.error.code).toBe('CODE_LOCKED');
  });

  it('notifies the address that was replaced', async () => {
    const user = await createTestUser(backend);
    await addTestEmail(backend, user, email);

    await addTestEmail(backend, user, 'new@example.com');

    await backend.context.tasks.waitUntilIdle();
    expect(backend.mailer.sentMails.at(-1)).toMatchObject({
      to: email,
      subject: 'Your Samesky email address was changed',
    });
  });
});

describe('stored codes', () => {
  const backend = setUpTestBackend();

  it('keeps only a hash of the code', async () => {
    await (await createTestUser(backend)).post('/email/code', { email });

    const { rows } = await backend.pool.query('SELECT * FROM email_codes');

    expect(rows[0].code_hash).toMatch(/^[0-9a-f]{64}$/);
    expect(Object.values(rows[0])).not.toContain(getMailedCode(backend, email));
  });

  it('deletes an address that was never verified', async () => {
    await backend.anonymous.post('/email/code', { email });

    await backend.advanceTime(16 * 60_000);

    expect((await backend.pool.query('SELECT FROM email_codes')).rowCount).toBe(0);
  });
});
