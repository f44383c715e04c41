import { millisecondsInDay } from 'date-fns/constants';

import { countQueries } from '../../../../test/backend/countQueries';
import { setUpTestBackend, STORES } from '../../../../test/backend/testBackend';
import { connectTestSocket } from '../../../../test/backend/testSocket';
import { createTestDm, createTestDmRequest } from '../../../../test/factories/dmRequests';
import { sendTestMessage } from '../../../../test/factories/messages';
import { createTestUser } from '../../../../test/factories/users';

async function createPendingRequest(backend: { url: string }) {
  const sender = await createTestUser(backend, 'mira');
  const receiver = await createTestUser(backend);
  const request = await createTestDmRequest(sender, receiver);
  return { sender, receiver, request, path: `/dm-requests/${request.id}` };
}

describe.each(STORES)('DM requests on %s', store => {
  const backend = setUpTestBackend(store);

  describe('POST /dm-requests', () => {
    it('sends the receiver a push', async () => {
      const { receiver } = await createPendingRequest(backend);

      expect(backend.pushGateway.sentPushes).toEqual([
        {
          userId: receiver.id,
          payload: { type: 'dmRequest', sourceName: 'mira', path: '/requests' },
        },
      ]);
    });

    it('sends the request to a connected receiver', async () => {
      const receiver = await createTestUser(backend);
      const socket = await connectTestSocket(receiver);

      const request = await createTestDmRequest(await createTestUser(backend), receiver);

      expect(await socket.waitForEvent('dm.request')).toEqual(request);
    });

    it('answers a repeat with the pending request and no second push', async () => {
      const { sender, receiver, request } = await createPendingRequest(backend);

      const repeatedRequest = await createTestDmRequest(sender, receiver);

      expect(repeatedRequest).toEqual(request);
      expect(backend.pushGateway.sentPushes).toHaveLength(1);
    });

    it('turns crossed requests into one DM', async () => {
      const { sender, receiver } = await createPendingRequest(backend);

      const { chatId } = await createTestDmRequest(receiver, sender);

      expect((await sender.get('/chats')).body.items).toMatchObject([{ id: chatId, kind: 'dm' }]);
    });

    it('returns the existing DM', async () => {
      const { sender, receiver } = await createPendingRequest(backend);
      const chatId = await createTestDm(sender, receiver);

      expect(await createTestDmRequest(receiver, sender)).toMatchObject({
        status: 'accepted',
        chatId,
      });
    });

    it("rejects the sender's own id", async () => {
      const user = await createTestUser(backend);

      await user.post('/dm-requests', { toId: user.id }).expect(400);
    });

    it('rejects an unknown receiver', async () => {
      const user = await createTestUser(backend);

      await user.post('/dm-requests', { toId: crypto.randomUUID() }).expect(404);
    });
  });

  describe('GET /dm-requests', () => {
    it('pages through the incoming requests, newest first', async () => {
      const { receiver, request } = await createPendingRequest(backend);
      const newerRequest = await createTestDmRequest(await createTestUser(backend), receiver);

      const firstPage = (await receiver.get('/dm-requests', { limit: 1 })).body;
      const secondPage = (await receiver.get('/dm-requests', { cursor: firstPage.nextCursor }))
        .body;

      expect(firstPage.items).toEqual([newerRequest]);
      expect(secondPage).toEqual({ items: [request], nextCursor: null });
    });

    it.each(['accept', 'decline'])('omits a request after %s', async answer => {
      const { receiver, path } = await createPendingRequest(backend);

      await receiver.post(`${path}/${answer}`);

      expect((await receiver.get('/dm-requests')).body.items).toEqual([]);
    });
  });

  describe('accepting', () => {
    it('opens the DM for a sender who is already connected', async () => {
      const { sender, receiver, path } = await createPendingRequest(backend);
      const senderSocket = await connectTestSocket(sender);

      const { chatId } = (await receiver.post(`${path}/accept`).expect(200)).body;
      await sendTestMessage(await connectTestSocket(receiver), { chatId });

      expect(await senderSocket.waitForEvent('chat.joined')).toEqual({ chatId });
      expect(await senderSocket.waitForEvent('message.new')).toMatchObject({ chatId });
    });

    it('is refused for the sender', async () => {
      const { sender, path } = await createPendingRequest(backend);

      await sender.post(`${path}/accept`).expect(404);
    });

    it('is refused after a decline', async () => {
      const { receiver, path } = await createPendingRequest(backend);
      await receiver.post(`${path}/decline`);

      const response = await receiver.post(`${path}/accept`);

      expect(response.body.error.code).toBe('DM_REQUEST_RESOLVED');
    });
  });

  describe('declining', () => {
    it('refuses the sender for 7 days, counted from the decline', async () => {
      const { sender, receiver, path } = await createPendingRequest(backend);
      backend.clock.advanceBy(3 * millisecondsInDay);
      await receiver.post(`${path}/decline`).expect(204);
      backend.clock.advanceBy(7 * millisecondsInDay - 60_000);

      const response = await sender.post('/dm-requests', { toId: receiver.id }).expect(429);

      expect(response.body.error.code).toBe('DM_REQUEST_COOLDOWN');
      expect(response.get('Retry-After')).toBe('60');
    });

    it('lets the sender ask again after 7 days', async () => {
      const { sender, receiver, path } = await createPendingRequest(backend);
      await receiver.post(`${path}/decline`);
      backend.clock.advanceBy(7 * millisecondsInDay);

      const newRequest = await createTestDmRequest(sender, receiver);

      expect((await receiver.get('/dm-requests')).body.items).toEqual([newRequest]);
    });

    it('lets the receiver ask the sender at once', async () => {
      const { sender, receiver, path } = await createPendingRequest(backend);
      await receiver.post(`${path}/decline`);

      expect(await createTestDmRequest(receiver, sender)).toMatchObject({ status: 'pending' });
    });
  });

  describe('a block', () => {
    it('refuses new requests in both directions', async () => {
      const blocker = await createTestUser(backend);
      const blockedUser = await createTestUser(backend);

      await blocker.put(`/blocks/${blockedUser.id}`);

      await blocker.post('/dm-requests', { toId: blockedUser.id }).expect(403);
      await blockedUser.post('/dm-requests', { toId: blocker.id }).expect(403);
    });

    it('hides a pending request', async () => {
      const { sender, receiver } = await createPendingRequest(backend);

      await receiver.put(`/blocks/${sender.id}`);

      expect((await receiver.get('/dm-requests')).body.items).toEqual([]);
    });

    it('refuses to accept a pending request', async () => {
      const { sender, receiver, path } = await createPendingRequest(backend);

      await sender.put(`/blocks/${receiver.id}`);

      expect((await receiver.post(`${path}/accept`)).body.error.code).toBe('BLOCKED');
    });
  });
});

