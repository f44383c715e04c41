import { act, renderHook } from '@testing-library/react-native';

import { useRemainingSeconds } from './useRemainingSeconds';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  { elapsedMs: 0, expectedSeconds: 60 },
  { elapsedMs: 59_000, expectedSeconds: 1 },
  { elapsedMs: 90_000, expectedSeconds: 0 },
])(
  'returns $expectedSeconds of 60 seconds after $elapsedMs ms',
  ({ elapsedMs, expectedSeconds }) => {
    const deadlineMs = Date.now() + 60_000;
    const { result } = renderHook(() => useRemainingSeconds(deadlineMs));

    act(() => jest.advanceTimersByTime(elapsedMs));

    expect(result.current).toBe(expectedSeconds);
  },
);
