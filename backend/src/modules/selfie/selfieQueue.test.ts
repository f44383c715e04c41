import { SELFIE_QUEUE_TIMEOUT_MS } from '@samesky/contract';
import { countBy, range } from 'es-toolkit';

import { setUpTestBackend, STORES } from '../../../../test/backend/testBackend';
import { connectTestSocket } from '../../../../test/backend/testSocket';
import { fetchImage, uploadTestImage } from '../../../../test/factories/images';
import {
  createAdultUser,
  createTestMatch,
  fetchQueueEntry,
  joinTestQueue,
} from '../../../../test/factories/selfie';
import { createTestUser, type TestUser } from '../../../../test/factories/users';

async function tryJoinQueue(user: TestUser) {
  const image = await uploadTestImage(user);
  return user.post('/selfie/queue', { imageId: image.id });
}

function reportUser(reporter: TestUser, target: TestUser) {
  return reporter.post('/reports', { targetUserId: target.id, reason: 'Spam' }).expect(201);
}

function blockUser(blocker: TestUser, target: TestUser) {
  return blocker.put(`/blocks/${target.id}`).expect(204);
}

describe.each(STORES)('selfie queue on %s', store => {
  const backend = setUpTestBackend(store);
  let mira: TestUser;
  let tomas: TestUser;

  beforeEach(async () => {
    mira = await createAdultUser(backend, 'mira');
    tomas = await createAdultUser(backend, 'tomas');
  });

  it('makes the first user wait', async () => {
    const entry = await joinTestQueue(mira);

    expect(entry).toMatchObject({ userId: mira.id, status: 'waiting', matchedChatId: null });
  });

  it('matches the second user with the first', async () => {
    const { selfieUrl } = await joinTestQueue(mira);

    const entry = await joinTestQueue(tomas);

    expect(entry.status).toBe('matched');
    expect(entry.partner).toEqual({ id: mira.id, username: 'mira', selfieUrl });
  });

  it("sends each user the room and the other's selfie", async () => {
    const miraSocket = await connectTestSocket(mira);
    const tomasSocket = await connectTestSocket(tomas);

    const { chatId, firstSelfieUrl, secondSelfieUrl } = await createTestMatch(mira, tomas);

    expect(await miraSocket.waitForEvent('selfie.matched')).toEqual({
      chatId,
      partner: { id: tomas.id, username: 'tomas', selfieUrl: secondSelfieUrl },
    });
    expect(await tomasSocket.waitForEvent('selfie.matched')).toEqual({
      chatId,
      partner: { id: mira.id, username: 'mira', selfieUrl: firstSelfieUrl },
    });
  });

  it('returns a match to a user who missed its event', async () => {
    const { chatId } = await createTestMatch(mira, tomas);

    const entry = await fetchQueueEntry(mira);

    expect(entry).toMatchObject({ matchedChatId: chatId, partner: { id: tomas.id } });
  });

  it('joins the queue through queue.join', async () => {
    const { socket } = await connectTestSocket(mira);
    const image = await uploadTestImage(mira);

    await socket.emitWithAck('queue.join', { imageId: image.id });

    expect(await fetchQueueEntry(mira)).toMatchObject({ status: 'waiting', selfieUrl: image.url });
  });

  it('rejects queue.join with an invalid image id', async () => {
    const { socket } = await connectTestSocket(mira);

    const acknowledgement = await socket.emitWithAck('queue.join', { imageId: 'selfie.jpg' });

    expect(acknowledgement).toMatchObject({ ok: false, error: { code: 'INVALID_INPUT' } });
  });

  it('leaves the queue through queue.leave', async () => {
    const { socket } = await connectTestSocket(mira);
    await joinTestQueue(mira);

    await socket.emitWithAck('queue.leave');

    expect(await fetchQueueEntry(mira)).toBeNull();
  });

  it('cancels a queue.join that is still running', async () => {
    const { socket } = await connectTestSocket(mira);
    const image = await uploadTestImage(mira);
    const { images } = backend.context.repositories;
    // Delays the join by the duration of one request.
    jest.spyOn(images, 'findImage').mockImplementationOnce(async imageId => {
      await tomas.delete('/selfie/queue');
      return images.findImage(imageId);
    });

    await Promise.all([
      socket.emitWithAck('queue.join', { imageId: image.id }),
      socket.emitWithAck('queue.leave'),
    ]);

    expect(await fetchQueueEntry(mira)).toBeNull();
  });

  it('deletes the selfie of a user who leaves the queue', async () => {
    await joinTestQueue(mira);

    await mira.delete('/selfie/queue').expect(204);

    expect(backend.imageStore.files.size).toBe(0);
  });

  it('keeps one entry for a user who joins twice', async () => {
    await joinTestQueue(mira);
    await createTestMatch(mira, tomas);

    const entry = await joinTestQueue(await createAdultUser(backend));

    expect(entry.status).toBe('waiting');
  });

  it('deletes the first selfie of a user who joins twice', async () => {
    const { selfieUrl } = await joinTestQueue(mira);

    await joinTestQueue(mira);

    expect((await fetchImage(backend, selfieUrl)).status).toBe(404);
  });

  it('serves a selfie with no-store', async () => {
    const { selfieUrl } = await joinTestQueue(mira);

    const response = await fetchImage(backend, selfieUrl);

    expect(response.headers['cache-control']).toBe('no-store');
  });

  it('rejects a user who is already matched', async () => {
    await createTestMatch(mira, tomas);

    const response = await tryJoinQueue(mira);

    expect(response.body.error.code).toBe('ALREADY_MATCHED');
  });

  it('rejects a user who has not confirmed being an adult', async () => {
    const response = await tryJoinQueue(await createTestUser(backend));

    expect(response.body.error.code).toBe('ADULT_CONFIRMATION_REQUIRED');
  });

  it("rejects another user's image", async () => {
    const image = await uploadTestImage(tomas);

    const response = await mira.post('/selfie/queue', { imageId: image.id });

    expect(response.body.error.code).toBe('IMAGE_NOT_FOUND');
  });

  describe.each([
    ['reported', reportUser],
    ['blocked', blockUser],
  ])('when one user has %s the other', (_action, excludeUser) => {
    beforeEach(() => excludeUser(mira, tomas));

    it('makes no match if that user joins first', async () => {
      await joinTestQueue(mira);

      expect((await joinTestQueue(tomas)).status).toBe('waiting');
    });

    it('makes no match if that user joins second', async () => {
      await joinTestQueue(tomas);

      expect((await joinTestQueue(mira)).status).toBe('waiting');
    });
  });

  it('matches the user who has waited longest', async () => {
    await blockUser(mira, tomas);
    await joinTestQueue(tomas);
    await joinTestQueue(mira);

    const entry = await joinTestQueue(await createAdultUser(backend));

    expect(entry.partner?.id).toBe(tomas.id);
  });

  it('reports the time that a waiting entry has left', async () => {
    await joinTestQueue(mira);

    await backend.advanceTime(55_000);

    expect((await fetchQueueEntry(mira))?.expiresInMs).toBeCloseTo(5000, -3);
  });

  it('sends selfie.expired after 60 seconds', async () => {
    const miraSocket = await connectTestSocket(mira);
    await joinTestQueue(mira);

    await backend.advanceTime(60_000);

    expect(await miraSocket.waitForEvent('selfie.expired')).toEqual({});
  });

  it('deletes the selfie of an expired entry', async () => {
    await joinTestQueue(mira);

    await backend.advanceTime(SELFIE_QUEUE_TIMEOUT_MS);

    expect(backend.imageStore.files.size).toBe(0);
  });

  it('does not match an expired entry that the job has not deleted yet', async () => {
    await joinTestQueue(mira);
    backend.clock.advanceBy(SELFIE_QUEUE_TIMEOUT_MS);

    const entry = await joinTestQueue(tomas);

    expect(entry.status).toBe('waiting');
  });
});

describe('selfie queue with SELFIE_CHAT_ENABLED=false', () => {
  const backend = setUpTestBackend('memory', { isSelfieChatEnabled: false });

  it('rejects a join', async () => {
    const response = await tryJoinQueue(await createAdultUser(backend));

    expect(response.body.error.code).toBe('SELFIE_CHAT_DISABLED');
  });
});

describe('selfie queue under concurrency', () => {
  const backend = setUpTestBackend('postgres');

  async function createUserWithImage() {
    const user = await createAdultUser(backend);
    return { user, imageId: (await uploadTestImage(user)).id };
  }

  it('forms exactly 100 disjoint pairs from 200 users who join at once', async () => {
    const participants = await Promise.all(range(200).map(createUserWithImage));

    await Promise.all(
      participants.map(({ user, imageId }) => user.post('/selfie/queue', { imageId }).expect(201)),
    );

    const { rows } = await backend.pool.query('SELECT chat_id, user_id FROM memberships');
    expect(Object.values(countBy(rows, row => row.chat_id))).toEqual(Array(100).fill(2));
    expect(Object.values(countBy(rows, row => row.user_id))).toEqual(Array(200).fill(1));
  });
});
