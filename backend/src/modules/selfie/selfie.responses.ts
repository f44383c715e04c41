import { SELFIE_QUEUE_TIMEOUT_MS, type SelfieQueueEntry } from '@samesky/contract';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';

import { getImageUrl } from '../images/images.responses';
import type { SelfieEntryView } from './selfie.repository';

export function toSelfieQueueEntry(entry: SelfieEntryView, now: Date): SelfieQueueEntry {
  const { matchedChatId, partner } = entry;
  const waitedMs = differenceInMilliseconds(now, entry.enqueuedAt);
  return {
    userId: entry.userId,
    selfieUrl: getImageUrl(entry.imageId),
    status: matchedChatId ? 'matched' : 'waiting',
    matchedChatId,
    partner: partner && {
      id: partner.id,
      username: partner.username,
      selfieUrl: getImageUrl(partner.imageId),
    },
    enqueuedAt: entry.enqueuedAt.toISOString(),
    expiresInMs: matchedChatId ? null : Math.max(0, SELFIE_QUEUE_TIMEOUT_MS - waitedMs),
  };
}
