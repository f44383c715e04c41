import { act, renderHook } from '@testing-library/react-native';

import { useToday } from './useToday';

afterEach(() => jest.useRealTimers());

it('moves to the next local day after midnight', () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 23, 59) });
  const { result } = renderHook(useToday);

  act(() => jest.advanceTimersByTime(2 * 60_000));

  expect(result.current).toEqual(new Date(2027, 0, 9));
});
