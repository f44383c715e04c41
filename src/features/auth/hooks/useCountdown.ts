import { useEffect, useState } from 'react';

interface Countdown {
  remainingSeconds: number;
  restartCountdown(): void;
}

/** Starts on mount. It counts towards a deadline, because timers pause in the background. */
export function useCountdown(durationSeconds: number): Countdown {
  const [deadlineMs, setDeadlineMs] = useState(() => Date.now() + durationSeconds * 1000);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => {
      setRemainingSeconds(Math.max(0, Math.round((deadlineMs - Date.now()) / 1000)));
    }, 1000);
    return () => clearInterval(timer);
  }, [deadlineMs, isRunning]);

  function restartCountdown(): void {
    setDeadlineMs(Date.now() + durationSeconds * 1000);
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, restartCountdown };
}
