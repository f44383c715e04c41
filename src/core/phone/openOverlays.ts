import { useEffect } from 'react';
import { create } from 'zustand';

const useOverlayStore = create(() => ({ openCount: 0 }));

/** Counts the calling overlay as open while it is mounted. */
export function useOverlayRegistration(): void {
  useEffect(() => {
    useOverlayStore.setState(({ openCount }) => ({ openCount: openCount + 1 }));
    return () => useOverlayStore.setState(({ openCount }) => ({ openCount: openCount - 1 }));
  }, []);
}

export function useIsOverlayOpen(): boolean {
  return useOverlayStore(state => state.openCount > 0);
}
