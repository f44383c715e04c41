import { limitAsync, omit, range } from 'es-toolkit';

import { createFixture, type Fixture } from '../../test/backend/fuzz/fixture';
import { setUpTestBackend } from '../../test/backend/testBackend';
import { connectTestSocket } from '../../test/backend/testSocket';
import { trySendMessage } from '../../test/factories/messages';
import { createTestUser } from '../../test/factories/users';
import {
  createRateLimiter,
  RATE_LIMITS,
  type RateLimiter,
  type RateLimitName,
} from './rateLimiter';

const IP = '127.0.0.1';
const OTHER_IP = '127.0.0.2';
const EMAIL = 'mira@samesky.test';

interface LimitCase {
  /** The user's id by default. */
  key?: string;
  /** Resolves to an HTTP response, or to a socket's answer in the same shape. */
  performAction(fixture: Fixture): Promise<{ body: object }>;
}

/** connections.test.ts covers `handshakesPerIp`, whose refusal has no error code. */
const LIMIT_CASES: Record<Exclude<RateLimitName, 'handshakesPerIp'>, LimitCase> = {
  accountsPerIp: {
    key: IP,
    performAction: ({ backend }) => backend.anonymous.post('/accounts', { username: 'ines' }),
  },
  anonymousRequestsPerIp: {
    key: IP,
    performAction: ({ backend }) => backend.anonymous.get('/server-info'),
  },
  emailCodesPerIp: { key: IP, performAction: requestEmailCode },
  emailCodesPerAddress: { key: EMAIL, performAction: requestEmailCode },
  emailCodesPerUser: { performAction: requestEmailCode },
  requestsPerUser: { performAction: ({ user }) => user.get('/me') },
  handshakesPerUser: {
    performAction: async ({ user }) => ({
      body: { error: await connectTestSocket(user).catch(error => error.data) },
    }),
  },
  capturesPerUser: { performAction: ({ file, user }) => user.postImage('/captures', file) },
  uploadsPerUser: { performAction: ({ file, user }) => user.postImage('/images', file) },
  messagesPerUser: {
    performAction: async ({ chatId, socket }) => ({
      body: await trySendMessage(socket, { chatId }),
    }),
  },
  reactionsPerUser: {
    performAction: ({ messageId, user }) =>
      user.put(`/messages/${messageId}/reaction`, { emoji: '🔥' }),
  },
  chatsPerUser: {
    performAction: ({ user }) => user.post('/chats', { name: 'Fans', privacy: 'public' }),
  },
  channelsPerUser: {
    performAction: ({ user }) => user.post('/channels', { name: 'News', privacy: 'public' }),
  },
  postsPerUser: {
    performAction: ({ channelId, user }) =>
      user.post(`/channels/${channelId}/posts`, { text: 'News' }),
  },
  dmRequestsPerUser: {
    performAction: async ({ backend, user }) =>
      user.post('/dm-requests', { toId: (await createTestUser(backend)).id }),
  },
  reportsPerUser: {
    performAction: ({ memberId, user }) =>
      user.post('/reports', { reason: 'Spam', targetUserId: memberId }),
  },
};

function requestEmailCode({ user }: Fixture) {
  return user.post('/email/code', { email: EMAIL });
}

async function exhaustLimit(rateLimiter: RateLimiter, limitName: RateLimitName, key: string) {
  await Promise.allSettled(
    range(RATE_LIMITS[limitName].count).map(() => rateLimiter.enforceLimit(limitName, key)),
  );
}

describe('createRateLimiter', () => {
  afterEach(() => jest.useRealTimers());

  it('allows the count of a limit, scaled by the multiplier', async () => {
    const rateLimiter = createRateLimiter(2);

    const results = await Promise.allSettled(
      range(100).map(() => rateLimiter.enforceLimit('reportsPerUser', 'mira')),
    );

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(40);
  });

  it('counts each key separately', async () => {
    const rateLimiter = createRateLimiter(1);

    await exhaustLimit(rateLimiter, 'reportsPerUser', 'mira');

    await expect(rateLimiter.enforceLimit('reportsPerUser', 'ines')).resolves.toBeUndefined();
  });

  it('allows an action again after its window', async () => {
    jest.useFakeTimers();
    const rateLimiter = createRateLimiter(1);
    await exhaustLimit(rateLimiter, 'messagesPerUser', 'mira');

    jest.advanceTimersByTime(60_000);

    await expect(rateLimiter.enforceLimit('messagesPerUser', 'mira')).resolves.toBeUndefined();
  });
});

describe('the default rate limits', () => {
  const backend = setUpTestBackend('memory', { rateLimitMultiplier: 1 });

  it('has a case for every limit', () => {
    expect(Object.keys(LIMIT_CASES)).toEqual(Object.keys(omit(RATE_LIMITS, ['handshakesPerIp'])));
  });

  it.each(Object.entries(LIMIT_CASES))(
    'refuses an action over %s',
    async (limitName, { key, performAction }) => {
      const fixture = await createFixture(backend);
      await exhaustLimit(
        backend.context.rateLimiter,
        limitName as RateLimitName,
        key ?? fixture.userId,
      );

      const { body } = await performAction(fixture);

      expect(body).toMatchObject({
        error: { code: 'RATE_LIMITED', message: expect.stringContaining(limitName) },
      });
    },
  );

  it('counts socket events as requests', async () => {
    const { chatId, socket, userId } = await createFixture(backend);
    await exhaustLimit(backend.context.rateLimiter, 'requestsPerUser', userId);

    const answer = await socket.socket.emitWithAck('chat.subscribe', { chatId });

    expect(answer).toMatchObject({ error: { code: 'RATE_LIMITED' } });
  });

  it('lets 500 people behind one address sign up and connect', async () => {
    const signUpAndConnect = limitAsync(
      async () => connectTestSocket(await createTestUser(backend)),
      50,
    );

    await Promise.all(range(500).map(signUpAndConnect));

    expect(backend.context.io.sockets.sockets.size).toBe(500);
  });

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    await exhaustLimit(backend.context.rateLimiter, 'accountsPerIp', IP);

    const response = await backend.anonymous
      .post('/accounts', { username: 'ines' })
      .set('X-Forwarded-For', OTHER_IP);

    expect(response.status).toBe(429);
  });
});

describe('behind a trusted proxy', () => {
  const backend = setUpTestBackend('memory', { rateLimitMultiplier: 1, trustProxy: 1 });

  it('counts the forwarded address', async () => {
    await exhaustLimit(backend.context.rateLimiter, 'accountsPerIp', OTHER_IP);

    const response = await backend.anonymous
      .post('/accounts', { username: 'ines' })
      .set('X-Forwarded-For', OTHER_IP);

    expect(response.status).toBe(429);
  });
});
