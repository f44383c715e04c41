import { subMilliseconds } from 'date-fns/subMilliseconds';
import { difference } from 'es-toolkit';

import type { AppContext } from '../../context';
import { getUserRoom } from '../../realtime/rooms';
import { purgeReleasedImages } from '../images/images.service';
import { announceMatchEnd } from './selfie.events';
import type { SelfieEntryView } from './selfie.repository';

const DISCONNECTION_TIMEOUT_MS = 60_000;

function getParticipantIds({ userId, partner }: SelfieEntryView): string[] {
  return partner ? [userId, partner.id] : [userId];
}

/** Deletes the user's entry and selfie and, for a match, the partner's and the room too. */
async function endEntryIf(
  context: AppContext,
  userId: string,
  shouldEnd: (entry: SelfieEntryView) => boolean,
): Promise<void> {
  const endedEntry = await context.repositories.runInTransaction(async transaction => {
    await transaction.selfie.lockQueue();
    const entry = await transaction.selfie.findEntry(userId);
    if (!entry || !shouldEnd(entry)) return null;
    await transaction.selfie.deleteEntries(getParticipantIds(entry));
    if (entry.matchedChatId) await transaction.chats.deleteChats([entry.matchedChatId]);
    return entry;
  });
  if (!endedEntry) return;

  if (endedEntry.matchedChatId) {
    announceMatchEnd(context.io, endedEntry.matchedChatId, getParticipantIds(endedEntry));
  }
  await purgeReleasedImages(context);
}

/** Ends the user's entry or match. Does nothing if there is neither. */
export function leaveSelfieChat(context: AppContext, userId: string): Promise<void> {
  return endEntryIf(context, userId, () => true);
}

/**
 * Does nothing unless the two users are matched with each other. Call it after the commit of a
 * report or block, so that it also ends a match that was being made at the same moment.
 */
export function endMatchBetween(
  context: AppContext,
  firstUserId: string,
  secondUserId: string,
): Promise<void> {
  return endEntryIf(context, firstUserId, entry => entry.partner?.id === secondUserId);
}

/** Polls the sockets of all instances, because a crashed instance reports no disconnections. */
async function recordConnections(context: AppContext, userIds: string[]): Promise<void> {
  const sockets = await context.io.in(userIds.map(getUserRoom)).fetchSockets();
  const connectedIds = sockets.map(socket => socket.data.userId);
  await context.repositories.runInTransaction(async ({ selfie }) => {
    await selfie.lockQueue();
    await selfie.markConnected(connectedIds);
    await selfie.markDisconnected(difference(userIds, connectedIds), context.clock.now());
  });
}

export async function endAbandonedMatches(context: AppContext): Promise<void> {
  const { selfie } = context.repositories;
  const matchedUserIds = await selfie.listMatchedUserIds();
  // Socket.IO treats an empty list of rooms as every socket.
  if (matchedUserIds.length === 0) return;
  await recordConnections(context, matchedUserIds);

  const disconnectedUntil = subMilliseconds(context.clock.now(), DISCONNECTION_TIMEOUT_MS);
  for (const userId of await selfie.listDisconnectedUserIds(disconnectedUntil)) {
    await endEntryIf(context, userId, entry => entry.disconnectedAt !== null);
  }
}
