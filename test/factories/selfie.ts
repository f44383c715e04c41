import type { SelfieQueueEntry } from '@samesky/contract';

import { uploadTestImage } from './images';
import { createTestUser, toTestUser, type TestUser } from './users';

export async function createAdultUser(backend: { url: string }, username?: string) {
  const { token, patch } = await createTestUser(backend, username);
  const response = await patch('/me', { adultConfirmed: true }).expect(200);
  return toTestUser(backend.url, { token, user: response.body });
}

export async function joinTestQueue(user: TestUser): Promise<SelfieQueueEntry> {
  const image = await uploadTestImage(user);
  return (await user.post('/selfie/queue', { imageId: image.id }).expect(201)).body;
}

export async function fetchQueueEntry(user: TestUser): Promise<SelfieQueueEntry | null> {
  return (await user.get('/selfie/queue').expect(200)).body.entry;
}

/** Matches two users through an empty queue. */
export async function createTestMatch(first: TestUser, second: TestUser) {
  const firstEntry = await joinTestQueue(first);
  const { matchedChatId: chatId, selfieUrl } = await joinTestQueue(second);
  if (!chatId) throw new Error(`${first.username} and ${second.username} were not matched`);
  return { chatId, firstSelfieUrl: firstEntry.selfieUrl, secondSelfieUrl: selfieUrl };
}
