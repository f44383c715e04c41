import type { ReadMessagePayload } from '@samesky/contract';
import { keyBy, orderBy, uniq, uniqBy } from 'es-toolkit';

import type { AppContext } from '../../context';
import { getUserRoom } from '../../realtime/rooms';
import { canReadChat, formatPairKey } from '../chats/chatAccess.service';
import type { ReadCursor } from './messages.repository';

export interface ReadReceipt extends ReadMessagePayload {
  userId: string;
}

/**
 * Every reader of a busy chat reports each message, so a list of receipts shares its queries and
 * its commit. Cursors only move forward. Returns the receipts that name no readable message.
 */
export async function markChatsRead(
  { clock, io, repositories }: AppContext,
  receipts: ReadReceipt[],
): Promise<Set<ReadReceipt>> {
  const [messages, accessList] = await Promise.all([
    repositories.messages.listMessagesById(uniq(receipts.map(receipt => receipt.messageId))),
    repositories.chatAccess.listAccess(uniqBy(receipts, formatPairKey)),
  ]);
  const messagesById = keyBy(messages, message => message.id);
  const readablePairs = new Set(accessList.filter(canReadChat).map(formatPairKey));

  const cursors: ReadCursor[] = [];
  const refusedReceipts = new Set<ReadReceipt>();
  for (const receipt of receipts) {
    const { chatId, messageId, userId } = receipt;
    const message = messagesById[messageId];
    if (message?.chatId === chatId && readablePairs.has(formatPairKey(receipt))) {
      cursors.push({ chatId, userId, sequence: message.sequence });
    } else {
      refusedReceipts.add(receipt);
    }
  }

  const latestCursors = uniqBy(orderBy(cursors, ['sequence'], ['desc']), formatPairKey);
  const movedCursors = await repositories.messages.advanceReadCursors(latestCursors, clock.now());
  for (const { chatId, userId, sequence } of movedCursors) {
    io.to(getUserRoom(userId)).emit('chat.read', { chatId, lastReadSequence: sequence });
  }
  return refusedReceipts;
}
