/** Frames from different server instances can overtake each other by this much. */
export const REORDER_WINDOW_MS = 2000;
/** Each message from a blocked user is a gap too, so catch-ups are spaced out. */
export const CATCH_UP_INTERVAL_MS = 30_000;

interface GapDetector {
  /** `loadedSequence` is that of the newest message that the conversation already holds. */
  recordSequence(sequence: number, loadedSequence: number): void;
  cancelCheck(): void;
}

/** Calls `onGap` when a chat's events skip a sequence number that does not arrive soon after. */
export function createGapDetector(onGap: () => void): GapDetector {
  const sequencesSinceGap = new Set<number>();
  let highestSequence = 0;
  let sequenceBeforeGap = 0;
  let nextCatchUpTime = 0;
  let checkTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelCheck(): void {
    clearTimeout(checkTimer);
    checkTimer = undefined;
    sequencesSinceGap.clear();
  }

  function checkGap(): void {
    const isFilled = sequencesSinceGap.size === highestSequence - sequenceBeforeGap;
    cancelCheck();
    if (isFilled) return;
    nextCatchUpTime = Date.now() + CATCH_UP_INTERVAL_MS;
    onGap();
  }

  function recordSequence(sequence: number, loadedSequence: number): void {
    const knownSequence = Math.max(highestSequence, loadedSequence);
    highestSequence = Math.max(knownSequence, sequence);
    if (checkTimer === undefined) {
      if (sequence <= knownSequence + 1) return;
      sequenceBeforeGap = knownSequence;
      checkTimer = setTimeout(checkGap, Math.max(REORDER_WINDOW_MS, nextCatchUpTime - Date.now()));
    }
    if (sequence > sequenceBeforeGap) sequencesSinceGap.add(sequence);
  }

  return { recordSequence, cancelCheck };
}