describe('on PostgreSQL only', () => {
  const backend = setUpTestBackend();

  it('makes one DM from requests that cross at the same moment', async () => {
    const [first, second] = await Promise.all([createTestUser(backend), createTestUser(backend)]);

    await Promise.all([createTestDmRequest(first, second), createTestDmRequest(second, first)]);

    expect((await first.get('/chats')).body.items).toHaveLength(1);
  });

  it('makes one DM when two devices accept at the same moment', async () => {
    const { receiver, path } = await createPendingRequest(backend);

    await Promise.all([
      receiver.post(`${path}/accept`).expect(200),
      receiver.post(`${path}/accept`).expect(200),
    ]);

    expect((await receiver.get('/chats')).body.items).toHaveLength(1);
  });

  it('lists the requests with one query after the session lookup', async () => {
    const { receiver } = await createPendingRequest(backend);
    await createTestDmRequest(await createTestUser(backend), receiver);

    expect(await countQueries(() => receiver.get('/dm-requests').expect(200))).toBe(2);
  });
});

describe('with a limit of one request an hour', () => {
  const backend = setUpTestBackend('memory', { rateLimitMultiplier: 0.03 });

  it('refuses a second new request', async () => {
    const { sender } = await createPendingRequest(backend);
    const otherUser = await createTestUser(backend);

    const response = await sender.post('/dm-requests', { toId: otherUser.id });

    expect(response.body.error.code).toBe('RATE_LIMITED');
  });

  it('still returns an existing DM', async () => {
    const { sender, receiver, path } = await createPendingRequest(backend);
    await receiver.post(`${path}/accept`);

    expect(await createTestDmRequest(sender, receiver)).toMatchObject({ status: 'accepted' });
  });
});
