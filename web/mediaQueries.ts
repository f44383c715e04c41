import { useSyncExternalStore } from 'react';

const WIDE_WINDOW_QUERY = matchMedia('(min-width: 900px)');
const THREE_PANE_QUERY = matchMedia('(min-width: 1180px)');

function subscribeToResize(listener: () => void): () => void {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

export function isWideWindow(): boolean {
  return WIDE_WINDOW_QUERY.matches;
}

export function useIsWideWindow(): boolean {
  return useSyncExternalStore(subscribeToResize, isWideWindow);
}

/** True if the list, the conversation and the side pane fit beside each other. */
export function useFitsThreePanes(): boolean {
  return useSyncExternalStore(subscribeToResize, () => THREE_PANE_QUERY.matches);
}

/** A mouse also implies a physical keyboard, which browsers do not report. */
export function hasMouse(): boolean {
  return matchMedia('(hover: hover)').matches;
}
