import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '../../platform/AdaptersContext';
import { queryKeys } from '../../shared/api/queryKeys';
import { useAccountServices } from '../../shared/session/AccountContext';

const REFUSAL_RETRY_MS = 5000;

/** Keeps the socket connected while signed in, and refetches what it missed after each connect. */
export function useConnection(): void {
  const { lifecycle, network } = useAdapters();
  const { connectionStore, socket } = useAccountServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    /** Skips the remaining backoff delay. */
    function reconnectNow(): void {
      if (!socket.connected) socket.disconnect().connect();
    }

    async function handleConnect(): Promise<void> {
      connectionStore.setState({ isOffline: false });
      // A response that was requested before the connection opened can lack later changes.
      await queryClient.cancelQueries({ type: 'active' });
      await queryClient.invalidateQueries();
    }

    /** Socket.IO does not retry by itself once the server has refused or ended a connection. */
    function handleRefusal(): void {
      // If the session was revoked, this request gets a 401 and signs the device out.
      void queryClient.invalidateQueries({ queryKey: queryKeys.currentUser() });
      clearTimeout(retryTimer);
      retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_MS * (1 + Math.random()));
    }

    function handleDisconnect(reason: string): void {
      if (reason === 'io server disconnect') handleRefusal();
    }

    function handleConnectError(): void {
      if (socket.active) connectionStore.setState({ isOffline: true });
      else handleRefusal();
    }

    socket
      .on('connect', handleConnect)
      .on('disconnect', handleDisconnect)
      .on('connect_error', handleConnectError);
    socket.connect();
    const unsubscribeFromNetwork = network.subscribeToStatus(isOnline => {
      const wasOffline = connectionStore.getState().isOffline;
      if (!isOnline || socket.connected) connectionStore.setState({ isOffline: !isOnline });
      if (isOnline && wasOffline) reconnectNow();
    });
    const unsubscribeFromLifecycle = lifecycle.subscribeToForeground(isInForeground => {
      if (isInForeground) reconnectNow();
    });

    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromLifecycle();
      clearTimeout(retryTimer);
      socket
        .off('connect', handleConnect)
        .off('disconnect', handleDisconnect)
        .off('connect_error', handleConnectError);
      socket.disconnect();
    };
  }, [connectionStore, lifecycle, network, queryClient, socket]);
}
