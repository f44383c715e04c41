import { create } from 'zustand';

interface SelfieState {
  /** Kept for the next search, because the server deletes its copy when an entry ends. */
  photoUri: string | null;
  /**
   * True from joining the queue until a match opens or the user cancels. If it is still true when
   * the user has no entry, the entry expired.
   */
  isAwaitingMatch: boolean;
}

export const useSelfieStore = create<SelfieState>(() => ({
  photoUri: null,
  isAwaitingMatch: false,
}));

export function resetSelfieStore(): void {
  useSelfieStore.setState(useSelfieStore.getInitialState());
}
