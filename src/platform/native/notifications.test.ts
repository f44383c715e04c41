import notifee, { type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import { checkNotifications, requestNotifications } from 'react-native-permissions';

import { createNotificationAdapter } from './notifications';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

async function showTestNotification(body = 'Hello'): Promise<Notification | undefined> {
  const notification = { id: 'chat-1', title: 'sky_fan', body, path: '/chat/1' };
  await createNotificationAdapter().showNotification(notification);
  return jest.mocked(notifee.displayNotification).mock.lastCall?.[0];
}

beforeEach(() => jest.clearAllMocks());

test('displays the notification on a channel that it created', async () => {
  const notification = await showTestNotification();

  expect(notifee.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({ id: notification?.android?.channelId }),
  );
});

test('makes a press open the app at the path', async () => {
  expect(await showTestNotification()).toMatchObject({
    data: { path: '/chat/1' },
    android: { pressAction: { id: 'default' } },
  });
});

test.each([
  ['android', '&lt;b>R&amp;B'],
  ['ios', '<b>R&B'],
] as const)('displays markup literally on %s', async (platform, expectedBody) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(await showTestNotification('<b>R&B')).toMatchObject({ body: expectedBody });
});

test('reports a blocked permission request', async () => {
  jest.mocked(requestNotifications).mockResolvedValue({ status: 'blocked', settings: {} });

  expect(await createNotificationAdapter().requestPermission()).toBe('blocked');
});

test('sets the badge count', async () => {
  jest.mocked(checkNotifications).mockResolvedValue({ status: 'granted', settings: {} });

  await createNotificationAdapter().setBadgeCount(3);

  expect(notifee.setBadgeCount).toHaveBeenCalledWith(3);
});

test('sets no badge count without permission', async () => {
  jest.mocked(checkNotifications).mockResolvedValue({ status: 'blocked', settings: {} });

  await createNotificationAdapter().setBadgeCount(3);

  expect(notifee.setBadgeCount).not.toHaveBeenCalled();
});
