import type { NotificationAdapter, PermissionStatus } from '../../src/platform/adapters';

const PERMISSION_STATUSES: Record<NotificationPermission, PermissionStatus> = {
  default: 'undetermined',
  granted: 'granted',
  denied: 'blocked',
};

/** Phone browsers display notifications only from a service worker, which the app does not have. */
function isSupported(): boolean {
  return 'Notification' in window && !navigator.userAgent.includes('Android');
}

async function getPermission(): Promise<PermissionStatus> {
  return isSupported() ? PERMISSION_STATUSES[Notification.permission] : 'blocked';
}

export function createNotificationAdapter(): NotificationAdapter {
  const baseTitle = document.title;
  const notificationsById = new Map<string, Notification>();
  const pressListeners = new Set<(path: string) => void>();

  async function dismissNotification(id: string): Promise<void> {
    notificationsById.get(id)?.close();
    notificationsById.delete(id);
  }

  return {
    getPermission,
    async requestPermission() {
      if (isSupported()) await Notification.requestPermission();
      return getPermission();
    },
    async showNotification({ id, title, body, path }) {
      if ((await getPermission()) !== 'granted') return;
      const notification = new Notification(title, { body, tag: id, icon: '/icon-192.png' });
      notification.addEventListener('click', () => {
        window.focus();
        notification.close();
        for (const listener of pressListeners) listener(path);
      });
      notificationsById.set(id, notification);
    },
    dismissNotification,
    async dismissAllNotifications() {
      await Promise.all([...notificationsById.keys()].map(dismissNotification));
    },
    async setBadgeCount(count) {
      document.title = count > 0 ? `(${count}) ${baseTitle}` : baseTitle;
    },
    // Only an open page receives a notification's click, so none launches the app.
    getInitialPath: async () => null,
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
