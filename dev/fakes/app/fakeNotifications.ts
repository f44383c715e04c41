import type { LocalNotification, NotificationAdapter } from '../../../src/platform/adapters';
import { createEventSource } from './eventSource';
import { createFakePermissionAdapter, type FakePermissionAdapter } from './fakePermission';

export interface FakeNotifications extends NotificationAdapter, FakePermissionAdapter {
  displayed: LocalNotification[];
  badgeCount: number;
  /** The path of the notification that launches the app. */
  initialPath: string | null;
  pressNotification(path: string): void;
}

export function createFakeNotifications(): FakeNotifications {
  const presses = createEventSource<string>();
  const notifications: FakeNotifications = {
    ...createFakePermissionAdapter('granted'),
    displayed: [],
    badgeCount: 0,
    initialPath: null,
    pressNotification: presses.emit,
    subscribeToPresses: presses.subscribe,
    async showNotification(notification) {
      const others = notifications.displayed.filter(({ id }) => id !== notification.id);
      notifications.displayed = [...others, notification];
    },
    async dismissNotification(notificationId) {
      notifications.displayed = notifications.displayed.filter(({ id }) => id !== notificationId);
    },
    async dismissAllNotifications() {
      notifications.displayed = [];
    },
    async setBadgeCount(count) {
      notifications.badgeCount = count;
    },
    async getInitialPath() {
      const { initialPath } = notifications;
      notifications.initialPath = null;
      return initialPath;
    },
  };
  return notifications;
}
