import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useAdapters } from '../../platform/AdaptersContext';
import { usePane } from '../shell/PaneContext';

export function useIsInForeground(): boolean {
  const { lifecycle } = useAdapters();
  return useSyncExternalStore(lifecycle.subscribeToForeground, lifecycle.isInForeground);
}

/** True while the screen is in view and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isInForeground = useIsInForeground();
  const isFocused = useIsFocused();
  const { isBesideFocusedScreen } = usePane();
  return (isFocused || isBesideFocusedScreen) && isInForeground;
}
