import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePane } from '../shell/PaneContext';

export const TAB_BAR_HEIGHT = 66;
const MINIMUM_BOTTOM_INSET = 12;
const CONTENT_GAP = 16;

/** The space that bottom-aligned controls leave for the home indicator. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, MINIMUM_BOTTOM_INSET);
}

/** The bottom padding that keeps a tab's content clear of the floating tab bar. */
export function useTabBarClearance(): number {
  const tabBarHeight = usePane().hasTabBar ? TAB_BAR_HEIGHT : 0;
  return useBottomInset() + tabBarHeight + CONTENT_GAP;
}
