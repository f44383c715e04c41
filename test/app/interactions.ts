import { act, fireEvent, fireEventAsync, screen, within } from '@testing-library/react-native';

type Name = string | RegExp;

/** Unlike `fireEventAsync.press`, this does not wait for a handler that awaits a dialog. */
async function pressElement(element: Parameters<typeof fireEvent.press>[0]) {
  await act(async () => void fireEvent.press(element));
}

/** Waits until the control exists and is enabled. */
export async function pressControl(role: string, name: Name) {
  await pressElement(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export function openTab(name: string) {
  return pressControl('tab', name);
}

export async function pressDialogButton(name: Name) {
  const dialog = within(await screen.findByTestId('dialog'));
  await pressElement(dialog.getByRole('button', { name }));
}

export async function enterText(label: Name, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
