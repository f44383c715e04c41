import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useAdapters } from '../../platform/AdaptersContext';

export function useIsInForeground(): boolean {
  const { lifecycle } = useAdapters();
  return useSyncExternalStore(lifecycle.subscribeToForeground, lifecycle.isInForeground);
}

/** True while the screen has focus and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isInForeground = useIsInForeground();
  return useIsFocused() && isInForeground;
}
