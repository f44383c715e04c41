import { BackHandler } from 'react-native';

import { createBackButtonAdapter } from './backButton';

function subscribeToBackButton() {
  const listener = jest.fn();
  const remove = jest.fn();
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
  const unsubscribe = createBackButtonAdapter().subscribeToPresses(listener);
  const pressBackButton = addEventListener.mock.lastCall?.[1];
  return { listener, remove, unsubscribe, pressBackButton };
}

test('passes a press to the listener and consumes it', () => {
  const { listener, pressBackButton } = subscribeToBackButton();

  const isConsumed = pressBackButton?.();

  expect(listener).toHaveBeenCalledTimes(1);
  expect(isConsumed).toBe(true);
});

test('releases the back button when the listener unsubscribes', () => {
  const { remove, unsubscribe } = subscribeToBackButton();

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
