import { CATCH_UP_INTERVAL_MS, createGapDetector, REORDER_WINDOW_MS } from './gapDetector';

const LOADED_SEQUENCE = 10;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function detectGaps(sequences: number[]) {
  const onGap = jest.fn();
  const detector = createGapDetector(onGap);
  sequences.forEach(sequence => detector.recordSequence(sequence, LOADED_SEQUENCE));
  jest.advanceTimersByTime(REORDER_WINDOW_MS);
  return { detector, onGap };
}

it('reports no gap for consecutive sequences', () => {
  expect(detectGaps([11, 12, 13]).onGap).not.toHaveBeenCalled();
});

it('reports no gap that a late frame fills', () => {
  expect(detectGaps([13, 11, 12]).onGap).not.toHaveBeenCalled();
});

it('reports a sequence that never arrives', () => {
  expect(detectGaps([11, 13]).onGap).toHaveBeenCalledTimes(1);
});

it('does not count a repeated frame as the missing one', () => {
  expect(detectGaps([11, 13, 13, 11]).onGap).toHaveBeenCalledTimes(1);
});

it('delays a second report until the interval has passed', () => {
  const { detector, onGap } = detectGaps([12]);
  detector.recordSequence(14, LOADED_SEQUENCE);

  jest.advanceTimersByTime(CATCH_UP_INTERVAL_MS - 1);
  expect(onGap).toHaveBeenCalledTimes(1);

  jest.advanceTimersByTime(1);
  expect(onGap).toHaveBeenCalledTimes(2);
});
