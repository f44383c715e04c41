import type { Clock } from '../../../backend/src/clock';

export interface FakeClock extends Clock {
  advanceBy(durationMs: number): void;
}

/** Each reading is one millisecond after the previous one, so that records never tie in time. */
export function createFakeClock(startTime: Date = new Date()): FakeClock {
  let timeMs = startTime.getTime();
  return {
    now() {
      timeMs += 1;
      return new Date(timeMs);
    },
    advanceBy(durationMs) {
      timeMs += durationMs;
    },
  };
}
