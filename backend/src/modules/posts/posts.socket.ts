import { channelSubscriptionSchema } from '@samesky/contract';

import type { AppContext } from '../../context';
import { createKeyedQueue } from '../../keyedQueue';
import { handleEvent } from '../../realtime/handleEvent';
import { getChannelViewerRoom } from '../../realtime/rooms';
import type { UserSocket } from '../../realtime/socketServer';
import { requireReadableChannel } from '../channels/channelAccess.service';

async function unsubscribeFromChannel(socket: UserSocket, channelId: string): Promise<void> {
  await socket.leave(getChannelViewerRoom(channelId));
}

async function subscribeToChannel(
  { repositories }: AppContext,
  socket: UserSocket,
  channelId: string,
): Promise<void> {
  await requireReadableChannel(repositories, socket.data.userId, channelId);
  await socket.join(getChannelViewerRoom(channelId));
  try {
    // A revocation between the first check and the join did not find the socket in the room.
    await requireReadableChannel(repositories, socket.data.userId, channelId);
  } catch (error) {
    await unsubscribeFromChannel(socket, channelId);
    throw error;
  }
}

export function registerPostEvents(context: AppContext): void {
  context.io.on('connection', socket => {
    // Unsubscribing needs no query, so it would overtake the subscription that it cancels.
    const runInOrder = createKeyedQueue();

    handleEvent(context, socket, 'channel.subscribe', channelSubscriptionSchema, ({ channelId }) =>
      runInOrder(channelId, () => subscribeToChannel(context, socket, channelId)),
    );
    handleEvent(
      context,
      socket,
      'channel.unsubscribe',
      channelSubscriptionSchema,
      ({ channelId }) => runInOrder(channelId, () => unsubscribeFromChannel(socket, channelId)),
    );
  });
}
