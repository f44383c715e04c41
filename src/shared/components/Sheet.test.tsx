import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/app/interactions';
import { launchTestApp } from '../../../test/app/testDevice';
import { setUpTestBackend } from '../../../test/backend/testBackend';
import { createTestUser } from '../../../test/factories/users';

const backend = setUpTestBackend('memory');

it('closes on the back button', async () => {
  const device = await launchTestApp(backend, await createTestUser(backend), '/chats');
  await pressButton('New chat or channel');
  await screen.findByTestId('sheet');

  await act(async () => device.backButton.press());

  expect(screen.queryByTestId('sheet')).toBeNull();
});
