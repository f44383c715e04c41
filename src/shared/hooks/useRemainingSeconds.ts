import { useEffect, useReducer } from 'react';

/** Re-renders each second until `deadlineMs`. Returns zero after it, and for no deadline. */
export function useRemainingSeconds(deadlineMs: number | null): number {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const remainingMs = deadlineMs === null ? 0 : Math.max(0, deadlineMs - Date.now());
  const isRunning = remainingMs > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(rerender, 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return Math.ceil(remainingMs / 1000);
}
