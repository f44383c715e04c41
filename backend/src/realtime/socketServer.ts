import type { ClientEvents, ServerEvents } from '@samesky/contract';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';

export interface SocketData {
  userId: string;
  sessionId: string;
}

/** A client can send anything, so arguments are `unknown` until `handleEvent` validates them. */
type UnvalidatedClientEvents = Record<keyof ClientEvents, (...eventArguments: unknown[]) => void>;

export type SocketServer = Server<
  UnvalidatedClientEvents,
  ServerEvents,
  DefaultEventsMap,
  SocketData
>;
export type UserSocket = Socket<
  UnvalidatedClientEvents,
  ServerEvents,
  DefaultEventsMap,
  SocketData
>;

export function createSocketServer(): SocketServer {
  return new Server({ transports: ['websocket'], serveClient: false });
}
