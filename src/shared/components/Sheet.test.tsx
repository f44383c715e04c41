import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/app/interactions';
import { launchTestApp } from '../../../test/app/testDevice';
import { setUpTestBackend } from '../../../test/backend/testBackend';
import { createTestUser } from '../../../test/factories/users';

const backend = setUpTestBackend('memory');

async function openSheet() {
  const device = await launchTestApp(backend, await createTestUser(backend), '/chats');
  await pressButton('New chat or channel');
  await screen.findByTestId('sheet');
  return device;
}

it('hides the screens behind it from screen readers', async () => {
  await openSheet();

  const screens = screen.getByTestId('screens', { includeHiddenElements: true });
  expect(screens).toHaveProp('aria-hidden', true);
});

it('closes on the back button', async () => {
  const device = await openSheet();

  await act(async () => device.backButton.press());

  expect(screen.queryByTestId('sheet')).toBeNull();
});
