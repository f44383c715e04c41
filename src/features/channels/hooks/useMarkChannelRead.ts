import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOffline } from '../../../shared/hooks/useIsOffline';
import { useIsScreenVisible } from '../../../shared/hooks/useIsScreenVisible';
import { useHttp } from '../../../shared/session/AccountContext';
import { markChannelRead } from '../services/followService';
import { useChannelList } from './useChannelList';

/** While the screen is visible, marks the posts up to `shownSequence` as read. */
export function useMarkChannelRead(channelId: string, shownSequence: number | undefined): void {
  const http = useHttp();
  const isVisible = useIsScreenVisible();
  const isOffline = useIsOffline();
  const { data: channels = [] } = useChannelList();
  const hasUnreadPosts = channels.some(
    ({ id, unreadCount }) => id === channelId && unreadCount > 0,
  );
  const shouldMark = isVisible && !isOffline && hasUnreadPosts;
  const { mutate } = useMutation({
    mutationFn: (sequence: number) => markChannelRead(http, channelId, sequence),
    // After a failure, the badge stays until the next visit.
    meta: { showsOwnError: true },
  });

  useEffect(() => {
    if (shouldMark && shownSequence !== undefined) mutate(shownSequence);
  }, [shouldMark, shownSequence, mutate]);
}
