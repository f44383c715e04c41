import { randomUUID } from 'node:crypto';

import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { subMinutes } from 'date-fns/subMinutes';

import type { AppContext } from '../../backend/src/context';
import { uploadImage } from '../../backend/src/modules/images/images.service';
import { sendMessages } from '../../backend/src/modules/messages/messageSending.service';
import { markChatsRead } from '../../backend/src/modules/messages/readReceipts.service';
import { setReaction } from '../../backend/src/modules/reactions/reactions.service';
import { createFakeClock, type FakeClock } from '../fakes/backend/fakeClock';
import { drawArtwork, type ArtworkName } from './artwork';
import type { SeedMessage } from './seedTypes';
import { READER_USERNAMES } from './usernames';

/** The seed calls the ordinary services, with a clock that is set in the past. */
export interface SeedContext extends AppContext {
  clock: FakeClock;
  getUserId(username: string): string;
}

export function rewindContext(context: Omit<SeedContext, 'clock'>, minutes: number): SeedContext {
  return { ...context, clock: createFakeClock(subMinutes(new Date(), minutes)) };
}

export async function uploadArtwork(
  context: SeedContext,
  userId: string,
  artwork: ArtworkName | undefined,
): Promise<string | null> {
  return artwork ? (await uploadImage(context, userId, await drawArtwork(artwork))).id : null;
}

async function seedReactions(
  context: SeedContext,
  messageId: string,
  countsByEmoji: Record<string, number>,
): Promise<void> {
  const usernames = [...READER_USERNAMES];
  for (const [emoji, count] of Object.entries(countsByEmoji)) {
    for (const username of usernames.splice(0, count)) {
      await setReaction(context, { messageId, userId: context.getUserId(username), emoji });
    }
  }
}

export function flattenMessages(messages: SeedMessage[]): SeedMessage[] {
  return messages.flatMap(message => [message, ...(message.replies ?? [])]);
}

/** Sends the messages one minute apart. */
export async function seedMessages(
  context: SeedContext,
  chatId: string,
  messages: SeedMessage[],
  parentId: string | null = null,
): Promise<void> {
  for (const { from, text, artwork, reactions = {}, replies = [] } of messages) {
    context.clock.advanceBy(minutesToMilliseconds(1));
    const senderId = context.getUserId(from);
    const imageId = await uploadArtwork(context, senderId, artwork);
    const [outcome] = await sendMessages(context, [
      {
        id: randomUUID(),
        clientMessageId: randomUUID(),
        chatId,
        senderId,
        parentId,
        text,
        imageId,
      },
    ]);
    if (typeof outcome !== 'string') throw outcome;
    await markChatsRead(context, [{ userId: senderId, chatId, messageId: outcome }]);
    await seedReactions(context, outcome, reactions);
    await seedMessages(context, chatId, replies, outcome);
  }
}
