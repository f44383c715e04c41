// Scaffold: the agreed exports of this feature. Replace each with a re-export of its implementation.
import type { PublicUser } from '@samesky/contract';

export function usePendingDmRequestCount(): number {
  return 0;
}
/** The returned function sends a request and shows a toast, or opens the DM if it exists. It survives the caller's unmounting. */
export function useRequestDm(): (user: PublicUser) => void {
  return () => {};
}
export function DmRequestsScreen(): null {
  return null;
}
export function useDmRequestEvents(): void {}
