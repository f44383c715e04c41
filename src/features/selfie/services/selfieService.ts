import type { OwnSelfieEntry, SelfieMatch, SelfieQueueEntry, User } from '@samesky/contract';
import type { AxiosInstance } from 'axios';

export type SelfieStatus =
  | { kind: 'idle' }
  /** `expiresAtMs` is on the device's clock. */
  | { kind: 'waiting'; selfieUrl: string; expiresAtMs: number }
  | { kind: 'matched'; match: SelfieMatch };

function toSelfieStatus(entry: SelfieQueueEntry | null): SelfieStatus {
  if (!entry) return { kind: 'idle' };
  const { matchedChatId: chatId, partner, selfieUrl, expiresInMs } = entry;
  if (chatId && partner) return { kind: 'matched', match: { chatId, partner } };
  return { kind: 'waiting', selfieUrl, expiresAtMs: Date.now() + (expiresInMs ?? 0) };
}

export async function fetchSelfieStatus(http: AxiosInstance): Promise<SelfieStatus> {
  return toSelfieStatus((await http.get<OwnSelfieEntry>('/selfie/queue')).data.entry);
}

export async function joinQueue(http: AxiosInstance, imageId: string): Promise<SelfieStatus> {
  return toSelfieStatus((await http.post<SelfieQueueEntry>('/selfie/queue', { imageId })).data);
}

export async function leaveSelfieChat(http: AxiosInstance): Promise<void> {
  await http.delete('/selfie/queue');
}

export async function confirmAdult(http: AxiosInstance): Promise<User> {
  return (await http.patch<User>('/me', { adultConfirmed: true })).data;
}
