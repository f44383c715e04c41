import { difference } from 'es-toolkit';

import { AppError } from '../appError';
import type { AppContext } from '../context';
import { reportError, toErrorBody } from '../errorMapping';
import { authenticateToken } from '../modules/sessions/sessions.service';
import { limitUnsentData } from './connections';
import { limitHandshakes } from './limitHandshakes';
import { getChannelFollowerRoom, getChatMemberRoom, getSessionRoom, getUserRoom } from './rooms';
import type { SocketData, UserSocket } from './socketServer';

/** On one instance. */
export const MAX_SOCKETS_PER_USER = 20;

async function authenticateSocket(context: AppContext, socket: UserSocket): Promise<SocketData> {
  const token: unknown = socket.handshake.auth.token;
  if (typeof token !== 'string') throw new AppError('UNAUTHENTICATED', 'auth.token is missing');
  const session = await authenticateToken(context, token);
  return { userId: session.user.id, sessionId: session.id };
}

async function listRooms(
  context: AppContext,
  { userId, sessionId }: SocketData,
): Promise<string[]> {
  const { chatIds, channelIds } = await context.repositories.chatAccess.listJoinedIds(userId);
  return [
    getUserRoom(userId),
    getSessionRoom(sessionId),
    ...chatIds.map(getChatMemberRoom),
    ...channelIds.map(getChannelFollowerRoom),
  ];
}

/** Checks the handshake, sets `socket.data` and returns the rooms that the socket may join. */
async function authorizeSocket(context: AppContext, socket: UserSocket): Promise<string[]> {
  socket.data = await authenticateSocket(context, socket);
  const { userId } = socket.data;
  await context.rateLimiter.enforceLimit('handshakesPerUser', userId);
  const userSockets = await context.io.local.in(getUserRoom(userId)).fetchSockets();
  const maxSocketCount = Math.ceil(MAX_SOCKETS_PER_USER * context.config.rateLimitMultiplier);
  if (userSockets.length >= maxSocketCount) {
    throw new AppError('RATE_LIMITED', `A user can have ${maxSocketCount} sockets`);
  }
  return listRooms(context, socket.data);
}

/** A join, removal or sign-out during the handshake could not reach the socket, so check again. */
async function confirmRooms(
  context: AppContext,
  socket: UserSocket,
  joinedRooms: string[],
): Promise<void> {
  try {
    const confirmedRooms = await listRooms(context, await authenticateSocket(context, socket));
    await socket.join(difference(confirmedRooms, joinedRooms));
    for (const room of difference(joinedRooms, confirmedRooms)) await socket.leave(room);
  } catch (error) {
    reportError(context.logger, error);
    // Closing the transport makes the client reconnect; the new handshake repeats the checks.
    socket.conn.close();
  }
}

/** Rooms are loaded during the handshake, so a client that sees `connect` misses no later event. */
export function acceptConnections(context: AppContext): void {
  const handshakeRooms = new WeakMap<UserSocket, string[]>();
  const usedConnections = new WeakSet<UserSocket['conn']>();
  limitHandshakes(context);

  context.io.use((socket, next) => {
    // Repeated handshakes on one connection would bypass the limit per IP address.
    if (usedConnections.has(socket.conn)) {
      socket.conn.close();
      return;
    }
    usedConnections.add(socket.conn);

    context.tasks.startTask('authorizeSocket', async () => {
      try {
        handshakeRooms.set(socket, await authorizeSocket(context, socket));
        context.metrics?.socketEvents.inc({ event: 'handshake', outcome: 'ok' });
        next();
      } catch (error) {
        const errorBody = toErrorBody(reportError(context.logger, error));
        context.metrics?.socketEvents.inc({ event: 'handshake', outcome: errorBody.code });
        next(Object.assign(new Error(errorBody.message), { data: errorBody }));
      }
    });
  });

  context.io.on('connection', socket => {
    const rooms = handshakeRooms.get(socket) ?? [];
    handshakeRooms.delete(socket);
    void socket.join(rooms);
    limitUnsentData(socket);
    context.tasks.startTask('confirmRooms', () => confirmRooms(context, socket, rooms));
    // `confirmRooms` has read the token. `fetchSockets` would otherwise copy it through Redis.
    delete socket.handshake.auth.token;
  });
}
