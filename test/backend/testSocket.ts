import type { ClientEvents, ServerEvents } from '@samesky/contract';
import { io, type Socket } from 'socket.io-client';

const EVENT_TIMEOUT_MS = 10_000;

type EventPayload<Name extends keyof ServerEvents> = Parameters<ServerEvents[Name]>[0];

/** A connected socket that records every event. It closes with the backend. */
export async function connectTestSocket({
  serverUrl,
  token,
}: {
  serverUrl: string;
  token: string;
}) {
  const socket: Socket<ServerEvents, ClientEvents> = io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  const disconnection = new Promise<string>(resolve => socket.once('disconnect', resolve));
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });

  function getEvents<Name extends keyof ServerEvents>(name: Name) {
    return events
      .filter(event => event.name === name)
      .map(event => event.payload as EventPayload<Name>);
  }

  /** Resolves to the first matching event, whether it has already arrived or arrives later. */
  function waitForEvent<Name extends keyof ServerEvents>(
    name: Name,
    isMatch: (payload: EventPayload<Name>) => boolean = () => true,
  ) {
    return new Promise<EventPayload<Name>>((resolve, reject) => {
      const timeoutError = new Error(`No matching ${name} event within ${EVENT_TIMEOUT_MS} ms`);
      const timer = setTimeout(() => reject(timeoutError), EVENT_TIMEOUT_MS);
      const checkEvents = () => {
        const payload = getEvents(name).find(isMatch);
        if (payload === undefined) return;
        clearTimeout(timer);
        socket.offAny(checkEvents);
        resolve(payload);
      };
      socket.onAny(checkEvents);
      checkEvents();
    });
  }

  /** A round trip. Afterwards, every event that the server sent earlier has been recorded. */
  async function flushEvents() {
    await socket.emitWithAck('chat.unsubscribe', { chatId: crypto.randomUUID() });
  }

  return { socket, getEvents, waitForEvent, flushEvents, waitForDisconnect: () => disconnection };
}

export type TestSocket = Awaited<ReturnType<typeof connectTestSocket>>;
