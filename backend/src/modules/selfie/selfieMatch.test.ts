import { setUpTestBackend, STORES } from '../../../../test/backend/testBackend';
import { connectTestSocket } from '../../../../test/backend/testSocket';
import { uploadTestImage } from '../../../../test/factories/images';
import { sendTestMessage } from '../../../../test/factories/messages';
import {
  createAdultUser,
  createTestMatch,
  fetchQueueEntry,
  joinTestQueue,
} from '../../../../test/factories/selfie';
import type { TestUser } from '../../../../test/factories/users';
import { disconnectRoom, getUserRoom } from '../../realtime/rooms';

describe.each(STORES)('selfie match on %s', store => {
  const backend = setUpTestBackend(store);
  let mira: TestUser;
  let tomas: TestUser;
  let chatId: string;

  beforeEach(async () => {
    mira = await createAdultUser(backend);
    tomas = await createAdultUser(backend);
    ({ chatId } = await createTestMatch(mira, tomas));
  });

  /** Runs the jobs at the start of the period too, as the scheduler would. */
  async function runJobsFor(durationMs: number) {
    await backend.advanceTime(0);
    await backend.advanceTime(durationMs);
  }

  it('hides the room from other users', async () => {
    const outsider = await createAdultUser(backend);

    const response = await outsider.get(`/chats/${chatId}`);

    expect(response.status).toBe(404);
  });

  it('tells the partner when a user leaves', async () => {
    const tomasSocket = await connectTestSocket(tomas);

    await mira.delete('/selfie/queue').expect(204);

    expect(await tomasSocket.waitForEvent('selfie.ended')).toEqual({ chatId });
  });

  it('deletes the room when a user leaves', async () => {
    await mira.delete('/selfie/queue').expect(204);

    expect((await tomas.get(`/chats/${chatId}`)).status).toBe(404);
  });

  it('deletes both selfies and the images sent in the room when a user leaves', async () => {
    const image = await uploadTestImage(tomas);
    await sendTestMessage(await connectTestSocket(tomas), { chatId, imageId: image.id });

    await mira.delete('/selfie/queue').expect(204);

    expect(backend.imageStore.files.size).toBe(0);
  });

  it('lets the partner who was left join the queue again', async () => {
    await mira.delete('/selfie/queue').expect(204);

    const entry = await joinTestQueue(tomas);

    expect(entry.status).toBe('waiting');
  });

  it('lets both users leave at the same moment', async () => {
    const responses = await Promise.all([mira, tomas].map(user => user.delete('/selfie/queue')));

    expect(responses.map(response => response.status)).toEqual([204, 204]);
  });

  it('ends the match when a user reports the partner', async () => {
    await mira.post('/reports', { targetUserId: tomas.id, chatId, reason: 'Spam' }).expect(201);

    expect(await fetchQueueEntry(tomas)).toBeNull();
  });

  it('keeps the match when a user blocks someone else', async () => {
    const outsider = await createAdultUser(backend);

    await mira.put(`/blocks/${outsider.id}`).expect(204);

    expect((await fetchQueueEntry(mira))?.matchedChatId).toBe(chatId);
  });

  it('keeps the match for as long as both users are connected', async () => {
    await Promise.all([mira, tomas].map(connectTestSocket));

    await runJobsFor(600_000);

    expect((await fetchQueueEntry(mira))?.matchedChatId).toBe(chatId);
  });

  it('ends the match after one user has had no connection for 60 seconds', async () => {
    const miraSocket = await connectTestSocket(mira);

    await runJobsFor(60_000);

    expect(await miraSocket.waitForEvent('selfie.ended')).toEqual({ chatId });
  });

  it('restarts the timeout after a reconnect', async () => {
    await connectTestSocket(mira);
    await runJobsFor(59_000);
    await connectTestSocket(tomas);
    await runJobsFor(5000);

    disconnectRoom(backend.context.io, getUserRoom(tomas.id));
    await runJobsFor(59_000);

    expect((await fetchQueueEntry(tomas))?.matchedChatId).toBe(chatId);
  });

  it('deletes the selfies of a match to which neither user reconnects', async () => {
    await runJobsFor(60_000);

    expect(backend.imageStore.files.size).toBe(0);
  });
});
