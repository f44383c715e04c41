import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { chunk, noop } from 'es-toolkit';

import type { TaskTracker } from '../taskTracker';
import type { SocketServer, UserSocket } from './socketServer';

/** Above the size of one `message.new` frame with a full batch of the longest messages. */
export const MAX_UNSENT_CHARACTERS = 4_000_000;
const RESET_GROUP_SIZE = 25;
const RESET_GROUP_INTERVAL_MS = 100;
const FLUSH_TIMEOUT_MS = 2000;

/** Disconnects a client that stops reading, instead of buffering its events without limit. */
export function limitUnsentData({ conn: connection }: UserSocket): void {
  let unsentCharacterCount = 0;
  connection.on('packetCreate', ({ data }: { data?: string }) => {
    if (unsentCharacterCount > MAX_UNSENT_CHARACTERS) connection.close(true);
    unsentCharacterCount += data?.length ?? 0;
  });
  connection.on('drain', () => (unsentCharacterCount = 0));
}

/**
 * Closes the transports, which unlike `socket.disconnect` makes the clients reconnect. The pace
 * keeps their handshakes and refetches from arriving all at once.
 */
export async function resetConnections(sockets: UserSocket[]): Promise<void> {
  for (const group of chunk(sockets, RESET_GROUP_SIZE)) {
    for (const socket of group) socket.conn.close();
    await setTimeout(RESET_GROUP_INTERVAL_MS);
  }
}

/** A middleware that never calls `next` drops every event. The client repeats it after reconnecting. */
function ignoreEvents(socket: UserSocket): void {
  socket.use(noop);
}

/** Answers the events that have already arrived, then closes each connection. */
export async function drainConnections(io: SocketServer, tasks: TaskTracker): Promise<void> {
  io.on('connection', ignoreEvents);
  io.sockets.sockets.forEach(ignoreEvents);
  await tasks.waitUntilIdle();

  // `io.close` would discard the acknowledgements that are still buffered.
  const connections = [...io.sockets.sockets.values()].map(socket => socket.conn);
  const closures = Promise.allSettled(connections.map(connection => once(connection, 'close')));
  for (const connection of connections) connection.close();
  await Promise.race([closures, setTimeout(FLUSH_TIMEOUT_MS, null, { ref: false })]);
}
