import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';

import { enterText, pressButton } from './interactions';

export async function sendText(text: string, inputLabel = 'Message') {
  await enterText(inputLabel, text);
  await pressButton('Send');
}

/** Long-presses a message, and resolves to the queries of its action sheet. */
export async function openMessageActions(text: string) {
  await fireEventAsync(await screen.findByText(text), 'longPress');
  return within(await screen.findByTestId('sheet'));
}

export function waitUntilTextIsGone(text: string) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
