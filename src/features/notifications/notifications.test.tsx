import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/app/interactions';
import { createTestDevice, launchTestApp } from '../../../test/app/testDevice';
import { setUpTestBackend } from '../../../test/backend/testBackend';
import { connectTestSocket } from '../../../test/backend/testSocket';
import { createTestChannel } from '../../../test/factories/channels';
import { createTestDm } from '../../../test/factories/dmRequests';
import { sendTestMessage } from '../../../test/factories/messages';
import { createTestUser } from '../../../test/factories/users';
import { runBackgroundFetch } from '../../core/runBackgroundFetch';

const backend = setUpTestBackend();

async function createDmWithMira() {
  const user = await createTestUser(backend);
  const mira = await createTestUser(backend, 'mira');
  const chatId = await createTestDm(user, mira);
  const miraSocket = await connectTestSocket(mira);
  const receiveMessage = (text: string) => sendTestMessage(miraSocket, { chatId, text });
  return { user, chatPath: `/chat/${chatId}`, receiveMessage };
}

function waitForRegistration() {
  return waitFor(() => expect(backend.logLines.join()).toContain('"route":"/notifications"'));
}

it('displays a direct message', async () => {
  const { user, receiveMessage } = await createDmWithMira();
  const device = await launchTestApp(backend, user);
  await waitForRegistration();

  await receiveMessage('See you at the gate');

  await waitFor(() =>
    expect(device.notifications.displayed).toMatchObject([
      { title: 'mira', body: 'See you at the gate' },
    ]),
  );
});

it('displays nothing for the open chat', async () => {
  const { user, chatPath, receiveMessage } = await createDmWithMira();
  const device = await launchTestApp(backend, user, chatPath);
  await waitForRegistration();
  const receiptSpy = jest.spyOn(backend.context.repositories.notifications, 'deleteNotification');

  await receiveMessage('See you at the gate');

  await waitFor(() => expect(receiptSpy).toHaveBeenCalled());
  expect(device.notifications.displayed).toEqual([]);
});

it('displays a message of the open chat while the app is in the background', async () => {
  const { user, chatPath, receiveMessage } = await createDmWithMira();
  const device = await launchTestApp(backend, user, chatPath);
  await waitForRegistration();
  await act(async () => device.lifecycle.setForeground(false));

  await receiveMessage('See you at the gate');

  await waitFor(() => expect(device.notifications.displayed).toHaveLength(1));
});

it('opens the target of a tapped notification', async () => {
  const { user, chatPath, receiveMessage } = await createDmWithMira();
  await receiveMessage('See you at the gate');
  const device = await launchTestApp(backend, user);
  await waitForRegistration();

  await act(async () => device.notifications.pressNotification(chatPath));

  expect(await screen.findByText(/See you at the gate/)).toBeOnTheScreen();
});

it('opens the target of the notification that starts the app', async () => {
  const { user, chatPath, receiveMessage } = await createDmWithMira();
  await receiveMessage('See you at the gate');
  const device = await createTestDevice(backend, user);
  device.notifications.initialPath = chatPath;

  await device.launchApp();

  expect(await screen.findByText(/See you at the gate/)).toBeOnTheScreen();
});

it('displays in a background fetch what arrived while the app was closed', async () => {
  const { user, receiveMessage } = await createDmWithMira();
  const device = await createTestDevice(backend, user);
  await user.put('/push-token', { token: 'device-token' });
  await receiveMessage('See you at the gate');
  await backend.context.tasks.waitUntilIdle();

  await runBackgroundFetch(device);

  expect(device.notifications.displayed).toMatchObject([{ body: 'See you at the gate' }]);
});

it('shows the unread total on the app icon', async () => {
  const { user, receiveMessage } = await createDmWithMira();
  await receiveMessage('See you at the gate');

  const device = await launchTestApp(backend, user);

  await waitFor(() => expect(device.notifications.badgeCount).toBe(1));
});

it('asks for permission after the first follow, not at launch', async () => {
  const channel = await createTestChannel(await createTestUser(backend));
  const device = await createTestDevice(backend, await createTestUser(backend));
  device.notifications.permission.status = 'undetermined';
  await device.launchApp(`/channel/${channel.id}`);
  await waitForRegistration();
  expect(device.notifications.permission.requestCount).toBe(0);

  await pressButton('Follow');

  await waitFor(() => expect(device.notifications.permission.requestCount).toBe(1));
});
