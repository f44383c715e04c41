import { difference } from 'es-toolkit';

import { AppError } from '../appError';
import type { AppContext } from '../context';
import { reportError, toErrorBody } from '../errorMapping';
import { authenticateToken } from '../modules/sessions/sessions.service';
import { getChannelFollowerRoom, getChatMemberRoom, getSessionRoom, getUserRoom } from './rooms';
import type { UserSocket } from './socketServer';

/** Authenticates the handshake, sets `socket.data` and returns the rooms that the socket may join. */
async function authorizeSocket(context: AppContext, socket: UserSocket): Promise<string[]> {
  const token: unknown = socket.handshake.auth.token;
  if (typeof token !== 'string') throw new AppError('UNAUTHENTICATED', 'auth.token is missing');
  const session = await authenticateToken(context, token);
  socket.data = { userId: session.user.id, sessionId: session.id };

  const { chatIds, channelIds } = await context.repositories.chatAccess.listJoinedIds(
    session.user.id,
  );
  return [
    getUserRoom(session.user.id),
    getSessionRoom(session.id),
    ...chatIds.map(getChatMemberRoom),
    ...channelIds.map(getChannelFollowerRoom),
  ];
}

/** A join, removal or sign-out during the handshake could not reach the socket, so check again. */
async function confirmRooms(
  context: AppContext,
  socket: UserSocket,
  joinedRooms: string[],
): Promise<void> {
  try {
    const confirmedRooms = await authorizeSocket(context, socket);
    await socket.join(difference(confirmedRooms, joinedRooms));
    for (const room of difference(joinedRooms, confirmedRooms)) await socket.leave(room);
  } catch (error) {
    reportError(context.logger, error);
    // Closing the transport makes the client reconnect; a new handshake then gives the verdict.
    socket.conn.close();
  }
}

/** Rooms are loaded during the handshake, so a client that sees `connect` misses no later event. */
export function acceptConnections(context: AppContext): void {
  const handshakeRooms = new WeakMap<UserSocket, string[]>();

  context.io.use((socket, next) => {
    context.tasks.startTask('authorizeSocket', async () => {
      try {
        handshakeRooms.set(socket, await authorizeSocket(context, socket));
        next();
      } catch (error) {
        const errorBody = toErrorBody(reportError(context.logger, error));
        next(Object.assign(new Error(errorBody.message), { data: errorBody }));
      }
    });
  });

  context.io.on('connection', socket => {
    const rooms = handshakeRooms.get(socket) ?? [];
    handshakeRooms.delete(socket);
    void socket.join(rooms);
    context.tasks.startTask('confirmRooms', () => confirmRooms(context, socket, rooms));
  });
}
