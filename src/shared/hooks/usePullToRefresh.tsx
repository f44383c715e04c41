import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { colors } from '../theme/tokens';

/** Returns a list's `refreshControl`. It spins only for a pull, not for background refetches. */
export function usePullToRefresh(
  refetch: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.raised}
    />
  );
}
