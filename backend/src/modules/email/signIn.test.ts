import { setUpTestBackend, STORES } from '../../../../test/backend/testBackend';
import {
  addTestEmail,
  createTestUser,
  getMailedCode,
  toTestUser,
  type TestUser,
} from '../../../../test/factories/users';

const EMAIL = 'mira@example.com';
const UNKNOWN_EMAIL = 'nobody@example.com';
const MINUTE_MS = 60_000;

function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

describe.each(STORES)('email sign-in on %s', store => {
  const backend = setUpTestBackend(store, { rateLimitMultiplier: 1 });
  let user: TestUser;

  beforeEach(async () => {
    user = await createTestUser(backend, 'mira');
    await addTestEmail(backend, user, EMAIL);
  });

  const sendCode = (email = EMAIL) => backend.anonymous.post('/email/code', { email });
  const verifyCode = (code: string, email = EMAIL) =>
    backend.anonymous.post('/email/verify', { email, code });

  async function requestCode() {
    await sendCode().expect(204);
    return getMailedCode(backend, EMAIL);
  }

  async function submitWrongCodes(code: string, count: number) {
    for (let index = 0; index < count; index++) await verifyCode(getWrongCode(code)).expect(400);
  }

  it('restores the account with a new token', async () => {
    const code = await requestCode();

    const device = toTestUser(backend.url, (await verifyCode(code)).body);

    expect(device.token).not.toBe(user.token);
    expect((await device.get('/me')).body).toMatchObject({ id: user.id, emailVerified: true });
  });

  it('ignores case and surrounding spaces in the address', async () => {
    await sendCode(' Mira@Example.COM ');

    const response = await verifyCode(getMailedCode(backend, EMAIL), 'MIRA@example.com\n');

    expect(response.body.user.id).toBe(user.id);
  });

  it('ignores spaces in the code', async () => {
    const code = await requestCode();

    const response = await verifyCode(` ${code.slice(0, 3)} ${code.slice(3)} `);

    expect(response.status).toBe(200);
  });

  it.each(['mira', 'a@example.com, b@example.com', 'a@example.com\nBcc: b@example.com'])(
    'rejects the malformed address %j',
    async email => {
      expect((await sendCode(email)).body.error.code).toBe('INVALID_INPUT');
    },
  );

  it('accepts a code only once, even in parallel', async () => {
    const code = await requestCode();

    const responses = await Promise.all([verifyCode(code), verifyCode(code), verifyCode(code)]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 400, 400]);
  });

  it.each([
    [9, 200],
    [10, 400],
  ])('answers a code that is %i minutes old with %i', async (ageMinutes, expectedStatus) => {
    const code = await requestCode();
    await backend.advanceTime(ageMinutes * MINUTE_MS);

    expect((await verifyCode(code)).status).toBe(expectedStatus);
  });

  it('invalidates a code when a new one is requested', async () => {
    const firstCode = await requestCode();
    await requestCode();

    expect((await verifyCode(firstCode)).body.error.code).toBe('INVALID_CODE');
  });

  it('does not open the account that took over the address after the code was sent', async () => {
    const code = await requestCode();
    await addTestEmail(backend, user, 'other@example.com');
    await addTestEmail(backend, await createTestUser(backend), EMAIL);

    expect((await verifyCode(code)).body.error.code).toBe('INVALID_CODE');
  });

  it('accepts the right code after four wrong ones', async () => {
    const code = await requestCode();
    await submitWrongCodes(code, 4);

    expect((await verifyCode(code)).status).toBe(200);
  });

  it('announces the lock with the fifth wrong code', async () => {
    const code = await requestCode();
    await submitWrongCodes(code, 4);

    const response = await verifyCode(getWrongCode(code));

    expect(response.headers['retry-after']).toBe('900');
  });

  it('refuses the right code after five wrong ones', async () => {
    const code = await requestCode();
    await submitWrongCodes(code, 5);

    const response = await verifyCode(code);

    expect(response.status).toBe(429);
    expect(response.body.error.code).toBe('CODE_LOCKED');
  });

  it('checks only five of many parallel guesses', async () => {
    const wrongCode = getWrongCode(await requestCode());

    const responses = await Promise.all(Array.from({ length: 20 }, () => verifyCode(wrongCode)));

    const statuses = responses.map(response => response.status).sort();
    expect(statuses).toEqual([...Array(5).fill(400), ...Array(15).fill(429)]);
  });

  it('counts wrong tries across codes', async () => {
    await submitWrongCodes(await requestCode(), 4);
    const code = await requestCode();
    await submitWrongCodes(code, 1);

    expect((await verifyCode(code)).body.error.code).toBe('CODE_LOCKED');
  });

  it('sends no new code during the lock', async () => {
    await submitWrongCodes(await requestCode(), 5);
    await backend.advanceTime(14 * MINUTE_MS);

    const response = await sendCode();

    expect(response.body.error.code).toBe('CODE_LOCKED');
    expect(response.headers['retry-after']).toBe('60');
  });

  it('grants five new tries when the lock ends', async () => {
    await submitWrongCodes(await requestCode(), 5);
    backend.clock.advanceBy(15 * MINUTE_MS);
    const code = await requestCode();
    await submitWrongCodes(code, 4);

    expect((await verifyCode(code)).status).toBe(200);
  });

  it('does not count requests during the lock against the rate limit', async () => {
    await submitWrongCodes(await requestCode(), 5);
    await Promise.all(Array.from({ length: 10 }, () => sendCode()));
    await backend.advanceTime(15 * MINUTE_MS);

    expect((await sendCode()).status).toBe(204);
  });

  it('limits the mails to one address', async () => {
    await Promise.all(Array.from({ length: 6 }, () => sendCode(UNKNOWN_EMAIL).expect(204)));

    expect((await sendCode(UNKNOWN_EMAIL)).body.error.code).toBe('RATE_LIMITED');
  });

  it('answers an unknown address like a known one, up to the lock', async () => {
    async function recordResponses(email: string) {
      const responses = [await sendCode(email)];
      const wrongCode = getWrongCode(getMailedCode(backend, EMAIL));
      for (let index = 0; index < 6; index++) responses.push(await verifyCode(wrongCode, email));
      return responses.map(({ status, body, headers }) => [status, body, headers['retry-after']]);
    }

    expect(await recordResponses(UNKNOWN_EMAIL)).toEqual(await recordResponses(EMAIL));
  });

  it('mails an unknown address an explanation without a code', async () => {
    await sendCode(UNKNOWN_EMAIL);

    expect(backend.mailer.sentMails.at(-1)).toMatchObject({
      to: UNKNOWN_EMAIL,
      subject: 'No Samesky account uses this address',
      text: expect.not.stringMatching(/\d{6}/),
    });
  });

  it.each([EMAIL, UNKNOWN_EMAIL])('reports an SMTP failure for %s', async email => {
    backend.mailer.failure = new Error('Connection refused');

    expect((await sendCode(email)).body.error.code).toBe('MAIL_FAILED');
  });

  it('can be retried after an SMTP failure', async () => {
    backend.mailer.failure = new Error('Connection refused');
    await sendCode().expect(502);
    backend.mailer.failure = null;

    expect((await verifyCode(await requestCode())).status).toBe(200);
  });

  it('does not count failed mails against the limit of the address', async () => {
    backend.mailer.failure = new Error('Connection refused');
    for (let index = 0; index < 6; index++) await sendCode().expect(502);
    backend.mailer.failure = null;

    expect((await sendCode()).status).toBe(204);
  });

  it('refuses a suspended account', async () => {
    await backend.context.repositories.accounts.setSuspendedAt(user.id, new Date());

    expect((await verifyCode(await requestCode())).body.error.code).toBe('ACCOUNT_SUSPENDED');
  });
});
