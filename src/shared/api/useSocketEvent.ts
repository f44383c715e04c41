import type { ServerEvents } from '@samesky/contract';
import { useEffect, useEffectEvent } from 'react';
import type { Socket } from 'socket.io-client';

import { useAccountServices } from '../session/AccountContext';

interface SocketEvents extends ServerEvents {
  connect: () => void;
  disconnect: () => void;
}

/** Calls the latest `listener` for each event while the component is mounted. */
export function useSocketEvent<Name extends keyof SocketEvents>(
  eventName: Name,
  listener: (payload: Parameters<SocketEvents[Name]>[0]) => unknown,
): void {
  // Socket.IO's typed `on` does not accept a generic event name.
  const socket: Socket = useAccountServices().socket;
  const handleEvent = useEffectEvent(listener);

  useEffect(() => {
    const name: string = eventName;
    socket.on(name, handleEvent);
    return () => {
      socket.off(name, handleEvent);
    };
  }, [socket, eventName]);
}
