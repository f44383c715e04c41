import type { ClosureReason } from '@samesky/contract';
import { withTimeout } from 'es-toolkit';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import {
  getChannelDiscussionRoom,
  getChatViewerRoom,
  getUserRoom,
  listViewedChatIds,
} from '../../realtime/rooms';
import type { SubscriptionRevocation, UserSocket } from '../../realtime/socketServer';
import type { ChatAccess } from '../chats/chatAccess.repository';
import { canReadChat, formatPairKey, requireChatAccess } from '../chats/chatAccess.service';

const MAX_SUBSCRIPTIONS_PER_SOCKET = 100;
const REMOTE_REVOCATION_TIMEOUT_MS = 2000;

export async function unsubscribeFromChat(socket: UserSocket, chatId: string): Promise<void> {
  await socket.leave(getChatViewerRoom(chatId));
}

export async function subscribeToChat(
  { repositories }: AppContext,
  socket: UserSocket,
  chatId: string,
): Promise<void> {
  if (listViewedChatIds(socket.rooms).length >= MAX_SUBSCRIPTIONS_PER_SOCKET) {
    throw new AppError(
      'RATE_LIMITED',
      `A socket can have ${MAX_SUBSCRIPTIONS_PER_SOCKET} subscriptions`,
    );
  }
  const { post } = await requireChatAccess(repositories, socket.data.userId, chatId);
  await socket.join(getChatViewerRoom(chatId));
  if (post) await socket.join(getChannelDiscussionRoom(post.channelId));

  // A revocation between the check and the join did not find this socket, so check again.
  try {
    await requireChatAccess(repositories, socket.data.userId, chatId);
  } catch (error) {
    await unsubscribeFromChat(socket, chatId);
    throw error;
  }
}

function isKept(access: ChatAccess, revocation: SubscriptionRevocation): boolean {
  return revocation.scope === 'unreadableChats'
    ? canReadChat(access)
    : access.post?.channelId !== revocation.channelId;
}

/** Applies `revocation` to the sockets of this instance. */
export async function revokeLocalSubscriptions(
  { io, repositories }: AppContext,
  revocation: SubscriptionRevocation,
): Promise<void> {
  const sockets = await io.local.in(revocation.room).fetchSockets();
  const subscriptions = sockets.flatMap(socket =>
    listViewedChatIds(socket.rooms).map(chatId => ({ socket, chatId, userId: socket.data.userId })),
  );
  if (subscriptions.length === 0) return;

  let accessList: ChatAccess[];
  try {
    accessList = await repositories.chatAccess.listAccess(subscriptions);
  } catch (error) {
    // Their access is unknown, so these clients must reconnect and subscribe again.
    for (const { socket } of subscriptions) io.sockets.sockets.get(socket.id)?.conn.close();
    throw error;
  }

  const keptPairs = new Set(
    accessList.filter(access => isKept(access, revocation)).map(formatPairKey),
  );
  for (const subscription of subscriptions) {
    if (keptPairs.has(formatPairKey(subscription))) continue;
    const { socket, chatId } = subscription;
    socket.leave(getChatViewerRoom(chatId));
    if (revocation.scope === 'unreadableChats') {
      socket.emit('chat.closed', { chatId, reason: revocation.reason });
    }
  }
}

/** A slow instance still applies it later, and one without Redis resets its connections. */
async function revokeRemoteSubscriptions(
  { io, logger }: AppContext,
  revocation: SubscriptionRevocation,
): Promise<void> {
  try {
    await withTimeout(async () => {
      if ((await io.sockets.adapter.serverCount()) === 1) return;
      await io.serverSideEmitWithAck('subscriptions.revoke', revocation);
    }, REMOTE_REVOCATION_TIMEOUT_MS);
  } catch (error) {
    logger.warn({ error }, 'Not every instance confirmed a revocation of subscriptions');
  }
}

async function revokeSubscriptions(
  context: AppContext,
  revocation: SubscriptionRevocation,
): Promise<void> {
  await Promise.all([
    revokeLocalSubscriptions(context, revocation),
    revokeRemoteSubscriptions(context, revocation),
  ]);
}

/**
 * Checks again every `chat.subscribe` of the sockets in `room`. A socket that may no longer read
 * a chat is unsubscribed and gets `chat.closed`. Call it after a commit that reduced access.
 */
export async function revokeStaleSubscriptions(
  context: AppContext,
  room: string,
  reason: ClosureReason,
): Promise<void> {
  await revokeSubscriptions(context, { scope: 'unreadableChats', room, reason });
}

/** Ends the user's subscriptions to the discussions of a channel, even if it is public. */
export async function endDiscussionSubscriptions(
  context: AppContext,
  userId: string,
  channelId: string,
): Promise<void> {
  const room = getUserRoom(userId);
  await revokeSubscriptions(context, { scope: 'channelDiscussions', room, channelId });
}
