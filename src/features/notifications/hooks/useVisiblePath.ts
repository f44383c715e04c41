import { NavigationContainerRefContext } from '@react-navigation/native';
import { linkPaths } from '@samesky/contract';
import { useCallback, useContext, useSyncExternalStore } from 'react';

import { useIsInForeground } from '../../../shared/hooks/useIsScreenVisible';

function getNotificationPath(route: { name: string; params?: object } | undefined): string | null {
  const {
    channelId = '',
    chatId = '',
    messageId = '',
  }: Record<string, string> = { ...route?.params };
  switch (route?.name) {
    case 'Chat':
      return linkPaths.chat(chatId);
    case 'Thread':
      return linkPaths.thread(chatId, messageId);
    case 'Channel':
      return linkPaths.channel(channelId);
    case 'DmRequests':
      return linkPaths.dmRequests();
    default:
      return null;
  }
}

/** The path of the screen that the user is looking at, if a notification can lead to it. */
export function useVisiblePath(): string | null {
  const navigation = useContext(NavigationContainerRefContext);
  const subscribeToNavigation = useCallback(
    (listener: () => void) => {
      navigation?.addListener('state', listener);
      return () => navigation?.removeListener('state', listener);
    },
    [navigation],
  );
  const path = useSyncExternalStore(subscribeToNavigation, () =>
    getNotificationPath(navigation?.getCurrentRoute()),
  );
  return useIsInForeground() ? path : null;
}
