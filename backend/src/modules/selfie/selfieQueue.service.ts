import { SELFIE_QUEUE_TIMEOUT_MS, type SelfieQueueEntry } from '@samesky/contract';
import { subMilliseconds } from 'date-fns/subMilliseconds';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import type { Repositories } from '../../database/repositories';
import { insertUnlistedChat } from '../chats/chats.service';
import { purgeReleasedImages, requireAttachableImage } from '../images/images.service';
import { announceExpiry, announceMatch } from './selfie.events';
import { toSelfieQueueEntry } from './selfie.responses';

/** An entry that was enqueued at or before the returned time has expired. */
function getExpiryCutoff(now: Date): Date {
  return subMilliseconds(now, SELFIE_QUEUE_TIMEOUT_MS);
}

async function assertEligible(context: AppContext, userId: string): Promise<void> {
  if (!context.config.isSelfieChatEnabled) {
    throw new AppError('SELFIE_CHAT_DISABLED', 'SELFIE_CHAT_ENABLED is false');
  }
  const user = await context.repositories.accounts.findUserById(userId);
  if (!user?.adultConfirmed) {
    throw new AppError('ADULT_CONFIRMATION_REQUIRED', 'Set adultConfirmed through PATCH /me first');
  }
}

async function requireEntry(
  transaction: Repositories,
  userId: string,
  now: Date,
): Promise<SelfieQueueEntry> {
  const entry = await transaction.selfie.findEntry(userId);
  if (!entry) throw new AppError('CONCURRENT_CHANGE', `The entry of user ${userId} was deleted`);
  return toSelfieQueueEntry(entry, now);
}

/** Creates a room for the user and the longest-waiting candidate. Returns the candidate's entry. */
async function matchWithCandidate(
  transaction: Repositories,
  userId: string,
  now: Date,
): Promise<SelfieQueueEntry | null> {
  const candidateId = await transaction.selfie.findCandidateId(userId, getExpiryCutoff(now));
  if (!candidateId) return null;
  const memberIds = [candidateId, userId];
  const chatId = await insertUnlistedChat(transaction, 'selfie', memberIds, now);
  await transaction.selfie.markMatched(memberIds, chatId);
  return requireEntry(transaction, candidateId, now);
}

/** Joining while waiting replaces the selfie and restarts the timeout. */
export async function joinSelfieQueue(
  context: AppContext,
  userId: string,
  imageId: string,
): Promise<SelfieQueueEntry> {
  await assertEligible(context, userId);
  await requireAttachableImage(context, userId, imageId);

  const { entry, partnerEntry } = await context.repositories.runInTransaction(async transaction => {
    await transaction.selfie.lockQueue();
    const previousEntry = await transaction.selfie.findEntry(userId);
    if (previousEntry?.matchedChatId) {
      throw new AppError('ALREADY_MATCHED', `The user is in room ${previousEntry.matchedChatId}`);
    }
    const now = context.clock.now();
    await transaction.images.markImageAsSelfie(imageId);
    await transaction.selfie.saveWaitingEntry({ userId, imageId, enqueuedAt: now });
    const candidateEntry = await matchWithCandidate(transaction, userId, now);
    return { entry: await requireEntry(transaction, userId, now), partnerEntry: candidateEntry };
  });

  if (partnerEntry) {
    announceMatch(context.io, entry);
    announceMatch(context.io, partnerEntry);
  }
  await purgeReleasedImages(context);
  return entry;
}

export async function findOwnEntry(
  context: AppContext,
  userId: string,
): Promise<SelfieQueueEntry | null> {
  const entry = await context.repositories.selfie.findEntry(userId);
  return entry && toSelfieQueueEntry(entry, context.clock.now());
}

export async function expireWaitingEntries(context: AppContext): Promise<void> {
  const userIds = await context.repositories.runInTransaction(async ({ selfie }) => {
    await selfie.lockQueue();
    return selfie.deleteExpiredEntries(getExpiryCutoff(context.clock.now()));
  });
  if (userIds.length === 0) return;
  for (const userId of userIds) announceExpiry(context.io, userId);
  await purgeReleasedImages(context);
}
