import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import type { AppSocket } from '../../../shared/api/socketClient';
import { useSocketEvent } from '../../../shared/api/useSocketEvent';
import { useAccountServices } from '../../../shared/session/AccountContext';
import { invalidateChannel } from '../services/channelCache';

/** Stacked screens share the socket's one subscription to a channel. */
const screenCountsBySocket = new WeakMap<AppSocket, Map<string, number>>();

/** Returns the new number of mounted screens that show the channel. */
function changeScreenCount(socket: AppSocket, channelId: string, delta: 1 | -1): number {
  const screenCounts = screenCountsBySocket.get(socket) ?? new Map<string, number>();
  const screenCount = (screenCounts.get(channelId) ?? 0) + delta;
  screenCountsBySocket.set(socket, screenCounts.set(channelId, screenCount));
  return screenCount;
}

/** Receives a channel's posts and comment counts while mounted, also without a follow. */
export function useChannelSubscription(channelId: string): void {
  const { socket } = useAccountServices();
  const queryClient = useQueryClient();

  const subscribe = useCallback(() => {
    if (!socket.connected) return;
    // Whatever was fetched before the subscription began can lack changes.
    socket.emit('channel.subscribe', { channelId }, () =>
      invalidateChannel(queryClient, channelId),
    );
  }, [socket, queryClient, channelId]);

  useEffect(() => {
    if (changeScreenCount(socket, channelId, 1) === 1) subscribe();
    return () => {
      const isLastScreen = changeScreenCount(socket, channelId, -1) === 0;
      if (isLastScreen && socket.connected) socket.emit('channel.unsubscribe', { channelId });
    };
  }, [socket, channelId, subscribe]);

  useSocketEvent('connect', subscribe);
  // The end of a follow also ends the subscription, although a public channel stays readable.
  useSocketEvent('channel.closed', event => {
    const isFollowEnded = event.reason === 'left' || event.reason === 'removed';
    if (event.channelId === channelId && isFollowEnded) subscribe();
  });
}
