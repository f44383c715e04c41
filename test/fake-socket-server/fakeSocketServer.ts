import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import type { ClientEvents, ServerEvents } from '@samesky/contract';
import { waitFor } from '@testing-library/react-native';
import { Server } from 'socket.io';

import { createHttpRelay } from './httpRelay';

type ClientPayload<Name extends keyof ClientEvents> = Parameters<ClientEvents[Name]>[0];
type ServerPayload<Name extends keyof ServerEvents> = Parameters<ServerEvents[Name]>[0];

const openServers: { close(): Promise<void> }[] = [];

afterEach(() => Promise.all(openServers.splice(0).map(server => server.close())));

/**
 * A Socket.IO server that records what the app emits, and sends only the events that a test
 * replays, in any order and any number of times. HTTP requests go to `backend`.
 */
export async function startFakeSocketServer(backend: { url: string }) {
  const { server, history } = createHttpRelay(backend.url);
  const io = new Server(server, { transports: ['websocket'] });
  const clientEvents: { name: string; payload: unknown }[] = [];
  const handshakeTokens: string[] = [];

  io.on('connection', socket => {
    handshakeTokens.push(socket.handshake.auth.token);
    history.requests.length = 0;
    socket.onAny((name, payload, acknowledge) => {
      clientEvents.push({ name, payload });
      acknowledge?.({ ok: true });
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  openServers.push({
    close() {
      server.closeAllConnections();
      return io.close();
    },
  });

  function getEvents<Name extends keyof ClientEvents>(name: Name) {
    return clientEvents
      .filter(event => event.name === name)
      .map(event => event.payload as ClientPayload<Name>);
  }

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    handshakeTokens,
    /** `history.requests` starts anew with each connection. */
    history,
    getEvents,

    /** Resolves to the payload of the event with this name and zero-based index. */
    async waitForEvent<Name extends keyof ClientEvents>(name: Name, eventIndex = 0) {
      await waitFor(() => expect(getEvents(name).length).toBeGreaterThan(eventIndex));
      return getEvents(name)[eventIndex] as ClientPayload<Name>;
    },

    /** Waits until the app has connected `connectionCount` times, and has begun to catch up. */
    waitForCatchUp(connectionCount = 1) {
      return waitFor(() => {
        expect(handshakeTokens).toHaveLength(connectionCount);
        expect(history.requests).not.toHaveLength(0);
      });
    },

    replayEvent<Name extends keyof ServerEvents>(name: Name, payload: ServerPayload<Name>) {
      io.emit(name, payload);
    },

    /** Closes the transport, as a network failure does. The app reconnects by itself. */
    dropConnections() {
      io.sockets.sockets.forEach(socket => socket.conn.close());
    },
  };
}
