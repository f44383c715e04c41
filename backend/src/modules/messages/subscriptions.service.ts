import type { ClosureReason } from '@samesky/contract';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import {
  getChannelDiscussionRoom,
  getChatViewerRoom,
  getUserRoom,
  listViewedChatIds,
} from '../../realtime/rooms';
import type { UserSocket } from '../../realtime/socketServer';
import type { ChatAccess } from '../chats/chatAccess.repository';
import { canReadChat, formatPairKey, requireChatAccess } from '../chats/chatAccess.service';

const MAX_SUBSCRIPTIONS_PER_SOCKET = 100;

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

/** Ends each subscription of the sockets in `room` that `shouldKeep` rejects. Returns those. */
async function filterSubscriptions(
  { io, repositories }: AppContext,
  room: string,
  shouldKeep: (access: ChatAccess) => boolean,
): Promise<{ socketId: string; chatId: string }[]> {
  const sockets = await io.in(room).fetchSockets();
  const subscriptions = sockets.flatMap(socket =>
    listViewedChatIds(socket.rooms).map(chatId => ({ socket, chatId, userId: socket.data.userId })),
  );
  const accessList = await repositories.chatAccess.listAccess(subscriptions);
  const keptPairs = new Set(accessList.filter(shouldKeep).map(formatPairKey));

  const endedSubscriptions = subscriptions.filter(
    subscription => !keptPairs.has(formatPairKey(subscription)),
  );
  for (const { socket, chatId } of endedSubscriptions) socket.leave(getChatViewerRoom(chatId));
  return endedSubscriptions.map(({ socket, chatId }) => ({ socketId: socket.id, chatId }));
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
  for (const { socketId, chatId } of await filterSubscriptions(context, room, canReadChat)) {
    context.io.to(socketId).emit('chat.closed', { chatId, reason });
  }
}

/** Ends the user's subscriptions to the discussions of a channel, even if it is public. */
export async function endDiscussionSubscriptions(
  context: AppContext,
  userId: string,
  channelId: string,
): Promise<void> {
  await filterSubscriptions(
    context,
    getUserRoom(userId),
    access => access.post?.channelId !== channelId,
  );
}
