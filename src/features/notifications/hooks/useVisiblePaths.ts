import { NavigationContainerRefContext } from '@react-navigation/native';
import { linkPaths } from '@samesky/contract';
import { compact, uniq } from 'es-toolkit/array';
import { useCallback, useContext, useMemo, useSyncExternalStore } from 'react';

import { useIsInForeground } from '../../../shared/hooks/useIsScreenVisible';
import { useShell } from '../../../shared/shell/ShellContext';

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

/** The paths of the screens in view to which a notification can lead. */
export function useVisiblePaths(): string[] {
  const { findMainRoute } = useShell();
  const isInForeground = useIsInForeground();
  const navigation = useContext(NavigationContainerRefContext);
  const subscribeToNavigation = useCallback(
    (listener: () => void) => {
      navigation?.addListener('state', listener);
      return () => navigation?.removeListener('state', listener);
    },
    [navigation],
  );
  const focusedPath = useSyncExternalStore(subscribeToNavigation, () =>
    getNotificationPath(navigation?.getCurrentRoute()),
  );
  const mainPath = useSyncExternalStore(subscribeToNavigation, () =>
    getNotificationPath(findMainRoute?.(navigation?.getRootState()?.routes ?? [])),
  );
  return useMemo(
    () => (isInForeground ? uniq(compact([focusedPath, mainPath])) : []),
    [focusedPath, isInForeground, mainPath],
  );
}
