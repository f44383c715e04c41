import { channelSubscriptionSchema } from '@samesky/contract';

import type { AppContext } from '../../context';
import { handleEvent } from '../../realtime/handleEvent';
import { getChannelViewerRoom } from '../../realtime/rooms';
import type { UserSocket } from '../../realtime/socketServer';
import { requireReadableChannel } from '../channels/channelAccess.service';

async function subscribeToChannel(
  { repositories }: AppContext,
  socket: UserSocket,
  channelId: string,
): Promise<void> {
  const room = getChannelViewerRoom(channelId);
  await requireReadableChannel(repositories, socket.data.userId, channelId);
  await socket.join(room);
  try {
    // A revocation between the first check and the join did not find the socket in the room.
    await requireReadableChannel(repositories, socket.data.userId, channelId);
  } catch (error) {
    await socket.leave(room);
    throw error;
  }
}

export function registerPostEvents(context: AppContext): void {
  context.io.on('connection', socket => {
    handleEvent(context, socket, 'channel.subscribe', channelSubscriptionSchema, ({ channelId }) =>
      subscribeToChannel(context, socket, channelId),
    );
    handleEvent(
      context,
      socket,
      'channel.unsubscribe',
      channelSubscriptionSchema,
      async ({ channelId }) => socket.leave(getChannelViewerRoom(channelId)),
    );
  });
}
