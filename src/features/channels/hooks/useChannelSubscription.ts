import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useSocketEvent } from '../../../shared/api/useSocketEvent';
import { useAccountServices } from '../../../shared/session/AccountContext';
import { invalidateChannel } from '../services/channelCache';

/** Receives a channel's posts and comment counts while mounted, also without a follow. */
export function useChannelSubscription(channelId: string): void {
  const { addSubscription } = useAccountServices();
  const queryClient = useQueryClient();
  // The end of a follow also ends the subscription, although a public channel stays readable.
  const [endedFollowCount, setEndedFollowCount] = useState(0);

  useEffect(
    () =>
      addSubscription({
        kind: 'channel',
        id: channelId,
        onAnswered: () => invalidateChannel(queryClient, channelId),
      }),
    [addSubscription, channelId, endedFollowCount, queryClient],
  );

  useSocketEvent('channel.closed', event => {
    const isFollowEnded = event.reason === 'left' || event.reason === 'removed';
    if (event.channelId === channelId && isFollowEnded) setEndedFollowCount(count => count + 1);
  });
}
