import notifee, { type AndroidChannel, AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';
import { checkNotifications, requestNotifications } from 'react-native-permissions';

import type { LocalNotification, NotificationAdapter } from '../adapters';
import { createPressData, createPressSource } from './notificationPresses';
import { createPermissionAdapter } from './permissions';

const ANDROID_CHANNEL: AndroidChannel = {
  id: 'messages',
  name: 'Messages and requests',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
const ANDROID_ICON_COLOR = '#f0567a';

async function showNotification({ id, title, body, path }: LocalNotification): Promise<void> {
  // Idempotent on Android, and without effect on iOS.
  await notifee.createChannel(ANDROID_CHANNEL);
  await notifee.displayNotification({
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: createPressData(path),
    android: {
      channelId: ANDROID_CHANNEL.id,
      smallIcon: 'ic_notification',
      color: ANDROID_ICON_COLOR,
      showTimestamp: true,
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  });
}

/** Notifee renders the title and body as HTML on Android, and they contain users' text. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

export function createNotificationAdapter(): NotificationAdapter {
  return {
    // Notifee's own status does not distinguish denied from blocked on Android.
    ...createPermissionAdapter({
      checkStatus: async () => (await checkNotifications()).status,
      requestStatus: async () => (await requestNotifications(['alert', 'badge', 'sound'])).status,
    }),
    ...createPressSource(),
    showNotification,
    dismissNotification: id => notifee.cancelDisplayedNotification(id),
    dismissAllNotifications: () => notifee.cancelDisplayedNotifications(),
    async setBadgeCount(count) {
      // iOS can reject the call without permission. Android derives its badge from notifications.
      if ((await checkNotifications()).status === 'granted') await notifee.setBadgeCount(count);
    },
  };
}
