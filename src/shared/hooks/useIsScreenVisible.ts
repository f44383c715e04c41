import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useAdapters } from '../../platform/AdaptersContext';

/** True while the screen has focus and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const { lifecycle } = useAdapters();
  const isInForeground = useSyncExternalStore(
    lifecycle.subscribeToForeground,
    lifecycle.isInForeground,
  );
  return useIsFocused() && isInForeground;
}
