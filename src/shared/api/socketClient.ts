import { REQUEST_TIMEOUT_MS, type ClientEvents, type ServerEvents } from '@samesky/contract';
import { io, type Socket } from 'socket.io-client';

export type AppSocket = Socket<ServerEvents, ClientEvents>;

/** Reconnects with exponential backoff and jitter, and reads the token for each attempt. */
export function createSocketClient(
  serverUrl: string,
  getToken: () => string | undefined,
): AppSocket {
  return io(serverUrl, {
    auth: sendAuth => sendAuth({ token: getToken() }),
    autoConnect: false,
    forceNew: true,
    randomizationFactor: 0.5,
    reconnectionDelay: 1000,
    reconnectionDelayMax: 20_000,
    timeout: REQUEST_TIMEOUT_MS,
    transports: ['websocket'],
  });
}
