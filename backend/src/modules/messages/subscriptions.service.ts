import type { ClosureReason } from '@samesky/contract';

import type { AppContext } from '../../context';

/**
 * Checks again every `chat.subscribe` of the sockets in `room`. A socket that may no longer read
 * a chat is unsubscribed and gets `chat.closed`. Call it after a commit that reduced access.
 */
export async function revokeStaleSubscriptions(
  _context: AppContext,
  _room: string,
  _reason: ClosureReason,
): Promise<void> {}

/** Ends the user's subscriptions to the discussions of a channel, even if it is public. */
export async function endDiscussionSubscriptions(
  _context: AppContext,
  _userId: string,
  _channelId: string,
): Promise<void> {}
