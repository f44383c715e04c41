import {
  REQUEST_TIMEOUT_MS,
  type ClientEvents,
  type ClosureReason,
  type ServerEvents,
} from '@samesky/contract';
import { Server, type Socket } from 'socket.io';

/**
 * Far above any valid event, so that an oversized message gets a failed status. A larger frame is
 * not read at all, and closes the connection.
 */
export const MAX_FRAME_BYTES = 1024 * 1024;

/** Which `chat.subscribe` subscriptions of the sockets in `room` are to end. */
export type SubscriptionRevocation =
  | { scope: 'unreadableChats'; room: string; reason: ClosureReason }
  | { scope: 'channelDiscussions'; room: string; channelId: string };

/** What an instance tells the other instances through Redis. */
interface InstanceEvents {
  'instance.heartbeat': (instanceId: string) => void;
  'instance.stopped': (instanceId: string) => void;
  'instance.reconnected': () => void;
  'subscriptions.revoke': (
    revocation: SubscriptionRevocation,
    acknowledge: (isDone: true) => void,
  ) => void;
}

export interface SocketData {
  userId: string;
  sessionId: string;
}

/** A client can send anything, so arguments are `unknown` until `handleEvent` validates them. */
type UnvalidatedClientEvents = Record<keyof ClientEvents, (...eventArguments: unknown[]) => void>;

export type SocketServer = Server<
  UnvalidatedClientEvents,
  ServerEvents,
  InstanceEvents,
  SocketData
>;
export type UserSocket = Socket<UnvalidatedClientEvents, ServerEvents, InstanceEvents, SocketData>;

export function createSocketServer(): SocketServer {
  return new Server({
    transports: ['websocket'],
    serveClient: false,
    connectTimeout: REQUEST_TIMEOUT_MS,
    maxHttpBufferSize: MAX_FRAME_BYTES,
  });
}
